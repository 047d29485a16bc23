// The sockets that are open on this server, by member, and the way to write to them.
import { randomUUID } from 'node:crypto';
import { MIB } from '@cadran/common/limits.js';
import { Sender, WebSocket } from 'ws';

const AS_TEXT = { fin: true, opcode: 1 };
// Half a minute at 1 Mbit/s. A device that is this far behind catches up sooner by reconnecting.
const MOST_UNSENT = 4 * MIB;
const MOST_UNSENT_IN_ALL = 64 * MIB;
const MOST_COPIED = MIB / 32;

const socketsOf = new Map();
// What each socket that is behind had left to read when last looked at.
const unsentOf = new Map();
let unsentInAll = 0;

function count(socket, unsent) {
  unsentInAll += unsent - (unsentOf.get(socket) ?? 0);
  if (unsent > 0) unsentOf.set(socket, unsent);
  else unsentOf.delete(socket);
}

function drop(socket) {
  count(socket, 0);
  socket.terminate();
}

function dropFurthestBehind() {
  for (const socket of unsentOf.keys()) count(socket, socket.bufferedAmount);
  for (const [socket] of [...unsentOf].sort(([, a], [, b]) => b - a)) {
    if (unsentInAll > MOST_UNSENT_IN_ALL / 2) drop(socket);
  }
}

/** Only what is left from earlier writes counts, so that no single burst drops a socket. */
function limitUnsent(socket) {
  const unsent = socket.bufferedAmount;
  if (unsent > MOST_UNSENT) drop(socket);
  else if (unsent > 0) count(socket, unsent);
  if (unsentInAll > MOST_UNSENT_IN_ALL) dropFurthestBehind();
}

export function join(socket) {
  const { memberId } = socket.claims;
  const sockets = socketsOf.get(memberId) ?? new Set();
  socketsOf.set(memberId, sockets.add(socket));
  socket.on('pong', (echo) => {
    if (String(echo) === socket.awaited) socket.awaited = null;
  });
  socket.on('close', () => {
    count(socket, 0);
    sockets.delete(socket);
    if (sockets.size === 0) socketsOf.delete(memberId);
  });
}

/** Pings a socket, or drops it if it hasn't echoed the last ping, which only a client that reads can do. */
export function checkOn(socket) {
  if (socket.awaited) drop(socket);
  else socket.ping((socket.awaited = randomUUID().slice(0, 8)));
}

export const socketsFor = (memberIds) => memberIds.flatMap((id) => [...(socketsOf.get(id) ?? [])]);

/** A frame as it goes on the wire, which any number of sockets can share. */
export const encode = (type, data) =>
  Buffer.concat(Sender.frame(Buffer.from(JSON.stringify({ type, data })), AS_TEXT));

/** The only way to write to a socket. Frames that are written together cost one system call. */
export function write(socket, frames) {
  if (socket.readyState === WebSocket.OPEN) limitUnsent(socket);
  if (socket.readyState !== WebSocket.OPEN) return;
  // Copying small frames costs less than handing each over. Large ones stay shared among their sockets.
  const size = frames.reduce((sum, frame) => sum + frame.length, 0);
  const pieces = frames.length > 1 && size <= MOST_COPIED ? [Buffer.concat(frames, size)] : frames;
  socket.link.cork();
  for (const piece of pieces) socket.link.write(piece);
  socket.link.uncork();
}

/** While a socket's viewer is in doubt, what is meant for it waits for the viewer that decides. */
export const withViewer = (socket, act) => (socket.viewer ? act(socket.viewer) : socket.waiting.push(act));

/** Writes `framesFor(viewer)` to each socket that these members have on this server. */
export function tell(memberIds, framesFor) {
  for (const id of memberIds)
    for (const socket of socketsOf.get(id) ?? [])
      withViewer(socket, (viewer) => write(socket, framesFor(viewer)));
}
