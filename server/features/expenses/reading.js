import { LIMITS } from '@cadran/common/limits.js';
import { inCurrency } from '@cadran/common/money.js';
import sql, { raw } from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { seenThrough } from '../../core/access/seen.js';
import { quoted } from '../../core/database/connection.js';
import { pageFrom, readCursor } from '../../core/database/lists.js';
import { columnsOf } from '../../core/database/records.js';
import { every, holdsWords, rowsOf } from '../../core/database/statements.js';
import { presentRequests } from '../approvals/reading.js';
import { peopleIn, presentPerson } from '../members/people.js';
import { Expense } from './models.js';
import { expenses } from './policy.js';
import { listedExpenses } from './requests.js';

// The schema has held these to a few fixed words. Spelt out, they let a kept plan use a partial index.
const isOneOf = (column, words) => words && raw(`${column} IN (${words.map((word) => `'${word}'`)})`);

function matches({ q, status, recurrence, from, to, ...query }) {
  // Only an approved expense is ever reimbursed.
  const { reimbursed = status?.includes('approved') === false ? false : undefined } = query;
  return every(
    ...['memberId', 'projectId', 'category', 'currency', 'date'].map(
      (column) => query[column] && sql`${raw(quoted([column]))} = ${query[column]}`,
    ),
    isOneOf('status', status),
    isOneOf('recurrence', recurrence),
    reimbursed !== undefined && raw(`"reimbursedAt" IS ${reimbursed ? 'NOT NULL' : 'NULL'}`),
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
    holdsWords(sql`concat_ws(' ', reason, round(amount, 2), replace(round(amount, 2)::text, '.', ','))`, q),
  );
}

function before(cursor) {
  const [date, id] = readCursor(cursor, 'DATEONLY');
  return sql`(date, id) < (${date}, ${id})`;
}

export async function listExpenses(viewer, { cursor, limit, ...query }) {
  // Saying whose drafts they are changes no result, and spares reading everyone's.
  const filters = query.status?.join() === 'draft' ? { memberId: viewer.id, ...query } : query;
  const wanted = every(matches(filters), cursor && before(cursor));
  const latest = sql`ORDER BY date DESC, id DESC LIMIT ${limit + 1}`;
  const select = (owned) =>
    sql`SELECT ${raw(columnsOf(Expense))} FROM expenses WHERE ${owned} AND ${wanted} ${latest}`;
  const rows = await rowsOf(
    sql`SELECT * FROM (${expenses.byOwner(viewer, select, filters)}) AS shown ${latest}`,
  );
  const page = pageFrom(rows, limit, 'date');
  return { ...page, items: await presentRequests(viewer, listedExpenses, page.items) };
}

const claimants = peopleIn('expenses');

export async function listClaimants(viewer, query) {
  const page = await claimants.page(viewer, query, { since: new Date(0) });
  return { ...page, items: page.items.map(presentPerson) };
}

export async function totalExpenses(viewer, filters) {
  const rows = await rowsOf(sql`
    SELECT CASE WHEN "reimbursedAt" IS NULL THEN status ELSE 'reimbursed' END AS stage, currency,
      count(*)::int AS count, sum(amount) AS amount
    FROM expenses AS expense WHERE ${expenses.shows(viewer, 'expense')} AND ${matches(filters)}
    GROUP BY status, "reimbursedAt" IS NULL, currency ORDER BY 1, 2`);
  return { items: rows.map((row) => ({ ...row, amount: inCurrency(row.amount, row.currency) })) };
}

export async function countToReimburse(viewer) {
  if (!may(viewer, 'expenses.settle')) return 0;
  // Without an order PostgreSQL reads the table from its start, and these are at its end.
  const [{ count }] = await rowsOf(sql`SELECT count(*)::int FROM (SELECT FROM expenses AS expense
    WHERE ${expenses.shows(viewer, 'expense')} AND ${matches({ status: ['approved'], reimbursed: false })}
    ORDER BY date DESC, id DESC LIMIT ${raw(LIMITS.badgeCount)}) AS owed`);
  return count;
}

export const seenExpenses = seenThrough(expenses);
