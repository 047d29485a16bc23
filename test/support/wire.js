// Requests as bytes. `fetch` would tidy an odd address, and refuse an odd header.
import { once } from 'node:events';
import { request } from 'node:http';
import { jsonOf } from './oddValues.js';

const PATIENCE = 30_000;

/** A route's input as `{ method, path, query, headers, bytes }`. */
export const wireOf = ({ api }, route, { params, query, body, raw = jsonOf(body) }) => ({
  method: route.method.toUpperCase(),
  path: route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed())),
  query: String(new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined))),
  headers: {
    authorization: `Bearer ${api.tokens.accessToken}`,
    ...(raw && { 'content-type': 'application/json' }),
  },
  bytes: raw,
});

/** Starts a request, whose body is for the caller to write. */
export const startRequest = ({ port }, { method, path, query, headers }) =>
  request({ host: '127.0.0.1', port, method, path: query ? `${path}?${query}` : path, headers });

export async function answerTo(started) {
  const giveUp = () => started.destroy(new Error(`No answer to ${started.method} ${started.path}`));
  const [response] = await once(started.setTimeout(PATIENCE, giveUp), 'response');
  let text = '';
  await once(
    response.setEncoding('utf8').on('data', (piece) => (text += piece)),
    'end',
  );
  const isJson = text && response.headers['content-type']?.startsWith('application/json');
  return { status: response.statusCode, body: isJson ? JSON.parse(text) : text || undefined };
}

export function sendWire(server, { bytes, ...wire }) {
  const length = bytes &&
    !wire.headers['transfer-encoding'] && { 'content-length': Buffer.byteLength(bytes) };
  const headers = { ...length, ...wire.headers };
  return answerTo(
    startRequest(server, { ...wire, headers }).end(typeof bytes === 'string' ? Buffer.from(bytes) : bytes),
  );
}
