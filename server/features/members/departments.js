import { folded } from '@cadran/common/text.js';
import sql from 'sql-template-tag';
import { rowsOf } from '../../core/database/statements.js';

/** A query for the ids of a department's members, with those who have left. */
export const membersOfDepartment = ({ workspaceId }, department) =>
  sql`SELECT id FROM members WHERE "workspaceId" = ${workspaceId} AND department = ${department}`;

/** The ids of the members who pass a query's `memberId` and `department`, if it has either. */
export async function chosenMembers(viewer, { memberId, department }) {
  if (!department) return memberId && [memberId];
  const members = await rowsOf(membersOfDepartment(viewer, department));
  return members.map(({ id }) => id).filter((id) => !memberId || id === memberId);
}

/** Gives a function that writes a department as most of its members have it, so that "sales" doesn't split Sales. */
export async function departmentSpellings({ workspaceId }, transaction) {
  const inUse = await rowsOf(
    sql`SELECT department FROM members WHERE "workspaceId" = ${workspaceId} AND "deactivatedAt" IS NULL
      GROUP BY department ORDER BY count(*), department`,
    transaction,
  );
  const spellings = new Map(inUse.map(({ department }) => [folded(department), department]));
  return (typed) => {
    if (!spellings.has(folded(typed))) spellings.set(folded(typed), typed);
    return spellings.get(folded(typed));
  };
}
