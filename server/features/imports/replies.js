import { LIMITS } from '@cadran/common/limits.js';
import { ROW_STATUSES } from '@cadran/common/schemas/imports.js';
import * as z from 'zod';
import { ApiError } from '../../core/errors.js';
import { count, oneOf, shape, string } from '../../core/http/replies.js';
import { runtime } from '../../core/runtime.js';

const SHOWN = /^(.{100}).+$/su;

const row = shape({
  line: count.describe('In a CSV file, the line on which it starts. In a workbook, its row.'),
  status: oneOf(ROW_STATUSES),
  values: z.record(string(), string()).describe("The file's own cells by column, as they were read."),
  problems: shape({ column: string().nullable(), message: string() }).array(),
});

export const outcome = shape({
  created: count.describe('In a dry run, the rows that are ready.'),
  skipped: count.describe("The rows that exist already, and leavers' payslips."),
  invalid: count,
  columns: shape({ key: string(), type: string(), heading: string() }).array(),
  ignoredColumns: string().array(),
  rows: row.array().describe(`Every invalid row, then the first ${LIMITS.pageMax} new and skipped ones.`),
});

/** Thousands of rows often have the same problem, which is then worded once. */
function problemsIn(t) {
  const worded = new Map();
  return (problems) =>
    Object.entries(problems).map(([column, problem]) => {
      const key = JSON.stringify(problem);
      if (!worded.has(key)) worded.set(key, t(...problem));
      return { column: column === 'row' ? null : column, message: worded.get(key) };
    });
}

export function present({ locale }, { columns, ignored }, rowsThatAre) {
  const t = runtime.translators[locale];
  const word = problemsIn(t);
  const [invalid, created, skipped] = ROW_STATUSES.map(rowsThatAre);
  const listed = [...invalid, ...created.slice(0, LIMITS.pageMax), ...skipped.slice(0, LIMITS.pageMax)];
  return {
    ...{ created: created.length, skipped: skipped.length, invalid: invalid.length },
    columns,
    ignoredColumns: ignored,
    rows: listed.map(({ line, status, values, problems }) => ({
      line,
      status,
      values: Object.fromEntries(
        Object.entries(values).map(([key, value]) => [key, value.replace(SHOWN, '$1…')]),
      ),
      problems: word(problems),
    })),
  };
}

/** Its `fields` are the first rows' problems, each under its line and column, as in `12.email`. */
export function refusalOf({ locale }, invalid) {
  const word = problemsIn(runtime.translators[locale]);
  const fields = invalid
    .slice(0, LIMITS.pageMax)
    .flatMap(({ line, problems }) =>
      word(problems).map(({ column, message }) => [
        column ? `${line}.${column}` : line,
        ['imports.onLine', { line, message }],
      ]),
    );
  return new ApiError(422, 'import_rows', {
    params: { count: invalid.length },
    fields: Object.fromEntries(fields),
  });
}
