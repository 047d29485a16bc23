import { inCurrency } from '@cadran/common/money.js';
import sql, { raw } from 'sql-template-tag';
import { quoted } from '../../core/database/connection.js';
import { pageFrom, readCursor } from '../../core/database/lists.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { presentRequests } from '../approvals/reading.js';
import { Expense } from './models.js';
import { expenses } from './policy.js';
import { listedExpenses } from './requests.js';

// The schema has held these to a few fixed words. Spelt out, they let a kept plan use a partial index.
const isOneOf = (column, words) => words && raw(`${column} IN (${words.map((word) => `'${word}'`)})`);

function matches(viewer, { q, status, recurrence, from, to, ...query }) {
  // Only an approved expense is ever reimbursed.
  const { reimbursed = status?.includes('approved') === false ? false : undefined } = query;
  return every(
    expenses.shows(viewer, 'expense'),
    ...['memberId', 'projectId', 'category', 'currency'].map(
      (column) => query[column] && sql`${raw(quoted([column]))} = ${query[column]}`,
    ),
    isOneOf('status', status),
    isOneOf('recurrence', recurrence),
    reimbursed !== undefined && raw(`"reimbursedAt" IS ${reimbursed ? 'NOT NULL' : 'NULL'}`),
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
    q &&
      sql`NOT EXISTS (SELECT FROM unnest(${q.split(/\s+/)}::text[]) AS word
        WHERE strpos(folded(reason || ' ' || amount), folded(word)) = 0)`,
  );
}

function before(cursor) {
  const [date, id] = readCursor(cursor, 'DATEONLY');
  return sql`(date, id) < (${date}, ${id})`;
}

async function pageOfExpenses(viewer, { cursor, limit, ...filters }) {
  const statement = sql`SELECT ${raw(quoted(Object.keys(Expense.getAttributes())))} FROM expenses AS expense
    WHERE ${every(matches(viewer, filters), cursor && before(cursor))} ORDER BY date DESC, id DESC LIMIT ${limit + 1}`;
  return pageFrom(await rowsOf(statement), limit, 'date');
}

export async function listExpenses(viewer, query) {
  const page = await pageOfExpenses(viewer, query);
  return { ...page, items: await presentRequests(viewer, listedExpenses, page.items) };
}

export async function totalExpenses(viewer, filters) {
  const rows = await rowsOf(sql`
    SELECT CASE WHEN "reimbursedAt" IS NULL THEN status ELSE 'reimbursed' END AS stage, currency,
      count(*)::int AS count, sum(amount) AS amount
    FROM expenses AS expense WHERE ${matches(viewer, filters)} GROUP BY 1, 2 ORDER BY 1, 2`);
  return { items: rows.map((row) => ({ ...row, amount: inCurrency(row.amount, row.currency) })) };
}
