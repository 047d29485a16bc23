import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MIB } from '@cadran/common/limits.js';
import { refused } from '../support/api.js';
import { times } from '../support/assertions.js';
import { draftInvoice, line } from '../support/billing.js';
import { swollen } from '../support/bombs.js';
import { cappedServer } from '../support/capped.js';
import { channel, say } from '../support/chat.js';
import { whileLocked } from '../support/database.js';
import { zipOf } from '../support/documents.js';
import { openSocket } from '../support/socket.js';
import { sendChunk, upload } from '../support/uploads.js';
import { answerTo, startRequest } from '../support/wire.js';

const { server, admin, testWithin, inBothLanguages } = await cappedServer();
const { api } = admin;
const talk = await channel(admin, []);
const task = await api.post('/tasks', { title: 'Polish' });

const text = (length) => 'é'.repeat(length);
const startUpload = (size, fields) => api.post('/uploads', { name: 'File', size, ...fields });
const accepted = ({ status, body }) => (status < 400 ? body : Promise.reject({ status, ...body.error }));
const importing = (raw) =>
  api.request('POST', '/assets/import', { query: { dryRun: true }, raw }).then(accepted);

async function sendFrame(size) {
  const socket = await openSocket(api);
  // By the first answer, the socket knows its member's language.
  await socket.ask('{"type":"ping"}');
  const { type, data } = await socket.ask('{"type":"ping"}'.padEnd(size));
  socket.ws.terminate();
  if (type === 'error') throw data;
}

async function claimWith(size) {
  const receipt = await upload(admin, 'Receipt.pdf', Buffer.alloc(size, '%PDF-1.4\n'));
  const date = new Date(Date.now() - 2 * 86_400_000).toISOString().slice(0, 10);
  return api.post('/expenses', {
    amount: '9',
    currency: 'EUR',
    category: 'meals',
    date,
    receiptId: receipt.id,
  });
}

async function ticketWith(count) {
  const files = await Promise.all(times(count, () => upload(admin, 'Note.txt', 'Note')));
  return api.post('/tickets', { title: 'Leak', attachmentIds: files.map(({ id }) => id) });
}

const folders = [];
async function nest(depth) {
  while (folders.length < depth)
    folders.push(await api.post('/files', { kind: 'folder', name: 'In', parentId: folders.at(-1)?.id }));
}

const CHARACTERS = (limit) => [new RegExp(`${limit} characters`), new RegExp(`${limit} caractères`)];

for (const [what, limit, status, patterns, send] of [
  [
    'a JSON body',
    MIB,
    413,
    [/1 MB/, /1\sMo/],
    (size) => api.request('PATCH', '/me', { raw: '{}'.padEnd(size) }).then(accepted),
  ],
  ['a frame', MIB, 413, [/1 MB/, /1\sMo/], sendFrame],
  ['a title', 255, 422, CHARACTERS(255), (length) => api.post('/tasks', { title: text(length) })],
  ['a name', 255, 422, CHARACTERS(255), (length) => api.post('/projects', { name: text(length) })],
  ['a message', 20_000, 422, CHARACTERS(20_000), (length) => say(admin, talk, text(length))],
  [
    'a comment',
    20_000,
    422,
    CHARACTERS(20_000),
    (length) => api.post(`/tasks/${task.id}/comments`, { body: text(length) }),
  ],
  [
    'a description',
    20_000,
    422,
    CHARACTERS(20_000),
    (length) => api.patch(`/tasks/${task.id}`, { description: text(length) }),
  ],
  [
    'an article',
    200_000,
    422,
    CHARACTERS(200_000),
    (length) => api.post('/articles', { title: 'Rules', category: 'Work', body: text(length) }),
  ],
  [
    'an upload',
    2048 * MIB,
    413,
    [/2 GB/, /2\sGo/],
    (size) => startUpload(size).catch((error) => error.code === 'disk_full' || Promise.reject(error)),
  ],
  [
    'a chunk',
    16 * MIB,
    413,
    [/16 MiB/, /16\sMio/],
    async (size) => accepted(await sendChunk(admin, (await startUpload(20 * MIB)).id, 0, Buffer.alloc(size))),
  ],
  ['a receipt', 10 * MIB, 422, [/10 MB/, /10\sMo/], claimWith],
  [
    'a voice note',
    300,
    422,
    [/5 minutes/, /5\sminutes/],
    (durationSec) => startUpload(9, { mime: 'audio/mp4', durationSec }),
  ],
  [
    'the rows of an import',
    20_000,
    413,
    [/20,000 rows/, /20\s000\slignes/],
    (rows) => importing(['name', ...times(rows, (n) => `Lathe ${n}`)].join('\n')),
  ],
  [
    'the size of an import',
    10 * MIB,
    413,
    [/10 MB/, /10\sMo/],
    (size) =>
      importing(`\ufeffname,other\n${`Lathe,${'x'.repeat(10_000)}\n`.repeat(1047)}`.padEnd(size - 2, '\n')),
  ],
  [
    'the lines of an invoice',
    500,
    422,
    [/500 lines/, /500\slignes/],
    (count) => draftInvoice(admin, { lines: times(count, () => line('1', '1')) }),
  ],
  ['the attachments of a record', 20, 422, [/20 files/, /20\sfichiers/], ticketWith],
  ['the depth of folders', 32, 422, [/32 levels/, /32\sniveaux/], nest],
]) {
  testWithin(500, `${what} may reach ${limit}, and one more is refused with the limit named`, async () => {
    await send(limit);
    await inBothLanguages(
      async () => {
        const { message, fields } = await refused(send(limit + 1), status);
        return fields ? Object.values(fields).join() : message;
      },
      ...patterns,
    );
  });
}

testWithin(500, 'a body far past its limit is refused before it has ended', async () => {
  const { id } = await startUpload(100 * MIB);
  for (const [method, path, limit] of [
    ['POST', '/auth/login', MIB],
    ['PUT', `/uploads/${id}/chunk?offset=0`, 16 * MIB],
    ['POST', '/assets/import', 10 * MIB],
  ]) {
    for (const [framing, sent] of [
      [{ 'content-length': 1e12 }, 1],
      [{ 'transfer-encoding': 'chunked' }, limit + 1],
    ]) {
      const headers = {
        authorization: `Bearer ${api.tokens.accessToken}`,
        'content-type': 'application/json',
        ...framing,
      };
      const endless = startRequest(server, { method, path, headers });
      endless.write(Buffer.alloc(sent, ' '));
      assert.equal((await answerTo(endless).finally(() => endless.destroy())).status, 413, path);
    }
  }
  assert.equal((await api.get(`/uploads/${id}`)).offset, 0);
});

testWithin(500, 'a frame far past its limit is refused from its first bytes', async () => {
  const socket = await openSocket(api);
  socket.link.write(Buffer.from('81ff000000ffffffffff00000000', 'hex'));
  assert.equal((await socket.gets('error')).code, 'too_large');
  assert.equal(await socket.closed(), 1009);
});

testWithin(500, 'a megabyte of wrong items gets a short answer', async () => {
  const items = times(300_000, () => ({}));
  for (const [path, field] of [
    ['/invoices', 'lines'],
    ['/tickets', 'attachmentIds'],
    ['/shifts/assign', 'memberIds'],
  ]) {
    const { fields } = await refused(api.post(path, { [field]: items }), 422, field);
    assert.ok(Object.keys(fields).length < 10, path);
  }
});

// Parsed, each megabyte of this takes twenty.
const padded = (fields) => `{"padding":[${'{},'.repeat(340_000)}{}],${JSON.stringify(fields).slice(1)}`;

testWithin(600, 'what a schema leaves out is not kept while requests and frames wait', async () => {
  const socket = await openSocket(api);
  const ids = times(20, () => randomUUID());
  const answers = await whileLocked(server, 'conversations', async () => {
    const raw = padded({ body: 'Hello' });
    const asked = times(20, () =>
      api.request('POST', `/conversations/${talk.id}/messages`, { raw }).catch(String),
    );
    for (const id of ids)
      socket.ws.send(
        `{"type":"message.send","data":${padded({ id, conversationId: talk.id, body: 'Hello' })}}`,
      );
    // These take the server as long to read as the others, and wait for no lock.
    for (let turn = 0; turn < ids.length; turn++)
      await api.request('PATCH', '/me', { raw: '{}'.padEnd(MIB) });
    return asked;
  });
  for (const { status } of await Promise.all(answers)) assert.equal(status, 201);
  await socket.gets('message.new', ({ id }) => id === ids.at(-1));
});

testWithin(700, 'a preview may reach 50 MB, or 300 MB unpacked, and past that names the limit', async () => {
  const parts = { '_rels/.rels': '' };
  const unpackingTo = (over) => swollen(zipOf(parts), 'a', { mebibytes: 300, end: ' '.repeat(over) });
  // What lies between a zip's last part and its directory is never read.
  async function packedTo(over) {
    const zip = await zipOf(parts);
    const at = zip.readUInt32LE(zip.length - 6);
    const gap = Buffer.alloc(50 * MIB + over - zip.length);
    zip.writeUInt32LE(at + gap.length, zip.length - 6);
    return Buffer.concat([zip.subarray(0, at), gap, zip.subarray(at)]);
  }
  for (const make of [unpackingTo, packedTo]) {
    const [at, past] = await Promise.all(
      [0, 1].map(async (over) => upload(admin, 'a.docx', await make(over))),
    );
    const content = ({ previewUrl }) => api.get(`${previewUrl}/content`);
    assert.equal((await content(at)).kind, 'word');
    await inBothLanguages(async () => (await content(past)).notes[0], /50 MB.*300 MB/, /50\sMo.*300\sMo/);
  }
});
