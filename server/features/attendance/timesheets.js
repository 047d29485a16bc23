import { currentDay, daysOf, PRESENCE_GROUPS } from '@cadran/common/attendance/days.js';
import { totalHours } from '@cadran/common/attendance/entries.js';
import { addDays, dateIn, instantAt, iso, weekOf } from '@cadran/common/time.js';
import sql from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { indexBy } from '../../core/database/records.js';
import { rowsOfEach } from '../../core/database/statements.js';
import { mapInTurns } from '../../core/turns.js';
import { timeOffIn, timeOffWithin } from '../leave/calendar.js';
import { additionsOf, peopleIn, presentPerson } from '../members/people.js';
import { shiftsWithin } from '../shifts/schedule.js';
import { todayFor } from '../workspace/service.js';
import { entriesOver } from './policy.js';
import { attendanceAuthority, countMissed, presentEntries } from './reading.js';

const people = peopleIn('attendance');

// All that a summary of a day reads of its entries.
export const BRIEF = [
  'memberId',
  'date',
  'status',
  'clockIn',
  'clockOut',
  'hours',
  'scheduledStart',
  'scheduledEnd',
  'deadline',
  'clockInOffline',
  'clockOutOffline',
  'clockSkewed',
];

// Entries can be added for days before the account was.
const joinings = (viewer, ids) => sql`SELECT id,
    least("createdAt", (SELECT min("clockIn") FROM attendance_entries WHERE "memberId" = added.id)) AS at
  FROM (${additionsOf(viewer, ids)}) AS added`;

/** Gives a function from a member's id to their sheet: `{ joinedAt, entries, shifts, leave, holidays }` over these dates. */
export async function loadSheets(viewer, memberId, dates, attributes) {
  const ids = [memberId].flat();
  const [entries, { shifts, joined, ...timeOff }] = await Promise.all([
    entriesOver(viewer, ids, dates, attributes),
    rowsOfEach({
      shifts: shiftsWithin(ids, dates),
      joined: joinings(viewer, ids),
      ...timeOffWithin(viewer, ids, dates),
    }),
  ]);
  const timeOffFor = timeOffIn(viewer, timeOff);
  const [entriesOf, shiftsFor] = [entries, shifts].map((rows) => indexBy(rows, 'memberId'));
  const joinedAt = new Map(joined.map(({ id, at }) => [id, iso(at)]));
  return (id) => ({
    joinedAt: joinedAt.get(id),
    entries: entriesOf(id),
    shifts: shiftsFor(id),
    ...timeOffFor(id),
  });
}

async function fullSheet(authority, memberId, dates) {
  const sheet = (await loadSheets(authority.viewer, memberId, dates))(memberId);
  return { ...sheet, entries: await presentEntries(authority, sheet.entries) };
}

const summaryOf = ({ date, state, lateMinutes, hours, shift, leave, holiday, entries: held }) => ({
  date,
  state,
  lateMinutes,
  hours,
  shift: shift && { start: shift.start, end: shift.end },
  leave,
  holiday,
  clockIn: held[0]?.clockIn ?? null,
  clockOut: held.at(-1)?.clockOut ?? null,
  offline: held.some((entry) => entry.clockInOffline || entry.clockOutOffline),
  clockSkewed: held.some((entry) => entry.clockSkewed),
});

/** Home's share. It has every shift to come, so the app can go on for weeks with no network. */
export async function attendanceAtHome(viewer) {
  if (!may(viewer, 'attendance.read')) return null;
  const { firstWeekday, timeZone } = viewer.workspace;
  const authority = await attendanceAuthority(viewer);
  // An entry can still be open two days after its date.
  const from = addDays(weekOf(todayFor(viewer), firstWeekday).from, -2);
  const [sheet, missedCount] = await Promise.all([
    fullSheet(authority, viewer.id, { from }),
    countMissed(authority),
  ]);
  return { ...sheet, today: summaryOf(currentDay(sheet, timeZone, Date.now())), missedCount };
}

/** Nobody is absent once they have left. */
export function untilLeaving(sheet, { deactivatedAt }, zone) {
  if (!deactivatedAt) return sheet;
  const last = addDays(dateIn(deactivatedAt, zone), -1);
  const shifts = sheet.shifts
    .filter((shift) => shift.validFrom <= last)
    .map((shift) => (shift.validTo && shift.validTo < last ? shift : { ...shift, validTo: last }));
  return { ...sheet, shifts };
}

export async function getTimesheet(viewer, { memberId = viewer.id, ...dates }) {
  const own = memberId === viewer.id;
  const member = own ? viewer : await people.find(viewer, memberId);
  const authority = await attendanceAuthority(viewer);
  const sheet = await fullSheet(authority, memberId, dates);
  return {
    member: presentPerson(member),
    ...untilLeaving(sheet, member, viewer.workspace.timeZone),
    totalHours: totalHours(sheet.entries),
    can: { addEntry: authority.covers(memberId), ask: own && may(viewer, 'attendance.edit') },
  };
}

export async function listTeamWeeks(viewer, query) {
  const { firstWeekday, timeZone } = viewer.workspace;
  const week = weekOf(query.date ?? todayFor(viewer), firstWeekday);
  const page = await people.page(viewer, query, { since: instantAt(week.from, '00:00', timeZone) });
  const sheetOf = await loadSheets(
    viewer,
    page.items.map(({ id }) => id),
    week,
    BRIEF,
  );
  const now = Date.now();
  const items = page.items.map((member) => ({
    ...presentPerson(member),
    days: daysOf(untilLeaving(sheetOf(member.id), member, timeZone), week, timeZone, now).map(summaryOf),
    totalHours: totalHours(sheetOf(member.id).entries),
  }));
  return { ...page, items };
}

/** Who is in, late or absent now. The counts are of everyone in scope, whatever the page or the search. */
export async function listPresence(viewer, query) {
  const today = todayFor(viewer);
  const ids = await people.activeIds(viewer);
  const sheetOf = await loadSheets(viewer, ids, { from: addDays(today, -2), to: addDays(today, 1) }, BRIEF);
  const now = Date.now();
  const days = new Map(
    await mapInTurns(ids, (id) => [id, currentDay(sheetOf(id), viewer.workspace.timeZone, now)]),
  );
  const idsIn = (group) => ids.filter((id) => PRESENCE_GROUPS[group](days.get(id)));

  const page = await people.page(viewer, query, { ids: query.group ? idsIn(query.group) : ids });
  return {
    ...page,
    items: page.items.map((member) => ({ ...presentPerson(member), day: summaryOf(days.get(member.id)) })),
    counts: Object.fromEntries(Object.keys(PRESENCE_GROUPS).map((group) => [group, idsIn(group).length])),
  };
}
