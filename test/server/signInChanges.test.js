import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { blockedQuery, whileLocked } from '../support/database.js';
import { jobsDone } from '../support/jobs.js';
import { randomSecret, serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const { admin, report, workspace, hire } = await createCompany(server);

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

test('nor do they move their address, so the mail of a proposed one lets nobody in', async () => {
  const email = 'alice.private@example.com';
  const saved = await admin.api.patch(`/members/${report.id}`, { email });
  assertHas(saved, { email: report.email, proposedEmail: email });
  await admin.api.post(`/members/${report.id}/deactivate`);
  assertHas(await admin.api.patch(`/members/${report.id}`, { email }), { email: report.email });
  await admin.api.post(`/members/${report.id}/reactivate`);
  assert.deepEqual((await admin.api.post('/members/first-passwords', { memberIds: [report.id] })).items, []);
  await refused(admin.api.put('/me/email', { email }), 409);

  await apiClient(server).post('/auth/otp', { workspace: workspace.name, email });
  await jobsDone(server);
  assert.deepEqual([await shownTo(report.credentials), server.mailbox.unread], [[], []]);
});

test('a member accepts or declines the address that was last proposed, and no other', async () => {
  const member = await hire();
  const propose = (email) => admin.api.patch(`/members/${member.id}`, { email });
  const choose = (email) => member.api.put('/me/email', { email });
  const has = async (email, proposedEmail) =>
    assertHas(await member.api.get('/me'), { email, proposedEmail });
  await refused(propose(admin.email), 409, 'email');

  await propose('first@example.com');
  await choose(member.email);
  await has(member.email, null);
  await propose('second@example.com');
  await propose(member.email);
  await refused(choose('second@example.com'), 409);

  const email = 'third@example.com';
  await propose(email);
  await has(member.email, email);
  for (const sent of [email, ' Third@Example.com']) await choose(sent);
  await has(email, null);
  assert.deepEqual(await shownTo({ ...member.credentials, email }), []);
  const [latest] = (await admin.api.get('/audit', { memberId: member.id })).items;
  assert.deepEqual([latest.actorName, latest.details.after], [member.name, { email, proposedEmail: null }]);
});

test('correcting an address before the first sign-in kills its code, and invites the right one', async () => {
  const [wrong, email] = ['paul@example.org', 'paul@example.com'];
  const { id } = await admin.api.post('/members', { name: 'Paul', role: 'employee', email: wrong });
  const api = apiClient(server);
  async function codeFor(address) {
    assert.match((await server.mailbox.next(address)).subject, /^Join /);
    await api.post('/auth/otp', { workspace: workspace.name, email: address });
    return server.mailbox.nextCode(address);
  }
  const code = await codeFor(wrong);

  await admin.api.patch(`/members/${id}`, { email });
  await refused(api.signIn({ workspace: workspace.name, email, code }), 401);
  assertHas(await api.signIn({ workspace: workspace.name, email, code: await codeFor(email) }), { id });
});

test('a first sign-in that crosses a change of address or a first password lets only one of them through', async () => {
  const waitingForARow =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'";
  const crossings = {
    'moved@example.com': async (id) =>
      !(await admin.api.patch(`/members/${id}`, { email: 'elsewhere@example.com' })).proposedEmail,
    'given@example.com': async (id) =>
      (await admin.api.post('/members/first-passwords', { memberIds: [id] })).items.length > 0,
  };
  for (const [email, applies] of Object.entries(crossings)) {
    const { id } = await admin.api.post('/members', { name: 'Paul', role: 'employee', email });
    const [api, account] = [apiClient(server), { workspace: workspace.name, email }];
    await server.mailbox.next(email);
    await api.post('/auth/otp', account);
    const body = { ...account, code: await server.mailbox.nextCode(email) };

    const calls = await whileLocked(server, 'sign_in_codes', async () => {
      const signingIn = api.request('POST', '/auth/otp', { body });
      await blockedQuery(server);
      const changing = applies(id);
      await until(async () => (await server.sql(waitingForARow)).length > 0, 'the change to wait');
      return [signingIn, changing];
    });
    const [{ status }, applied] = await Promise.all(calls);
    assert.equal(status, applied ? 401 : 200, email);
  }
});

async function signedInByCode(email) {
  const api = apiClient(server);
  const account = { workspace: workspace.name, email };
  await api.post('/auth/otp', account);
  await api.signIn({ ...account, code: await server.mailbox.nextCode(email) });
  return api;
}

async function addInvited(email) {
  const { id } = await admin.api.post('/members', { name: 'Noé', role: 'employee', email });
  await server.mailbox.next(email);
  return id;
}

const WAYS_IN_FIRST = {
  async 'a first password'(email) {
    const password = randomSecret();
    await admin.api.post('/members', { name: 'Noé', role: 'employee', email, password });
    const api = apiClient(server);
    await api.signIn({ workspace: workspace.name, email, password });
    return api;
  },
  async 'another address'(email) {
    const id = await addInvited(`other.${email}`);
    const api = await signedInByCode(`other.${email}`);
    await admin.api.patch(`/members/${id}`, { email });
    await api.put('/me/email', { email });
    return api;
  },
};

for (const [way, comeIn] of Object.entries(WAYS_IN_FIRST)) {
  test(`a member learns that someone came in first by ${way}, until their own password shuts that out`, async () => {
    const email = `${way.replaceAll(' ', '.')}@example.com`;
    const earlier = await comeIn(email);
    const [theirs, newer] = [randomSecret(), randomSecret()];
    await earlier.put('/me/password', { password: theirs });
    assertHas(await (await signedInByCode(email)).get('/me'), { mayBeShared: true });

    await earlier.put('/me/password', { password: newer, currentPassword: theirs });
    const member = await signedInByCode(email);
    assertHas(await member.get('/me'), { mayBeShared: true, needsCurrentPassword: false });

    await member.put('/me/password', { password: randomSecret() });
    await refused(earlier.get('/payslips'), 401);
    await refused(apiClient(server).signIn({ workspace: workspace.name, email, password: newer }), 401);
    assertHas(await member.get('/me'), { mayBeShared: false, needsCurrentPassword: true });
    assertHas(await (await signedInByCode(email)).get('/me'), { mayBeShared: false });
  });
}

test('nothing of the kind is said to a founder, or to a member who came in by their invitation', async () => {
  await addInvited('noe@example.com');
  await (await signedInByCode('noe@example.com')).put('/me/password', { password: randomSecret() });
  for (const email of ['noe@example.com', admin.email])
    assertHas(await (await signedInByCode(email)).get('/me'), { mayBeShared: false });
});
