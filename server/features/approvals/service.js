import { transact } from '../../core/database/connection.js';
import { createOnce, insert, update } from '../../core/database/records.js';
import { conflict, forbidden } from '../../core/errors.js';
import { approversOf } from '../members/people.js';
import { notify, retract, settle } from '../notifications/service.js';
import { authorityOf } from './authority.js';
import { presentRequest } from './reading.js';

function tell(viewer, to, { notifications }, record, transaction) {
  const { status, reason } = record;
  return notify(viewer, { type: notifications[status], record, to, params: { reason } }, transaction);
}

export async function makeRequest(viewer, type, { id, reason, ...input }) {
  const request = await createOnce(type.model, viewer, id, async (record, transaction) => {
    const columns = await type.prepare(viewer, input, transaction);
    const row = { ...record, ...columns, reason, memberId: viewer.id, status: 'pending' };
    type.policy.announce(row, transaction);
    await tell(viewer, await approversOf(viewer, type.module, transaction), type, row, transaction);
    return insert(type.model, row, { transaction });
  });
  return presentRequest(viewer, type, request);
}

function demandPending(request) {
  if (request.status !== 'pending') throw conflict('already_decided');
}

export const withdrawRequest = (viewer, type, id) =>
  transact(async (transaction) => {
    const request = await type.policy.find(viewer, id, { transaction });
    if (request.memberId !== viewer.id) throw forbidden();
    demandPending(request);
    await type.model.destroy({ where: { id }, transaction });
    await retract(type.policy, [id], transaction);
    type.policy.announce(request, transaction);
  });

export async function decide(viewer, type, id, { status, note }) {
  const authority = await authorityOf(viewer, type.module);
  const decided = await transact(async (transaction) => {
    const request = await type.policy.find(viewer, id, { transaction });
    authority.demand(request.memberId);
    demandPending(request);

    const outcome = status === 'approved' && (await type.apply(authority, request, transaction));
    const verdict = { status, note: note || null, decidedById: viewer.id, decidedAt: new Date() };
    const details = { reason: request.reason, note: verdict.note };
    await authority.log(
      { action: `${type.name}.${status}`, recordId: id, memberId: request.memberId, details },
      transaction,
    );
    type.policy.announce(request, transaction);
    await settle([type.notifications.pending], request, transaction);
    await tell(viewer, [request.memberId], type, { ...request, status }, transaction);
    return update(type.model, request, { ...outcome, ...verdict }, transaction);
  });
  return presentRequest(viewer, type, decided);
}
