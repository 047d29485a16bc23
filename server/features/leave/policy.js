import sql from 'sql-template-tag';
import { definePolicy, may } from '../../core/access/policy.js';
import { shareTurn, takeTurn } from '../../core/database/connection.js';
import { publish } from '../../core/events/publish.js';
import { peopleIn } from '../members/people.js';
import { BalanceChange, LeaveRequest } from './models.js';

/**
 * A change of holidays or settings has the workspace's leave to itself, and all other writes share it.
 * Locks go in this order: that turn, a request, its member's balances.
 */
export const takeLeaveTurn = (workspaceId, transaction) => takeTurn(`leave ${workspaceId}`, transaction);
export const shareLeaveTurn = (workspaceId, transaction) => shareTurn(`leave ${workspaceId}`, transaction);

/** Leave that holds its dates. */
export const STANDING = ['pending', 'approved'];
// Spelt out, so that a prepared statement can use the partial indexes.
export const STANDS = sql`status IN ('pending', 'approved')`;

export const people = peopleIn('leave');
export const changes = definePolicy({ model: BalanceChange, module: 'leave', owners: ['memberId'] });

/** The viewer as balances are read: an administrator keeps everyone's, whatever their scope in leave. */
export function asKeeper(viewer) {
  if (!may(viewer, 'workspace.edit')) return viewer;
  const { permissions } = viewer;
  return { ...viewer, permissions: { ...permissions, leave: { ...permissions.leave, scope: 'all' } } };
}

const policy = definePolicy({ model: LeaveRequest, module: 'leave', owners: ['memberId'] });

export const requests = {
  ...policy,

  async find(viewer, id, options) {
    if (options?.transaction) await shareLeaveTurn(viewer.workspaceId, options.transaction);
    return policy.find(viewer, id, options);
  },

  /** Leave also shows to those who see only the member's attendance. */
  announce(request, transaction) {
    const { workspaceId, id, memberId } = request;
    policy.announce(request, transaction);
    publish({ workspaceId, module: 'attendance', id, ownerIds: [memberId] }, transaction);
  },
};
