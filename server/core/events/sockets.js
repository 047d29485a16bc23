import { LIMITS } from '@cadran/common/limits.js';
import { SECOND } from '@cadran/common/time.js';
import { WebSocket, WebSocketServer } from 'ws';
import { sees } from '../access/policy.js';
import { claimsOf } from '../access/tokens.js';
import { concerns, viewerChanges, viewerFor } from '../access/viewers.js';
import { runtime } from '../runtime.js';
import { paced } from '../turns.js';
import { createAudience } from './audience.js';
import { bus, isListening } from './bus.js';
import { CallingSocket, takeCalls } from './calls.js';
import { hearFrame } from './frames.js';
import { checkOn, encode, join, withViewer, write } from './outlets.js';

const HEARTBEAT = 30 * SECOND;
const BETWEEN_CATCH_UPS_MS = 10;
const GOING_AWAY = 1001;
const TRY_AGAIN = 1013;
const SIGNED_OUT = 4401;

const changed = ({ module, id, more }) => encode('record.changed', { module, id, ...more });

function verifyClient({ req }, answer) {
  req.claims = claimsOf(new URL(req.url, 'ws://server').searchParams.get('token'));
  if (!req.claims) return answer(false, 401);
  if (!isListening()) return answer(false, 503);
  return viewerFor(req.claims).then(
    (viewer) => answer(Boolean(viewer), 401),
    () => answer(false, 503),
  );
}

/** Serves `/ws?token=`, which takes these `calls`. Gives the function that closes every socket. */
export function serveSockets(server, calls) {
  const audience = createAudience();
  const listenTo = takeCalls(calls);
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: LIMITS.jsonBytes,
    closeTimeout: 2 * SECOND,
    verifyClient,
    WebSocket: CallingSocket,
  });
  const closeAll = (code) => sockets.clients.forEach((socket) => socket.close(code));

  const inDoubt = new Set();

  function resume(socket, viewer) {
    audience.join(socket, viewer);
    socket.viewer = viewer;
    for (const act of socket.waiting.splice(0)) act(viewer);
  }

  async function admit(socket) {
    audience.leave(socket);
    inDoubt.add(socket);
    socket.viewer = null;
    const loading = (socket.loading = viewerFor(socket.claims));
    try {
      const viewer = await loading;
      if (!viewer) socket.close(SIGNED_OUT);
      else if (socket.loading === loading && socket.readyState === WebSocket.OPEN) resume(socket, viewer);
    } catch {
      socket.close(TRY_AGAIN);
    }
    if (socket.loading === loading) inDoubt.delete(socket);
  }

  function welcome(socket, { claims, socket: link }) {
    Object.assign(socket, { claims, link, waiting: [] });
    // Each has its own beat, since pinging thousands at once would hold up every request.
    const heartbeat = setInterval(checkOn, HEARTBEAT * (1 - Math.random() / 10), socket);
    socket.on('close', () => {
      clearInterval(heartbeat);
      audience.leave(socket);
    });
    socket.on('error', (error) => runtime.log.debug({ err: error }, 'socket failed'));
    join(socket);
    listenTo(socket);
    admit(socket);
  }

  /** In the morning rush an administrator hears of every punch, so a socket gets a whole batch in one write. */
  function announce(changes) {
    const frames = changes.map(changed);
    const framesOf = new Map();
    changes.forEach((change, index) => {
      for (const socket of audience.of(change))
        (framesOf.get(socket) ?? framesOf.set(socket, []).get(socket)).push(frames[index]);
    });
    for (const [socket, its] of framesOf) write(socket, its);
    const seenBy = (viewer) => frames.filter((_, index) => sees(viewer, changes[index]));
    for (const socket of inDoubt) withViewer(socket, (viewer) => write(socket, seenBy(viewer)));
  }

  // It may run from a timer, where an error would end the process.
  const announceSoon = paced((changes) => {
    try {
      announce(changes);
    } catch (error) {
      runtime.log.error({ err: error }, 'could not handle an event');
      tellOfGap();
    }
  });

  function deliver(events, from) {
    announceSoon(events.filter((event) => !event.frame));
    for (const event of events) if (event.frame) hearFrame(event, from);
  }

  // Each app is given its own moment, so that they don't all refetch at once.
  function tellOfGap() {
    [...sockets.clients].forEach((socket, place) =>
      write(socket, [encode('gap', { refetchInMs: place * BETWEEN_CATCH_UPS_MS })]),
    );
  }

  function readmit(change) {
    for (const socket of sockets.clients) {
      if (concerns(change, socket.claims)) {
        admit(socket).then(() => write(socket, [changed({ module: 'me', id: socket.claims.memberId })]));
      }
    }
  }

  const subscriptions = [
    [server, 'upgrade', (request, link, head) => sockets.handleUpgrade(request, link, head, welcome)],
    [bus, 'changes', deliver],
    [bus, 'gap', tellOfGap],
    // Without the listener a change of access could go unheard. Apps reconnect, and refetch as they do.
    [bus, 'lost', () => closeAll(TRY_AGAIN)],
    [viewerChanges, 'dropped', readmit],
  ];
  for (const [emitter, name, listener] of subscriptions) emitter.on(name, listener);

  return () => {
    for (const [emitter, name, listener] of subscriptions) emitter.off(name, listener);
    sockets.close();
    closeAll(GOING_AWAY);
  };
}
