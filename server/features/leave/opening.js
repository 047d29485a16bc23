import sql from 'sql-template-tag';
import { rowsOf } from '../../core/database/statements.js';

/**
 * Has members start with these `{ memberId, type, daysTotal }` in place of the allowances. They must have been
 * added by this transaction, so that nobody else has seen their balances and each has only its opening entry.
 */
export const openBalancesAt = (balances, transaction) =>
  rowsOf(
    sql`WITH given AS (
        SELECT "memberId", type, "daysTotal" FROM json_populate_recordset(NULL::leave_balances, ${JSON.stringify(balances)})
      ), balances AS (
        UPDATE leave_balances AS kept SET "daysTotal" = given."daysTotal"
        FROM given WHERE (kept."memberId", kept.type) = (given."memberId", given.type)
      )
      UPDATE leave_changes AS kept SET days = given."daysTotal", "daysTotal" = given."daysTotal"
      FROM given WHERE (kept."memberId", kept.type) = (given."memberId", given.type)`,
    transaction,
    { planAnew: true },
  );
