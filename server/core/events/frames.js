// Frames for named members. Only ids cross between servers, since a NOTIFY holds under 8,000 bytes: the server
// that has a member's socket reads the rest, with their access and language of that moment.
import { WebSocket } from 'ws';
import { viewerFor } from '../access/viewers.js';
import { runtime } from '../runtime.js';
import { publish } from './publish.js';

const readers = new Map();

/**
 * Gives `send(memberIds, id, transaction)`, which sends `{ type, data }` to those members after the commit.
 * `read(viewers, id)` gives the `data` for each viewer, or nothing for one who is not to have it.
 */
export function defineFrame(type, read) {
  readers.set(type, read);
  return (memberIds, id, transaction) => publish({ frame: type, id, ownerIds: memberIds }, transaction);
}

async function send({ frame: type, id }, sockets) {
  const open = sockets.filter((socket) => socket.readyState === WebSocket.OPEN);
  const viewers = await Promise.all(open.map((socket) => viewerFor(socket.claims)));
  const signedIn = open.filter((_, index) => viewers[index]);
  if (signedIn.length === 0) return;
  const contents = await readers.get(type)(viewers.filter(Boolean), id);
  contents.forEach((data, index) => data && signedIn[index].send(JSON.stringify({ type, data })));
}

/** Knows each member's sockets on this server, and takes frames to them. */
export function createCourier() {
  const socketsOf = new Map();
  let sending = Promise.resolve();

  function join(socket) {
    const { memberId } = socket.claims;
    const sockets = socketsOf.get(memberId) ?? new Set();
    socketsOf.set(memberId, sockets.add(socket));
    socket.on('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsOf.delete(memberId);
    });
  }

  /** Frames are read one at a time, which keeps their order and leaves the pool to requests. */
  function deliver(event) {
    const sockets = event.ownerIds.flatMap((id) => [...(socketsOf.get(id) ?? [])]);
    sending = sending
      .then(() => send(event, sockets))
      .catch((error) => runtime.log.warn({ err: error }, 'could not send a frame'));
  }

  return { join, deliver };
}
