import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, refused } from '../support/api.js';
import { createCompany } from '../support/company.js';
import { jobsDone } from '../support/jobs.js';
import { randomSecret, serverForFile } from '../support/server.js';

const server = await serverForFile();
const { admin, report, workspace } = await createCompany(server);

async function shownTo(credentials) {
  const api = apiClient(server);
  await api.signIn({ workspace: workspace.name, ...credentials });
  return (await api.get('/payslips')).signInChanges.map(({ changed, byName }) => `${changed} by ${byName}`);
}

test('nothing is said of a change before the first sign-in', async () => {
  const { id } = await admin.api.post('/members', {
    name: 'Inès',
    role: 'employee',
    email: 'inse@example.com',
    password: randomSecret(),
    locale: 'fr',
  });
  const credentials = { email: 'ines@example.com', password: randomSecret() };
  await admin.api.patch(`/members/${id}`, credentials);
  await jobsDone(server);
  assert.deepEqual([await shownTo(credentials), server.mailbox.unread], [[], []]);
});

test('where a code can be mailed, nobody sets the password of a member who has signed in', async () => {
  const password = randomSecret();
  assert.equal((await admin.api.get(`/members/${report.id}`)).can.setPassword, false);
  await refused(admin.api.patch(`/members/${report.id}`, { password }), 422, 'password');
  await refused(apiClient(server).signIn({ ...report.credentials, password }), 401);
  assert.deepEqual(await shownTo(report.credentials), []);
});

test('a member is told who changed their address, by mail and for 30 days', async () => {
  const email = 'other@example.com';
  await admin.api.patch(`/members/${report.id}`, { department: 'Sales', email: report.email });
  await admin.api.patch(`/members/${report.id}`, { email });
  assert.match((await server.mailbox.next(report.email)).text, /Alice Aubert has changed .* to other@/);

  await admin.api.patch(`/members/${admin.id}`, { name: 'Someone' });
  assert.match((await server.mailbox.next(email)).subject, /^Join /);
  async function shownAfter(days) {
    await server.sql(`UPDATE sign_in_changes SET "createdAt" = now() - interval '1 day' * $1`, [days]);
    await apiClient(server).post('/auth/otp', { workspace: workspace.name, email });
    return shownTo({ email, code: await server.mailbox.nextCode(email) });
  }
  assert.deepEqual([await shownAfter(29), await shownAfter(31)], [['email by Alice Aubert'], []]);
});

test('correcting an address shuts out whoever came in by the wrong one, and invites the right one', async () => {
  const [wrong, email] = ['paul@example.org', 'paul@example.com'];
  const { id } = await admin.api.post('/members', { name: 'Paul', role: 'employee', email: wrong });
  async function acceptAt(address) {
    assert.match((await server.mailbox.next(address)).subject, /^Join /);
    const [api, account] = [apiClient(server), { workspace: workspace.name, email: address }];
    await api.post('/auth/otp', account);
    await api.signIn({ ...account, code: await server.mailbox.nextCode(address) });
    return api;
  }
  const [stranger, password] = [await acceptAt(wrong), randomSecret()];
  await stranger.put('/me/password', { password });

  await admin.api.patch(`/members/${id}`, { email });
  await refused(stranger.get('/me'), 401);
  await refused(stranger.signIn({ workspace: workspace.name, email, password }), 401);
  assert.doesNotMatch((await server.mailbox.next(wrong)).text, /has set a new password/);
  assert.equal((await (await acceptAt(email)).get('/me')).id, id);
});
