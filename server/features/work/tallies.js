// Totals over more tasks than a request has time to count. The migration says how they are kept.
// A project's author chooses its id, which may be a workspace's, so its rows are told by having no priority.
import { endOfDay, startOfDay } from '@cadran/common/reports/periods.js';
import { addDays, dateIn } from '@cadran/common/time.js';
import { LONG_AGO, OPEN_STATUSES, rankOf } from '@cadran/common/work/tasks.js';
import sql from 'sql-template-tag';
import { takeTurn, transact } from '../../core/database/connection.js';
import { rowsOf } from '../../core/database/statements.js';

/** Rows of `{ status, count }` for the whole workspace, with filters that test only priority and due date. */
export function tallyByStatus({ workspaceId }, { matches, isDue, dates, statuses }) {
  // The past has ever more dates, so what is due by a day is all that there is, less what is due later or never.
  const [count, dated] =
    dates?.[0] === LONG_AGO
      ? [
          sql`CASE "dueDate" WHEN 'infinity' THEN count ELSE -count END`,
          sql`("dueDate" > ${dates[1]} OR "dueDate" IS NULL)`,
        ]
      : [sql`count`, isDue ?? sql`"dueDate" = 'infinity'`];
  return rowsOf(sql`
    SELECT status, sum(${count})::integer AS count FROM task_tallies
    WHERE "withinId" = ${workspaceId} AND priority IS NOT NULL AND status = ANY(${statuses})
      AND ${matches} AND ${dated}
    GROUP BY status`);
}

/** The same for the tasks that were open at any time in a period: all but those done before it or created after. */
export function tallyOverPeriod({ workspaceId, workspace: { timeZone } }, { from, to }, { statuses }) {
  const start = startOfDay(from, timeZone);
  const firstWholeDay = addDays(dateIn(start, 'UTC'), 1);
  const [earliest, tallied] = [start, firstWholeDay].map((completedAt) =>
    rankOf({ status: 'done', completedAt }),
  );
  const tallies = sql`task_tallies WHERE "withinId" = ${workspaceId} AND priority IS NOT NULL`;
  const tasks = sql`tasks WHERE "workspaceId" = ${workspaceId} AND rank <= ${earliest}`;
  return rowsOf(
    sql`SELECT status, sum(count)::integer AS count FROM (
        SELECT status, count FROM ${tallies} AND status = ANY(${OPEN_STATUSES}) AND "dueDate" = 'infinity'
        UNION ALL SELECT 'done', count FROM ${tallies} AND status = 'completed' AND "dueDate" >= ${firstWholeDay}
        UNION ALL SELECT status, 1 FROM ${tasks} AND rank > ${tallied}
        UNION ALL SELECT status, -1 FROM ${tasks} AND "createdAt" >= ${endOfDay(to, timeZone)}
      ) AS parts WHERE status = ANY(${statuses}) GROUP BY status`,
    undefined,
    { planAnew: true },
  );
}

const NO_TASKS = { taskCount: 0, tasksDone: 0, minutes: 0 };

/** Gives a function from the id of one of these projects to its totals. */
export async function totalsOf(projectIds, transaction) {
  const rows = await rowsOf(
    sql`
      SELECT "withinId", sum(count)::integer AS "taskCount", sum(minutes)::float8 AS minutes,
        sum(CASE WHEN status = 'done' THEN count ELSE 0 END)::integer AS "tasksDone"
      FROM task_tallies WHERE "withinId" = ANY(${projectIds}) AND priority IS NULL GROUP BY "withinId"`,
    transaction,
  );
  const totals = new Map(rows.map(({ withinId, ...figures }) => [withinId, figures]));
  return (id) => totals.get(id) ?? NO_TASKS;
}

const MERGE = sql`
  WITH merged AS (
    DELETE FROM task_tallies WHERE id IN (
      SELECT unnest(array_agg(id)) FROM task_tallies
      GROUP BY "withinId", status, priority, "dueDate" HAVING count(*) > 1
    ) RETURNING *
  )
  INSERT INTO task_tallies ("withinId", status, priority, "dueDate", count, minutes)
  SELECT "withinId", status, priority, "dueDate", sum(count), sum(minutes) FROM merged
  GROUP BY "withinId", status, priority, "dueDate" HAVING sum(count) <> 0 OR sum(minutes) <> 0`;

/** Changes no total. It keeps the rows that make one up few. */
export const mergeTallies = () =>
  transact(async (transaction) => {
    await takeTurn('task tallies', transaction);
    await rowsOf(MERGE, transaction);
  });
