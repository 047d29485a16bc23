import * as schemas from '@cadran/common/schemas/attendance.js';
import { listOf } from '@cadran/common/schemas/fields.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { requestRoutes } from '../approvals/routes.js';
import { corrections } from './corrections.js';
import { addEntry, changeEntry, deleteEntry } from './hours.js';
import { clockIn, clockOut } from './punches.js';
import { getEntry, listEntries, listMissed } from './reading.js';
import { entry, entryPage, presencePage, teamPage, timesheet } from './replies.js';
import { getTimesheet, listPresence, listTeamWeeks } from './timesheets.js';

export const routes = [
  route('POST /attendance/clock-in', {
    summary: 'Clock in. Safe to repeat with the same `id`',
    need: 'attendance.edit',
    body: schemas.clockIn,
    status: 201,
    reply: entry,
    handle: ({ viewer, body }) => clockIn(viewer, body),
  }),
  route('POST /attendance/clock-out', {
    summary: 'Clock out. Safe to repeat',
    need: 'attendance.edit',
    body: schemas.clockOut,
    reply: entry,
    handle: ({ viewer, body }) => clockOut(viewer, body),
  }),
  route('GET /attendance/entries', {
    summary: 'Entries, newest first, and their total',
    need: 'attendance.read',
    query: schemas.entryList,
    reply: entryPage,
    handle: ({ viewer, query }) => listEntries(viewer, query),
  }),
  route('POST /attendance/entries', {
    summary: 'Add an entry for a member',
    need: 'attendance.approve',
    body: schemas.entryCreate,
    status: 201,
    reply: entry,
    handle: ({ viewer, body }) => addEntry(viewer, body),
  }),
  route('GET /attendance/entries/:id', {
    summary: 'One entry',
    need: 'attendance.read',
    reply: entry,
    handle: ({ viewer, params }) => getEntry(viewer, params.id),
  }),
  route('PATCH /attendance/entries/:id', {
    summary: "Change any entry's hours, or mark it absent",
    need: 'attendance.approve',
    body: schemas.entryReview,
    reply: entry,
    handle: ({ viewer, params, body }) => changeEntry(viewer, params.id, body),
  }),
  route('DELETE /attendance/entries/:id', {
    summary: 'Delete a punch that was made by mistake. The audit log keeps its times',
    need: 'attendance.approve',
    handle: ({ viewer, params }) => deleteEntry(viewer, params.id),
  }),
  route('POST /attendance/entries/:id/review', {
    summary: 'Give a missed clock-out its end time, or mark it absent',
    need: 'attendance.approve',
    body: schemas.entryReview,
    reply: entry,
    handle: ({ viewer, params, body }) => changeEntry(viewer, params.id, body, { awaitingReview: true }),
  }),
  route('GET /attendance/missed', {
    summary: 'Missed clock-outs that wait for the caller, oldest first',
    need: 'attendance.approve',
    query: listOf(),
    reply: pageOf(entry),
    handle: ({ viewer, query }) => listMissed(viewer, query),
  }),
  route('GET /attendance/timesheet', {
    summary: "One member's entries and shifts over some dates",
    need: 'attendance.read',
    query: schemas.timesheetQuery,
    reply: timesheet,
    handle: ({ viewer, query }) => getTimesheet(viewer, query),
  }),
  route('GET /attendance/team', {
    summary: "Each member's week, day by day",
    need: 'attendance.oversee',
    query: schemas.teamQuery,
    reply: teamPage,
    handle: ({ viewer, query }) => listTeamWeeks(viewer, query),
  }),
  route('GET /attendance/presence', {
    summary: 'Who is in, late or absent now',
    need: 'attendance.oversee',
    query: schemas.presenceQuery,
    reply: presencePage,
    handle: ({ viewer, query }) => listPresence(viewer, query),
  }),
  ...requestRoutes(corrections, {
    path: '/attendance/corrections',
    noun: 'correction',
    body: schemas.correctionCreate,
  }),
];
