import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mentionOf } from '@cadran/common/chat/messages.js';
import { SEARCH_KINDS } from '@cadran/common/schemas/search.js';
import { assertHas } from '../support/assertions.js';
import { channel, direct, fillHistory, say } from '../support/chat.js';
import { createCompany } from '../support/company.js';
import { addFile, addFolder, binItem } from '../support/drive.js';
import { publish, titlesOf } from '../support/knowledge.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile();
const search = ({ api }, q, more) => api.get('/search', { q, ...more });

test('one search finds every kind, by the start of a word and whatever its accents, with the way to open each', async () => {
  const { admin, report, hire } = await createCompany(server);
  await hire({ name: 'Zoé Éclairage' });
  await publish(admin, 'Normes', 'Tout sur l’éclairage.');
  await admin.api.post('/tasks', { title: 'Vérifier', description: 'Les éclairages du hall' });
  await admin.api.post('/projects', { name: 'Hall', description: 'Éclairage neuf' });
  await admin.api.post('/tickets', { title: 'Panne d’éclairage' });
  const file = await addFile(admin, 'plan_eclairage.txt', await addFolder(admin, 'Plans'));
  const message = await say(report, await direct(admin, report), `${mentionOf(admin.id)} l’ÉCLAIRAGE marche`);

  const { items } = await search(admin, 'eclair');
  assert.deepEqual(items.map(({ kind }) => kind).sort(), SEARCH_KINDS.toSorted());
  const marked = (hit) =>
    ['title', 'excerpt'].flatMap((part) => hit.marks[part].map((mark) => hit[part].slice(...mark)));
  for (const hit of items) assert.match(marked(hit).join(), /^[eé]clairages?$/i, hit.kind);
  const hitOf = (wanted) => items.find(({ kind }) => kind === wanted);
  assertHas(hitOf('file'), { attachmentId: file.attachmentId, excerpt: 'Plans · Alice Aubert' });
  assertHas(hitOf('message'), {
    ...{ conversationId: message.conversationId, seq: 1, title: 'Hélène Roux', authorName: 'Hélène Roux' },
    excerpt: '@Alice Aubert l’ÉCLAIRAGE marche',
  });
  assert.deepEqual(titlesOf(await search(admin, '#1', { kind: 'ticket' })), ['#1 Panne d’éclairage']);
  for (const q of [undefined, '…', admin.id.slice(0, 8)])
    assert.deepEqual((await search(admin, q)).items, []);
});

test('the closest title comes first, and so does its kind, then the latest', async () => {
  const { admin } = await createCompany(server);
  await publish(admin, 'Money', 'The budget is tight.');
  const titles = ['Budget', 'Budget for March', 'Budgeting course', 'Older', 'Newer'];
  for (const title of titles) await admin.api.post('/tasks', { title, description: 'See the budget.' });
  assert.deepEqual(titlesOf(await search(admin, 'budget')), [
    ...titles.slice(0, 3),
    'Newer',
    'Older',
    'Money',
  ]);
  const few = await search(admin, 'budgets march', { limit: 1 });
  assert.deepEqual([titlesOf(few), few.moreOf], [['Budget for March'], []]);
  assert.deepEqual((await search(admin, 'budget', { limit: 2 })).moreOf, ['task']);
});

test('the latest messages are found first, and an old one behind thousands of others', async () => {
  const { admin, report } = await createCompany(server);
  const talk = await channel(admin, [report]);
  await fillHistory(server, admin, talk, 5000);
  const seqsFor = async (q) =>
    (await search(report, q, { kind: 'message', limit: 3 })).items.map(({ seq }) => seq);
  assert.deepEqual(await seqsFor('message'), [5000, 4999, 4998]);
  assert.deepEqual(await seqsFor('message 777'), [777]);
  assert.deepEqual(await seqsFor('500'), [5000, 500]);
});

test('what is edited, deleted, binned, left or deactivated is no longer found', async () => {
  const { admin, report, hire } = await createCompany(server);
  const [talk, left] = [await channel(admin, [report]), await channel(report, [admin])];
  const [edited, deleted] = [await say(admin, talk, 'Quokka'), await say(admin, talk, 'Quokka')];
  await say(report, left, 'Quokka');
  const folder = await addFolder(admin, 'Animals');
  await addFile(admin, 'Quokka.txt', folder);
  const member = await hire({ name: 'Quentin Quokka' });
  assert.equal((await search(admin, 'quokka')).items.length, 5);

  await admin.api.patch(`/messages/${edited.id}`, { body: 'Wombat' });
  await admin.api.delete(`/messages/${deleted.id}`);
  await admin.api.post(`/channels/${left.id}/leave`);
  await binItem(admin, folder);
  await admin.api.post(`/members/${member.id}/deactivate`);
  assert.deepEqual((await search(admin, 'quokka')).items, []);
  assert.equal((await search(admin, 'wombat')).items[0].id, edited.id);
});

test('a plural finds its singular and the other way round, and a hyphen may be left out', async () => {
  const { admin, report } = await createCompany(server);
  const title = 'Key, box, battery, local, policies, Wi-Fi, e-mail';
  await admin.api.post('/tasks', { title });
  await say(admin, await direct(admin, report), title);
  for (const q of ['keys', 'boxes', 'batteries', 'locaux', 'policy', 'wifi', 'wi fi', 'email'])
    assert.equal((await search(admin, q)).items.length, 2, q);
});
