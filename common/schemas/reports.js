import * as z from 'zod';
import { LOCALES } from '../i18n/translator.js';
import { PERIOD } from '../payslips.js';
import { SCOPES } from '../permissions.js';
import { date, id, inOrder, listOf, search } from './fields.js';

export const excelLocale = z
  .enum(LOCALES)
  .optional()
  .describe("That of the Excel that will open it. By default, the caller's.");

/** What a list takes in order to give the records behind a report's figure. */
export const behindReport = {
  from: date,
  to: date,
  department: search,
  scope: z.enum(SCOPES).describe("Narrows the caller's scope, as a report may. It never widens it."),
};

const people = { memberId: id, department: search, locale: excelLocale };

const reportOf = (filters) =>
  inOrder(
    z
      .object({
        from: date.describe('By default, the first day of the month of `to`.'),
        to: date.describe('By default, the last day of this month.'),
        format: z.enum(['json', 'csv']),
        ...people,
        ...filters,
      })
      .partial(),
  );

export const reportQuery = reportOf();
export const taskReportQuery = reportOf({ projectId: id });

export const payrollQuery = z
  .object({
    period: z.string().regex(PERIOD, 'invalid.period').describe('By default, this month.'),
    ...people,
  })
  .partial();

export const reportedMemberList = listOf({ from: date.describe('Adds those who have left since this day.') });
