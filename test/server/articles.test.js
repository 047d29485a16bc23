import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@cadran/common/limits.js';
import { everyItem, idsOf, refused } from '../support/api.js';
import { assertHas, outcomesOf, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { EVERY_MARK, publish, titlesOf } from '../support/knowledge.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile();

const marked = (hit, part) => hit.marks[part].map(([from, to]) => hit[part].slice(from, to));

test('a search is indifferent to accents, letter case, apostrophes and endings, in both languages', async () => {
  const { admin, report } = await createCompany(server);
  await publish(
    admin,
    "Congés d'été",
    'L’atelier ferme en août. Les dépenses sont remboursées à la première heure.',
  );
  await publish(admin, 'Travel policy', 'Booking a flight needs approval. The Wi-Fi code is in CAB2024.');
  const found = async (q) => titlesOf(await report.api.get('/articles', { q }));

  for (const q of [
    'conges',
    'CONGÉ',
    'cong',
    'ete',
    'été',
    'd’été',
    'conges d ete',
    'aout',
    'ateliers',
    'fermer',
    'remboursement',
    'rembourser',
    'premiers',
  ])
    assert.deepEqual(await found(q), ["Congés d'été"], q);
  for (const q of ['travelling', 'booked flights', 'approved', 'what is the travel policy?', 'wi-fi', '2024'])
    assert.deepEqual(await found(q), ['Travel policy'], q);
  assert.equal((await found('policies'))[0], 'Travel policy');
  for (const q of ['zeppelin', 'travel zeppelin', '?!', "' | !(z:* \\"])
    assert.deepEqual(await found(q), [], q);
});

test('the title counts for more than the text, and the excerpt shows the words without their Markdown', async () => {
  const { admin } = await createCompany(server);
  await publish(
    admin,
    'Handbook',
    `${'Nothing to see here.\n\n'.repeat(300)}${'And so on. '.repeat(30)}The **boilers** are [serviced](https://example.com/x) yearly.`,
  );
  await publish(admin, 'Boiler');
  await publish(admin, 'The boiler room');
  const { items } = await admin.api.get('/articles', { q: 'boiler' });
  assert.deepEqual(titlesOf({ items }), ['Boiler', 'The boiler room', 'Handbook']);
  assert.deepEqual(marked(items[1], 'title'), ['boiler']);
  assert.match(items[2].excerpt, /^….* The boilers are serviced yearly\.$/);
  assert.deepEqual(marked(items[2], 'excerpt'), ['boilers']);
  assert.deepEqual(titlesOf(await admin.api.get('/articles', { q: 'https' })), []);
});

test('a search pages through equal scores without losing or repeating one', async () => {
  const { admin } = await createCompany(server);
  const ids = idsOf({ items: await Promise.all(times(7, () => publish(admin, 'Same'))) });
  assert.deepEqual(
    idsOf(await everyItem(admin.api, '/articles', { q: 'same', limit: 2 })).sort(),
    ids.sort(),
  );
});

test('a category typed another way joins the existing one, and filters the list', async () => {
  const { admin, report } = await createCompany(server);
  await publish(admin, 'Fire', 'Run.', 'Sécurité');
  await publish(admin, 'Flood', 'Swim.', 'securite');
  const alone = await publish(admin, 'Lunch', EVERY_MARK, 'it');
  await admin.api.patch(`/articles/${alone.id}`, { category: 'IT' });
  assert.deepEqual((await report.api.get('/articles/categories')).items, [
    { name: 'IT', count: 1 },
    { name: 'Sécurité', count: 2 },
  ]);
  assert.deepEqual(titlesOf(await report.api.get('/articles', { category: 'Sécurité' })), ['Fire', 'Flood']);
  assert.deepEqual(titlesOf(await report.api.get('/articles', { category: 'IT', q: 'swim' })), []);
});

test('of two edits of the same text one is refused, while a repeat and a new title go through', async () => {
  const { admin } = await createCompany(server);
  const { id, revision } = await publish(admin, 'Rules');
  const edit = (changes) => admin.api.patch(`/articles/${id}`, { ...changes, revision });
  assert.deepEqual(await outcomesOf([edit({ body: 'One' }), edit({ body: 'Two' })]), {
    ok: 1,
    article_changed: 1,
  });
  const { body } = await admin.api.get(`/articles/${id}`);
  assertHas(await edit({ body, title: 'House rules' }), { body, title: 'House rules', revision: 2 });
});

test('only those who may edit write, and a narrower scope hides the others’ articles everywhere', async () => {
  const { admin, report } = await createCompany(server);
  const { id } = await publish(admin, 'Salaries', 'Secret.', 'Board');
  await refused(publish(report, 'Mine'), 403);
  await refused(report.api.delete(`/articles/${id}`), 403);
  await admin.api.put('/permissions/employee/articles', { scope: 'own', canEdit: true });
  await refused(report.api.get(`/articles/${id}`), 404);
  for (const path of ['/articles', '/articles?q=secret', '/articles/categories', '/articles/offline'])
    assert.deepEqual((await report.api.get(path)).items, [], path);
});

test('an article of 200,000 characters is kept whole and found, and a longer one is refused', async () => {
  const { admin } = await createCompany(server);
  const body = times(50_000, (n) => (n + 50_000).toString(36))
    .join(' ')
    .slice(0, LIMITS.article - 8)
    .concat(' zymurgy');
  const { id } = await publish(admin, 'Everything', body);
  assert.equal((await admin.api.get(`/articles/${id}`)).body, body);
  assert.match((await admin.api.get('/articles', { q: 'zymurgy' })).items[0].excerpt, /zymurgy$/);
  await refused(publish(admin, 'More', `${body}!`), 422, 'body');

  for (const n of times(5, Number)) await publish(admin, `Copy ${n}`, 'a'.repeat(LIMITS.article));
  const kept = idsOf(await admin.api.get('/articles/offline'));
  assert.deepEqual([kept.length, kept.includes(id)], [5, false]);
});

test('a text that would unfold into millions of cells is refused', async () => {
  const { admin } = await createCompany(server);
  const table = `${'|a'.repeat(250)}\n${'|-'.repeat(250)}\n${'b\n'.repeat(250)}\n`;
  await refused(publish(admin, 'Grid', table.repeat(130)), 422, 'body');
});
