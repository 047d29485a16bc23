import { addDays } from '@cadran/common/time.js';
import { viewerOf } from '../../server/features/auth/viewer.js';
import { findAccount, storeFirstSignIn, storeOwnPassword } from '../../server/features/members/accounts.js';
import { foundWorkspace } from '../../server/features/members/founding.js';
import { createMember, deactivateMember } from '../../server/features/members/service.js';
import { loadWorkspace } from '../../server/features/workspace/service.js';
import { ADMIN, COMPANY, emailOf, LOGINS, PASSWORD, PEOPLE } from './company.js';
import { addWorkingDays } from './timeline.js';

export function members({ on, today, viewers }) {
  let workspace;
  let passwordHash;

  async function loadViewer(who, id = viewers[who].id) {
    viewers[who] = await viewerOf(await findAccount({ id }), workspace);
  }

  async function found({ who, name }) {
    const { admin } = await foundWorkspace(COMPANY, { name, email: emailOf(who), password: PASSWORD });
    workspace = await loadWorkspace(admin.workspaceId);
    passwordHash = admin.passwordHash;
    await loadViewer(who, admin.id);
  }

  async function hire({ who, name, role, department, manager }) {
    const profile = { name, email: emailOf(who), role, department, managerId: viewers[manager].id };
    const { id } = await createMember(viewers[ADMIN], profile);
    const member = await storeOwnPassword(await findAccount({ id }), { passwordHash });
    // The test logins are left to take their language from the device.
    if (!LOGINS.includes(who)) await storeFirstSignIn(member, 'en');
    await loadViewer(who, id);
    await loadViewer(manager);
  }

  for (const person of Object.values(PEOPLE)) {
    const { who, joined, left } = person;
    on(addWorkingDays(addDays(today, -joined), -1), '10:00', () => (who === ADMIN ? found : hire)(person));
    if (left) on(addDays(today, -left), '17:00', () => deactivateMember(viewers[ADMIN], viewers[who].id));
  }
}
