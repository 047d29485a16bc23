import * as schemas from '@cadran/common/schemas/reports.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { exportPayroll, exportReport } from './exports.js';
import { listDepartments, listMembers } from './people.js';
import * as replies from './replies.js';
import { attendanceReport, taskReport, ticketReport } from './service.js';

const need = 'reports.read';

const reportRoute = (name, compile, declaration) =>
  route(`GET /reports/${name}`, {
    ...{ need, query: schemas.reportQuery, gives: 'text/csv' },
    ...declaration,
    async handle({ res, viewer, query: { format, locale = viewer.locale, ...query } }) {
      const report = await compile(viewer, query);
      return format === 'csv' ? exportReport(res, name, report, locale) : report;
    },
  });

export const routes = [
  reportRoute('tasks', taskReport, {
    summary: 'The tasks that were open at any time in a period, by their present status',
    query: schemas.taskReportQuery,
    reply: replies.tasks,
  }),
  reportRoute('tickets', ticketReport, {
    summary: 'Tickets opened and closed over time',
    reply: replies.tickets,
  }),
  reportRoute('attendance', attendanceReport, {
    summary: 'Hours worked and missed clock-outs over time',
    reply: replies.attendance,
  }),
  route('GET /reports/attendance/payroll', {
    summary: "Each member's hours, absences and leave in a month, as CSV",
    need,
    query: schemas.payrollQuery,
    gives: 'text/csv',
    handle: ({ res, viewer, query }) => exportPayroll(res, viewer, query),
  }),
  route('GET /reports/members', {
    summary: 'The members to whom a report can be narrowed',
    need,
    query: schemas.reportedMemberList,
    reply: pageOf(replies.member),
    handle: ({ viewer, query }) => listMembers(viewer, query),
  }),
  route('GET /reports/departments', {
    summary: 'The departments of those members',
    need,
    reply: replies.departments,
    handle: ({ viewer }) => listDepartments(viewer),
  }),
];
