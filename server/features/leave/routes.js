import { listOf } from '@cadran/common/schemas/fields.js';
import * as schemas from '@cadran/common/schemas/leave.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { getRequest } from '../approvals/reading.js';
import { decisionRoutes } from '../approvals/routes.js';
import { adjustBalance, getOverview, listBalances, listChanges, listMemberBalances } from './balances.js';
import { addHoliday, changeHoliday, listHolidays, removeHoliday } from './holidays.js';
import { getCalendar, listAbsences, listLeave } from './reading.js';
import * as replies from './replies.js';
import { askForLeave, cancelLeave, leaveRequests, recordLeave } from './requests.js';

const { reply } = leaveRequests;

const requestRoutes = [
  route('GET /leave/requests', {
    summary: 'Leave requests, newest first',
    need: 'leave.read',
    query: schemas.leaveList,
    reply: pageOf(reply),
    handle: ({ viewer, query }) => listLeave(viewer, query),
  }),
  route('POST /leave/requests', {
    summary: 'Ask for leave',
    need: 'leave.edit',
    body: schemas.leaveCreate,
    status: 201,
    reply,
    handle: ({ viewer, body }) => askForLeave(viewer, body),
  }),
  route('POST /leave/records', {
    summary: "Record a member's leave, approved at once",
    need: 'leave.approve',
    body: schemas.leaveRecord,
    status: 201,
    reply,
    handle: ({ viewer, body }) => recordLeave(viewer, body),
  }),
  route('GET /leave/requests/:id', {
    summary: 'One leave request',
    need: 'leave.read',
    reply,
    handle: ({ viewer, params }) => getRequest(viewer, leaveRequests, params.id),
  }),
  ...decisionRoutes(leaveRequests, { path: '/leave/requests', noun: 'leave request' }),
  route('POST /leave/requests/:id/cancel', {
    summary: 'Cancel leave, and give its days back. Once it has begun, only an approver can',
    need: 'leave.edit',
    body: schemas.leaveCancel,
    reply,
    handle: ({ viewer, params, body }) => cancelLeave(viewer, params.id, body),
  }),
  route('POST /leave/records/:id/cancel', {
    summary: 'Cancel approved leave as an approver, whether or not the role may ask for leave',
    need: 'leave.approve',
    body: schemas.leaveCancel,
    reply,
    handle: ({ viewer, params, body }) => cancelLeave(viewer, params.id, body),
  }),
  route('GET /leave/absences', {
    summary: 'Approved and pending leave that touches some dates, by its last day',
    need: 'leave.read',
    query: schemas.absenceList,
    reply: pageOf(replies.absence),
    handle: ({ viewer, query }) => listAbsences(viewer, query),
  }),
  route('GET /leave/calendar', {
    summary: 'How many members are away on each working day of a month',
    need: 'leave.read',
    query: schemas.calendarQuery,
    reply: replies.calendar,
    handle: ({ viewer, query }) => getCalendar(viewer, query),
  }),
];

const balanceRoutes = [
  route('GET /leave/balances', {
    summary: "A member's balance of each type",
    need: 'balances.read',
    query: schemas.ofMember,
    reply: pageOf(replies.balance),
    handle: ({ viewer, query }) => listBalances(viewer, query),
  }),
  route('PUT /leave/balances/:memberId/:type', {
    summary: "Set a balance's total for the running leave year",
    need: 'workspace.edit',
    params: schemas.balanceKey,
    body: schemas.balanceUpdate,
    reply: replies.balance,
    handle: ({ viewer, params, body }) => adjustBalance(viewer, params, body),
  }),
  route('GET /leave/changes', {
    summary: "Every change of a member's balances, newest first",
    need: 'balances.read',
    query: schemas.changeList,
    reply: pageOf(replies.change),
    handle: ({ viewer, query }) => listChanges(viewer, query),
  }),
  route('GET /leave/overview', {
    summary: "A member's balances and leave, with the holidays",
    need: 'balances.read',
    query: schemas.ofMember,
    reply: replies.overview,
    handle: ({ viewer, query }) => getOverview(viewer, query),
  }),
  route('GET /leave/members', {
    summary: 'Members by name, with the days that they have left',
    need: 'balances.oversee',
    query: listOf(),
    reply: pageOf(replies.memberBalances),
    handle: ({ viewer, query }) => listMemberBalances(viewer, query),
  }),
];

const holidayRoutes = [
  route('GET /holidays', {
    summary: 'Public holidays by date',
    query: schemas.holidayList,
    reply: pageOf(replies.holiday),
    handle: ({ viewer, query }) => listHolidays(viewer, query),
  }),
  route('POST /holidays', {
    summary: 'Add a public holiday. Leave on that date gets the day back',
    need: 'workspace.edit',
    body: schemas.holidayCreate,
    status: 201,
    reply: replies.holiday,
    handle: ({ viewer, body }) => addHoliday(viewer, body),
  }),
  route('PATCH /holidays/:id', {
    summary: 'Rename or move a public holiday',
    need: 'workspace.edit',
    body: schemas.holidayUpdate,
    reply: replies.holiday,
    handle: ({ viewer, params, body }) => changeHoliday(viewer, params.id, body),
  }),
  route('DELETE /holidays/:id', {
    summary: 'Remove a public holiday. Leave on that date is charged the day',
    need: 'workspace.edit',
    handle: ({ viewer, params }) => removeHoliday(viewer, params.id),
  }),
];

export const routes = [...requestRoutes, ...balanceRoutes, ...holidayRoutes];
