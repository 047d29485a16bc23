// What apps send over their sockets.
import { isUtf8 } from 'node:buffer';
import { check } from '@cadran/common/i18n/fieldErrors.js';
import { LIMITS } from '@cadran/common/limits.js';
import { WebSocket } from 'ws';
import { demand } from '../access/policy.js';
import { viewerFor } from '../access/viewers.js';
import { ApiError, tooLarge, unauthenticated } from '../errors.js';
import { describeFailure } from '../http/failures.js';
import { runtime } from '../runtime.js';
import { encode, write } from './outlets.js';

const MOST_AT_ONCE = 100;
const LONGEST_ID = 100;
const TOO_BIG = 1009;

/**
 * Declares a type of frame that the server takes. Like a route it has a `need`, a schema for its `data`, and
 * `handle({ viewer, data })`. That may give a frame, `[type, data]`, for the calling socket alone.
 * A `quiet` one is not logged.
 */
export const call = (type, declaration) => ({ type, ...declaration });

// A browser can neither send the protocol's own pings nor see them.
const ping = call('ping', { quiet: true, handle: () => ['pong', {}] });

function parsed(bytes) {
  try {
    return (isUtf8(bytes) && JSON.parse(bytes)) || {};
  } catch {
    return {};
  }
}

/** Keeps only what the schema takes. The rest can be twenty times the frame's size, and a call may have to wait. */
function readFrame(byType, bytes) {
  const { type, data: given } = parsed(bytes);
  const declared = byType.get(type);
  const id = typeof given?.id === 'string' ? given.id.slice(0, LONGEST_ID) : null;
  return { declared, id, ...(declared?.data && check(declared.data, given ?? {})) };
}

function refuse(socket, id, error, viewer) {
  const failure = describeFailure(error, viewer?.locale);
  write(socket, [encode('error', { id, ...failure })]);
  return failure.status;
}

async function answer(socket, byType, bytes) {
  const started = performance.now();
  let [frame, viewer, status] = [{}, undefined, 200];
  try {
    frame = readFrame(byType, bytes);
    const { declared, data, fields } = frame;
    viewer = await viewerFor(socket.claims);
    if (!viewer) throw unauthenticated();
    if (!declared) throw new ApiError(422, 'unknown_frame');
    if (declared.need) demand(viewer, declared.need);
    if (fields) throw new ApiError(422, 'invalid', { fields });
    const reply = await declared.handle({ viewer, data });
    if (reply) write(socket, [encode(...reply)]);
  } catch (error) {
    status = refuse(socket, frame.id ?? null, error, viewer);
  }
  if (frame.declared?.quiet) return;
  const ms = Math.round(performance.now() - started);
  runtime.log.info({ type: frame.declared?.type, status, ms, memberId: viewer?.id }, 'frame');
}

/** A frame past the limit closes its socket. This one first says what the limit is. */
export class CallingSocket extends WebSocket {
  close(code, reason) {
    if (code === TOO_BIG) refuse(this, null, tooLarge(), this.viewer);
    super.close(code, reason);
  }
}

/** Gives the function that makes a socket take these calls. */
export function takeCalls(calls) {
  const byType = new Map([ping, ...calls].map((declared) => [declared.type, declared]));
  return (socket) => {
    const unanswered = { frames: 0, bytes: 0 };
    const isFull = () => unanswered.frames >= MOST_AT_ONCE || unanswered.bytes >= LIMITS.jsonBytes;
    socket.on('message', async (bytes) => {
      unanswered.frames += 1;
      unanswered.bytes += bytes.length;
      if (isFull()) socket.pause();
      await answer(socket, byType, bytes);
      unanswered.frames -= 1;
      unanswered.bytes -= bytes.length;
      if (socket.isPaused && !isFull()) socket.resume();
    });
  };
}
