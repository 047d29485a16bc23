import { SECOND } from '@cadran/common/time.js';
import { backoff } from '../utils/backoff.js';
import { UNREACHABLE } from './http.js';

const SIGNED_OUT = 4401;
const PING_AFTER = 25 * SECOND;
const PATIENCE = 10 * SECOND;

/**
 * Keeps one socket open. `onGap` is called when it drops and when it is back: frames may have been missed.
 * `onFirstOpen` is called instead when it opens at the first try.
 */
export function openSocket({ server, client, WebSocket, onFrame, onGap, onFirstOpen }) {
  const questions = new Set();
  let link = null;
  let isOpen = false;
  let [retry, quiet, deadline] = [null, null, null];
  let failures = 0;
  let closed = false;

  function reconnect(refusedToken) {
    if (closed) return;
    failures += 1;
    retry = setTimeout(() => connect(refusedToken), backoff(failures));
  }

  // A dead link never finishes closing, so this doesn't wait for it.
  function drop(refusedToken) {
    const wasOpen = isOpen;
    [quiet, deadline].forEach((timer) => clearTimeout(timer));
    if (link) Object.assign(link, { onopen: null, onmessage: null, onclose: null }).close();
    [link, isOpen, deadline] = [null, false, null];
    for (const question of questions) question.end(UNREACHABLE);
    if (wasOpen && !closed) onGap();
    reconnect(refusedToken);
  }

  const send = (type, data) => void (isOpen && link.send(JSON.stringify({ type, data })));
  const expectLife = (within) => (deadline ??= setTimeout(() => drop(), within));

  function probe() {
    send('ping');
    expectLife(PATIENCE);
  }

  function noteLife() {
    [quiet, deadline].forEach((timer) => clearTimeout(timer));
    [quiet, deadline] = [setTimeout(probe, PING_AFTER), null];
  }

  function hear(frame) {
    noteLife();
    onFrame(frame);
    for (const { id, isAnswer, end } of questions) {
      if (frame.type === 'error' && frame.data.id === id) end(frame.data);
      else if (isAnswer(frame)) end(null, frame.data);
    }
  }

  async function connect(refusedToken) {
    clearTimeout(retry);
    retry = null;
    const token = await client.token(refusedToken).catch(() => null);
    if (!token || closed) return reconnect(refusedToken);

    link = new WebSocket(`${server.replace(/^http/, 'ws')}/ws?token=${token}`);
    expectLife(2 * PATIENCE);
    link.onmessage = (message) => hear(JSON.parse(message.data));
    link.onclose = ({ code }) => drop(code === SIGNED_OUT ? token : undefined);
    link.onopen = () => {
      const follow = failures > 0 ? onGap : onFirstOpen;
      [isOpen, failures] = [true, 0];
      noteLife();
      follow();
    };
    return undefined;
  }

  connect();

  return {
    isOpen: () => isOpen,
    /** Sends a frame that may be lost. */
    send,

    /** Sends a frame, and gives the data of the one that `isAnswer`. It fails as a request does. */
    ask: (type, data, isAnswer) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => drop(), PATIENCE);
        const question = { id: data.id, isAnswer, end };
        function end(error, answer) {
          clearTimeout(timer);
          questions.delete(question);
          return error ? reject(error) : resolve(answer);
        }
        questions.add(question);
        send(type, data);
      }),

    /** For when the network may have changed: cuts a wait short, or checks that the link still works. */
    hurry: () => (retry ? connect() : isOpen && probe()),

    close() {
      closed = true;
      clearTimeout(retry);
      drop();
    },
  };
}
