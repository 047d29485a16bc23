import { scheduleOn, WORKING_WEEK } from '@cadran/common/attendance/shifts.js';
import { SHIFT_CHANGE_KINDS } from '@cadran/common/schemas/shifts.js';
import { addDays, weekdayOf } from '@cadran/common/time.js';
import { newRecord } from '../../core/database/records.js';
import { invalid } from '../../core/errors.js';
import * as reply from '../../core/http/replies.js';
import { defineRequestType } from '../approvals/types.js';
import { todayFor } from '../workspace/service.js';
import { ShiftChange } from './models.js';
import { layShifts, shiftsOf } from './schedule.js';

const shiftsOn = (memberId, date, transaction) => shiftsOf(memberId, { from: date, to: date }, transaction);
const isRegular = (shift) => !shift.oneDay;

/** A permanent change starts on the day asked for. With none, or once that has passed, it starts tomorrow. */
function firstDayOf({ kind, date }, today) {
  return kind === 'one_day' || (date && date >= today) ? date : addDays(today, 1);
}

async function prepare(viewer, change, transaction) {
  const today = todayFor(viewer);
  if (change.date && change.date < today) throw invalid('date', 'invalid.past');
  const date = firstDayOf(change, today);
  const current = await shiftsOn(viewer.id, date, transaction);
  const previous =
    change.kind === 'one_day'
      ? scheduleOn(current, date, viewer.workspace.timeZone)
      : current.find(isRegular);
  return { ...change, previousStart: previous?.start, previousEnd: previous?.end };
}

async function daysCovered({ kind, memberId }, date, transaction) {
  if (kind === 'one_day') return { oneDay: true, weekdays: [weekdayOf(date)], validTo: date };
  const worked = (await shiftsOn(memberId, date, transaction))
    .filter(isRegular)
    .flatMap((shift) => shift.weekdays);
  return { oneDay: false, weekdays: worked.length > 0 ? worked.sort() : WORKING_WEEK, validTo: null };
}

async function apply({ viewer }, change, transaction) {
  const date = firstDayOf(change, todayFor(viewer));
  const days = await daysCovered(change, date, transaction);
  const pattern = { ...days, validFrom: date, start: change.newStart, end: change.newEnd };
  await layShifts(viewer, [{ ...newRecord(viewer), memberId: change.memberId }], pattern, transaction);
  return { date };
}

export const shiftChanges = defineRequestType({
  name: 'shift_change',
  model: ShiftChange,
  module: 'attendance',
  fields: {
    kind: reply.oneOf(SHIFT_CHANGE_KINDS),
    date: reply.date.nullable(),
    newStart: reply.time,
    newEnd: reply.time,
    previousStart: reply.time.nullable(),
    previousEnd: reply.time.nullable(),
  },
  prepare,
  apply,
});
