// What other features may know of members.
import { allows, ROLES } from '@cadran/common/permissions.js';
import { Op } from 'sequelize';
import sql from 'sql-template-tag';
import { definePolicy, reaches } from '../../core/access/policy.js';
import { runPrepared } from '../../core/database/connection.js';
import { allOf, findPage, matching } from '../../core/database/lists.js';
import { isAmong, rowsOf, unseen } from '../../core/database/statements.js';
import { ApiError, invalid } from '../../core/errors.js';
import { Member } from './models.js';

export const ACTIVE = { deactivatedAt: null };
export const BY_NAME = ['sortName', 'ASC'];

const SEARCHED = ['name', 'department'];
const LISTED = ['id', 'name', 'sortName', 'department', 'deactivatedAt'];

export const presentPerson = ({ id, name, department }) => ({ id, name, department });

/** The members whose records of `module` a viewer sees. */
export function peopleIn(module) {
  const policy = definePolicy({ model: Member, module, owners: ['id'] });
  const idsWhere = async (viewer, where) =>
    (await policy.all(viewer, { attributes: ['id'], where })).map((member) => member.id);
  return {
    policy,
    find: (viewer, id) => policy.find(viewer, id, { attributes: LISTED }),
    activeIds: (viewer) => idsWhere(viewer, ACTIVE),
    /** The condition that a record's `memberId` is someone whom a search finds. */
    async searched(viewer, q) {
      if (!q) return undefined;
      return { memberId: await idsWhere(viewer, matching(q, SEARCHED)) };
    },
    /** Active members, among `ids` if given. With `since`, also those who left after that. */
    page: (viewer, query, { ids, since } = {}) =>
      policy.page(viewer, query, {
        attributes: LISTED,
        where: allOf(
          since ? { deactivatedAt: { [Op.or]: [null, { [Op.gte]: since }] } } : ACTIVE,
          ids && { id: ids },
          matching(query.q, SEARCHED),
        ),
        order: BY_NAME,
      }),
  };
}

/** Active members by name: those with these `ids`, or all. The caller has worked out who may be shown. */
export async function listColleagues({ workspaceId }, query, ids) {
  const where = allOf({ workspaceId }, ACTIVE, ids && { id: ids }, matching(query.q, SEARCHED));
  const page = await findPage(Member, query, { where, attributes: LISTED, order: BY_NAME });
  return { ...page, items: page.items.map(presentPerson) };
}

export async function idsOfColleagues({ workspaceId }, q) {
  const found = await Member.findAll({
    attributes: ['id'],
    where: allOf({ workspaceId }, matching(q, ['name'])),
  });
  return found.map(({ id }) => id);
}

/** Gives a function from id to name, for the members that these columns of these records name. */
export async function namesIn(viewer, records, columns, transaction) {
  const names = new Map([[viewer.id, viewer.name]]);
  const ids = new Set();
  for (const column of columns) for (const record of records) ids.add(record[column]);
  const unknown = [...ids].filter((id) => id && !names.has(id));
  if (unknown.length > 0) {
    const statement = sql`SELECT id, name FROM members
      WHERE "workspaceId" = ${viewer.workspaceId} AND id = ANY(${unseen(unknown, 'uuid[]')}::uuid[])`;
    for (const { id, name } of await rowsOf(statement, transaction)) names.set(id, name);
  }
  return (id) => names.get(id) ?? null;
}

/** Refuses, on `field`, an id that isn't an active member of the viewer's workspace. */
export async function demandColleagues(viewer, ids, field, transaction) {
  const [{ found }] = await rowsOf(
    sql`SELECT count(*)::int AS found FROM members
      WHERE "workspaceId" = ${viewer.workspaceId} AND ${isAmong(sql`id`, ids)} AND "deactivatedAt" IS NULL`,
    transaction,
  );
  if (found < new Set(ids).size) throw invalid(field, 'invalid.member');
}

/** The same, for colleagues whom the viewer picks from the directory. */
export function demandListed(viewer, ids, field, transaction) {
  if (!ids.every((id) => reaches(viewer, 'directory', id))) throw invalid(field, 'invalid.member');
  return ids.length > 0 && demandColleagues(viewer, ids, field, transaction);
}

/** The id of the active member who has been longest in the workspace, among those with this role. */
export async function longestServing({ workspaceId }, role, transaction) {
  const where = { workspaceId, role, ...ACTIVE };
  return (await Member.findOne({ where, attributes: ['id'], order: ['createdAt', 'id'], transaction }))?.id;
}

const ACCESS = `SELECT id, "workspaceId", role,
    ARRAY(SELECT id FROM members AS reports WHERE reports."managerId" = members.id) AS "reportIds"
  FROM members WHERE "workspaceId" = $1 AND id = ANY($2) AND "deactivatedAt" IS NULL`;

/** The active members among `ids`, each with as much of a viewer as `sees` asks for. */
export async function accessOf(workspace, ids, transaction) {
  const members = await runPrepared(ACCESS, [workspace.id, ids], transaction);
  return members.map((member) => ({ ...member, permissions: workspace.roles[member.role] }));
}

/** Refuses, on `field`, to send something of `module` to a colleague whose role would never show it to them. */
export async function demandReaders(viewer, ids, module, field, transaction) {
  const { workspace } = viewer;
  const reads = (permissions) => allows(permissions, `${module}.read`);
  if (ROLES.every((role) => reads(workspace.roles[role]))) return;
  const barred = (await accessOf(workspace, ids, transaction)).find(({ permissions }) => !reads(permissions));
  if (!barred) return;
  const name = (await namesIn(viewer, [barred], ['id'], transaction))(barred.id);
  throw new ApiError(422, 'invalid', { fields: { [field]: ['invalid.noAccess', { name }] } });
}

const APPROVERS = `SELECT id FROM members WHERE "workspaceId" = $1 AND id <> $2 AND "deactivatedAt" IS NULL
  AND (role = ANY($3) OR (id = $4 AND role = ANY($5)))`;
const ONE_APPROVER = `${APPROVERS} LIMIT 1`;

const rolesApproving = ({ roles }, module, scope) =>
  ROLES.filter((role) => roles[role][module].scope === scope && allows(roles[role], `${module}.approve`));

function approversFound(statement, { id, managerId, workspace }, module, transaction) {
  const [overAll, overTeam] = ['all', 'team'].map((scope) => rolesApproving(workspace, module, scope));
  return runPrepared(statement, [workspace.id, id, overAll, managerId, overTeam], transaction);
}

/** Who is to decide on a member's records of `module`: their manager if allowed to, else all others who are. */
export async function approversOf(member, module, transaction) {
  const { managerId } = member;
  const found = await approversFound(APPROVERS, member, module, transaction);
  const ids = found.map((approver) => approver.id);
  return ids.includes(managerId) ? [managerId] : ids;
}

/** Whether anyone else in the workspace may approve the viewer's records of `module`. */
export async function hasApprover(viewer, module) {
  // A workspace always has an active administrator.
  if (viewer.role !== 'admin' && rolesApproving(viewer.workspace, module, 'all').includes('admin'))
    return true;
  return (await approversFound(ONE_APPROVER, viewer, module)).length > 0;
}

/** A statement for when these members were added. */
export const additionsOf = ({ workspaceId }, ids) =>
  sql`SELECT id, "createdAt" FROM members WHERE "workspaceId" = ${workspaceId} AND id = ANY(${unseen(ids, 'uuid[]')}::uuid[])`;
