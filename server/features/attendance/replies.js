import { DAY_STATES, PRESENCE_GROUPS } from '@cadran/common/attendance/days.js';
import { ENTRY_STATUSES } from '@cadran/common/attendance/entries.js';
import {
  abilities,
  boolean,
  count,
  date,
  decimal,
  id,
  instant,
  number,
  oneOf,
  pageOf,
  shape,
  string,
  time,
} from '../../core/http/replies.js';
import { timeOff } from '../leave/replies.js';
import { person } from '../members/replies.js';
import { shiftPattern } from '../shifts/replies.js';

export const entry = shape({
  id,
  memberId: id,
  memberName: string(),
  date,
  status: oneOf(ENTRY_STATUSES),
  clockIn: instant,
  clockOut: instant.nullable(),
  hours: decimal,
  lat: number().nullable(),
  lng: number().nullable(),
  scheduledStart: instant.nullable(),
  scheduledEnd: instant,
  deadline: instant.describe('When the entry becomes missed, if it is still open.'),
  suggestedClockOut: instant.nullable().describe('A clock-out that was made after the deadline.'),
  offline: boolean(),
  clockInOffline: boolean(),
  clockInDeviceTime: instant.nullable(),
  clockInReceivedAt: instant.nullable(),
  clockOutOffline: boolean(),
  clockOutDeviceTime: instant.nullable(),
  clockOutReceivedAt: instant.nullable(),
  clockSkewed: boolean().describe("The device's clock was over 2 minutes off when it sent a punch."),
  reviewedById: id.nullable(),
  reviewedByName: string().nullable(),
  reviewedAt: instant.nullable(),
  reason: string().nullable(),
  correctionId: id
    .nullable()
    .describe('For whoever can review it: the correction that its member has asked for.'),
  can: abilities('review', 'setHours', 'correct'),
});

export const entryPage = pageOf(entry, { totalHours: decimal.describe('Of every page together.') });

export const sheet = shape({
  joinedAt: instant.describe(
    'When the member was added or, if earlier, their first clock-in. No shift before it was due.',
  ),
  entries: entry.array(),
  shifts: shiftPattern.array(),
  ...timeOff,
});
export const timesheet = sheet.extend({
  member: person,
  totalHours: decimal,
  can: abilities('addEntry', 'ask'),
});

export const day = shape({
  date,
  state: oneOf(DAY_STATES),
  lateMinutes: count,
  hours: decimal,
  shift: shape({ start: time, end: time }).nullable().describe('What leave and holidays leave of it.'),
  leave: timeOff.leave.element
    .pick({ type: true, half: true })
    .extend({ afternoonType: timeOff.leave.element.shape.type.optional() })
    .nullable(),
  holiday: string().nullable(),
  clockIn: instant.nullable(),
  clockOut: instant.nullable(),
  offline: boolean(),
  clockSkewed: boolean(),
});

export const teamPage = pageOf(person.extend({ days: day.array(), totalHours: decimal }));

export const presencePage = pageOf(person.extend({ day }), {
  counts: shape(Object.fromEntries(Object.keys(PRESENCE_GROUPS).map((group) => [group, count]))),
});
