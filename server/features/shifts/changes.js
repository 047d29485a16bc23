import {
  interludesFrom,
  retimed,
  scheduleOn,
  usualShift,
  WORKING_WEEK,
} from '@cadran/common/attendance/shifts.js';
import { SHIFT_CHANGE_KINDS } from '@cadran/common/schemas/shifts.js';
import { addDays, weekdayOf } from '@cadran/common/time.js';
import { newRecord } from '../../core/database/records.js';
import { invalid } from '../../core/errors.js';
import * as reply from '../../core/http/replies.js';
import { defineRequestType } from '../approvals/types.js';
import { todayFor } from '../workspace/service.js';
import { ShiftChange } from './models.js';
import { layShifts, shiftsOf, takeShiftsTurn } from './schedule.js';

/** A permanent change starts on the day asked for. With none, or once that has passed, it starts tomorrow. */
function firstDayOf({ kind, date }, today) {
  return kind === 'one_day' || (date && date >= today) ? date : addDays(today, 1);
}

async function prepare(viewer, change, transaction) {
  const today = todayFor(viewer);
  if (change.date && change.date < today) throw invalid('date', 'invalid.past');
  const date = firstDayOf(change, today);
  const shifts = await shiftsOf(viewer.id, { from: interludesFrom(date) }, transaction);

  const oneDay = change.kind === 'one_day';
  const previous = oneDay
    ? scheduleOn(shifts, date, viewer.workspace.timeZone)
    : usualShift(shifts, date, change.weekdays);
  const weekdays = oneDay ? [weekdayOf(date)] : (change.weekdays ?? previous?.weekdays ?? WORKING_WEEK);
  return { ...change, weekdays, previousStart: previous?.start, previousEnd: previous?.end };
}

const followers = [];

/** Has `follow(viewer, { memberId, askedAt, from, to }, transaction)` run once an approved change has been laid. */
export const onShiftChange = (follow) => followers.push(follow);

async function apply({ viewer }, change, transaction) {
  const { memberId, weekdays } = change;
  const date = firstDayOf(change, todayFor(viewer));
  await takeShiftsTurn(viewer, transaction);
  const parts =
    change.kind === 'one_day'
      ? [{ oneDay: true, weekdays, validFrom: date, validTo: date }]
      : retimed(await shiftsOf(memberId, { from: interludesFrom(date) }, transaction), date, weekdays);

  for (const part of parts) {
    const pattern = {
      oneDay: false,
      ...part,
      start: change.newStart,
      end: change.newEnd,
      keepOtherDays: true,
    };
    await layShifts(viewer, [{ ...newRecord(viewer), memberId }], pattern, transaction);
  }
  const span = {
    memberId,
    askedAt: change.createdAt,
    from: date,
    to: change.kind === 'one_day' ? date : null,
  };
  for (const follow of followers) await follow(viewer, span, transaction);
  return { date };
}

function phrases({ kind, date }) {
  if (kind === 'one_day') return { when: { key: 'shiftChange.on' } };
  return { when: { key: date ? 'shiftChange.from' : 'shiftChange.forGood' } };
}

export const shiftChanges = defineRequestType({
  name: 'shift_change',
  model: ShiftChange,
  module: 'attendance',
  fields: {
    kind: reply.oneOf(SHIFT_CHANGE_KINDS),
    date: reply.date.nullable(),
    weekdays: reply.count.array(),
    newStart: reply.time,
    newEnd: reply.time,
    previousStart: reply.time.nullable(),
    previousEnd: reply.time.nullable(),
  },
  prepare,
  apply,
  params: ({ date, newStart, newEnd, reason }) => ({ date, start: newStart, end: newEnd, reason }),
  phrases,
});
