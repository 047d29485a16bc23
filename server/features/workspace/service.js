import { randomUUID } from 'node:crypto';
import { LEAVE_SETTINGS } from '@cadran/common/leave/balances.js';
import { permissionsOfRole, ROLES, startingPermissions } from '@cadran/common/permissions.js';
import { sellerSettings } from '@cadran/common/schemas/invoices.js';
import { dateIn } from '@cadran/common/time.js';
import { accessChanged } from '../../core/access/viewers.js';
import { transact } from '../../core/database/connection.js';
import { insert, insertAll, pick, update, updateAll } from '../../core/database/records.js';
import { notFound } from '../../core/errors.js';
import { runtime } from '../../core/runtime.js';
import { difference, isAChange, recordAudit } from '../audit/service.js';
import { Permission, Workspace } from './models.js';

const SETTINGS = [
  'name',
  'currency',
  'timeZone',
  'firstWeekday',
  'ticketHandlerId',
  'setupDismissed',
  'expenseCategories',
  ...LEAVE_SETTINGS,
];
const SELLER = Object.keys(sellerSettings.shape);
const RIGHTS = ['scope', 'canEdit', 'canApprove'];
const CELL = ['role', 'module', ...RIGHTS];

// Names are compared by slug, so letter case, accents and spacing never keep anyone out.
const slugOf = (name) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}\p{M}]+/gu)
    ?.join('-') ?? '';

export const presentWorkspace = (workspace) => ({
  ...pick(workspace, ['id', 'slug', ...SETTINGS]),
  sendsMail: Boolean(runtime.mailer),
  hasAssistant: Boolean(runtime.model),
});

/** With what invoices print, which is too long to travel with every member's Home. */
export const presentInFull = (workspace) => ({ ...presentWorkspace(workspace), ...pick(workspace, SELLER) });

export const todayFor = (viewer) => dateIn(Date.now(), viewer.workspace.timeZone);

/** For jobs that run at each workspace's own hour. */
export const allWorkspaces = () => Workspace.findAll();

export async function findWorkspaceNamed(name) {
  const workspace = await Workspace.findOne({ where: { slug: slugOf(name) } });
  if (!workspace) throw notFound('workspace_not_found');
  return workspace;
}

/** A workspace with each role's permissions, as viewers share it. After a restore it may be gone: null. */
export async function loadWorkspace(id, transaction) {
  const workspace = await Workspace.findByPk(id, { transaction });
  if (!workspace) return null;
  const cells = await Permission.findAll({ where: { workspaceId: id }, order: ['module'], transaction });
  return {
    ...workspace,
    roles: Object.fromEntries(ROLES.map((role) => [role, permissionsOfRole(role, cells)])),
  };
}

export async function insertWorkspace(settings, transaction) {
  const workspace = await insert(
    Workspace,
    { firstWeekday: 1, ...settings, id: randomUUID(), slug: slugOf(settings.name), createdAt: new Date() },
    { transaction },
  );
  const cells = startingPermissions().map((cell) => ({ ...cell, workspaceId: workspace.id }));
  await insertAll(Permission, cells, { transaction });
  return workspace;
}

const followers = [];

/** Has `follow(viewer, before, asked, transaction)` run before settings are stored. */
export const beforeSettingsChange = (follow) => followers.push(follow);

export async function changeSettings(viewer, settings, transaction) {
  const { workspaceId } = viewer;
  const before = await Workspace.findByPk(workspaceId, {
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
  for (const follow of followers) await follow(viewer, before, { ...before, ...settings }, transaction);
  const { allowancesFrom, renewEarly, ...columns } = settings;
  const slug = slugOf(settings.name ?? before.name);
  const after = await update(Workspace, before, { ...columns, slug }, transaction);
  const details = difference(before, after, [...SETTINGS, ...SELLER]);
  if (isAChange(details) || allowancesFrom === 'now')
    await recordAudit(viewer, { action: 'workspace.changed', recordId: workspaceId, details }, transaction);
  await accessChanged({ workspaceId }, transaction);
  return presentInFull(after);
}

export const updateWorkspace = (viewer, settings) =>
  transact((transaction) => changeSettings(viewer, settings, transaction));

export async function listPermissions({ workspaceId }) {
  const items = await Permission.findAll({
    attributes: CELL,
    where: { workspaceId },
    order: ['module', 'role'],
  });
  return { items, nextCursor: null };
}

export const setPermission = (viewer, cell, rights) =>
  transact(async (transaction) => {
    const { workspaceId } = viewer;
    const where = { workspaceId, ...cell };
    const before = await Permission.findOne({ where, transaction, lock: true });
    const after = { ...before, ...rights };
    await updateAll(Permission, where, pick(after, RIGHTS), transaction);
    const details = { ...cell, ...difference(before, after, RIGHTS) };
    if (isAChange(details)) await recordAudit(viewer, { action: 'permission.changed', details }, transaction);
    await accessChanged({ workspaceId }, transaction);
    return pick(after, CELL);
  });
