import * as z from 'zod';
import { LOCALES } from '../i18n/translator.js';

export const IMPORT_KINDS = ['members', 'assets', 'payslips', 'holidays'];
export const ROW_STATUSES = ['invalid', 'new', 'skipped'];
export const IMPORT_TYPES = ['text/csv', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'];

export const importQuery = z.object({
  dryRun: z.stringbool().optional().describe('Only says what would be done.'),
});

export const templateQuery = z.object({
  locale: z
    .enum(LOCALES)
    .optional()
    .describe("The language of the Excel that opens it. By default the caller's."),
});
