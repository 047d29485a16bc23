// A policy's scope as SQL. A scope is the `workspaceId`, the `owners` columns, and the `ids` of the members
// whose records it takes in, or null for everyone's.
import sql, { join, raw } from 'sql-template-tag';
import { anyOf, every, isAmong } from '../database/statements.js';

export const holdsSeveral = (column) => column.endsWith('Ids');
export const andEveryone = (ids, workspaceId) => (ids.length > 0 ? [...ids, workspaceId] : ids);

// Saying so changes no result, and lets the index on a later owner leave out the rows where they are the same.
const differ = (earlier, column) => sql`${earlier} IS DISTINCT FROM ${column}`;

export function ownedBy({ workspaceId, owners, ids }, alias) {
  const named = (column) => raw(`${alias}."${column}"`);

  function owns(owner, index) {
    if (holdsSeveral(owner)) return sql`${named(owner)} && ${andEveryone(ids, workspaceId)}::uuid[]`;
    const earlier = owners.slice(0, index).filter((other) => !holdsSeveral(other));
    return every(isAmong(named(owner), ids), ...earlier.map((other) => differ(named(other), named(owner))));
  }

  return every(sql`${named('workspaceId')} = ${workspaceId}`, ids && anyOf(...owners.map(owns)));
}

/**
 * The union of `select(condition)` over conditions that split the scope by owner. Each reads one range of one
 * index, in order, where an OR would fetch and sort every record. A `filter` on an owner who is within the
 * scope leaves just one.
 */
export function splitByOwner({ workspaceId, owners, ids }, select, filter = {}) {
  const inWorkspace = sql`"workspaceId" = ${workspaceId}`;
  if (!ids) return select(inWorkspace);

  const columns = owners.map((owner) => raw(`"${owner}"`));
  const only = owners.findIndex((owner) => ids.includes(filter[owner]));
  if (only >= 0) return select(sql`${inWorkspace} AND ${columns[only]} = ${filter[owners[only]]}`);

  const ranges = columns.map((column, index) => {
    const notMetYet = columns
      .slice(0, index)
      .map((earlier) => sql`${differ(earlier, column)} AND (${isAmong(earlier, ids)}) IS NOT TRUE`);
    const of = (owner) => select(every(inWorkspace, sql`${column} = ${owner}`, ...notMetYet));
    return ids.length === 1
      ? sql`(${of(ids[0])})`
      : sql`SELECT theirs.* FROM unnest(${ids}::uuid[]) AS owner, LATERAL (${of(raw('owner'))}) AS theirs`;
  });
  return join(ranges, ' UNION ALL ');
}
