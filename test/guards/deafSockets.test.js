import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { MIB } from '@cadran/common/limits.js';
import { bus } from '../../server/core/events/bus.js';
import { checkOn, encode, socketsFor, write } from '../../server/core/events/outlets.js';
import { times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';

const server = await serverForFile({ mail: false, model: false });
const { report, finance, workspace } = await createCompany(server);

const MEBIBYTE = encode('filler', 'x'.repeat(MIB));
const isOpen = (socket) => socket.readyState === socket.OPEN;

/** A client's socket, with the server's `end` of it. By default it is of a member whom no change is about. */
async function connect({ reading, member = finance }) {
  const client = await openSocket(member.api);
  const end = socketsFor([member.id]).at(-1);
  await until(() => end.viewer);
  client.ws.on('error', () => {});
  if (!reading) client.ws.pause();
  return { ...client, end };
}

/** A client that has stopped reading, and is just short of being dropped for it. */
async function nearlyFull() {
  const client = await connect({ reading: false, member: report });
  const filler = encode('filler', 'x'.repeat(10_000));
  while (client.end.bufferedAmount + filler.length < 4 * MIB) write(client.end, [filler]);
  assert.ok(isOpen(client.end));
  return client;
}

const change = { workspaceId: workspace.id, module: 'shifts', id: report.id, ownerIds: [report.id] };
const PILES = {
  changes: () => bus.emit('changes', [change], {}),
  'answers to its frames': ({ send }) => send('ping'),
  'refusals of its frames': ({ send }) => send('unheard of'),
  'answers to its pings': ({ ws }) => ws.ping('x'.repeat(125)),
};

for (const [what, addOne] of Object.entries(PILES)) {
  test(`a client that lets ${what} pile up is dropped`, async () => {
    const client = await nearlyFull();
    await until(() => times(1000, () => addOne(client)) && !isOpen(client.end), 'it to be dropped');
    client.ws.terminate();
  });
}

test('only a client that reads can answer a ping', async () => {
  const [deaf, healthy] = [await connect({ reading: false }), await connect({ reading: true })];
  const ends = [deaf.end, healthy.end];
  const pongs = Promise.all(ends.map((end) => once(end, 'pong')));
  healthy.ws.once('ping', (overheard) => deaf.ws.pong(overheard));
  ends.forEach(checkOn);
  await pongs;
  ends.forEach(checkOn);
  assert.deepEqual(ends.map(isOpen), [false, true]);
  deaf.ws.terminate();
});

test('a slow client gets the whole of a burst that is larger than the limit', async () => {
  const slow = await connect({ reading: false });
  write(slow.end, [MEBIBYTE]);
  write(slow.end, Array(12).fill(MEBIBYTE));
  slow.ws.resume();
  await until(() => slow.all('filler').length === 13, 'the burst');
  slow.send('ping');
  await slow.gets('pong');
});

test('many clients that are each within the limit cannot fill the memory together', async () => {
  const clients = [];
  while (clients.length < 25) clients.push(await connect({ reading: false }));
  const [slow, ...deaf] = clients.map(({ end }) => end);
  const filler = encode('filler', 'x'.repeat(100_000));
  const fill = (end, bytes) => {
    while (isOpen(end) && end.bufferedAmount < bytes) write(end, [filler]);
  };
  fill(slow, MIB);
  for (const end of deaf) fill(end, 3.5 * MIB);

  assert.ok(deaf.filter(isOpen).length * 3.5 < 64);
  assert.ok(isOpen(slow));
  for (const { ws } of clients) ws.terminate();
});
