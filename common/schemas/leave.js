import * as z from 'zod';
import { HALVES, LEAVE_TYPES } from '../leave/days.js';
import { LIMITS } from '../limits.js';
import { daysBetween } from '../time.js';
import { date, id, inOrder, listOf, name, on, requiredText, text } from './fields.js';

const LEAVE_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'];
export const ALLOWANCE_STARTS = ['now', 'renewal'];

const type = z.enum(LEAVE_TYPES);
const days = z.string('invalid.days').regex(/^\d{1,3}(\.\d{1,2})?$/, 'invalid.days');

const leaveOf = (memberId) =>
  z
    .object({
      id: id.optional(),
      memberId,
      type,
      start: date,
      end: date,
      halfDay: z.boolean().optional(),
      half: z.enum(HALVES).nullish().describe('Of a half day. The morning, if left out.'),
      reason: text.nullish(),
    })
    .refine(({ start, end }) => !(start > end), on('end', 'invalid.lastBeforeFirst'))
    .refine(
      ({ start, end }) => !(daysBetween(start, end) >= LIMITS.leaveDays),
      on('end', 'invalid.tooManyDays', { count: LIMITS.leaveDays }),
    )
    .refine(({ halfDay, half }) => halfDay !== false || !half, on('half', 'invalid.halfOfWholeDay'))
    .refine(
      ({ start, end, halfDay, half }) => !(halfDay || half) || start === end,
      on('end', 'invalid.halfDay'),
    );

export const leaveCreate = leaveOf(
  id.optional().describe("With a colleague's, this is `POST /leave/records`."),
);
export const leaveRecord = leaveOf(id);
export const leaveCancel = z.object({ note: text.nullish() });

export const leaveList = listOf({ memberId: id, status: z.enum(LEAVE_STATUSES), type });
export const absenceList = inOrder(listOf({ from: date.describe('Today, if left out.'), to: date }));
export const calendarQuery = z.object({ date: date.optional().describe('Any day of the month wanted.') });

export const ofMember = z.object({ memberId: id.optional().describe('The caller, if left out.') });
export const balanceKey = z.object({ memberId: id, type });
export const balanceUpdate = z.object({ daysTotal: days, reason: requiredText });
export const changeList = listOf({ ...ofMember.shape, type });

export const holidayCreate = z.object({ id: id.optional(), date, name });
export const holidayUpdate = holidayCreate.omit({ id: true }).partial();
export const holidayList = inOrder(listOf({ from: date, to: date }));

export const leaveSettings = z.object({
  annualAllowance: days,
  sickAllowance: days,
  unpaidAllowance: days,
  carryOverCap: days.nullable().describe('The most annual days that are carried over. With null, all are.'),
  leaveYearMonth: z.int().min(1).max(12).describe('The leave year starts on the 1st of this month.'),
  allowancesFrom: z
    .enum(ALLOWANCE_STARTS)
    .describe(
      'With `now`, running balances get the allowances in place of those granted. By default they wait to renew.',
    ),
  renewEarly: z.boolean().describe('Confirms a `leaveYearMonth` that cuts the running leave year short.'),
});
