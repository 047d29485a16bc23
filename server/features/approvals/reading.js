import { may } from '../../core/access/policy.js';
import { allOf, filtersOf, matching, mergePages } from '../../core/database/lists.js';
import { pick } from '../../core/database/records.js';
import { namesIn } from '../members/people.js';
import { authorityOf } from './authority.js';
import { requestTypes } from './types.js';

const OLDEST_FIRST = ['createdAt', 'ASC'];
const NEWEST_FIRST = ['createdAt', 'DESC'];

const typesFor = (viewer, action) =>
  [...requestTypes.values()].filter((type) => may(viewer, `${type.module}.${action}`));

async function authoritiesFor(viewer, types) {
  const authorities = {};
  for (const { module } of types) authorities[module] ??= await authorityOf(viewer, module);
  return authorities;
}

async function present(viewer, requests, authorities) {
  const nameOf = await namesIn(viewer, requests, ['memberId', 'decidedById']);
  return requests.map((request) => {
    const { reply, module } = requestTypes.get(request.requestType);
    const pending = request.status === 'pending';
    return {
      ...pick(request, Object.keys(reply.shape)),
      memberName: nameOf(request.memberId),
      decidedByName: nameOf(request.decidedById),
      can: {
        decide: pending && authorities[module].covers(request.memberId),
        withdraw: pending && request.memberId === viewer.id && may(viewer, `${module}.edit`),
      },
    };
  });
}

export async function presentRequest(viewer, type, request) {
  const typed = { ...request, requestType: type.name };
  return (await present(viewer, [typed], await authoritiesFor(viewer, [type])))[0];
}

export const getRequest = async (viewer, type, id) =>
  presentRequest(viewer, type, await type.policy.find(viewer, id));

async function listAcross(viewer, types, query, { order, toDecide }) {
  const authorities = await authoritiesFor(viewer, types);
  const pages = await Promise.all(
    types.map(async ({ name, module, policy }) => {
      const where = allOf(
        filtersOf(query, ['memberId', 'status']),
        matching(query.q, ['reason']),
        toDecide && authorities[module].where,
      );
      const page = await policy.page(viewer, query, { where, order });
      return { ...page, items: page.items.map((request) => ({ ...request, requestType: name })) };
    }),
  );
  const page = mergePages(pages, query, order);
  return { ...page, items: await present(viewer, page.items, authorities) };
}

export const listRequests = (viewer, query, types = typesFor(viewer, 'read')) =>
  listAcross(viewer, types, query, { order: NEWEST_FIRST });

/** What waits for the viewer, longest first; or, by `status`, what has been decided. */
export function listApprovals(viewer, { status = 'pending', ...query }) {
  const order = status === 'pending' ? OLDEST_FIRST : NEWEST_FIRST;
  return listAcross(viewer, typesFor(viewer, 'approve'), { ...query, status }, { order, toDecide: true });
}

export async function countApprovals(viewer) {
  const types = typesFor(viewer, 'approve');
  const authorities = await authoritiesFor(viewer, types);
  const counts = await Promise.all(
    types.map(({ policy, module }) => policy.count(viewer, { status: 'pending' }, authorities[module].where)),
  );
  return counts.reduce((sum, count) => sum + count, 0);
}
