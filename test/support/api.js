import assert from 'node:assert/strict';
import * as z from 'zod';
import { errorReply } from '../../server/core/http/replies.js';
import { routes } from '../../server/features/index.js';

const patterns = routes.map(({ name }) => new RegExp(`^${name.replace(/:\w+/g, '[^/]+')}$`));
const routeFor = (method, { pathname }) =>
  routes.find((_, index) => patterns[index].test(`${method} ${pathname}`));

export function holdToDeclaration(method, url, { status, body }) {
  const answered = `${method} ${url.pathname} answered ${status} ${JSON.stringify(body)?.slice(0, 500)}`;
  const route = routeFor(method, url);
  if (status < 400) assert.equal(status, route?.status, `${answered}, which is not its declared status`);
  else assert.doesNotMatch(JSON.stringify(body) ?? '', /\[missing /, `${answered}, with words missing`);
  if (status < 400 && route.gives && typeof body !== 'object') return;
  const { error } = (status < 400 ? (route.reply ?? z.undefined()) : errorReply).safeParse(body);
  if (error) assert.fail(`${answered}, against its schema:\n${z.prettifyError(error)}`);
}

/**
 * A client that holds every answer to its route's declared status and schema, or to the schema of errors.
 *
 * - `get(path, query)`, `post`, `patch`, `put(path, body)` and `delete(path)` give the answer's body. They
 *   refresh an expired token, and reject with `{ status, code, message, fields }` when refused.
 * - `request(method, path, { query, body, raw, headers })` asks once, and gives `{ status, headers, body }`.
 */
export function apiClient(server, { headers: always, tokens = {} } = {}) {
  async function request(method, path, { query, body, raw = JSON.stringify(body), headers } = {}) {
    const url = new URL(server.url + path);
    for (const [name, value] of Object.entries(query ?? {})) {
      if (value !== undefined) url.searchParams.append(name, value);
    }
    const response = await fetch(url, {
      method,
      body: raw,
      headers: {
        ...(raw && { 'content-type': 'application/json' }),
        ...(tokens.accessToken && { authorization: `Bearer ${tokens.accessToken}` }),
        ...always,
        ...headers,
      },
    });
    const text = await response.text();
    const { gives, reply } = routeFor(method, url) ?? {};
    const isJson =
      !response.ok || !gives || (reply && !response.headers.get('content-type').startsWith(gives));
    const answer = {
      status: response.status,
      headers: response.headers,
      body: text && isJson ? JSON.parse(text) : text || undefined,
    };
    holdToDeclaration(method, url, answer);
    return answer;
  }

  function keepTokens({ accessToken, refreshToken, member }) {
    Object.assign(tokens, { accessToken, refreshToken });
    return member;
  }

  async function refreshed() {
    const answer = await request('POST', '/auth/refresh', { body: { refreshToken: tokens.refreshToken } });
    return answer.status === 200 && keepTokens(answer.body);
  }

  async function send(method, path, options) {
    let answer = await request(method, path, options);
    const expired = answer.status === 401 && !routeFor(method, new URL(server.url + path)).open;
    if (expired && (await refreshed())) answer = await request(method, path, options);
    const { status, body } = answer;
    if (status >= 400) throw Object.assign(new Error(), body.error, { status, request: `${method} ${path}` });
    return body;
  }

  return {
    url: server.url,
    tokens,
    request,
    get: (path, query) => send('GET', path, { query }),
    post: (path, body) => send('POST', path, { body }),
    patch: (path, body) => send('PATCH', path, { body }),
    put: (path, body) => send('PUT', path, { body }),
    delete: (path) => send('DELETE', path),
    /** Takes `{ workspace, email }` with a `password` or a `code`, and gives the member. */
    signIn: async (body) => keepTokens(await send('POST', body.code ? '/auth/otp' : '/auth/login', { body })),
  };
}

/** Asserts that a call is refused with this status and, if given, this error code or wrong field. */
export async function refused(call, status, codeOrField) {
  const refusal = await call.then(
    (body) => assert.fail(`Expected ${status}, and got ${JSON.stringify(body)}`),
    (error) => error,
  );
  const reasons = [undefined, refusal.code, ...Object.keys(refusal.fields ?? {})];
  if (refusal.status !== status || !reasons.includes(codeOrField)) {
    throw new Error(`Expected ${status} ${codeOrField ?? ''}`, { cause: refusal });
  }
  return refusal;
}

export const idsOf = ({ items }) => items.map(({ id }) => id);

/** Reads a list page by page, and gives all its `{ items }`. */
export async function everyItem(api, path, query) {
  const { items, nextCursor: cursor } = await api.get(path, query);
  if (!cursor) return { items };
  assert.notEqual(cursor, query.cursor, `${path} gives the same page for ever`);
  return { items: [...items, ...(await everyItem(api, path, { ...query, cursor })).items] };
}
