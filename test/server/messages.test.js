import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { mentionOf } from '@cadran/common/chat/messages.js';
import { LIMITS } from '@cadran/common/limits.js';
import { HOUR, iso } from '@cadran/common/time.js';
import { everyItem, refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { bodiesOf, channel, direct, historyFor, readTo, say, summaryFor } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { everyRow } from '../support/database.js';
import { serverForFile } from '../support/server.js';
import { DOT_PNG, download, upload } from '../support/uploads.js';

const server = await serverForFile({ mail: false });
const { admin, manager, report, outsider } = await createCompany(server);

test('messages written offline come last, in order, and are unread though later ones were read', async () => {
  const talk = await channel(manager, [report, outsider]);
  await readTo(manager, await say(outsider, talk, 'Written at noon'));
  const deviceTime = iso(Date.now() - HOUR);
  for (const body of ['One', 'Two', 'Three']) await say(report, talk, body, { offline: true, deviceTime });

  const history = await historyFor(manager, talk);
  assert.deepEqual(bodiesOf(history), ['Written at noon', 'One', 'Two', 'Three']);
  assertHas(history[1], { writtenAt: deviceTime, offline: true });
  assertHas(await summaryFor(manager, talk), { unreadCount: 3 });
});

test('among messages sent together, each good one is stored once and each bad one is refused', async () => {
  const talk = await channel(manager, [report]);
  const taken = await say(manager, talk, 'First');
  const twice = { id: randomUUID() };
  await Promise.all([
    ...times(20, (n) => say(n % 2 ? manager : report, talk, `Plain ${n}`)),
    ...times(3, () => say(report, talk, 'Once', twice)),
    refused(say(outsider, talk, 'Not in'), 404),
    refused(say(report, talk, 'Not mine', { id: taken.id }), 409, 'id_taken'),
    say(report, talk, 'A reply', { replyToId: taken.id }),
  ]);
  const history = await historyFor(report, talk);
  assert.deepEqual(
    history.map(({ seq }) => seq),
    times(23, (n) => n + 1),
  );
  assert.equal(new Set(bodiesOf(history)).size, 23);
  assertHas(await summaryFor(report, talk), { lastSeq: 23, version: 23, unreadCount: 11 });
});

test('a message needs words or a file, keeps its text as typed, and has a limit', async () => {
  const talk = await direct(manager, report);
  await refused(say(manager, talk, ' \n '), 422, 'body');
  await refused(say(manager, talk, 'x'.repeat(LIMITS.text + 1)), 422, 'body');
  for (const body of ['x'.repeat(LIMITS.text), `<b>'); -- \\u0000 $1 %{actor} 👩‍👩‍👧`])
    assertHas(await say(manager, talk, body), { body });
  const attachmentIds = [(await upload(manager, 'Dot.png', DOT_PNG)).id];
  assertHas(await say(manager, talk, undefined, { attachmentIds }), { body: '', fileKind: 'photo' });
  await refused(say(manager, talk, 'Again', { attachmentIds }), 422, 'attachmentIds');
});

test('a reply quotes its original as it is now, and only within its conversation', async () => {
  const [talk, other] = [await channel(manager, [report]), await channel(manager, [])];
  const original = await say(manager, talk, 'At nine');
  await refused(
    say(manager, talk, 'Leak', { replyToId: (await say(manager, other, 'Secret')).id }),
    422,
    'replyToId',
  );
  const { id, replyTo } = await say(report, talk, 'Fine', { replyToId: original.id });
  assertHas(replyTo, { seq: 1, authorName: 'Marc Morel', body: 'At nine' });
  await manager.api.patch(`/messages/${original.id}`, { body: 'At ten' });
  assertHas((await report.api.get(`/messages/${id}`)).replyTo, { body: 'At ten', deleted: false });
});

test('only its author changes a message, and deleting it leaves nothing of its words or files', async () => {
  const talk = await channel(admin, [report]);
  const attachmentIds = [(await upload(report, 'Plan.txt', 'Plan')).id];
  const { id, attachments } = await say(report, talk, `${mentionOf(admin.id)} regrettable`, {
    attachmentIds,
  });
  const path = `/messages/${id}`;
  await say(admin, talk, 'Really?', { replyToId: id });
  await refused(admin.api.patch(path, { body: 'Mine' }), 403, 'author_only');
  await refused(admin.api.delete(path), 403, 'author_only');

  assert.deepEqual(await report.api.delete(path), await report.api.delete(path));
  assert.deepEqual(
    (await everyRow(server)).filter((row) => row.includes('regrettable')),
    [],
  );
  assert.equal((await download(server, attachments[0].url)).status, 404);
  assertHas((await historyFor(admin, talk))[1].replyTo, { body: '', deleted: true });
  await refused(report.api.patch(path, { body: 'Back' }), 409, 'message_deleted');
  await refused(admin.api.post(`${path}/reactions`, { emoji: '👍' }), 409, 'message_deleted');
});

test('a reaction is one emoji, counts once for each member, and says who gave it', async () => {
  const path = `/messages/${(await say(manager, await channel(manager, [report]), 'Done')).id}/reactions`;
  await Promise.all(times(6, (n) => [manager, report][n % 2].api.post(path, { emoji: '👍🏽' })));
  for (const emoji of ['🇫🇷', '1️⃣', '❤️', '👩‍👩‍👧', '🏳️‍🌈']) await report.api.post(path, { emoji });
  for (const emoji of ['ok', '1', '👍👍', '']) await refused(report.api.post(path, { emoji }), 422, 'emoji');

  const { reactions } = await report.api.delete(`${path}?emoji=${encodeURIComponent('👍🏽')}`);
  assert.deepEqual(reactions[0], { emoji: '👍🏽', memberIds: [manager.id] });
  const { items } = await manager.api.get(path);
  assert.deepEqual(
    items.slice(0, 2).map(({ memberName, emoji }) => memberName + emoji),
    ['Marc Morel👍🏽', 'Hélène Roux🇫🇷'],
  );
});

test('the changes since a version are all that was missed, and nothing else', async () => {
  const talk = await channel(manager, [report]);
  const said = [];
  for (const body of ['Kept', 'Edited', 'Deleted', 'Liked']) said.push(await say(manager, talk, body));
  const { version: after } = await report.api.get(`/conversations/${talk.id}/messages`);

  await report.api.post(`/messages/${said[3].id}/reactions`, { emoji: '👍' });
  await manager.api.patch(`/messages/${said[1].id}`, { body: 'Reworded' });
  await manager.api.patch(`/messages/${said[0].id}`, { body: 'Kept' });
  await manager.api.delete(`/messages/${said[2].id}`);
  await readTo(manager, await say(report, talk, 'New'));

  const path = `/conversations/${talk.id}/changes`;
  assert.deepEqual(bodiesOf((await everyItem(report.api, path, { after, limit: 3 })).items), [
    'Liked',
    'Reworded',
    '',
    'New',
  ]);
  const { version, conversation } = await report.api.get(path, { after });
  assertHas(conversation, { version, seenSeq: 5, unreadCount: 3 });
  assertHas(await report.api.get(path, { after: version }), { items: [], version });
});

test('history is read from any place, and searched whatever the accents', async () => {
  const talk = await channel(manager, []);
  for (const body of ['Un', 'Congés d’été', 'Trois', 'Quatre']) await say(manager, talk, body);
  const read = async (query) =>
    bodiesOf((await manager.api.get(`/conversations/${talk.id}/messages`, query)).items);
  assert.deepEqual(await read({ before: 4, limit: 2 }), ['Trois', 'Congés d’été']);
  assert.deepEqual(await read({ q: 'ete conges' }), ['Congés d’été']);
});
