// Shifts as other services need them, for members whom the caller has already been allowed to see.
import { remainsOf } from '@cadran/common/attendance/shifts.js';
import { Op } from 'sequelize';
import sql, { raw } from 'sql-template-tag';
import { definePolicy } from '../../core/access/policy.js';
import { quoted, takeTurn } from '../../core/database/connection.js';
import { allOf } from '../../core/database/lists.js';
import { insertAll, newRecord, pick } from '../../core/database/records.js';
import { isAmong, rowsOf } from '../../core/database/statements.js';
import { recordAudit } from '../audit/service.js';
import { Shift } from './models.js';

export const shifts = definePolicy({ model: Shift, module: 'shifts', owners: ['memberId'] });

export const PATTERN = ['start', 'end', 'weekdays', 'validFrom', 'validTo', 'oneDay'];

export const notEndedBefore = (date) => ({ validTo: { [Op.or]: [null, { [Op.gte]: date }] } });

const SCHEDULED = raw(quoted(['memberId', ...PATTERN]));

/** The shifts of these members that apply on or after `from`, and by `to` if given. */
export const shiftsWithin = (memberIds, { from, to }) => sql`SELECT ${SCHEDULED} FROM shifts
  WHERE ${isAmong(sql`"memberId"`, memberIds)}
    AND coalesce("validTo" >= ${from}, true) AND coalesce("validFrom" <= ${to}, true)`;

export const shiftsOf = (memberId, dates, transaction) =>
  rowsOf(shiftsWithin([memberId].flat(), dates), transaction);

export const takeShiftsTurn = (viewer, transaction) => takeTurn(`shifts ${viewer.workspaceId}`, transaction);

export async function logShifts(viewer, action, rows, transaction) {
  const events = rows.map((shift) => ({
    action,
    recordId: shift.id,
    memberId: shift.memberId,
    details: pick(shift, PATTERN),
  }));
  await recordAudit(viewer, events, transaction);
  for (const shift of rows) shifts.announce(shift, transaction);
}

/** Takes the days of a pattern out of these members' shifts. */
export async function cutShifts(viewer, memberId, { keepOtherDays, ...pattern }, transaction) {
  await takeShiftsTurn(viewer, transaction);
  const where = allOf({ memberId, oneDay: pattern.oneDay }, notEndedBefore(pattern.validFrom));
  const cut = (await Shift.findAll({ where, transaction }))
    .map((shift) => ({ shift, remains: remainsOf(shift, pattern, { keepOtherDays }) }))
    .filter(({ remains }) => remains);

  // The first part that is left of a shift keeps its id.
  const kept = cut.flatMap(({ remains }) =>
    remains.map((part, index) => (index === 0 ? part : { ...part, ...newRecord(viewer) })),
  );
  await Shift.destroy({ where: { id: cut.map(({ shift }) => shift.id) }, transaction });
  await insertAll(Shift, kept, { transaction });
  await logShifts(
    viewer,
    'shift.replaced',
    cut.map(({ shift }) => shift),
    transaction,
  );
}

/** Gives each of `records` (a `newRecord` with a `memberId`) the pattern, and cuts back what it replaces. */
export async function layShifts(viewer, records, { keepOtherDays, ...pattern }, transaction) {
  const memberIds = records.map((record) => record.memberId);
  await cutShifts(viewer, memberIds, { keepOtherDays, ...pattern }, transaction);
  const laid = await insertAll(
    Shift,
    records.map((record) => ({ ...record, ...pattern })),
    { transaction },
  );
  await logShifts(viewer, 'shift.set', laid, transaction);
  return laid;
}
