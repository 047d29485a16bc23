import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem, idsOf, refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { bodiesOf, channel, direct, historyFor, readTo, say, summaryFor } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { download, upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

test('two people share one direct conversation, even when both start it at once', async () => {
  const { manager, report, outsider } = await createCompany(server);
  const started = await Promise.all(
    times(8, (n) => (n % 2 ? direct(manager, report) : direct(report, manager))),
  );
  assert.equal(new Set(idsOf({ items: started })).size, 1);
  assertHas(started[0], { name: 'Marc Morel', peerId: manager.id });
  assertHas(started[1], { name: 'Hélène Roux', peerId: report.id });

  const three = { kind: 'direct', memberIds: [report.id, outsider.id] };
  await refused(manager.api.post('/conversations', three), 422, 'memberIds');
  await refused(manager.api.patch(`/conversations/${started[0].id}`, { addMemberIds: [outsider.id] }), 409);
  await refused(manager.api.post(`/channels/${started[0].id}/leave`), 409, 'not_a_channel');
});

test('conversations are listed by latest activity, with their last message, and found by name', async () => {
  const { manager, report } = await createCompany(server);
  const [first, second, third] = [
    await direct(manager, report),
    await channel(manager, [report], { name: 'Équipe' }),
    await channel(manager, [], { name: 'Notes' }),
  ];
  await say(report, second, 'One');
  await say(report, first, `Two\n\nlines ${'é'.repeat(200)}`);
  const { items } = await everyItem(manager.api, '/conversations', { limit: 1 });
  assert.deepEqual(idsOf({ items }), [first.id, second.id, third.id]);
  assert.equal(items[0].lastMessage.body, `Two lines ${'é'.repeat(130)}…`);
  assert.deepEqual(idsOf(await manager.api.get('/conversations', { q: 'equipe' })), [second.id]);
  assert.deepEqual(idsOf(await manager.api.get('/conversations', { q: 'helene' })), [first.id]);
});

test('unread leaves out one’s own messages and the deleted, and a receipt never goes back', async () => {
  const { manager, report } = await createCompany(server);
  const talk = await channel(manager, [report]);
  const said = [];
  for (const author of [manager, report, manager, manager, manager])
    said.push(await say(author, talk, 'Hello'));
  await manager.api.delete(`/messages/${said[3].id}`);
  await report.api.delete(`/messages/${said[1].id}`);
  assertHas(await summaryFor(report, talk), { unreadCount: 3, readSeq: 0 });
  assertHas(await summaryFor(manager, talk), { unreadCount: 0, seenSeq: 0 });

  await readTo(report, said[2]);
  await readTo(report, said[0]);
  assertHas(await summaryFor(report, talk), { unreadCount: 1, readSeq: 3 });
  assertHas(await summaryFor(manager, talk), { seenSeq: 3 });

  assertHas(await readTo(report, { ...said[0], seq: 999 }), { seq: 5 });
  await say(manager, talk, 'After');
  assertHas(await summaryFor(report, talk), { unreadCount: 1 });
});

test('a newcomer has the history, none of it unread, and is not said to have read it', async () => {
  const { manager, report, outsider } = await createCompany(server);
  const talk = await channel(manager, [report]);
  const message = await say(manager, talk, 'Before');
  await readTo(report, message);
  await report.api.patch(`/conversations/${talk.id}`, { addMemberIds: [outsider.id] });
  assert.deepEqual(bodiesOf(await historyFor(outsider, talk)), ['Before']);
  assertHas(await summaryFor(outsider, talk), { unreadCount: 0, memberCount: 3 });
  const { items } = await manager.api.get(`/messages/${message.id}/receipts`);
  assert.deepEqual(
    items.map(({ memberName }) => memberName),
    ['Hélène Roux'],
  );
});

test('its creator runs a channel, and once they have left all its members do', async () => {
  const { manager, report, outsider } = await createCompany(server);
  const { id } = await channel(manager, [report, outsider]);
  for (const change of [{ name: 'Mine' }, { open: true }, { removeMemberIds: [outsider.id] }])
    await refused(report.api.patch(`/conversations/${id}`, change), 403, 'managers_only');
  assertHas(await manager.api.patch(`/conversations/${id}`, { name: 'Bench' }), {
    name: 'Bench',
    open: false,
  });
  await manager.api.post(`/channels/${id}/leave`);
  assertHas(await report.api.patch(`/conversations/${id}`, { removeMemberIds: [outsider.id] }), {
    memberIds: [report.id],
  });
});

test('an open channel shows its name to the workspace, and its messages to those who join', async () => {
  const [{ manager, report }, rival] = [await createCompany(server), await createCompany(server)];
  const [open, closed] = [
    await channel(manager, [], { name: 'Café', open: true }),
    await channel(manager, []),
  ];
  await say(manager, open, 'Welcome');
  assert.deepEqual((await report.api.get('/channels')).items, [
    { id: open.id, name: 'Café', memberCount: 1, joined: false },
  ]);
  assert.deepEqual((await rival.admin.api.get('/channels')).items, []);
  await refused(historyFor(report, open), 404);
  await refused(report.api.post(`/channels/${closed.id}/join`), 404);
  await refused(rival.admin.api.post(`/channels/${open.id}/join`), 404);
  await refused(channel(report, [], { name: 'cafe', open: true }), 409, 'name');

  await Promise.all(times(3, () => report.api.post(`/channels/${open.id}/join`)));
  assertHas(await summaryFor(report, open), { memberCount: 2 });
  assert.deepEqual(bodiesOf(await historyFor(report, open)), ['Welcome']);
});

test('no scope shows a conversation to someone who is not in it, or no longer', async () => {
  const { admin, manager, report, outsider } = await createCompany(server);
  await admin.api.put('/permissions/admin/chat', { scope: 'all', canEdit: true, canApprove: true });
  await admin.api.put('/permissions/manager/chat', { scope: 'team', canEdit: true, canApprove: true });
  const talk = await channel(report, [outsider]);
  const file = await upload(report, 'Plan.txt', 'Secret');
  const message = await say(report, talk, 'Secret', { attachmentIds: [file.id] });
  const { url } = await outsider.api.get(`/attachments/${file.id}`);
  await say(outsider, talk, 'Still in');
  await report.api.patch(`/conversations/${talk.id}`, { removeMemberIds: [outsider.id] });

  for (const other of [admin, manager, outsider]) {
    assert.deepEqual((await other.api.get('/conversations')).items, []);
    for (const part of ['', '/messages', '/changes', '/members'])
      await refused(other.api.get(`/conversations/${talk.id}${part}`), 404);
    for (const part of ['', '/reactions', '/receipts'])
      await refused(other.api.get(`/messages/${message.id}${part}`), 404);
    await refused(other.api.get(`/attachments/${file.id}`), 404);
    await refused(say(other, talk, 'Let me in'), 404);
  }
  assert.equal((await download(server, url)).status, 404);
});

test('a conversation with someone who has left can be read, and takes no more messages', async () => {
  const { admin, manager, report } = await createCompany(server);
  const talk = await direct(manager, report);
  await say(report, talk, 'Goodbye');
  await admin.api.post(`/members/${report.id}/deactivate`);
  assert.equal((await summaryFor(manager, talk)).can.post, false);
  await refused(say(manager, talk, 'Still there?'), 409, 'peer_left');
  assert.deepEqual(bodiesOf(await historyFor(manager, talk)), ['Goodbye']);
});
