import { allows } from '@cadran/common/permissions.js';
import { literal, Op } from 'sequelize';
import sql, { join, raw } from 'sql-template-tag';
import { allOf, findPage } from '../database/lists.js';
import { anyOf, every } from '../database/statements.js';
import { forbidden, notFound } from '../errors.js';
import { publish } from '../events/publish.js';

export const may = (viewer, need) => allows(viewer.permissions, need);

export function demand(viewer, need) {
  if (!may(viewer, need)) throw forbidden();
}

const EVERYONE = null;

/** Whose records of a module the viewer sees: ids, or null for everyone's. Queries and events follow from this. */
export function reach(viewer, module) {
  switch (viewer.permissions[module].scope) {
    case 'all':
      return EVERYONE;
    case 'team':
      return [viewer.id, ...viewer.reportIds];
    case 'own':
      return [viewer.id];
    default:
      return [];
  }
}

export function sees(viewer, { workspaceId, module, ownerIds }) {
  const ids = reach(viewer, module);
  return workspaceId === viewer.workspaceId && (ids === EVERYONE || ownerIds.some((id) => ids.includes(id)));
}

/** Whether a colleague's own records of a module are within the viewer's scope. */
export const reaches = (viewer, module, memberId) =>
  sees(viewer, { workspaceId: viewer.workspaceId, module, ownerIds: [memberId] });

const holdsSeveral = (column) => column.endsWith('Ids');

/**
 * The way to read a model. A record is the own of each member whose id is in one of the `owners` columns.
 * A column whose name ends in `Ids` is an array.
 */
export function definePolicy({ model, module, owners }) {
  const ownersOf = (record) => owners.flatMap((column) => record[column]);

  function where(viewer, ...conditions) {
    const ids = reach(viewer, module);
    const owns = (column) => ({ [column]: holdsSeveral(column) ? { [Op.overlap]: ids } : ids });
    const owned = ids !== EVERYONE && (ids.length > 0 ? { [Op.or]: owners.map(owns) } : literal('false'));
    return allOf({ workspaceId: viewer.workspaceId }, owned, ...conditions);
  }

  /** What `where` says, for a statement in which the table goes by `alias`. */
  function shows(viewer, alias) {
    const ids = reach(viewer, module);
    const named = (column) => raw(`${alias}."${column}"`);
    const owns = (column) =>
      holdsSeveral(column) ? sql`${named(column)} && ${ids}::uuid[]` : sql`${named(column)} = ANY(${ids})`;
    return every(
      sql`${named('workspaceId')} = ${viewer.workspaceId}`,
      ids !== EVERYONE && anyOf(...owners.map(owns)),
    );
  }

  /**
   * The union of `select(condition)` over conditions that split the viewer's records by owner. Each reads one
   * range of one index, in order, where an OR would fetch and sort every record in scope.
   */
  function byOwner(viewer, select) {
    const ids = reach(viewer, module);
    const inWorkspace = sql`"workspaceId" = ${viewer.workspaceId}`;
    if (ids === EVERYONE) return select(inWorkspace);

    const columns = owners.map((column) => raw(`"${column}"`));
    const ranges = columns.map((column, index) => {
      const notMetYet = columns
        .slice(0, index)
        .map((earlier) => sql`${earlier} <> ${column} AND ${earlier} <> ALL(${ids})`);
      const of = (owner) => select(every(inWorkspace, sql`${column} = ${owner}`, ...notMetYet));
      return ids.length === 1
        ? sql`(${of(ids[0])})`
        : sql`SELECT theirs.* FROM unnest(${ids}::uuid[]) AS owner, LATERAL (${of(raw('owner'))}) AS theirs`;
    });
    return join(ranges, ' UNION ALL ');
  }

  return {
    ...{ model, module, where, shows, byOwner, ownersOf },

    /** One record, or 404. Within a transaction it stays locked until the end, unless `lock` says otherwise. */
    async find(viewer, id, options = {}) {
      const lock = options.transaction?.LOCK.NO_KEY_UPDATE;
      const record = await model.findOne({ lock, ...options, where: where(viewer, { id }, options.where) });
      if (!record) throw notFound();
      return record;
    },

    all: (viewer, options) => model.findAll({ ...options, where: where(viewer, options.where) }),
    page: (viewer, paging, options) =>
      findPage(model, paging, { ...options, where: where(viewer, options.where) }),
    count: (viewer, ...conditions) => model.count({ where: where(viewer, ...conditions) }),

    /** Tells those who see the record, or saw it as it was `before`, once the transaction has committed. */
    announce(record, transaction, before = record) {
      const ownerIds = [...new Set([...ownersOf(record), ...ownersOf(before)])];
      publish({ workspaceId: record.workspaceId, module, id: record.id, ownerIds }, transaction);
    },
  };
}
