// Connections that break the protocol, or end in the middle of a request.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { afterEach, test } from 'node:test';
import { Sender } from 'ws';
import { accessChanged } from '../../server/core/access/viewers.js';
import { transact } from '../../server/core/database/connection.js';
import { createCompany } from '../support/company.js';
import { whileLocked } from '../support/database.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';
import { download, sendChunk } from '../support/uploads.js';

const answers = [];
const server = await serverForFile({
  mail: false,
  middleware: [(req, res, next) => answers.push(res) && next()],
});
const { admin, outsider, report, workspace } = await createCompany(server);

afterEach(() =>
  assert.deepEqual(
    server.logs.filter(({ level }) => level >= 50),
    [],
  ),
);

function sendRaw(line, headers, body = '') {
  const link = connect(server.port, '127.0.0.1').on('error', () => {});
  link.write([`${line} HTTP/1.1`, 'Host: cadran', ...headers, '', body].join('\r\n'), 'latin1');
  return link;
}

async function statusOf(link) {
  const [answer] = await once(link, 'data');
  link.resetAndDestroy();
  return Number(String(answer).split(' ')[1]);
}

const HANDSHAKE = [
  'Connection: Upgrade',
  'Upgrade: websocket',
  'Sec-WebSocket-Version: 13',
  `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}`,
];

test('an odd address or handshake opens no socket', async () => {
  const token = `token=${outsider.api.tokens.accessToken}`;
  for (const [status, line, ...more] of [
    [101, `GET /ws?${token}`, 'Sec-WebSocket-Extensions: permessage-deflate; __proto__'],
    ...['', '?token', '?token=%', '?token=%00%E9', '?token[]=a', `?token=a&${token}`].map((query) => [
      401,
      `GET /ws${query}`,
    ]),
    ...['//', '//[', '/%', '/ws/..', '/ws#', 'http://[/ws', '*'].map((path) => [400, `GET ${path}?${token}`]),
    [400, 'GET /ws?token=\xff'],
    [400, `GET /ws?${token}`, 'Sec-WebSocket-Protocol: ,,"'],
    [400, `GET /ws?${token}`, 'Sec-WebSocket-Key: twice'],
    [405, `POST /ws?${token}`],
    [431, `GET /ws?token=${'a'.repeat(20_000)}`],
  ]) {
    assert.equal(await statusOf(sendRaw(line, [...HANDSHAKE, ...more])), status, line.slice(0, 40));
  }
});

test('a frame that breaks the protocol closes its own socket, and no other', async () => {
  const frame = (bytes, options) =>
    Buffer.concat(Sender.frame(Buffer.from(bytes), { fin: true, opcode: 1, mask: true, ...options }));
  const fragments = (count, bytes) =>
    Buffer.concat([
      frame(bytes, { fin: false }),
      ...Array(count).fill(frame(bytes, { fin: false, opcode: 0 })),
    ]);
  const bystander = await openSocket(outsider.api);
  for (const [code, bytes] of [
    [1007, frame([0xe9])],
    ...[{ mask: false }, { rsv1: true }, { opcode: 0 }, { opcode: 3 }].map((odd) => [1002, frame('{}', odd)]),
    [1009, fragments(11, ' '.repeat(100_000))],
    [1008, fragments(20_000, ' ')],
  ]) {
    const socket = await openSocket(outsider.api);
    socket.link.write(bytes);
    assert.equal(await socket.closed(), code);
  }
  assert.equal((await bystander.ask('{"type":"ping"}')).type, 'pong');
});

/** Hangs up while the server is still looking up who is asking, and waits until it has dealt with that. */
async function hangUp({ api }, line, body, length = body.length) {
  await transact((transaction) => accessChanged({ workspaceId: workspace.id }, transaction));
  const headers = [
    `Authorization: Bearer ${api.tokens.accessToken}`,
    'Content-Type: application/json',
    `Content-Length: ${length}`,
  ];
  await whileLocked(server, 'sessions', async () => {
    answers.length = 0;
    const link = sendRaw(line, headers, body);
    await until(() => answers[0]);
    link.destroy();
    await until(() => answers[0].req.destroyed);
  });
  await until(() => answers[0].writableEnded);
}

test('a punch whose body was lost with its connection is not taken for one without a body', async () => {
  const punch = JSON.stringify({ offline: true, deviceTime: new Date(Date.now() - 3_600_000) });
  await hangUp(report, 'POST /attendance/clock-in', punch.slice(0, 9), punch.length);
  await hangUp(report, 'POST /attendance/clock-in', punch);
  assert.deepEqual(await server.sql('SELECT id FROM attendance_entries WHERE NOT "clockInOffline"'), []);
});

test('half a file is neither imported nor added to an upload', async () => {
  await hangUp(admin, 'POST /assets/import', 'name\nLathe\n', 100);
  assert.deepEqual((await admin.api.get('/assets')).items, []);

  const { id } = await report.api.post('/uploads', { name: 'Note.txt', size: 5 });
  await hangUp(report, `PUT /uploads/${id}/chunk?offset=0`, 'xx', 5);
  const { attachment } = (await sendChunk(report, id, 0, 'Whole')).body;
  assert.equal(String((await download(server, attachment.url)).bytes), 'Whole');
});

test('a body in Latin-1 is refused, not stored without its accents', async () => {
  const send = (encoding, start = '', headers = {}) =>
    report.api.request('POST', '/tasks', { raw: Buffer.from(`${start}{"title":"Été"}`, encoding), headers });
  assert.match((await send('latin1')).body.error.message, /UTF-8/);
  assert.equal((await send('utf8', '\ufeff')).body.title, 'Été');
  assert.equal(
    (await send('utf16le', '', { 'content-type': 'application/json; charset=utf-16le' })).body.title,
    'Été',
  );
});
