import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LIMITS } from '@cadran/common/limits.js';
import { apiClient } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { bodiesOf, channel, historyFor, say } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { spawnServer } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { until } from '../support/until.js';
import { upload } from '../support/uploads.js';

const server = await startTestServer({ mail: false });
const second = await spawnServer(server.env);
after(() => second.stop().finally(server.stop));

const onSecond = ({ api }) => openSocket(apiClient(second, { tokens: api.tokens }));

/** A channel whose manager has a socket `here`, and whose report has one `there`, on the other server. */
async function meeting() {
  const company = await createCompany(server);
  const talk = await channel(company.manager, [company.report, company.finance]);
  const [here, there] = [await openSocket(company.manager.api), await onSecond(company.report)];
  return { ...company, talk, conversationId: talk.id, here, there };
}

test('a frame holds what the route would give its member, on either server, however long the message', async () => {
  const { manager, report, conversationId, here, there } = await meeting();
  const [id, file] = [randomUUID(), await upload(manager, 'Plan.txt', 'Plan')];
  here.send('message.send', { id, conversationId, body: 'é'.repeat(LIMITS.text), attachmentIds: [file.id] });
  assert.deepEqual(await here.gets('message.new'), await manager.api.get(`/messages/${id}`));
  assert.deepEqual(await there.gets('message.new'), await report.api.get(`/messages/${id}`));

  there.send('react', { messageId: id, emoji: '🎉' });
  const message = (await here.gets('reaction')).message;
  assertHas(await there.gets('reaction'), {
    conversationId,
    messageId: id,
    memberId: report.id,
    emoji: '🎉',
    on: true,
  });
  assert.deepEqual(message, await manager.api.get(`/messages/${id}`));

  await manager.api.delete(`/messages/${id}`);
  assert.deepEqual(await there.gets('message.changed'), await report.api.get(`/messages/${id}`));
});

test('a message sent again after its reply was lost is stored once, and answered again', async () => {
  const { report, talk, conversationId, here, there } = await meeting();
  const sent = { id: randomUUID(), conversationId, body: 'Once' };
  there.send('message.send', sent);
  await here.gets('message.new');
  const again = await openSocket(report.api);
  again.send('message.send', sent);
  assertHas(await again.gets('message.new'), { id: sent.id, seq: 1 });
  await say(report, talk, 'Next');
  await here.gets('message.new', ({ seq }) => seq === 2);
  assert.deepEqual(bodiesOf(here.all('message.new')), ['Once', 'Next']);
});

test('bursts through two servers keep each sender’s order, and reach everyone once', async () => {
  const { manager, report, talk, conversationId, here, there } = await meeting();
  const sent = { here: times(150, (n) => `here ${n}`), there: times(150, (n) => `there ${n}`) };
  for (const [name, socket] of Object.entries({ here, there }))
    sent[name].forEach((body, n) =>
      socket.send('message.send', { conversationId, body, mentions: n % 40 ? [] : [report.id] }),
    );
  await until(
    () => [here, there].every((socket) => socket.all('message.new').length >= 300),
    'every message',
  );

  const history = bodiesOf(await historyFor(manager, talk));
  for (const name in sent)
    assert.deepEqual(
      history.filter((body) => body.startsWith(name)),
      sent[name],
    );
  for (const socket of [here, there])
    assert.deepEqual(bodiesOf(socket.all('message.new').sort((a, b) => a.seq - b.seq)), history);
});

test('typing reaches the others, and a receipt the author and the reader’s own devices', async () => {
  const { manager, report, talk, conversationId, here, there } = await meeting();
  const tablet = await openSocket(report.api);
  await say(manager, talk, 'Hello');
  there.send('typing', { conversationId });
  assert.deepEqual(await here.gets('typing'), {
    conversationId,
    memberId: report.id,
    memberName: 'Hélène Roux',
  });
  there.send('read', { conversationId, seq: 1 });
  for (const socket of [here, there, tablet])
    assertHas(await socket.gets('receipt'), { conversationId, memberId: report.id, seq: 1 });
  assert.deepEqual(tablet.all('typing'), []);
});

test('nothing reaches someone outside, someone removed, or a role that has lost chat', async () => {
  const { admin, manager, report, outsider, finance, hire, talk, conversationId, here, there } =
    await meeting();
  const removed = await hire();
  await manager.api.patch(`/conversations/${talk.id}`, { addMemberIds: [removed.id] });
  await say(manager, talk, 'Before');
  const others = await Promise.all(
    [outsider, removed, finance].flatMap((each) => [openSocket(each.api), onSecond(each)]),
  );
  await manager.api.patch(`/conversations/${talk.id}`, { removeMemberIds: [removed.id] });
  await admin.api.put('/permissions/finance/chat', { scope: 'none', canEdit: false, canApprove: false });
  await others.at(-1).hears('me', finance.id);

  const { id: messageId, seq } = await say(manager, talk, 'After');
  here.send('typing', { conversationId });
  await there.gets('typing');
  for (const socket of others) {
    socket.send('message.send', { conversationId, body: 'Let me in' });
    socket.send('react', { messageId, emoji: '👍' });
    socket.send('read', { conversationId, seq });
    await until(() => socket.all('error').length === 3, 'three refusals');
    assert.deepEqual(
      socket.frames.filter(({ type, data }) => type === 'typing' || data.seq === seq),
      [],
    );
  }
  assert.deepEqual(bodiesOf(await historyFor(report, talk)), ['Before', 'After']);
});

test('a bad frame gets an error with its id, in the member’s language, and the socket stays open', async () => {
  const { manager, conversationId, here } = await meeting();
  await manager.api.patch('/me', { locale: 'fr' });
  const id = randomUUID();
  here.send('message.send', { id, conversationId, body: '' });
  assertHas(await here.gets('error'), {
    id,
    status: 422,
    code: 'invalid',
    message: 'Certaines informations sont à corriger.',
  });

  const nonsense = [
    '',
    'null',
    '[',
    '7',
    '{"type":"constructor"}',
    '{"type":"read"}',
    '{"type":"react","data":[]}',
    Buffer.of(255),
  ];
  for (const frame of nonsense) here.ws.send(frame);
  await until(() => here.all('error').length === nonsense.length + 1, 'every refusal');
  assert.deepEqual(new Set(here.all('error').map(({ status }) => status)), new Set([422]));
  here.send('ping');
  await here.gets('pong');

  here.ws.send('x'.repeat(LIMITS.jsonBytes + 1));
  assert.equal(await here.closed(), 1009);
});
