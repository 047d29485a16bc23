import { allows, SCOPES } from '@cadran/common/permissions.js';
import { literal, Op } from 'sequelize';
import sql from 'sql-template-tag';
import { allOf, findPage } from '../database/lists.js';
import { findRow } from '../database/records.js';
import { every } from '../database/statements.js';
import { forbidden, notFound } from '../errors.js';
import { publish } from '../events/publish.js';
import { andEveryone, holdsSeveral, ownedBy, splitByOwner } from './ownership.js';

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

/** The viewer with no wider a scope than this in a module. */
export function narrowed(viewer, module, scope = 'all') {
  const cell = viewer.permissions[module];
  if (SCOPES.indexOf(scope) >= SCOPES.indexOf(cell.scope)) return viewer;
  return { ...viewer, permissions: { ...viewer.permissions, [module]: { ...cell, scope } } };
}

export function sees(viewer, { workspaceId, module, ownerIds, onlyFor }) {
  if (onlyFor && onlyFor !== viewer.id) return false;
  const ids = reach(viewer, module);
  const isReached = (id) => ids.includes(id) || (id === workspaceId && ids.length > 0);
  return workspaceId === viewer.workspaceId && (ids === EVERYONE || ownerIds.some(isReached));
}

/** Whether a colleague's own records of a module are within the viewer's scope. */
export const reaches = (viewer, module, memberId) =>
  sees(viewer, { workspaceId: viewer.workspaceId, module, ownerIds: [memberId] });

/**
 * The way to read a model. A record is the own of each member whose id is in one of the `owners` columns.
 * A column whose name ends in `Ids` is an array, in which the workspace's own id stands for every member.
 */
export function definePolicy({ model, module, owners }) {
  const ownersOf = (record) => owners.flatMap((column) => record[column]);
  const scopeOf = (viewer) => ({ workspaceId: viewer.workspaceId, ids: reach(viewer, module), owners });

  function where(viewer, ...conditions) {
    const ids = reach(viewer, module);
    const owns = (column) => ({
      [column]: holdsSeveral(column) ? { [Op.overlap]: andEveryone(ids, viewer.workspaceId) } : ids,
    });
    const owned = ids !== EVERYONE && (ids.length > 0 ? { [Op.or]: owners.map(owns) } : literal('false'));
    return allOf({ workspaceId: viewer.workspaceId }, owned, ...conditions);
  }

  return {
    ...{ model, module, where, ownersOf },

    /** What `where` says, for a statement in which the table goes by `alias`. */
    shows: (viewer, alias) => ownedBy(scopeOf(viewer), alias),
    byOwner: (viewer, select, filter) => splitByOwner(scopeOf(viewer), select, filter),

    /**
     * One record, or 404. Within a transaction it stays locked until the end, unless `lock` says otherwise.
     * `only` is a further condition, as SQL.
     */
    async find(viewer, id, { only, ...options } = {}) {
      const wanted = every(sql`id = ${id}`, ownedBy(scopeOf(viewer), 'record'), only);
      const record = await findRow(model, wanted, {
        lock: options.transaction?.LOCK.NO_KEY_UPDATE,
        ...options,
      });
      if (!record) throw notFound();
      return record;
    },

    all: (viewer, options) => model.findAll({ ...options, where: where(viewer, options.where) }),
    page: (viewer, paging, options) =>
      findPage(model, paging, { ...options, where: where(viewer, options.where) }),

    /** Tells those who see the record, or saw it as it was `before`, once the transaction has committed. */
    announce(record, transaction, before = record) {
      const ownerIds = [...new Set([...ownersOf(record), ...ownersOf(before)])];
      publish({ workspaceId: record.workspaceId, module, id: record.id, ownerIds }, transaction);
    },

    /** One hint for records that changed together. It names the workspace, as few may see them all. */
    announceAll(records, transaction) {
      if (records.length === 0) return;
      const [{ id, workspaceId }] = records;
      const ownerIds = [...new Set(records.flatMap(ownersOf))];
      const isOne = records.every((record) => record.id === id);
      publish({ workspaceId, module, id: isOne ? id : workspaceId, ownerIds }, transaction);
    },
  };
}
