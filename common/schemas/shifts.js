import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { date, id, listOf, on, requiredText, time, weekdays } from './fields.js';

export const SHIFT_CHANGE_KINDS = ['one_day', 'permanent'];

const pattern = z.object({
  start: time,
  end: time,
  weekdays,
  validFrom: date.optional().describe('Today, if left out.'),
  validTo: date.nullish(),
  keepOtherDays: z.boolean().optional().describe('Leave the shifts of the other weekdays in place.'),
});

const inOrder = (schema) =>
  schema.refine(
    ({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo,
    on('validTo', 'invalid.lastBeforeFirst'),
  );

export const shiftCreate = inOrder(pattern.extend({ id: id.optional(), memberId: id }));
export const shiftAssign = inOrder(
  pattern.extend({ memberIds: z.array(id).min(1).max(LIMITS.membersAtOnce) }),
);
export const shiftUpdate = inOrder(pattern.omit({ keepOtherDays: true }).partial());
export const shiftList = listOf({
  memberId: id,
  from: date.describe('Leaves out shifts that ended before.'),
});

export const shiftChangeCreate = z
  .object({
    id: id.optional(),
    kind: z.enum(SHIFT_CHANGE_KINDS),
    date: date.nullish().describe('The day, or the first day. A permanent change may leave it out.'),
    weekdays: weekdays.optional().describe('Of a permanent change. If left out, those of the usual shift.'),
    newStart: time,
    newEnd: time,
    reason: requiredText,
  })
  .refine((change) => change.kind === 'permanent' || change.date, on('date', 'invalid.required'));
