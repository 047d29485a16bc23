import { randomBytes } from 'node:crypto';
import { MODULES } from '@cadran/common/permissions.js';
import { hash } from '@node-rs/argon2';
import { foundWorkspace } from '../../server/features/members/founding.js';
import { apiClient } from './api.js';
import { randomSecret } from './server.js';

const unique = () => randomBytes(4).toString('hex');

// Tests sign in thousands of times, and a hash says how much work it takes to check.
const LEAST_WORK = { memoryCost: 8, timeCost: 1 };
const AS_IF_CHOSEN = 'UPDATE members SET "passwordHash" = $2, "mustChangePassword" = false WHERE id = $1';

/**
 * A new workspace in Europe/Paris, unless `settings` say otherwise, with only its `admin`. `hire(profile)` adds someone.
 * A person is what `GET /me` gives, with their `credentials` and a signed-in `api`.
 */
export async function foundCompany(server, settings) {
  const name = settings?.name ?? `Atelier ${unique()}`;
  const credentialsFor = ({ role, email = `${role}.${unique()}@example.com` }) => ({
    workspace: name,
    email,
    password: randomSecret(),
  });

  async function signedIn({ id }, credentials) {
    await server.sql(AS_IF_CHOSEN, [id, await hash(credentials.password, LEAST_WORK)]);
    const api = apiClient(server);
    return { ...(await api.signIn(credentials)), credentials, api };
  }

  const founder = credentialsFor({ role: 'admin' });
  const founded = await foundWorkspace(
    { currency: 'EUR', timeZone: 'Europe/Paris', ...settings, name },
    { name: 'Alice Aubert', email: founder.email },
  );
  const admin = await signedIn(founded.admin, founder);

  async function hire(given) {
    const profile = { name: `Member ${unique()}`, role: 'employee', ...given };
    const credentials = credentialsFor(profile);
    return signedIn(await admin.api.post('/members', { ...profile, ...credentials }), credentials);
  }

  return { workspace: admin.workspace, admin, hire };
}

/** The same with four more people: a `manager`, their `report`, an `outsider` to that team, and `finance`. */
export async function createCompany(server, settings) {
  const { hire, ...founded } = await foundCompany(server, settings);
  const [manager, outsider, finance] = await Promise.all([
    hire({ name: 'Marc Morel', role: 'manager', department: 'Workshop' }),
    hire({ name: 'Omar Oudin', department: 'Sales' }),
    hire({ name: 'Fanny Faure', role: 'finance', department: 'Accounts' }),
  ]);
  const report = await hire({ name: 'Hélène Roux', department: 'Workshop', managerId: manager.id });
  return { ...founded, manager, report, outsider, finance, hire };
}

/** Has the administrator give a member a shift: every day, and since long ago, unless `pattern` differs. */
export const giveShift = ({ admin }, member, start, end, pattern) =>
  admin.api.post('/shifts', {
    memberId: member.id,
    start,
    end,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    validFrom: '2020-01-01',
    ...pattern,
  });

/** Gives a role the same `{ scope, canEdit, canApprove }` in every module. */
export async function grantEverywhere({ admin }, role, rights) {
  for (const module of MODULES) await admin.api.put(`/permissions/${role}/${module}`, rights);
}
