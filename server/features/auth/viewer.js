import { hash } from 'node:crypto';
import { MINUTE, ms } from '@cadran/common/time.js';
import { batchedById } from '../../core/database/batches.js';
import { accountById } from '../members/accounts.js';
import { avatarOf } from '../members/directory.js';
import { reportIdsOf } from '../members/hierarchy.js';
import { profileOf } from '../members/service.js';
import { presentWorkspace } from '../workspace/service.js';
import { Session } from './models.js';

const CODE_VOUCHES_FOR = 15 * MINUTE;

export async function viewerOf(member, workspace) {
  const profile = profileOf(member);
  const permissions = workspace.roles[member.role];
  const reportIds = await reportIdsOf(member);
  const accessVersion = hash('sha1', JSON.stringify([permissions, reportIds]), 'base64url');
  const { photoId, signInChangedAt } = member;
  return { ...profile, profile, photoId, signInChangedAt, workspace, permissions, reportIds, accessVersion };
}

// After a restart, or a change of permissions, a whole company's viewers are loaded at once.
const sessionById = batchedById(Session);

// An administrator can come in first, by a first password or an address of their own, and stay in.
const mayBeShared = ({ email, provenEmail, mustChangePassword }, { codeEmail }) =>
  codeEmail === email && provenEmail !== email && !mustChangePassword;

export async function loadViewer({ sessionId, memberId }, workspace) {
  const session = await sessionById(sessionId);
  const member = session && (await accountById(memberId));
  if (!member || member.signInEpoch !== session.epoch) return null;
  const signIn = { sessionId, codeUsedAt: session.codeUsedAt, mayBeShared: mayBeShared(member, session) };
  return { ...(await viewerOf(member, workspace)), ...signIn };
}

/** A code that was just mailed is proof enough, and a first password is no secret of the member's. */
export const needsCurrentPassword = ({ hasPassword, mustChangePassword, codeUsedAt }) =>
  hasPassword && !mustChangePassword && !(codeUsedAt && Date.now() - ms(codeUsedAt) < CODE_VOUCHES_FOR);

export const presentMe = (viewer) => ({
  ...viewer.profile,
  avatarUrl: avatarOf(viewer, viewer),
  needsCurrentPassword: needsCurrentPassword(viewer),
  mayBeShared: viewer.mayBeShared,
  workspace: presentWorkspace(viewer.workspace),
  permissions: viewer.permissions,
  accessVersion: viewer.accessVersion,
});
