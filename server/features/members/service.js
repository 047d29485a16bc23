import { DEFAULT_LOCALE } from '@cadran/common/i18n/translator.js';
import { folded } from '@cadran/common/text.js';
import { Op } from 'sequelize';
import { accessChanged } from '../../core/access/viewers.js';
import { takeTurn, transact } from '../../core/database/connection.js';
import { allOf, filtersOf, matching } from '../../core/database/lists.js';
import { createOnce, pick, update } from '../../core/database/records.js';
import { conflict, invalid } from '../../core/errors.js';
import { runtime } from '../../core/runtime.js';
import { difference, isAChange, recordAudit } from '../audit/service.js';
import { findAccount, firstPassword, withSignInsEnded } from './accounts.js';
import { departmentSpellings } from './departments.js';
import { avatarOf, directory } from './directory.js';
import { enrol, PROFILE } from './enrolling.js';
import { settleHoldings } from './handOver.js';
import { demandAnAdminLeft, demandSoundManager } from './hierarchy.js';
import { invite } from './jobs.js';
import { Member } from './models.js';
import { hasColleague } from './newcomers.js';
import { BY_NAME, namesIn } from './people.js';
import { members } from './policy.js';
import { noteSignInChange } from './signInChanges.js';

export const profileOf = (member) => ({
  ...pick(member, ['id', 'workspaceId', ...PROFILE, 'proposedEmail', 'mustChangePassword']),
  userId: member.id,
  locale: member.locale ?? DEFAULT_LOCALE,
  hasPassword: Boolean(member.passwordHash),
});

// Whoever sets a member's password or address can sign in as them. So nobody does once a mailed code can serve.
const holdsOwnKeys = (member) => member.hasSignedIn && Boolean(runtime.mailer);

async function present(viewer, rows) {
  const nameOf = await namesIn(viewer, rows, ['managerId']);
  const mayLeave = rows.some(({ id }) => id === viewer.id) && (await hasColleague(viewer, { role: 'admin' }));
  return rows.map((member) => ({
    ...profileOf(member),
    avatarUrl: avatarOf(viewer, member),
    managerName: nameOf(member.managerId),
    active: !member.deactivatedAt,
    hasSignedIn: member.hasSignedIn,
    can: {
      invite: Boolean(runtime.mailer) && !member.hasSignedIn && !member.deactivatedAt,
      setPassword: member.id !== viewer.id && !holdsOwnKeys(member),
      deactivate: !member.deactivatedAt && (member.id !== viewer.id || mayLeave),
      reactivate: Boolean(member.deactivatedAt),
    },
  }));
}

const presentOne = async (viewer, member) => (await present(viewer, [member]))[0];

export async function listMembers(viewer, query) {
  const where = allOf(
    filtersOf(query, ['role', 'department', 'managerId', 'hasSignedIn']),
    query.hasPassword !== undefined && { passwordHash: { [query.hasPassword ? Op.not : Op.is]: null } },
    query.active !== undefined && { deactivatedAt: { [query.active ? Op.is : Op.not]: null } },
    matching(query.q, ['name', 'email', 'department']),
  );
  const page = await members.page(viewer, query, { where, order: BY_NAME });
  return { ...page, items: await present(viewer, page.items) };
}

export const getMember = async (viewer, id) => presentOne(viewer, await members.find(viewer, id));

async function afterChange(viewer, action, { before, after }, transaction) {
  const details = difference(before, after, [...PROFILE, 'proposedEmail']);
  if (after.passwordHash && after.passwordHash !== before.passwordHash) details.passwordSet = true;
  if (action !== 'member.changed' || isAChange(details) || details.passwordSet)
    await recordAudit(viewer, { action, recordId: after.id, memberId: after.id, details }, transaction);
  await noteSignInChange(viewer, { before, after }, transaction);
  const memberIds = [after.id, before.managerId, after.managerId].filter(Boolean);
  await accessChanged({ workspaceId: viewer.workspaceId, memberIds }, transaction);
  members.announce(after, transaction);
  directory.announce(after, transaction);
}

export async function createMember(viewer, { id, password, ...profile }) {
  const secret = await firstPassword(password);
  const member = await createOnce(Member, viewer, id, async (record, transaction) => {
    const row = { ...record, department: '', ...profile, ...secret };
    if (row.managerId) await demandSoundManager(viewer, row, transaction);
    return (await enrol(viewer, [row], { invited: !password }, transaction))[0];
  });
  return presentOne(viewer, member);
}

async function change(viewer, id, action, changesTo, follow) {
  const member = await transact(async (transaction) => {
    // The two rules below look at other members, so changes to a workspace's members take turns.
    await takeTurn(`members ${viewer.workspaceId}`, transaction);
    const before = await members.find(viewer, id, { transaction });
    const changes = await changesTo(before, transaction);
    if (!changes) {
      await follow?.(before, transaction);
      return before;
    }

    const next = { ...before, ...changes };
    if (next.managerId && next.managerId !== before.managerId)
      await demandSoundManager(viewer, next, transaction);
    if (folded(next.department) !== folded(before.department))
      changes.department = (await departmentSpellings(viewer, transaction))(next.department);
    const after = await update(Member, before, changes, transaction);
    if (before.role === 'admin') await demandAnAdminLeft(viewer, transaction);
    await afterChange(viewer, action, { before, after }, transaction);
    // With no password, their way in is a code that is mailed to the new address.
    if (after.email !== before.email && id !== viewer.id && !after.passwordHash)
      await invite(viewer, [after], transaction);
    await follow?.(after, transaction, before);
    return after;
  });
  return presentOne(viewer, member);
}

async function addressChanges(viewer, member, email, transaction) {
  const isOwn = member.id === viewer.id;
  if (isOwn || email === member.email || !holdsOwnKeys(member)) return { email, proposedEmail: null };
  const [taken] = await members.all(viewer, { where: { email }, attributes: ['id'], transaction });
  if (taken) throw conflict('email_taken', 'email');
  return { proposedEmail: email };
}

export async function updateMember(viewer, id, { password, email, ...profile }) {
  // One's own password is changed where the current one is asked for.
  if (password && id === viewer.id) throw invalid('password', 'invalid.ownPassword');
  const secret = await firstPassword(password);
  return change(viewer, id, 'member.changed', async (member, transaction) => {
    if (secret && holdsOwnKeys(member)) throw invalid('password', 'invalid.theirPassword');
    return {
      ...profile,
      ...(email && (await addressChanges(viewer, member, email, transaction))),
      ...(secret && { ...secret, ...withSignInsEnded(member) }),
    };
  });
}

/** Takes the address that was proposed to the viewer or, given their present one, declines it. */
export const chooseAddress = (viewer, { email }) =>
  transact(async (transaction) => {
    const before = await findAccount({ id: viewer.id }, transaction);
    if (![before?.email, before?.proposedEmail].includes(email)) throw conflict('address_not_proposed');
    const after = await update(Member, before, { email, proposedEmail: null }, transaction);
    await afterChange(viewer, 'member.changed', { before, after }, transaction);
  });

/** For someone who is deactivated already, it only hands over what they still hold. */
export const deactivateMember = (viewer, id, { heirId } = {}) =>
  change(
    viewer,
    id,
    'member.deactivated',
    (member) => (member.deactivatedAt ? null : { deactivatedAt: new Date(), ...withSignInsEnded(member) }),
    (leaver, transaction) => settleHoldings(viewer, leaver, heirId, transaction),
  );

const followersOfReturns = [];

/** Has `follow(viewer, member, transaction)` run once a member is reactivated. It gets them as they were. */
export const onReactivation = (follow) => followersOfReturns.push(follow);

export const reactivateMember = (viewer, id) =>
  change(
    viewer,
    id,
    'member.reactivated',
    (member) => member.deactivatedAt && { deactivatedAt: null },
    async (after, transaction, before) => {
      if (before) for (const follow of followersOfReturns) await follow(viewer, before, transaction);
    },
  );
