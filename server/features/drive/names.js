import { splitName, withEnding } from '@cadran/common/uploads.js';
import sql from 'sql-template-tag';
import { rowsOf } from '../../core/database/statements.js';

const NUMBERS_AT_ONCE = 100;

const numbered = (name, number) =>
  number === 1 ? name : withEnding(name, ` (${number})${splitName(name)[1]}`);

/** The name itself if it is free in that folder, or else the first free one such as "Plan (2).pdf". */
export async function freeName({ ownerId, parentId, name }, transaction, from = 1) {
  const names = Array.from({ length: NUMBERS_AT_ONCE }, (_, index) => numbered(name, from + index));
  const [free] = await rowsOf(
    sql`
      SELECT wanted FROM unnest(${names}::text[]) AS wanted WHERE (
        SELECT id FROM file_items WHERE "ownerId" = ${ownerId} AND "deletedAt" IS NULL
          AND ${parentId ? sql`"parentId" = ${parentId}` : sql`"parentId" IS NULL`} AND lower(name) = lower(wanted)
      ) IS NULL LIMIT 1`,
    transaction,
  );
  return free?.wanted ?? freeName({ ownerId, parentId, name }, transaction, from + NUMBERS_AT_ONCE);
}
