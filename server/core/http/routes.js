import { byId } from '@cadran/common/schemas/fields.js';
import { demand } from '../access/policy.js';
import { claimsOf } from '../access/tokens.js';
import { viewerFor } from '../access/viewers.js';
import { notFound, unauthenticated, validate } from '../errors.js';
import { jsonBody, rawBody } from './bodies.js';

/**
 * Declares a route, as in `route('GET /things/:id', { … })`. Validation, the OpenAPI document, the guard
 * tests and the benchmark all read this.
 *
 * - `summary`: one line for the OpenAPI document.
 * - `need`: the permission, as `module.action`. Without one, any signed-in member may call it.
 * - `open`: no sign-in is asked for.
 * - `params`, `query`, `body`: schemas. An `:id` is a UUID unless `params` says otherwise.
 * - `reply`, `status`: the answer's schema and code. No `reply` means 204.
 * - `takes`: the media types of a body that isn't JSON. `body` is then `{ pieces, length? }`, and is still unread.
 * - `gives`: the media type of an answer that isn't JSON, which `handle` itself sends through `res`.
 *   With a `reply` too, `handle` either sends that or gives the reply.
 * - `handle({ viewer, params, query, body, req, res })`: gives the answer, or a buffer of its JSON.
 */
export function route(name, declaration) {
  const [method, path] = name.split(' ');
  return {
    name,
    method: method.toLowerCase(),
    path,
    params: path.includes(':id') ? byId : undefined,
    status: declaration.reply || declaration.gives ? 200 : 204,
    ...declaration,
  };
}

const readQuery = (req) => Object.fromEntries(Object.entries(req.query).filter(([, value]) => value !== ''));

function readParams(schema, req) {
  const { data } = schema.safeParse(req.params);
  if (!data) throw notFound();
  return data;
}

async function authenticate(req) {
  const claims = claimsOf(req.headers.authorization?.replace(/^Bearer /i, ''));
  req.viewer = claims && (await viewerFor(claims));
  if (!req.viewer) throw unauthenticated();
  return req.viewer;
}

export const handlerOf = (declared) => async (req, res) => {
  res.set('Cache-Control', 'no-store');
  const viewer = declared.open ? null : await authenticate(req);
  if (declared.need) demand(viewer, declared.need);
  const params = declared.params && readParams(declared.params, req);
  const query = declared.query && validate(declared.query, readQuery(req));
  const body = declared.takes
    ? rawBody(req, res)
    : declared.body && (await jsonBody(declared.body, req, res));

  const reply = await declared.handle({ viewer, params, query, body, req, res });
  if (declared.gives && !(declared.reply && reply)) return;
  res.status(declared.status);
  if (Buffer.isBuffer(reply)) res.type('json').send(reply);
  else if (declared.reply) res.json(reply);
  else res.end();
};
