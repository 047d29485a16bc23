import { transact } from '../../core/database/connection.js';
import { createOnce, insert, update } from '../../core/database/records.js';
import { conflict, forbidden } from '../../core/errors.js';
import { approversOf } from '../members/people.js';
import { notify, retract, settle } from '../notifications/service.js';
import { authorityOf } from './authority.js';
import { presentRequest } from './reading.js';

function tell(viewer, to, type, record, transaction) {
  const params = { ...type.params(record, viewer.workspace), ...type.phrases?.(record) };
  return notify(viewer, { type: type.notifications[record.status], record, to, params }, transaction);
}

/** Tells those who are to decide on the viewer's request that it waits. */
export const tellApprovers = async (viewer, type, request, transaction) =>
  tell(viewer, await approversOf(viewer, type.module, transaction), type, request, transaction);

export async function makeRequest(viewer, type, { id, reason, ...input }) {
  const request = await createOnce(type.model, viewer, id, async (record, transaction) => {
    const columns = await type.prepare(viewer, input, transaction);
    const row = { ...record, ...columns, reason, memberId: viewer.id, status: type.waiting };
    type.policy.announce(row, transaction);
    await tellApprovers(viewer, type, row, transaction);
    return insert(type.model, row, { transaction });
  });
  return presentRequest(viewer, type, request);
}

export function demandWaiting(type, request) {
  if (request.status !== type.waiting) throw conflict('already_decided');
}

export const withdrawRequest = (viewer, type, id) =>
  transact(async (transaction) => {
    const request = await type.policy.find(viewer, id, { transaction });
    if (request.memberId !== viewer.id) throw forbidden();
    demandWaiting(type, request);
    await type.model.destroy({ where: { id }, transaction });
    await retract(type.policy, [id], transaction);
    type.policy.announce(request, transaction);
  });

export async function decide(viewer, type, id, { status, note, askedAt }) {
  const authority = await authorityOf(viewer, type.module);
  const decided = await transact(async (transaction) => {
    const request = await type.policy.find(viewer, id, { transaction });
    authority.demand(request.memberId);
    demandWaiting(type, request);
    if (askedAt && askedAt !== request[type.askedAt]) throw conflict('request_changed');

    const outcome = status === 'approved' && (await type.apply?.(authority, request, transaction));
    const verdict = { status, note: note || null, decidedById: viewer.id, decidedAt: new Date() };
    const details = { ...type.params({ ...request, ...outcome }, viewer.workspace), note: verdict.note };
    const event = { action: `${type.name}.${status}`, recordId: id, memberId: request.memberId, details };
    type.policy.announce(request, transaction);
    const [stored] = await Promise.all([
      update(type.model, request, { ...outcome, ...verdict }, transaction),
      authority.log(event, transaction),
      settle([type.notifications[type.waiting]], request, transaction),
      tell(viewer, [request.memberId], type, { ...request, ...outcome, ...verdict }, transaction),
    ]);
    return stored;
  });
  return presentRequest(viewer, type, decided);
}
