import { Op } from 'sequelize';
import sql, { join, raw } from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { allOf, filtersOf, matching, mergePages } from '../../core/database/lists.js';
import { pick } from '../../core/database/records.js';
import { every, rowsOf } from '../../core/database/statements.js';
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

async function listAcross(viewer, types, query, { direction, toDecide }) {
  const authorities = await authoritiesFor(viewer, types);
  const pages = await Promise.all(
    types.map(async ({ name, module, policy, waiting, askedAt }) => {
      const status = query.status === 'pending' ? waiting : query.status;
      const where = allOf(
        filtersOf({ ...query, status }, ['memberId', 'status']),
        // A draft has not been asked for yet.
        !status && { [askedAt]: { [Op.ne]: null } },
        matching(query.q, ['reason']),
        toDecide && authorities[module].where,
      );
      const page = await policy.page(viewer, query, { where, order: [askedAt, direction] });
      return {
        ...page,
        items: page.items.map((row) => ({ ...row, requestType: name, askedAt: row[askedAt] })),
      };
    }),
  );
  const page = mergePages(pages, query, ['askedAt', direction]);
  return { ...page, items: await present(viewer, types, page.items, authorities) };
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
  // The status is spelt out, so that a plan kept for any values can still use a partial index.
  const counts = types.map(
    ({ model, module, policy, waiting }) => sql`(SELECT count(*) FROM ${raw(model.tableName)} AS request
      WHERE ${every(
        policy.shows(viewer, 'request'),
        raw(`status = '${waiting}'`),
        !authorities[module].covers(viewer.id) && sql`"memberId" <> ${viewer.id}`,
      )})`,
  );
  return (await rowsOf(sql`SELECT (${join(counts, ' + ')})::int AS count`))[0].count;
}
