import sql, { raw } from 'sql-template-tag';
import { rowsOf } from '../database/statements.js';

/** Gives `seen(viewer, ids)`: those of the `ids` whose records a policy shows. */
export const seenThrough =
  ({ model, shows }) =>
  async (viewer, ids) => {
    const rows = await rowsOf(sql`SELECT id FROM ${raw(model.tableName)} AS record
    WHERE id = ANY(${ids}) AND ${shows(viewer, 'record')}`);
    return rows.map(({ id }) => id);
  };
