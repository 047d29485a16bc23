// What apps send over their sockets.
import { demand } from '../access/policy.js';
import { viewerFor } from '../access/viewers.js';
import { ApiError, unauthenticated, validate } from '../errors.js';
import { describeFailure } from '../http/failures.js';
import { runtime } from '../runtime.js';
import { encode, write } from './outlets.js';

const MOST_AT_ONCE = 100;
const LONGEST_ID = 100;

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
    return JSON.parse(bytes) ?? {};
  } catch {
    return {};
  }
}

async function answer(socket, declared, given) {
  const started = performance.now();
  let viewer;
  let status = 200;
  try {
    viewer = await viewerFor(socket.claims);
    if (!viewer) throw unauthenticated();
    if (!declared) throw new ApiError(422, 'unknown_frame');
    if (declared.need) demand(viewer, declared.need);
    const reply = await declared.handle({
      viewer,
      data: declared.data && validate(declared.data, given ?? {}),
    });
    if (reply) write(socket, [encode(...reply)]);
  } catch (error) {
    const failure = describeFailure(error, viewer?.locale);
    const id = typeof given?.id === 'string' ? given.id.slice(0, LONGEST_ID) : null;
    ({ status } = failure);
    write(socket, [encode('error', { id, ...failure })]);
  }
  if (declared?.quiet) return;
  const ms = Math.round(performance.now() - started);
  runtime.log.info({ type: declared?.type, status, ms, memberId: viewer?.id }, 'frame');
}

/** Gives the function that makes a socket take these calls. */
export function takeCalls(calls) {
  const byType = new Map([ping, ...calls].map((declared) => [declared.type, declared]));
  return (socket) => {
    let unanswered = 0;
    socket.on('message', async (bytes) => {
      const { type, data } = parsed(bytes);
      if ((unanswered += 1) === MOST_AT_ONCE) socket.pause();
      await answer(socket, byType.get(type), data);
      if ((unanswered -= 1) === MOST_AT_ONCE - 1) socket.resume();
    });
  };
}
