import { backoff } from '../utils/backoff.js';

const SIGNED_OUT = 4401;

/** Keeps one socket open. `onGap` is called when it drops and when it is back: frames may have been missed. */
export function openSocket({ server, client, WebSocket, onFrame, onGap }) {
  let socket = null;
  let retry = null;
  let failures = 0;
  let closed = false;

  function reconnect(refusedToken) {
    if (closed) return;
    failures += 1;
    retry = setTimeout(() => connect(refusedToken), backoff(failures));
  }

  async function connect(refusedToken) {
    clearTimeout(retry);
    retry = null;
    const token = await client.token(refusedToken).catch(() => null);
    if (!token || closed) return reconnect(refusedToken);

    let opened = false;
    socket = new WebSocket(`${server.replace(/^http/, 'ws')}/ws?token=${token}`);
    socket.onmessage = (message) => closed || onFrame(JSON.parse(message.data));
    socket.onopen = () => {
      if (failures > 0) onGap();
      [opened, failures] = [true, 0];
    };
    socket.onclose = ({ code }) => {
      if (opened && !closed) onGap();
      reconnect(code === SIGNED_OUT ? token : undefined);
    };
    return undefined;
  }

  connect();

  return {
    /** Cuts a wait short, when there is reason to think that the network is back. */
    hurry: () => retry && connect(),
    close() {
      closed = true;
      clearTimeout(retry);
      socket?.close();
    },
  };
}
