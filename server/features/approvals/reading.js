import sql, { join, raw } from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { pageFrom, readCursor } from '../../core/database/lists.js';
import { columnsOf, indexBy, pick } from '../../core/database/records.js';
import { every, holdsWords, rowsOf } from '../../core/database/statements.js';
import { namesIn } from '../members/people.js';
import { authorityOf } from './authority.js';
import { requestTypes } from './types.js';

const [OLDEST_FIRST, NEWEST_FIRST] = ['ASC', 'DESC'];

const typesFor = (viewer, action) =>
  [...requestTypes.values()].filter((type) => may(viewer, `${type.module}.${action}`));

const byKey = async (keys, valueOf) =>
  Object.fromEntries(await Promise.all([...new Set(keys)].map(async (key) => [key, await valueOf(key)])));

const authoritiesFor = (viewer, types) =>
  byKey(
    types.map(({ module }) => module),
    (module) => authorityOf(viewer, module),
  );

async function present(viewer, types, requests, authorities) {
  const typeNamed = (name) => types.find((type) => type.name === name);
  const extensionFor = (name) => {
    const { extend, module } = typeNamed(name);
    const rows = requests.filter(({ requestType }) => requestType === name);
    return extend?.(viewer, rows, authorities[module]);
  };
  const typeNames = requests.map(({ requestType }) => requestType);
  const [nameOf, extensions] = await Promise.all([
    namesIn(viewer, requests, ['memberId', 'decidedById']),
    byKey(typeNames, extensionFor),
  ]);
  return requests.map((request) => {
    const { reply, module, waiting, askedAt } = typeNamed(request.requestType);
    const waits = request.status === waiting;
    const extra = extensions[request.requestType]?.(request);
    return {
      ...pick(request, Object.keys(reply.shape)),
      askedAt: request[askedAt],
      memberName: nameOf(request.memberId),
      decidedByName: nameOf(request.decidedById),
      ...extra,
      can: {
        decide: waits && authorities[module].covers(request.memberId),
        withdraw: waits && request.memberId === viewer.id && may(viewer, `${module}.edit`),
        ...extra?.can,
      },
    };
  });
}

export async function presentRequests(viewer, type, requests) {
  const typed = requests.map((request) => ({ ...request, requestType: type.name }));
  return present(viewer, [type], typed, await authoritiesFor(viewer, [type]));
}

export const presentRequest = async (viewer, type, request) =>
  (await presentRequests(viewer, type, [request]))[0];

export const getRequest = async (viewer, type, id) =>
  presentRequest(viewer, type, await type.policy.find(viewer, id));

// The status is one of a few fixed words. Spelt out, it lets a plan that is kept use a partial index.
const hasStatus = ({ waiting }, status) => raw(`status = '${status === 'pending' ? waiting : status}'`);
const isToDecide = ({ viewer, covers }) => !covers(viewer.id) && sql`"memberId" <> ${viewer.id}`;

/** The type, id and `askedAt` of a page's requests, so that no more rows are read in full than it holds. */
function keysOf(viewer, types, { status, memberId, q, cursor, limit }, direction, authorities) {
  const [at, id] = cursor ? readCursor(cursor, 'DATE') : [];
  const first = sql`ORDER BY "askedAt" ${raw(direction)}, id ${raw(direction)} LIMIT ${limit + 1}`;
  const ofType = (type) => {
    const askedAt = raw(`"${type.askedAt}"`);
    const wanted = every(
      // A draft has not been asked for yet.
      status ? hasStatus(type, status) : sql`${askedAt} IS NOT NULL`,
      memberId && sql`"memberId" = ${memberId}`,
      holdsWords(sql`coalesce(reason, '')`, q),
      authorities && isToDecide(authorities[type.module]),
      cursor && sql`(${askedAt}, id) ${raw(direction === OLDEST_FIRST ? '>' : '<')} (${at}, ${id})`,
    );
    const select = (owned) => sql`SELECT ${type.name}::text AS name, id, ${askedAt} AS "askedAt"
      FROM ${raw(type.model.tableName)} WHERE ${owned} AND ${wanted} ${first}`;
    return sql`(${type.policy.byOwner(viewer, select, { memberId })})`;
  };
  return rowsOf(sql`SELECT * FROM (${join(types.map(ofType), ' UNION ALL ')}) AS requests ${first}`);
}

async function listAcross(viewer, allowed, query, { direction, toDecide }) {
  const types = allowed.filter(({ name }) => query.requestType?.includes(name) ?? true);
  if (types.length === 0) return { items: [], nextCursor: null };
  const authorities = await authoritiesFor(viewer, types);
  const keys = await keysOf(viewer, types, query, direction, toDecide && authorities);
  const { items, nextCursor } = pageFrom(keys, query.limit, 'askedAt');
  const keysFor = indexBy(items, 'name');
  const rows = await byKey(
    items.map(({ name }) => name),
    (name) => {
      const { model } = requestTypes.get(name);
      const ids = keysFor(name).map(({ id }) => id);
      return rowsOf(sql`SELECT ${raw(columnsOf(model))}, ${name}::text AS "requestType"
        FROM ${raw(model.tableName)} WHERE id = ANY(${ids})`);
    },
  );
  // One that was withdrawn between the two reads is left out.
  const requests = items.flatMap(({ name, id, askedAt }) =>
    rows[name].filter((row) => row.id === id && row[requestTypes.get(name).askedAt] === askedAt),
  );
  return { items: await present(viewer, types, requests, authorities), nextCursor };
}

export const listRequests = (viewer, query, types = typesFor(viewer, 'read')) =>
  listAcross(viewer, types, query, { direction: NEWEST_FIRST });

/** What waits for the viewer, longest first; or, by `status`, what has been decided. */
export function listApprovals(viewer, { status = 'pending', ...query }) {
  const direction = status === 'pending' ? OLDEST_FIRST : NEWEST_FIRST;
  return listAcross(viewer, typesFor(viewer, 'approve'), { ...query, status }, { direction, toDecide: true });
}

export async function countApprovals(viewer) {
  const types = typesFor(viewer, 'approve');
  if (types.length === 0) return 0;
  const authorities = await authoritiesFor(viewer, types);
  const counts = types.map(
    (type) => sql`(SELECT count(*) FROM ${raw(type.model.tableName)} AS request
      WHERE ${every(type.policy.shows(viewer, 'request'), hasStatus(type, 'pending'), isToDecide(authorities[type.module]))})`,
  );
  return (await rowsOf(sql`SELECT (${join(counts, ' + ')})::int AS count`))[0].count;
}
