import { transact } from '../../core/database/connection.js';
import { createOnce, insert, update } from '../../core/database/records.js';
import { conflict, forbidden } from '../../core/errors.js';
import { authorityOf } from './authority.js';
import { presentRequest } from './reading.js';

export async function makeRequest(viewer, type, { id, reason, ...input }) {
  const request = await createOnce(type.model, viewer, id, async (record, transaction) => {
    const columns = await type.prepare(viewer, input, transaction);
    const row = { ...record, ...columns, reason, memberId: viewer.id, status: 'pending' };
    type.policy.announce(row, transaction);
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
    return update(type.model, request, { ...outcome, ...verdict }, transaction);
  });
  return presentRequest(viewer, type, decided);
}
