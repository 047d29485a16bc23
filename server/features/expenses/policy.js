import { RECEIPTS } from '@cadran/common/schemas/expenses.js';
import { Op } from 'sequelize';
import sql, { raw } from 'sql-template-tag';
import { definePolicy } from '../../core/access/policy.js';
import { allOf } from '../../core/database/lists.js';
import { every } from '../../core/database/statements.js';
import { publish } from '../../core/events/publish.js';
import { defineHolder } from '../attachments/holders.js';
import { Expense } from './models.js';

const inScope = definePolicy({ model: Expense, module: 'expenses', owners: ['memberId'] });
const { model, module, ownersOf } = inScope;

const withoutOthersDrafts = (viewer, options = {}) => ({
  ...options,
  where: allOf(options.where, { [Op.or]: [{ status: { [Op.ne]: 'draft' } }, { memberId: viewer.id }] }),
});
const isNotOthersDraft = (viewer, table = '') =>
  sql`(${raw(table)}status <> 'draft' OR ${raw(table)}"memberId" = ${viewer.id})`;

/** The usual policy, but for a draft, which is its author's alone whatever anyone's scope. */
export const expenses = {
  ...{ model, module, ownersOf },
  find: (viewer, id, options) => inScope.find(viewer, id, { ...options, only: isNotOthersDraft(viewer) }),
  all: (viewer, options) => inScope.all(viewer, withoutOthersDrafts(viewer, options)),
  shows: (viewer, alias) => every(inScope.shows(viewer, alias), isNotOthersDraft(viewer, `${alias}.`)),
  byOwner: (viewer, select, filter) =>
    inScope.byOwner(viewer, (owned) => select(every(owned, isNotOthersDraft(viewer))), filter),

  announce({ workspaceId, id, memberId, status }, transaction, before = { status }) {
    const onlyFor = status === 'draft' && before.status === 'draft' ? memberId : undefined;
    publish({ workspaceId, module, id, ownerIds: [memberId], onlyFor }, transaction);
  },
};

export const holder = defineHolder({ name: 'expense', policy: expenses, accepts: RECEIPTS });
