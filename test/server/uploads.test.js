import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { LIMITS, MIB } from '@cadran/common/limits.js';
import { createOriginal, pathOf, sizeOnDisk } from '../../server/features/attachments/storage.js';
import { apiClient, refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { spawnServer } from '../support/process.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { download, sendChunk, sha256, upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });
const { report: member } = await createCompany(server);
const FILE = randomBytes(3 * MIB);
const [FIRST, SECOND, THIRD] = times(3, (index) => FILE.subarray(index * MIB, (index + 1) * MIB));

const start = async (size = FILE.length) =>
  (await member.api.post('/uploads', { name: 'Plans.bin', size })).id;
const offsetOf = async (id) => (await member.api.get(`/uploads/${id}`)).offset;
const outcome = ({ status, body }) => `${status} ${body.error?.code ?? body.offset}`;
const send = async (...chunk) => outcome(await sendChunk(member, ...chunk));
const freeSpace = (t, bytes) =>
  t.mock.method(fs.promises, 'statfs', async () => ({ bsize: 1, blocks: 1e12, bavail: bytes }));

async function assertHolds(id, bytes) {
  const { attachment } = await member.api.get(`/uploads/${id}`);
  assert.equal(sha256((await download(server, attachment.url)).bytes), sha256(bytes));
}

/** A chunk whose bytes the test writes when it likes. With no `length`, none is announced. */
function openChunk(id, offset, length, { url } = server) {
  const sending = request(`${url}/uploads/${id}/chunk?offset=${offset}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${member.api.tokens.accessToken}`,
      ...(length && { 'content-length': length }),
    },
  });
  sending.flushHeaders();
  sending.outcome = once(
    sending.on('error', () => null),
    'response',
  ).then(
    async ([response]) => outcome({ status: response.statusCode, body: await json(response) }),
    () => 'cut',
  );
  return sending;
}

async function halfSent(id, offset, bytes, to) {
  const sending = openChunk(id, offset, bytes.length, to);
  sending.write(bytes.subarray(0, bytes.length / 2));
  await until(async () => (await sizeOnDisk(id)) === offset + bytes.length / 2);
  return Object.assign(sending, { finish: () => sending.end(bytes.subarray(bytes.length / 2)).outcome });
}

test('after a chunk cut halfway and another sent twice, the file has the same SHA-256', async () => {
  const id = await start();
  assert.equal(await send(id, 0, FIRST), `200 ${MIB}`);
  (await halfSent(id, MIB, SECOND)).destroy();
  assert.equal(await offsetOf(id), MIB);
  assert.equal(await send(id, MIB, SECOND), `200 ${2 * MIB}`);
  assert.equal(await send(id, MIB, SECOND), '409 wrong_offset');
  assert.equal(await send(id, 2 * MIB + 1, THIRD), '409 wrong_offset');
  assert.equal(await send(id, 2 * MIB, THIRD), `200 ${3 * MIB}`);
  assert.equal(await send(id, 2 * MIB, FIRST), '409 wrong_offset');
  await assertHolds(id, FILE);
  assert.deepEqual(
    server.logs.filter(({ err }) => err),
    [],
  );
});

test('of different chunks sent at once through two servers, exactly one is kept, whole', async (t) => {
  const other = await spawnServer(server.env);
  t.after(() => other.stop());
  const senders = [member, { api: apiClient(other, { tokens: member.api.tokens }) }];
  const id = await start(MIB);
  const rivals = times(6, () => randomBytes(MIB));
  const answers = await Promise.all(
    rivals.map((bytes, index) => sendChunk(senders[index % 2], id, 0, bytes)),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409, 409, 409, 409]);
  await assertHolds(id, rivals[answers.findIndex(({ status }) => status === 200)]);
});

test('a stalled sender is taken over, and writes nothing when it wakes', async () => {
  const id = await start(MIB);
  const stalled = await halfSent(id, 0, SECOND);
  assert.equal(await send(id, 0, FIRST), `200 ${MIB}`);
  assert.equal(await stalled.finish(), '409 wrong_offset');
  await assertHolds(id, FIRST);
});

test('an upload goes on from what a killed server had acknowledged', async () => {
  const doomed = await spawnServer(server.env);
  const id = await start();
  assert.equal(await openChunk(id, 0, MIB, doomed).end(FIRST).outcome, `200 ${MIB}`);
  await halfSent(id, MIB, THIRD, doomed);
  await doomed.stop('SIGKILL');
  assert.equal(await send(id, await offsetOf(id), FILE.subarray(MIB)), `200 ${3 * MIB}`);
  await assertHolds(id, FILE);
});

test('more slow senders than the pool has connections hold up nobody', async () => {
  const slow = await Promise.all(times(15, async () => halfSent(await start(2), 0, Buffer.from('ab'))));
  await member.api.post('/attendance/clock-in');
  assert.deepEqual(
    await Promise.all(slow.map(({ finish }) => finish())),
    times(15, () => '200 2'),
  );
});

test('what is too large is refused before a byte of it is sent', async (t) => {
  freeSpace(t, 1e12);
  await refused(start(LIMITS.uploadBytes + 1), 413, 'file_too_large');
  for (const [size, length, code] of [
    [LIMITS.uploadBytes, LIMITS.chunkBytes + 1, 'chunk_too_large'],
    [10, 11, 'past_the_end'],
  ]) {
    const sending = openChunk(await start(size), 0, length);
    assert.equal(await sending.outcome, `413 ${code}`);
    sending.destroy();
  }
});

test('a chunk of unannounced length is held to the size too', async () => {
  const id = await start(MIB);
  assert.equal(await openChunk(id, 0).end(FILE).outcome, '413 past_the_end');
  assert.equal(await openChunk(id, 0).end(SECOND).outcome, `200 ${MIB}`);
  await assertHolds(id, SECOND);
});

test('offsets, sizes and ranges are exact up to 2 GiB', async (t) => {
  freeSpace(t, 1e12);
  const size = 2 ** 31;
  const id = await start(size);
  await send(id, 0, 'start');
  fs.truncateSync(pathOf(id), size - 3);
  await server.sql('UPDATE attachments SET received = $1 WHERE id = $2', [size - 3, id]);
  const { offset, attachment } = (await sendChunk(member, id, size - 3, 'end')).body;
  assert.deepEqual([offset, attachment.size], [size, size]);
  const { headers, bytes } = await download(server, attachment.url, { range: 'bytes=-3' });
  assert.deepEqual(
    [headers.get('content-range'), String(bytes)],
    ['bytes 2147483645-2147483647/2147483648', 'end'],
  );
});

test('an empty file is complete at once', async () => {
  const attachment = await upload(member, 'Empty.txt', '');
  assertHas(attachment, { size: 0, mime: 'text/plain' });
  assert.equal(await send(attachment.id, 0, ''), '200 0');
  await assertHolds(attachment.id, '');
});

test('a disk without room is refused early, and keeps some for everything else', async (t) => {
  const id = await start();
  freeSpace(t, 100 * MIB);
  await refused(start(), 507, 'disk_full');
  assert.equal(await send(id, 0, FIRST), '507 disk_full');
});

for (const [when, calls] of [
  ['written', ['write', 'writev']],
  ['synced', ['fsync']],
]) {
  test(`a chunk that cannot be ${when} is not acknowledged, and damages nothing`, async (t) => {
    const id = await start();
    await send(id, 0, FIRST);
    const noSpace = (...args) => args.at(-1)(Object.assign(new Error('No space left'), { code: 'ENOSPC' }));
    for (const call of calls) t.mock.method(fs, call, noSpace);
    assert.equal(await send(id, MIB, THIRD), '507 disk_full');
    t.mock.restoreAll();
    assert.equal(await offsetOf(id), MIB);
    await send(id, MIB, FILE.subarray(MIB));
    await assertHolds(id, FILE);
  });
}

test('an upload whose file has fallen behind the database starts over', async () => {
  const id = await start();
  await send(id, 0, FIRST);
  fs.truncateSync(pathOf(id), 10);
  assert.equal(await send(id, MIB, SECOND), '409 wrong_offset');
  await send(id, await offsetOf(id), FILE);
  await assertHolds(id, FILE);
});

test('cancelling frees the disk at once, even in the middle of a chunk', async () => {
  const id = await start(MIB);
  const sending = await halfSent(id, 0, FIRST);
  await member.api.delete(`/uploads/${id}`);
  assert.equal(await sending.finish(), '409 wrong_offset');
  assert.equal(fs.existsSync(pathOf(id)), false);
  await refused(member.api.get(`/uploads/${id}`), 404);
});

test('a voice note keeps its duration, of five minutes at most', async () => {
  const note = (durationSec) =>
    member.api.post('/uploads', { name: 'Note.m4a', mime: 'audio/mp4', size: 1, durationSec });
  await refused(note(301), 422, 'durationSec');
  assert.equal((await sendChunk(member, (await note(12.5)).id, 0, 'x')).body.attachment.durationSec, 12.5);
});

test('a server that starts on a file after another has finished it empties nothing', async () => {
  const { id, url } = await upload(member, 'Plans.bin', FIRST);
  await createOriginal(id);
  assert.equal(sha256((await download(server, url)).bytes), sha256(FIRST));
});
