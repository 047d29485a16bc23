import { randomUUID } from 'node:crypto';
import { accessChanged } from '../../core/access/viewers.js';
import { transact } from '../../core/database/connection.js';
import { update } from '../../core/database/records.js';
import { ApiError, invalid, unauthenticated } from '../../core/errors.js';
import { enqueue } from '../../core/jobs.js';
import { runtime } from '../../core/runtime.js';
import {
  findAccount,
  findByPassword,
  hashPassword,
  storeFirstSignIn,
  storeLocale,
  storeOwnPassword,
} from '../members/accounts.js';
import { findWorkspaceNamed } from '../workspace/service.js';
import { redeemCode } from './codes.js';
import { sendSignInCode } from './jobs.js';
import { Session } from './models.js';
import { openSession } from './sessions.js';
import { countMailedCode, throttled } from './throttle.js';
import { needsCurrentPassword, presentMe } from './viewer.js';

// A caller is `{ ip, locale }`: all that is known of someone who hasn't signed in.

export async function signIn(caller, { workspace, email, password, code }) {
  const account = { workspaceId: (await findWorkspaceNamed(workspace)).id, email };
  const member = await throttled({ ...account, ip: caller.ip }, () =>
    code ? redeemCode(account, code) : findByPassword(account, password),
  );
  const isIn = member && (member.hasSignedIn || (await storeFirstSignIn(member, caller.locale)));
  if (!isIn) throw unauthenticated(code ? 'wrong_code' : 'wrong_password');
  return openSession(member, { byCode: Boolean(code) });
}

/** The job looks the address up, so neither the answer nor its timing tells whether it exists. */
export async function requestCode(caller, { workspace, email }) {
  if (!runtime.mailer) throw new ApiError(503, 'no_mail');
  const { id, name } = await findWorkspaceNamed(workspace);
  const account = { workspaceId: id, email };
  await countMailedCode(account);
  const request = {
    account,
    workspace: name,
    locale: caller.locale,
    seed: randomUUID(),
    requestedAt: new Date(),
  };
  await enqueue(sendSignInCode.name, request);
  return { sent: true };
}

const ownAccessChanged = (viewer, transaction) =>
  accessChanged({ workspaceId: viewer.workspaceId, memberIds: [viewer.id] }, transaction);

async function demandCurrentPassword({ workspaceId, email }, caller, password) {
  if (!password) throw invalid('currentPassword', 'invalid.required');
  const account = { workspaceId, email };
  const member = await throttled({ ...account, ip: caller.ip }, () => findByPassword(account, password));
  if (!member) throw invalid('currentPassword', 'invalid.currentPassword');
}

/** Ends every sign-in of the member but this one. */
export async function changePassword(viewer, caller, { password, currentPassword }) {
  if (currentPassword || needsCurrentPassword(viewer))
    await demandCurrentPassword(viewer, caller, currentPassword);
  const passwordHash = await hashPassword(password);
  await transact(async (transaction) => {
    const member = await findAccount({ id: viewer.id }, transaction);
    const session = await Session.findByPk(viewer.sessionId, { transaction });
    if (!member || session?.epoch !== member.signInEpoch) throw unauthenticated();
    const { codeEmail } = session;
    const { signInEpoch } = await storeOwnPassword(member, { passwordHash, codeEmail }, transaction);
    await update(Session, session, { epoch: signInEpoch, codeUsedAt: null }, transaction);
    await ownAccessChanged(viewer, transaction);
  });
}

export async function updateProfile(viewer, { locale = viewer.locale }) {
  await transact(async (transaction) => {
    await storeLocale(viewer, locale, transaction);
    await ownAccessChanged(viewer, transaction);
  });
  return { ...presentMe(viewer), locale };
}
