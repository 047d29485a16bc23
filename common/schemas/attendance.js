import * as z from 'zod';
import { PRESENCE_GROUPS } from '../attendance/days.js';
import { ENTRY_STATUSES } from '../attendance/entries.js';
import { LIMITS } from '../limits.js';
import { daysBetween, ms } from '../time.js';
import { date, id, inOrder, instant, listOf, on, queued, requiredText, text } from './fields.js';
import { behindReport } from './reports.js';

export const clockIn = queued({
  id: id.optional(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
}).refine(({ lat, lng }) => Number.isFinite(lat) === Number.isFinite(lng), on('lng', 'invalid.coordinates'));

export const clockOut = queued({ entryId: id });

const endsAfterStart = (schema) =>
  schema.refine(
    (hours) => !hours.clockIn || !hours.clockOut || ms(hours.clockOut) > ms(hours.clockIn),
    on('clockOut', 'invalid.endBeforeStart'),
  );

export const entryCreate = endsAfterStart(
  z.object({ id: id.optional(), memberId: id, clockIn: instant, clockOut: instant, reason: requiredText }),
);

export const entryReview = endsAfterStart(
  z.object({ clockIn: instant, clockOut: instant, absent: z.boolean(), reason: text }).partial(),
).refine(
  (review) => Boolean(review.clockOut) !== Boolean(review.absent),
  on('clockOut', 'invalid.endOrAbsent'),
);

export const correctionCreate = endsAfterStart(
  z.object({
    id: id.optional(),
    entryId: id.nullish().describe('Without it: the entry that these times fall on, or else a new one.'),
    clockIn: instant.nullish(),
    clockOut: instant.nullish(),
    reason: requiredText,
  }),
).refine((asked) => asked.clockIn || (asked.entryId && asked.clockOut), on('clockIn', 'invalid.required'));

export const entryList = inOrder(listOf({ ...behindReport, memberId: id, status: z.enum(ENTRY_STATUSES) }));

export const timesheetQuery = inOrder(z.object({ from: date, to: date, memberId: id.optional() })).refine(
  ({ from, to }) => !(daysBetween(from, to) >= LIMITS.timesheetDays),
  on('to', 'invalid.tooManyDays', { count: LIMITS.timesheetDays }),
);

export const teamQuery = listOf({ date: date.describe('Any day of the week wanted.') });
export const presenceQuery = listOf({ group: z.enum(Object.keys(PRESENCE_GROUPS)) });
