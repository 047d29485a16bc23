import { allows } from '@cadran/common/permissions.js';
import { literal, Op } from 'sequelize';
import { allOf, findPage } from '../database/lists.js';
import { forbidden, notFound } from '../errors.js';
import { publish } from '../events/publish.js';

export const may = (viewer, need) => allows(viewer.permissions, need);

export function demand(viewer, need) {
  if (!may(viewer, need)) throw forbidden();
}

const EVERYONE = null;

/** Whose records of a module the viewer sees. Queries and events both follow from this. */
function reach(viewer, module) {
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

/** The way to read a model. A record is the own of each member whose id is in one of the `owners` columns. */
export function definePolicy({ model, module, owners }) {
  const ownedBy = (ids) =>
    ids.length > 0 ? { [Op.or]: owners.map((column) => ({ [column]: ids })) } : literal('false');

  function where(viewer, ...conditions) {
    const ids = reach(viewer, module);
    return allOf({ workspaceId: viewer.workspaceId }, ids !== EVERYONE && ownedBy(ids), ...conditions);
  }

  return {
    model,
    module,
    where,

    /** One record, or 404. Within a transaction it stays locked until the end. */
    async find(viewer, id, { where: condition, transaction, attributes } = {}) {
      const lock = transaction?.LOCK.NO_KEY_UPDATE;
      const record = await model.findOne({
        where: where(viewer, { id }, condition),
        attributes,
        transaction,
        lock,
      });
      if (!record) throw notFound();
      return record;
    },

    all: (viewer, options) => model.findAll({ ...options, where: where(viewer, options.where) }),
    page: (viewer, paging, options) =>
      findPage(model, paging, { ...options, where: where(viewer, options.where) }),
    count: (viewer, ...conditions) => model.count({ where: where(viewer, ...conditions) }),

    /** Tells those who see the record, or saw it as it was `before`, once the transaction has committed. */
    announce(record, transaction, before = record) {
      const ownerIds = [...new Set(owners.flatMap((column) => [record[column], before[column]]))];
      publish({ workspaceId: record.workspaceId, module, id: record.id, ownerIds }, transaction);
    },
  };
}
