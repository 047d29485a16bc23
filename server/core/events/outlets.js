// The sockets that are open on this server, by member, and the way to write to them.
import { MIB } from '@cadran/common/limits.js';
import { Sender, WebSocket } from 'ws';

const AS_TEXT = { fin: true, opcode: 1 };
// A device that is this far behind catches up sooner by reconnecting.
const MOST_UNSENT = 16 * MIB;

const socketsOf = new Map();

export function join(socket) {
  const { memberId } = socket.claims;
  const sockets = socketsOf.get(memberId) ?? new Set();
  socketsOf.set(memberId, sockets.add(socket));
  socket.on('close', () => {
    sockets.delete(socket);
    if (sockets.size === 0) socketsOf.delete(memberId);
  });
}

export const socketsFor = (memberIds) => memberIds.flatMap((id) => [...(socketsOf.get(id) ?? [])]);

/** A frame as it goes on the wire, which any number of sockets can share. */
export const encode = (type, data) =>
  Buffer.concat(Sender.frame(Buffer.from(JSON.stringify({ type, data })), AS_TEXT));

/** Frames that are written together cost one system call. */
export function write(socket, frames) {
  if (socket.bufferedAmount > MOST_UNSENT) socket.terminate();
  if (socket.readyState !== WebSocket.OPEN) return;
  socket.link.cork();
  for (const frame of frames) socket.link.write(frame);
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
