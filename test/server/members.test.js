import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, idsOf, refused } from '../support/api.js';
import { assertHas, outcomesOf } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { randomSecret, serverForFile } from '../support/server.js';

const server = await serverForFile({ settings: { PUBLIC_URL: 'https://cadran.example.com' } });
const { admin, manager, report, hire, workspace } = await createCompany(server);

const change = ({ id }, changes, { api } = admin) => api.patch(`/members/${id}`, changes);
const deactivate = ({ id }, { api } = admin) => api.post(`/members/${id}/deactivate`);

test('a new member is invited by e-mail in their language, and accepts with a code', async () => {
  const profile = { name: ' Inès Petit ', email: ' Ines@Example.com ', role: 'employee', locale: 'fr' };
  const { id, email, ...member } = await admin.api.post('/members', profile);
  assertHas(member, {
    name: 'Inès Petit',
    active: true,
    hasPassword: false,
    department: '',
    managerId: null,
  });
  const { subject, text } = await server.mailbox.next('ines@example.com');
  assert.equal(subject, `Rejoignez ${workspace.name} sur Cadran`);
  assert.match(text, /Alice Aubert.+https:\/\/cadran\.example\.com/s);

  const [api, account] = [apiClient(server), { workspace: workspace.name, email }];
  await api.post('/auth/otp', account);
  assertHas(await api.signIn({ ...account, code: await server.mailbox.nextCode(email) }), {
    id,
    locale: 'fr',
  });
});

test('an e-mail address is used once in a workspace, and may be used in another', async () => {
  const twin = { name: 'Twin', email: report.email.toUpperCase(), role: 'employee' };
  await refused(admin.api.post('/members', twin), 409, 'email');
  await refused(change(manager, { email: report.email }), 409, 'email');
  const other = await createCompany(server);
  assertHas(await other.admin.api.post('/members', twin), { email: report.email });
});

test('members are found whatever the accents and letter case, and filtered by their fields', async () => {
  const left = await hire({ managerId: manager.id });
  await deactivate(left);
  const found = async (query) => idsOf(await admin.api.get('/members', query));
  assert.deepEqual(await found({ q: 'ROUX helene' }), [report.id]);
  assert.deepEqual(await found({ q: '%' }), []);
  assert.deepEqual(await found({ department: 'Workshop' }), [report.id, manager.id]);
  assert.deepEqual(await found({ managerId: manager.id, active: true }), [report.id]);
  assert.deepEqual(await found({ managerId: manager.id, active: false }), [left.id]);
});

test('a change is logged with what differs, and never with the password', async () => {
  const profile = { name: 'Noé', email: 'noe.logged@example.com', role: 'employee', department: 'Sales' };
  const member = await admin.api.post('/members', profile);
  const changed = await change(member, { name: member.name, department: 'Stores', password: randomSecret() });
  assertHas(changed, { department: 'Stores', email: member.email });
  const [event] = (await admin.api.get('/audit', { recordId: member.id, action: 'member.changed' })).items;
  assert.deepEqual(event.details, {
    before: { department: 'Sales' },
    after: { department: 'Stores' },
    passwordSet: true,
  });
});

test('manager links form no cycle, even when two are made at the same moment', async () => {
  const apprentice = await hire({ managerId: report.id });
  for (const { id } of [manager, report, apprentice])
    await refused(change(manager, { managerId: id }), 422, 'managerId');
  const [one, other] = [await hire(), await hire()];
  const links = [change(one, { managerId: other.id }), change(other, { managerId: one.id })];
  assert.deepEqual(await outcomesOf(links), { ok: 1, invalid: 1 });
});

test('the last active administrator is neither demoted nor deactivated', async () => {
  await deactivate(await hire({ role: 'admin' }));
  await refused(change(admin, { role: 'manager' }), 409, 'last_admin');
  await refused(deactivate(admin), 409, 'last_admin');
  assert.equal((await admin.api.get('/me')).role, 'admin');
});

test('of two administrators who step down at the same moment, one stays', async () => {
  const company = await createCompany(server);
  const [one, other] = [company.admin, await company.hire({ role: 'admin' })];
  const steps = [change(one, { role: 'employee' }, one), deactivate(other, other)];
  assert.deepEqual(await outcomesOf(steps), { ok: 1, last_admin: 1 });
});

test('deactivation ends every sign-in at once, and reactivation revives none', async () => {
  const member = await hire();
  assertHas(await deactivate(member), { active: false });
  await refused(member.api.get('/me'), 401);
  await refused(member.api.signIn(member.credentials), 401, 'wrong_password');
  await refused(change(report, { managerId: member.id }), 422, 'managerId');
  await refused(admin.api.delete(`/members/${member.id}`), 404);

  assertHas(await admin.api.post(`/members/${member.id}/reactivate`), { active: true });
  await refused(member.api.get('/me'), 401);
  assertHas(await member.api.signIn(member.credentials), { id: member.id });
});

test('a renamed workspace answers to its new name, which no other may have', async () => {
  const company = await createCompany(server);
  const rename = (name) => company.admin.api.patch('/workspace', { name });
  await refused(rename(workspace.name.toUpperCase()), 409, 'workspace_name_taken');
  assertHas(await rename('Les Trois Chênes'), { slug: 'les-trois-chenes', timeZone: 'Europe/Paris' });
  const { api, credentials } = company.report;
  await refused(api.signIn(credentials), 404, 'workspace_not_found');
  await api.signIn({ ...credentials, workspace: 'les trois chenes' });
});
