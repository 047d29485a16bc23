import { once } from 'node:events';
import { WebSocket } from 'ws';
import { until } from './until.js';

/** Opens the socket of an API client's sign-in. It rejects, naming the status, if the server refuses. */
export async function openSocket({ url, tokens }) {
  const ws = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${tokens.accessToken}`);
  const frames = [];
  let closeCode;
  ws.on('message', (frame) => frames.push(JSON.parse(frame)));
  ws.on('close', (code) => (closeCode = code));
  const [[{ socket: link }]] = await Promise.all([once(ws, 'upgrade'), once(ws, 'open')]);

  const all = (wanted) => frames.filter(({ type }) => type === wanted).map(({ data }) => data);
  const heard = (module, id) =>
    frames.some(({ type, data }) => type === 'record.changed' && data.module === module && data.id === id);
  return {
    ws,
    link,
    frames,
    heard,
    send: (type, data) => ws.send(JSON.stringify({ type, data })),
    all,
    gets: (type, isIt = () => true) => until(() => all(type).find(isIt), `a frame of type ${type}`),
    /** Sends bytes, and gives the next `pong` or `error`. */
    ask(bytes, options) {
      const from = frames.length;
      ws.send(bytes, options);
      return until(
        () => frames.slice(from).find(({ type }) => ['pong', 'error'].includes(type)),
        'an answer',
      );
    },
    hears: (module, id) => until(() => heard(module, id), `a change to ${module} ${id}`),
    closed: () => until(() => closeCode, 'the socket to close'),
  };
}
