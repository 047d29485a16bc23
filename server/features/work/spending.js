// What expenses need of projects.
import sql from 'sql-template-tag';
import { rowsOf } from '../../core/database/statements.js';
import { beforeSettingsChange } from '../workspace/service.js';
import { projects } from './policy.js';

/** Adds an approved expense to its project, if it has one, or takes it off again. Each currency is summed apart. */
export async function chargeProject({ projectId, amount, currency }, transaction) {
  if (!projectId) return;
  const sum = sql`coalesce(("expenseTotals" ->> ${currency})::numeric, 0) + ${amount}`;
  const [project] = await rowsOf(
    sql`UPDATE projects SET "expenseTotals" =
        jsonb_strip_nulls("expenseTotals" || jsonb_build_object(${currency}::text, nullif(${sum}, 0)::text))
      WHERE id = ${projectId} RETURNING id, "workspaceId", "createdById", "memberIds"`,
    transaction,
  );
  projects.announce(project, transaction);
}

/** Gives a function from these records' `projectId` to its name, or to null if the viewer may not see it. */
export async function projectNamesIn(viewer, records) {
  const ids = [...new Set(records.map(({ projectId }) => projectId))].filter(Boolean);
  const shown = sql`SELECT id, name FROM projects WHERE id = ANY(${ids}) AND ${projects.shows(viewer, 'projects')}`;
  const names = new Map(ids.length > 0 ? (await rowsOf(shown)).map(({ id, name }) => [id, name]) : []);
  return (id) => names.get(id) ?? null;
}

export const seesProject = async (viewer, id, transaction) =>
  (await projects.all(viewer, { attributes: ['id'], where: { id }, transaction })).length > 0;

// Amounts are never converted, so only a project that has none follows the workspace to another currency.
beforeSettingsChange(async (viewer, before, { currency }, transaction) => {
  if (currency === before.currency) return;
  const followers = await rowsOf(
    sql`UPDATE projects SET currency = ${currency}
      WHERE "workspaceId" = ${before.id} AND budget IS NULL AND spent = 0 AND NOT "expenseTotals" ? currency
      RETURNING id, "workspaceId", "createdById", "memberIds"`,
    transaction,
  );
  for (const project of followers) projects.announce(project, transaction);
});
