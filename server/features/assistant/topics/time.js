import { daysOf } from '@cadran/common/attendance/days.js';
import { totalHours } from '@cadran/common/attendance/entries.js';
import { LIMITS } from '@cadran/common/limits.js';
import { addDays, monthOf, timeIn, weekOf } from '@cadran/common/time.js';
import { listApprovals } from '../../approvals/reading.js';
import { requestTypes } from '../../approvals/types.js';
import { getTimesheet, listPresence } from '../../attendance/timesheets.js';
import { getOverview } from '../../leave/balances.js';
import { listAbsences } from '../../leave/reading.js';
import { listMeetings } from '../../meetings/reading.js';
import { todayFor } from '../../workspace/service.js';
import { day, fact, factsOf, listed, moment, wholeScope } from '../facts.js';

const limit = LIMITS.page;

const inWords = (state) =>
  ({ missed: 'forgot to clock out', working: 'clocked in now', off: 'no shift' })[state] ?? state;

const leaveSpan = ({ type, start, end, half, status }) =>
  listed(`${type} leave from ${day(start)} to ${day(end)}`, half && `${half} only`, status);

async function leave(viewer) {
  const today = todayFor(viewer);
  const { balances, leave: requests, holidays } = await getOverview(viewer, {});
  return [
    ...balances.map(
      ({ type, daysLeft, daysTotal, daysUsed, daysPending, renewsOn }) =>
        `Balance of ${type} leave: ${+daysLeft} days left of ${+daysTotal} (${+daysUsed} used). ` +
        `${+daysPending} more await approval. Renews on ${renewsOn}.`,
    ),
    ...requests.filter(({ end }) => end >= today).map((request) => `Own ${leaveSpan(request)}`),
    ...holidays
      .filter(({ date }) => date >= today)
      .map(({ date, name }) => `Public holiday: ${day(date)}, ${name}`),
  ].map((text) => fact({ kind: 'leave' }, text, `leave ${viewer.id}`));
}

async function attendance(viewer) {
  const { firstWeekday, timeZone } = viewer.workspace;
  const today = todayFor(viewer);
  const [lastWeek, week, nextWeek] = [-7, 0, 7].map((days) => weekOf(addDays(today, days), firstWeekday));
  const lastMonth = monthOf(addDays(monthOf(today).from, -1));
  const sheet = await getTimesheet(viewer, { from: lastMonth.from, to: nextWeek.to });
  const periods = {
    'this week': week,
    'last week': lastWeek,
    'this month': monthOf(today),
    'last month': lastMonth,
  };
  const worked = Object.entries(periods).map(
    ([name, { from, to }]) =>
      `${totalHours(sheet.entries.filter(({ date }) => date >= from && date <= to))} h ${name}`,
  );
  const punches = ({ clockIn, clockOut }) =>
    `clocked in ${timeIn(clockIn, timeZone)}${clockOut ? ` and out ${timeIn(clockOut, timeZone)}` : ''}`;
  const days = daysOf(sheet, { from: week.from, to: nextWeek.to }, timeZone, Date.now()).map(
    ({ date, shift, state, entries }) =>
      `${day(date)}: ${listed(shift && `shift ${shift.start} to ${shift.end}`, inWords(state), ...entries.map(punches))}`,
  );
  return [`Hours worked: ${listed(...worked)}`, ...days].map((text) =>
    fact({ kind: 'attendance' }, text, `attendance ${viewer.id}`),
  );
}

async function presence(viewer) {
  const { counts, ...page } = await listPresence(viewer, { limit: LIMITS.pageMax });
  const source = { kind: 'presence' };
  return [
    fact(
      source,
      `Today: ${listed(...Object.entries(counts).map(([group, count]) => `${count} ${group}`))}`,
      wholeScope(viewer, 'attendance'),
    ),
    ...factsOf(page, ({ id, name, day: { state, lateMinutes } }) =>
      fact(
        source,
        `${name}: ${listed(inWords(state), lateMinutes > 0 && `${lateMinutes} min late`)}`,
        `attendance ${id}`,
      ),
    ),
  ];
}

function approvalFact({ id, requestType, memberId, memberName, ...request }) {
  const isExpense = requestType === 'expense';
  const details = listed(
    requestType === 'leave' ? leaveSpan(request) : requestType,
    isExpense && `${request.amount} ${request.currency}`,
  );
  const ground = isExpense ? `expense ${id}` : `${requestTypes.get(requestType).module} ${memberId}`;
  return fact({ kind: 'approvals' }, `Waiting for a decision, from ${memberName}: ${details}`, ground);
}

function meetingFact(viewer, { id, title, start, end, place, status, organiserName }) {
  const when = `${moment(viewer, start)} to ${timeIn(end, viewer.workspace.timeZone)}`;
  return fact(
    { kind: 'meeting', id, title },
    `Meeting “${title}”: ${listed(when, place, status, `by ${organiserName}`)}`,
  );
}

export const timeTopics = {
  leave: { about: 'their balances, coming leave and public holidays', need: 'leave.read', read: leave },
  team_leave: {
    about: 'which colleagues are or will be away',
    need: 'leave.oversee',
    read: async (viewer) =>
      factsOf(await listAbsences(viewer, { limit }), (absence) =>
        fact(
          { kind: 'team_leave' },
          `${absence.memberName}: ${leaveSpan(absence)}`,
          `leave ${absence.memberId}`,
        ),
      ),
  },
  attendance: { about: 'their shifts, punches and hours worked', need: 'attendance.read', read: attendance },
  presence: {
    about: 'which colleagues are in, late or absent today',
    need: 'attendance.oversee',
    read: presence,
  },
  meetings: {
    about: 'those to come',
    need: 'meetings.read',
    read: async (viewer) =>
      factsOf(await listMeetings(viewer, { limit }), (meeting) => meetingFact(viewer, meeting)),
  },
  approvals: {
    about: 'requests that wait for their decision',
    need: 'requests.approve',
    read: async (viewer) => factsOf(await listApprovals(viewer, { limit }), approvalFact),
  },
};
