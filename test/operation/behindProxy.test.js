// Three servers behind a round-robin proxy, so that each request lands on another than the one before.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { MIB } from '@cadran/common/limits.js';
import { apiClient } from '../support/api.js';
import { outcomesOf, times } from '../support/assertions.js';
import { askForShift } from '../support/attendance.js';
import { bodiesOf, direct, say } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { addFile, addFolder, readItem, share, unshare } from '../support/drive.js';
import { jobsDone } from '../support/jobs.js';
import { spawnServer } from '../support/process.js';
import { openProxy } from '../support/proxy.js';
import { startTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';
import { download, sendChunk, sha256, upload } from '../support/uploads.js';

const first = await startTestServer();
const others = await Promise.all(times(2, () => spawnServer(first.env)));
const proxy = await openProxy(() => [first, ...others].map(({ port }) => port));
after(async () => {
  proxy.close();
  await Promise.all(others.map((server) => server.stop())).finally(first.stop);
});

const newCompany = () => createCompany({ url: proxy.url, sql: first.sql });
const company = await newCompany();

/** Makes one request three times, and checks that each server took one. */
async function onEach(request) {
  const answers = [await request(0), await request(1), await request(2)];
  assert.equal(new Set(proxy.served.slice(-3)).size, 3);
  return answers;
}

const socketsOf = ({ api }) => onEach(() => openSocket(api));
const linkAnswers = (link) => onEach(async () => (await download(proxy, link)).status);
const answersTo = ({ api }, path) => onEach(async () => (await api.request('GET', path)).status);

test('a socket on any server hears once of each change, notification and message on any other', async () => {
  const { manager, report } = company;
  const talk = await direct(report, manager);
  const sockets = await socketsOf(manager);
  const requests = await onEach(() => askForShift(report));
  await onEach((n) => say(report, talk, `Message ${n}`));
  for (const { all, gets, hears } of sockets) {
    for (const { id } of requests) {
      await Promise.all([hears('attendance', id), gets('notification', ({ recordId }) => recordId === id)]);
      assert.equal(all('record.changed').filter((change) => change.id === id).length, 1);
    }
    await until(() => all('message.new').length >= 3);
    assert.deepEqual(bodiesOf(all('message.new')).sort(), ['Message 0', 'Message 1', 'Message 2']);
  }
});

test('each job is run by one server', async () => {
  const addresses = times(18, (n) => `newcomer${n}@example.com`);
  const invite = (email) => company.admin.api.post('/members', { email, name: email, role: 'employee' });
  await Promise.all(addresses.map(invite));
  await jobsDone(first);
  assert.deepEqual(first.mailbox.unread.flatMap(({ to }) => to).sort(), addresses.sort());
});

test('a file whose chunks go to different servers is whole on each', async () => {
  const { report } = company;
  const chunks = times(3, () => randomBytes(MIB));
  const { id } = await report.api.post('/uploads', { name: 'Survey.bin', size: 3 * MIB });
  const [, , { body }] = await onEach((n) => sendChunk(report, id, n * MIB, chunks[n]));
  for (const { bytes } of await onEach(() => download(proxy, body.attachment.url)))
    assert.equal(sha256(bytes), sha256(Buffer.concat(chunks)));
});

test('of chunks that reach every server at once for the same offset, one counts, whole', async () => {
  const { report } = company;
  const { id } = await report.api.post('/uploads', { name: 'Survey.bin', size: 3 * MIB });
  const kept = [];
  for (const offset of [0, MIB, 2 * MIB]) {
    const rivals = times(3, () => randomBytes(MIB));
    const answers = await Promise.all(rivals.map((bytes) => sendChunk(report, id, offset, bytes)));
    const statuses = answers.map(({ status }) => status);
    assert.deepEqual(statuses.toSorted(), [200, 409, 409]);
    kept.push(rivals[statuses.indexOf(200)]);
  }
  const { attachment } = await report.api.get(`/uploads/${id}`);
  assert.equal(sha256((await download(proxy, attachment.url)).bytes), sha256(Buffer.concat(kept)));
});

test('the servers count wrong passwords and mailed codes together', async () => {
  const { password, ...account } = company.outsider.credentials;
  const stranger = apiClient(proxy);
  const attempt = async (guess) =>
    (await stranger.request('POST', '/auth/login', { body: { ...account, password: guess } })).status;
  for (let n = 0; n < 10; n += 1) assert.equal(await attempt('not the password'), 401);
  assert.deepEqual(await onEach(() => attempt(password)), [429, 429, 429]);

  const codes = times(9, () => stranger.post('/auth/otp', account));
  assert.deepEqual(await outcomesOf(codes), { ok: 5, too_many_attempts: 4 });
});

const ENDINGS = {
  deactivation: ({ id }) => company.admin.api.post(`/members/${id}/deactivate`),
  'signing out': ({ api }) => api.post('/auth/logout'),
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`${name} ends sockets, requests and links on every server`, async () => {
    const member = await company.hire();
    const { url } = await upload(member, 'Notes.txt', 'Notes');
    const sockets = await socketsOf(member);
    assert.deepEqual(await linkAnswers(url), [200, 200, 200]);
    await end(member);
    for (const socket of sockets) assert.equal(await socket.closed(), 4401);
    assert.deepEqual(await answersTo(member, '/me'), [401, 401, 401]);
    assert.deepEqual(await linkAnswers(url), [404, 404, 404]);
  });
}

const NARROWINGS = {
  role: ({ admin, manager }) => admin.api.patch(`/members/${manager.id}`, { role: 'employee' }),
  permission: ({ admin }) => admin.api.put('/permissions/manager/attendance', { scope: 'own' }),
};

for (const [name, narrow] of Object.entries(NARROWINGS)) {
  test(`a changed ${name} applies to requests and open sockets on every server`, async () => {
    const { admin, manager, report } = await newCompany();
    const path = `/shift-changes/${(await askForShift(report)).id}`;
    const sockets = await socketsOf(manager);
    assert.deepEqual(await answersTo(manager, path), [200, 200, 200]);
    await narrow({ admin, manager });

    // A server's events keep their order, so the manager's own come after any of the hidden ones.
    const hidden = await onEach(() => askForShift(report));
    const own = await onEach(() => askForShift(manager));
    for (const { hears, heard } of sockets) {
      for (const { id } of own) await hears('attendance', id);
      for (const { id } of hidden) assert.equal(heard('attendance', id), false);
    }
    assert.deepEqual(await answersTo(manager, path), [404, 404, 404]);
  });
}

test('a withdrawn share takes its files and their links away on every server', async () => {
  const { report, finance } = company;
  const folder = await addFolder(report, 'Plans');
  const file = await addFile(report, 'Lobby.txt', folder);
  await share(report, folder, finance);
  const { url } = (await readItem(finance, file)).attachment;
  assert.deepEqual(await linkAnswers(url), [200, 200, 200]);
  await unshare(report, folder, finance);
  assert.deepEqual(await answersTo(finance, `/files/${file.id}`), [404, 404, 404]);
  assert.deepEqual(await linkAnswers(url), [404, 404, 404]);
});
