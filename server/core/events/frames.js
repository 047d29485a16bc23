// Frames for named members. Only ids cross between servers, since a NOTIFY holds under 8,000 bytes: the server
// that has a member's socket reads the rest, with their access and language of that moment.
import { WebSocket } from 'ws';
import { viewerFor } from '../access/viewers.js';
import { runtime } from '../runtime.js';
import { reportGap } from './bus.js';
import { encode, socketsFor, write } from './outlets.js';
import { publish } from './publish.js';

const listeners = new Map();

/** Runs `hear(events)` on all that have come, one call at a time. That keeps their order, and spares the pool. */
function inTurn(hear) {
  const waiting = [];
  let hearing = Promise.resolve();
  return (event) => {
    if (waiting.push(event) > 1) return;
    hearing = hearing
      .then(() => hear(waiting.splice(0)))
      .catch((error) => {
        runtime.log.warn({ err: error }, 'could not send frames');
        reportGap();
      });
  };
}

export const hearFrame = (event, from) => listeners.get(event.frame)?.(event, from);

/**
 * Gives `send(memberIds, id, transaction)`, which sends `{ type, data }` to those members after the commit.
 * `read(viewers, id)` gives the `data` for each viewer, or nothing for one who is not to have it.
 */
export function defineFrame(type, read) {
  async function send(events) {
    for (const { id, ownerIds } of events) {
      const open = socketsFor(ownerIds).filter((socket) => socket.readyState === WebSocket.OPEN);
      const viewers = await Promise.all(open.map((socket) => viewerFor(socket.claims)));
      const signedIn = open.filter((_, index) => viewers[index]);
      const contents = signedIn.length > 0 ? await read(viewers.filter(Boolean), id) : [];
      contents.forEach((data, index) => data && write(signedIn[index], [encode(type, data)]));
    }
  }
  listeners.set(type, inTurn(send));
  return (memberIds, id, transaction) => publish({ frame: type, id, ownerIds: memberIds }, transaction);
}

/**
 * For a feature that tells this server's sockets by itself. Gives `relay(news)`, after which every other server
 * runs `hear` on the news that has reached it.
 */
export function defineRelay(name, hear) {
  const listen = inTurn(hear);
  listeners.set(name, ({ news }, { ours }) => ours || listen(news));
  return (news) => publish({ frame: name, news, ownerIds: [] });
}
