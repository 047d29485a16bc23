import { may } from '../../core/access/policy.js';
import { transact } from '../../core/database/connection.js';
import { allOf, filtersOf } from '../../core/database/lists.js';
import { createOnce, indexBy, newRecord, pick, update } from '../../core/database/records.js';
import { invalid } from '../../core/errors.js';
import { demandColleagues, peopleIn, presentPerson } from '../members/people.js';
import { todayFor } from '../workspace/service.js';
import { Shift } from './models.js';
import { layShifts, logShifts, notEndedBefore, PATTERN, shifts, takeShiftsTurn } from './schedule.js';

const people = peopleIn('shifts');

const presenter = (viewer) => (shift) => ({
  ...pick(shift, ['id', 'memberId', ...PATTERN]),
  can: { edit: may(viewer, 'shifts.edit') },
});

export async function listShifts(viewer, query) {
  const where = allOf(
    filtersOf(query, ['memberId']),
    query.from && notEndedBefore(query.from),
    await people.searched(viewer, query.q),
  );
  const page = await shifts.page(viewer, query, { where, order: ['validFrom', 'DESC'] });
  return { ...page, items: page.items.map(presenter(viewer)) };
}

/** Members by name, each with the shifts that they have now or will have. */
export async function listRoster(viewer, query) {
  const page = await people.page(viewer, query);
  const where = allOf({ memberId: page.items.map(({ id }) => id) }, notEndedBefore(todayFor(viewer)));
  const rows = await shifts.all(viewer, { where, order: ['validFrom', 'weekdays'] });
  const shiftsOf = indexBy(rows.map(presenter(viewer)), 'memberId');
  return {
    ...page,
    items: page.items.map((member) => ({ ...presentPerson(member), shifts: shiftsOf(member.id) })),
  };
}

export const hasShifts = async (viewer) =>
  (await shifts.all(viewer, { attributes: ['id'], limit: 1 })).length > 0;

export const getShift = async (viewer, id) => presenter(viewer)(await shifts.find(viewer, id));

function regular(viewer, { validFrom = todayFor(viewer), validTo = null, ...input }) {
  if (validTo && validTo < validFrom) throw invalid('validTo', 'invalid.lastBeforeFirst');
  return { ...input, validFrom, validTo, oneDay: false };
}

export async function createShift(viewer, { id, memberId, ...input }) {
  const shift = await createOnce(Shift, viewer, id, async (record, transaction) => {
    await demandColleagues(viewer, [memberId], 'memberId', transaction);
    return (await layShifts(viewer, [{ ...record, memberId }], regular(viewer, input), transaction))[0];
  });
  return presenter(viewer)(shift);
}

export const assignShifts = (viewer, { memberIds, ...input }) =>
  transact(async (transaction) => {
    await demandColleagues(viewer, memberIds, 'memberIds', transaction);
    const records = [...new Set(memberIds)].map((memberId) => ({ ...newRecord(viewer), memberId }));
    const laid = await layShifts(viewer, records, regular(viewer, input), transaction);
    return { items: laid.map(presenter(viewer)), nextCursor: null };
  });

export const updateShift = (viewer, id, changes) =>
  transact(async (transaction) => {
    await takeShiftsTurn(viewer, transaction);
    const shift = await update(Shift, await shifts.find(viewer, id, { transaction }), changes, transaction);
    await logShifts(viewer, 'shift.changed', [shift], transaction);
    return presenter(viewer)(shift);
  });

export const deleteShift = (viewer, id) =>
  transact(async (transaction) => {
    await takeShiftsTurn(viewer, transaction);
    const shift = await shifts.find(viewer, id, { transaction });
    await Shift.destroy({ where: { id }, transaction });
    await logShifts(viewer, 'shift.deleted', [shift], transaction);
  });
