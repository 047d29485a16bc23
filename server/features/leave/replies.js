import { CHANGE_KINDS } from '@cadran/common/leave/balances.js';
import { HALVES, LEAVE_TYPES } from '@cadran/common/leave/days.js';
import {
  abilities,
  boolean,
  count,
  date,
  decimal,
  id,
  instant,
  oneOf,
  shape,
  string,
} from '../../core/http/replies.js';
import { person } from '../members/replies.js';
import { STANDING } from './policy.js';

const type = oneOf(LEAVE_TYPES);
const span = shape({ type, start: date, end: date, half: oneOf(HALVES).nullable() });
const standing = span.extend({ id, memberId: id, status: oneOf(STANDING) });

export const holiday = shape({ id, date, name: string() });
const holidays = holiday.omit({ id: true }).array();

export const absence = standing.extend({ memberName: string() });

export const timeOff = {
  holidays,
  leave: span
    .extend({ type: type.nullable().describe("Null unless the caller sees this member's leave.") })
    .array(),
};

export const requestFields = {
  ...span.shape,
  halfDay: boolean(),
  days: decimal,
  recorded: boolean().describe('Whether an approver entered it for the member.'),
  cancelledById: id.nullable(),
  cancelledByName: string().nullable(),
  cancelledAt: instant.nullable(),
  cancelNote: string().nullable(),
  outlook: shape({
    daysLeft: decimal,
    daysLeftAfter: decimal,
    affordable: boolean(),
    othersAway: absence.array().describe("The first 5 of the team's absences on these dates."),
    othersAwayCount: count,
  })
    .nullable()
    .describe('For whoever can decide on it now.'),
};

export const balance = shape({
  memberId: id,
  type,
  daysTotal: decimal,
  daysUsed: decimal,
  daysPending: decimal,
  daysLeft: decimal.describe('The total less the days used. Pending days are not taken off.'),
  daysCarried: decimal.describe('The part of the total that comes from the last leave year.'),
  renewsOn: date.nullable().describe('Null for a member who has left.'),
  closedYears: shape({ renewedOn: date, daysLeft: decimal, cap: decimal.nullable() }).array(),
});

export const memberBalances = person.extend({
  daysLeft: shape(Object.fromEntries(LEAVE_TYPES.map((name) => [name, decimal]))),
});

export const overview = shape({
  member: person,
  balances: balance.array(),
  leave: standing.array().describe('Pending and approved, from a year ago on.'),
  holidays,
  can: abilities('read', 'ask', 'record', 'adjust'),
});

export const change = shape({
  id,
  memberId: id,
  type,
  kind: oneOf(CHANGE_KINDS),
  at: instant,
  authorId: id.nullable(),
  authorName: string().nullable(),
  reason: string().nullable(),
  requestId: id.nullable(),
  start: date.nullable(),
  end: date.nullable(),
  days: decimal.describe('What it added to the days left.'),
  daysTotal: decimal,
  daysUsed: decimal,
});

export const calendar = shape({ days: shape({ date, away: count, pending: count }).array(), holidays });
