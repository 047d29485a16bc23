import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mentionOf } from '@cadran/common/chat/messages.js';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { channel, direct, readTo, say, summaryFor } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { inboxOf, pushedTo, toldTo, unreadOf } from '../support/notifications.js';
import { serverForFile } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { DOT_PNG, upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

const mute = ({ api }, { id }) => api.put(`/conversations/${id}/mute`, { muted: true });

test('of two members with the same name, a mention tells the one picked, and follows their name', async () => {
  const { admin, manager, report, hire } = await createCompany(server);
  const namesake = await hire({ name: report.name });
  const talk = await channel(manager, [report, namesake]);
  const { id, mentions } = await say(manager, talk, `Over to ${mentionOf(namesake.id)}`);

  assert.deepEqual(mentions, [namesake.id]);
  assert.deepEqual(await toldTo(report), []);
  assertHas((await inboxOf(namesake)).items[0], {
    ...{ title: 'Marc Morel mentioned you in Workshop', body: 'Over to @Hélène Roux' },
    ...{ recordId: talk.id, seq: 1 },
  });
  assert.deepEqual(
    [(await summaryFor(report, talk)).mentioned, (await summaryFor(namesake, talk)).mentioned],
    [false, true],
  );

  await admin.api.patch(`/members/${namesake.id}`, { name: 'Hélène Blanc' });
  assert.deepEqual((await manager.api.get(`/messages/${id}`)).mentionNames, {
    [namesake.id]: 'Hélène Blanc',
  });
});

test('someone outside a conversation can be mentioned and is told nothing; a stranger cannot be', async () => {
  const [{ manager, outsider }, rival] = [await createCompany(server), await createCompany(server)];
  const talk = await channel(manager, []);
  await say(manager, talk, `Ask ${mentionOf(outsider.id)}`);
  assert.deepEqual(await toldTo(outsider), []);
  await refused(say(manager, talk, mentionOf(rival.admin.id)), 422, 'mentions');
});

test('an edit tells those whom it newly mentions, and rewords what the others were told', async () => {
  const { manager, report, outsider } = await createCompany(server);
  const { id } = await say(
    manager,
    await channel(manager, [report, outsider]),
    `${mentionOf(report.id)} at nine`,
  );
  await manager.api.patch(`/messages/${id}`, {
    body: `${mentionOf(report.id)} ${mentionOf(outsider.id)} at ten`,
  });
  for (const member of [report, outsider])
    assert.deepEqual(
      (await inboxOf(member)).items.map(({ body }) => body),
      ['@Hélène Roux @Omar Oudin at ten'],
    );
});

test('a direct conversation has one notification, that of its last message, until that is read', async () => {
  const { manager, report } = await createCompany(server);
  const talk = await direct(manager, report);
  await report.api.patch('/me', { locale: 'fr' });
  const first = await say(manager, talk, 'Look');
  const last = await say(manager, talk, '', {
    attachmentIds: [(await upload(manager, 'Note.txt', 'Hi')).id],
  });
  assert.deepEqual(
    (await inboxOf(report)).items.map(({ title, body }) => [title, body]),
    [['Marc Morel vous a écrit', 'Fichier']],
  );
  await readTo(report, first);
  assert.equal(await unreadOf(report), 1);
  await readTo(report, last);
  assert.equal(await unreadOf(report), 0);

  await mute(report, talk);
  await say(manager, talk, 'Hello?');
  assert.equal(await unreadOf(report), 0);
});

test('a channel’s message is pushed to all but its author, those who muted it and those who turned messages off', async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  const members = [manager, report, outsider, admin];
  const talk = await channel(manager, members);
  await mute(outsider, talk);
  await admin.api.patch('/notifications/settings', { messages: false });
  const sockets = await Promise.all(members.map(({ api }) => openSocket(api)));

  await say(manager, talk, '', { attachmentIds: [(await upload(manager, 'Dot.png', DOT_PNG)).id] });
  await say(manager, talk, 'Plain');
  await say(manager, talk, `${mentionOf(outsider.id)} ${mentionOf(report.id)} ${mentionOf(admin.id)}`);
  for (const socket of sockets.slice(1)) await socket.gets('notification', ({ type }) => type === 'mention');

  const heard = sockets.map((socket) =>
    pushedTo(socket).map(({ type, title, body }) => (type === 'mention' ? type : `${title}: ${body}`)),
  );
  assert.deepEqual(heard, [
    [],
    ['Marc Morel in Workshop: Photo', 'Marc Morel in Workshop: Plain', 'mention'],
    ['mention'],
    ['mention'],
  ]);
});

test('a reply tells the author of its original, once', async () => {
  const { manager, report } = await createCompany(server);
  const talk = await channel(manager, [report]);
  const { id: replyToId } = await say(report, talk, 'Ready');
  await say(manager, talk, 'Thanks', { replyToId });
  await say(manager, talk, `Thanks ${mentionOf(report.id)}`, { replyToId });
  assert.deepEqual(await toldTo(report), [
    'Marc Morel mentioned you in Workshop',
    'Marc Morel replied to you in Workshop',
  ]);
});

test('deleting a direct message leaves the notification of an earlier one, until that is read', async () => {
  const { manager, report } = await createCompany(server);
  const { id } = await manager.api.post('/conversations', { kind: 'direct', memberIds: [report.id] });
  const say = (body) => manager.api.post(`/conversations/${id}/messages`, { body });
  const takeBack = async (body) => manager.api.delete(`/messages/${(await say(body)).id}`);
  const told = async () => (await report.api.get('/notifications')).items.map(({ body }) => body);
  const { seq } = await say('Important');
  await takeBack('Oops');
  assert.deepEqual(await told(), ['Important']);

  await report.api.post(`/conversations/${id}/read`, { seq });
  await takeBack('Oops again');
  assert.deepEqual(await told(), []);
});
