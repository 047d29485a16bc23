import { LIMITS } from '@cadran/common/limits.js';
import { rankOf, TASK_STATUSES } from '@cadran/common/work/tasks.js';
import sql, { empty, join, raw } from 'sql-template-tag';
import { narrowed, reach } from '../../core/access/policy.js';
import { pageFrom, readCursor } from '../../core/database/lists.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { tasks } from './policy.js';
import { tallyByStatus, tallyOverPeriod } from './tallies.js';
import { filtersFor } from './taskFilters.js';
import { presentTasks, selectTasks } from './taskReading.js';

// PostgreSQL plans well only for a limit that it can read, and there is a statement for each.
const PAGE_SIZES = [10, LIMITS.shortPage, LIMITS.page, LIMITS.pageMax];

const NOT_TALLIED = ['assigneeId', 'projectId', 'parentId', 'q', 'department', 'scope'];

/** A filter that has an index of its own leads the way. Otherwise the viewer's scope does. */
function inScope(viewer, query, select) {
  const reader = narrowed(viewer, 'tasks', query.scope);
  return query.q || query.parentId || (query.projectId && !query.assigneeId)
    ? select(tasks.shows(reader, 'tasks'))
    : tasks.byOwner(reader, select, query);
}

const run = (statement, { q, from, to, department }) =>
  rowsOf(statement, null, { planAnew: Boolean(q || from || to || department) });

/** The first tasks of each stretch, or of all `asOne`, with more than the query's `limit` if there are. */
export async function firstTasks(viewer, query, { matches, stretches, asOne }) {
  if (stretches.length === 0) return [];
  const after = query.cursor && sql`(rank, id) > (${join(readCursor(query.cursor, 'TEXT'))})`;
  const first = raw(`ORDER BY rank, id LIMIT ${PAGE_SIZES.find((size) => size >= query.limit) + 1}`);
  const pages = stretches.map(({ where, sparse }) => {
    const select = (seen) =>
      sql`SELECT id, rank FROM tasks WHERE ${every(seen, matches, where, after)} ${sparse ? sql`OFFSET 0` : first}`;
    return sql`(SELECT id, rank FROM (${inScope(viewer, query, select)}) AS found ${first})`;
  });
  const from = sql`(${join(pages, ' UNION ALL ')} ${asOne && pages.length > 1 ? first : empty}) AS pages JOIN tasks AS task USING (id)`;
  return presentTasks(
    viewer,
    await run(sql`${selectTasks(viewer, from)} ORDER BY pages.rank, pages.id`, query),
  );
}

/** A period can hold most of a company's tasks. Counting each status's range is then quicker than grouping. */
function countByStretch(viewer, query, { matches, statuses, stretches }) {
  const counts = stretches.map(({ where }, index) => {
    const select = (seen) => sql`SELECT 1 FROM tasks WHERE ${every(seen, matches, where)}`;
    return sql`SELECT ${statuses[index]}::text AS status, count(*)::integer
      FROM (${inScope(viewer, query, select)}) AS found`;
  });
  return counts.length > 0 ? run(join(counts, ' UNION ALL '), query) : [];
}

/** Rows of `{ status, count }`, for the tasks that a query finds. */
export function countByStatus(viewer, query, filters = filtersFor(viewer, query)) {
  const isTallied = !reach(viewer, 'tasks') && !NOT_TALLIED.some((filter) => query[filter]);
  if (isTallied && !query.from && !query.to) return tallyByStatus(viewer, filters);
  if (isTallied && query.from && query.to && !query.priority && !filters.dates)
    return tallyOverPeriod(viewer, query, filters);
  if (query.from) return countByStretch(viewer, query, filters);
  const select = (seen) =>
    sql`SELECT status FROM tasks WHERE ${every(seen, filters.matches, filters.isDue)} AND status = ANY(${filters.statuses})`;
  return run(
    sql`SELECT status, count(*)::integer FROM (${inScope(viewer, query, select)}) AS found GROUP BY status`,
    query,
  );
}

export async function listTasks(viewer, query) {
  const filters = filtersFor(viewer, query);
  const stretches = filters.isDue || query.status ? filters.stretches : [{}];
  return pageFrom(
    await firstTasks(viewer, query, { ...filters, stretches, asOne: true }),
    query.limit,
    rankOf,
  );
}

/** A column for each status: its count, and the first page of `listTasks` for that status. */
export async function getBoard(viewer, asked) {
  // A whole company's board is always changing, and so is fetched again and again.
  const query = { limit: reach(viewer, 'tasks') ? LIMITS.page : LIMITS.shortPage, ...asked };
  const filters = filtersFor(viewer, query);
  const [rows, counts] = await Promise.all([
    firstTasks(viewer, query, filters),
    countByStatus(viewer, query, filters),
  ]);
  const columns = (query.status ?? TASK_STATUSES).map((status) => {
    const hasIt = (row) => row.status === status;
    return {
      status,
      count: counts.find(hasIt)?.count ?? 0,
      ...pageFrom(rows.filter(hasIt), query.limit, rankOf),
    };
  });
  return { columns };
}
