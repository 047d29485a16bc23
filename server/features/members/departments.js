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
