import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { LIMITS, MIB } from '@cadran/common/limits.js';
import { draftDropped, draftKept } from '../../src/store/drafts.js';
import { countUnsent, retry } from '../../src/store/outbox.js';
import { signOut } from '../../src/store/signIn.js';
import { raiseTicket } from '../../src/store/ticketsApi.js';
import { addUpload, cancelUpload, retryUpload } from '../../src/store/uploads.js';
import { assertHas } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { PORTRAIT_HEIC, tellsLocation } from '../support/photos.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { DOT_PNG, download, sha256 } from '../support/uploads.js';

const server = await serverForFile({ mail: false });
const company = await createCompany(server);

const FILM = randomBytes(3 * MIB);
const INTO_DRIVE = { record: { url: '/files', module: 'files', data: { kind: 'file' } } };

async function employeeWithPhone(t, options) {
  const member = await company.hire();
  const phone = await openDevice(t, server, options);
  await phone.signIn(member);
  const first = () => phone.state().uploads[0];

  async function add(name, content, use = INTO_DRIVE, picked) {
    const id = randomUUID();
    await phone.dispatch(addUpload({ id, name, mime: '', size: content.length, content, ...picked }, use));
    return id;
  }

  /** Gives an upload whose first chunk arrived, and whose second met a cut line. */
  async function interrupted(use) {
    phone.intercept = (config, pass) => (config.params?.offset > 0 && phone.line.cut(), pass());
    const id = await add('Film.bin', FILM, use);
    await until(() => first().error);
    phone.intercept = (config, pass) => pass();
    return id;
  }

  async function drive() {
    await until(() => !first() && phone.files.size === 0, 'the uploads to leave the device');
    const { items } = await member.api.get('/files');
    return Promise.all(
      items.map(async ({ attachment }) => ({ ...attachment, ...(await download(server, attachment.url)) })),
    );
  }

  /** As the form does it. Gives the ticket's id. */
  async function submit(attachmentIds) {
    const [id, values] = [randomUUID(), { title: 'Leak', attachmentIds }];
    phone.dispatch(draftKept({ key: 'ticket', draft: { values } }));
    await phone.dispatch(raiseTicket(id, values));
    phone.dispatch(draftDropped('ticket'));
    return id;
  }

  return { member, phone, first, add, interrupted, drive, submit };
}

const hashesOf = (files) => files.map(({ bytes }) => sha256(bytes));
const isDiscarded = async (id) =>
  (await server.sql('SELECT state FROM attachments WHERE id = $1', [id]))[0].state === 'discarded';

test("an upload resumes from the server's offset after a lost network and a restart", async (t) => {
  const { member, phone, interrupted, drive } = await employeeWithPhone(t);
  const { offset } = await member.api.get(`/uploads/${await interrupted()}`);
  await phone.restart();
  const offsets = [];
  phone.intercept = (config, pass) => (config.method === 'put' && offsets.push(config.params.offset), pass());
  phone.reconnect();
  assert.deepEqual(hashesOf(await drive()), [sha256(FILM)]);
  assert.ok(offset > 0 && offsets[0] === offset);
});

test('lost replies make neither a second record nor other bytes', async (t) => {
  const { phone, add, drive } = await employeeWithPhone(t);
  const answered = new Set();
  phone.intercept = async ({ method, url }, pass) => {
    const reply = await pass();
    if (method === 'get' || answered.has(url)) return reply;
    answered.add(url);
    throw new Error('The reply is lost');
  };
  await add('Film.bin', FILM);
  assert.deepEqual(hashesOf(await drive()), [sha256(FILM)]);
});

test('a punch and a small file both pass a large one', async (t) => {
  const { member, phone, add, drive } = await employeeWithPhone(t);
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  const chunks = [];
  phone.intercept = ({ method, url }, pass) =>
    method === 'put' ? chunks.push(url) && held.then(pass) : pass();
  const film = await add('Film.bin', FILM);
  await until(() => chunks.length > 0);
  await add('Note.txt', Buffer.from('Notes'));
  await phone.tap();
  await until(async () => (await member.api.get('/attendance/entries')).items.length === 1);
  letGo();
  assert.equal((await drive()).length, 2);
  assert.equal(chunks.at(-1), `/uploads/${film}/chunk`);
});

test('a line that cannot carry a chunk gets smaller ones, which no short timeout ends', async (t) => {
  const { phone, add, drive } = await employeeWithPhone(t);
  phone.intercept = ({ method, data, timeout }, pass) =>
    method === 'put' && (data.length > 100_000 || timeout) ? Promise.reject(new Error('Too slow')) : pass();
  await add('Plan.bin', FILM.subarray(0, 150_000));
  assert.deepEqual(hashesOf(await drive()), [sha256(FILM.subarray(0, 150_000))]);
});

test('cancelling, or throwing away the draft, leaves nothing on the device or the server', async (t) => {
  const { phone, first, add, drive } = await employeeWithPhone(t);
  phone.intercept = ({ params }, pass) => (params?.offset > 0 ? Promise.reject(new Error('Lost')) : pass());
  for (const abandon of [cancelUpload, () => draftDropped('ticket')]) {
    const id = await add('Film.bin', FILM, {});
    await until(() => first().error);
    phone.dispatch(draftKept({ key: 'ticket', draft: { values: { attachmentIds: [id] } } }));
    await phone.dispatch(abandon(id));
    assert.deepEqual(await drive(), []);
    await until(() => isDiscarded(id));
  }
});

test('a file of the wrong size or type is refused on the device, and a long name is cut to fit', async (t) => {
  const { phone, first, add } = await employeeWithPhone(t);
  await add(`${'é'.repeat(300)}.iso`, FILM, INTO_DRIVE, { size: LIMITS.uploadBytes + 1 });
  await add('Notes.txt', FILM, { accepts: { types: ['image/'] } }, { mime: 'text/plain' });
  assert.deepEqual(
    phone.state().uploads.map(({ objection }) => objection),
    [['invalid.uploadSize'], ['invalid.fileType']],
  );
  assert.equal(first().name, `${'é'.repeat(251)}.iso`);
  assert.deepEqual([phone.files.size, phone.requests.includes('POST /uploads')], [0, false]);
});

test("a full server's refusal keeps the file, for another try", async (t) => {
  const { phone, first, add, drive } = await employeeWithPhone(t);
  const full = t.mock.method(fs, 'statfs', async () => ({ bsize: 1, blocks: 1e12, bavail: 0 }));
  const id = await add('Film.bin', FILM);
  await until(() => first().state === 'failed');
  assert.match(first().error.message, /no room left/);
  full.mock.restore();
  await phone.restart();
  await phone.dispatch(retryUpload(id));
  assert.deepEqual(hashesOf(await drive()), [sha256(FILM)]);
});

test('a photo is compressed first, and one that cannot be still loses its location', async (t) => {
  const outcomes = [() => DOT_PNG, () => Promise.reject(new Error('No decoder'))];
  const { add, drive } = await employeeWithPhone(t, { compress: () => outcomes.shift()() });
  for (const name of ['A.HEIC', 'B.HEIC'])
    await add(name, Buffer.concat([PORTRAIT_HEIC], MIB), INTO_DRIVE, { mime: 'image/heic' });
  const [compressed, asItWas] = await drive();
  assertHas(compressed, { name: 'A.jpg', bytes: DOT_PNG });
  assertHas(asItWas, { name: 'B.HEIC', size: MIB });
  assert.equal(await tellsLocation(asItWas.bytes.subarray(0, PORTRAIT_HEIC.length)), false);
});

test('a ticket waits for its files through a lost network and a restart, even if the server has dropped them', async (t) => {
  const { member, phone, interrupted, drive, submit } = await employeeWithPhone(t);
  const fileId = await interrupted({});
  const id = await submit([fileId, randomUUID()]);
  await phone.restart();
  await server.sql('DELETE FROM attachments WHERE id = $1', [fileId]);
  phone.reconnect();
  await phone.drained();

  const { attachments } = await member.api.get(`/tickets/${id}`);
  assert.equal(sha256((await download(server, attachments[0].url)).bytes), sha256(FILM));
  assert.deepEqual(await drive(), []);
});

test('a ticket is held back while one of its files is refused, and goes once that is removed', async (t) => {
  const { member, phone, add, submit } = await employeeWithPhone(t);
  const fileId = await add('Disc.iso', FILM, {}, { size: LIMITS.uploadBytes + 1 });
  const id = await submit([fileId]);
  await phone.drained();
  assert.equal(phone.state().outbox[0].error.code, 'file_refused');
  await phone.dispatch(cancelUpload(fileId));
  await phone.dispatch(retry(id));
  await phone.drained();
  assertHas(await member.api.get(`/tickets/${id}`), { title: 'Leak', attachments: [] });
});

test('a file whose compression ended the app goes as it is at the next start', async (t) => {
  let tries = 0;
  const { phone, add, drive } = await employeeWithPhone(t, {
    compress: () => ((tries += 1), phone.restart().then(() => DOT_PNG)),
  });
  await add('Photo.jpg', FILM, INTO_DRIVE, { mime: 'image/jpeg' });
  await until(() => phone.requests.includes('POST /files'));
  assert.deepEqual([hashesOf(await drive()), tries], [[sha256(FILM)], 1]);
});

test('an upload outlives a moment in which its progress cannot be stored', async (t) => {
  const { phone, add, drive } = await employeeWithPhone(t);
  let refusals = 1;
  const hasBegun = () => phone.requests.some((request) => request.startsWith('PUT'));
  const keep = phone.stored.set.bind(phone.stored);
  phone.stored.set = (key, value) => {
    // The caches give way twice before a write is given up.
    if (key.includes('/uploads/') && hasBegun() && refusals++ <= 3) throw new Error('The disk is full');
    return keep(key, value);
  };
  await add('Film.bin', FILM);
  assert.deepEqual([hashesOf(await drive()), refusals > 3], [[sha256(FILM)], true]);
});

test("an expired sign-in keeps a member's uploads, for them alone", async (t) => {
  const { member, phone, interrupted, drive } = await employeeWithPhone(t);
  await interrupted();
  phone.secrets.clear();
  await phone.restart();
  phone.reconnect();
  await until(() => !phone.state().session.me);
  await phone.signIn(company.outsider);
  assert.deepEqual(phone.state().uploads, []);
  await phone.dispatch(signOut());
  await phone.signIn(member);
  assert.deepEqual(hashesOf(await drive()), [sha256(FILM)]);
});

test('signing out counts an unsent upload, then clears it from the device', async (t) => {
  const { phone, interrupted } = await employeeWithPhone(t);
  const id = await interrupted();
  assert.equal(countUnsent(phone.state()), 1);
  await phone.dispatch(signOut());
  assert.deepEqual([phone.files.size, [...phone.stored.keys()].join().includes(id)], [0, false]);
});
