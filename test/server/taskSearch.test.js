import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf } from '../support/api.js';
import { createCompany } from '../support/company.js';
import { fc } from '../support/properties.js';
import { serverForFile } from '../support/server.js';
import { addTask, boardCounts, deleteTask, editTask, titlesFor } from '../support/work.js';

const server = await serverForFile({ mail: false });
const { report, outsider, finance } = await createCompany(server);

const FOUND_BY = {
  'Congés d’été': ['conges', 'CONGÉS', 'conge\u0301s', "d'ete", 'd’été', 'ete cong'],
  "Call O'Neil": ['o’neil', 'neil', '"call"'],
  'Main-d’œuvre : devis': ['oeuvre', 'main d oeuvre', 'Main-d’œuvre\u00a0: devis'],
  'Invoice #2027-014 (hôtel)': ['2027-014', '014', '#2027', '(hotel'],
  'Write to anna@example.com': ['anna@example.com', 'anna', 'example.com'],
  'Relire «\u202fAurore\u202f»… vite': ['aurore', '«Aurore»', 'vite'],
  'Pay 150€ for E27/B22 bulbs': ['150', '150€', '150 €', 'b22', 'e27/b22'],
  'Проверить Лампы': ['лампы', 'ПРОВ'],
  'Fit the Wi-Fi6 router': ['wi-fi6', 'wifi6', 'wifi', 'fi6'],
  '🔥Fuse box': ['fuse', '🔥fuse'],
};
for (const title of Object.keys(FOUND_BY)) await addTask(report, title);

test('a search finds words by their start, whatever the case, accents and punctuation', async () => {
  for (const [title, searches] of Object.entries(FOUND_BY)) {
    for (const q of searches) {
      assert.deepEqual([q, await titlesFor(report, { q })], [q, [title]]);
      assert.deepEqual(await boardCounts(report, { q }), [1, 0, 0], q);
    }
  }
});

test('every word has to match, and no sign is an operator', async () => {
  for (const q of ['conges neil', 'conges | neil', '!zebra', '%', '_', 'z:*', "\\'", '&'])
    assert.deepEqual(await titlesFor(report, { q }), [], q);
});

test('a search reads the description too, and follows an edit', async () => {
  const task = await addTask(outsider, 'Order cable', { description: 'Black fabric' });
  assert.deepEqual(await titlesFor(outsider, { q: 'black cable' }), ['Order cable']);
  await editTask(outsider, task, { description: 'Red fabric' });
  assert.deepEqual(await titlesFor(outsider, { q: 'black' }), []);
});

test('a task is found at each letter as its title is typed', async () => {
  const unit = fc.constantFrom(...'aeEéœ0125 .,-’/@_');
  const titles = fc.string({ unit, minLength: 1, maxLength: 8 }).filter((title) => /^[\p{L}\d]/u.test(title));
  await fc.assert(
    fc.asyncProperty(titles, async (title) => {
      const task = await addTask(finance, title);
      for (let length = 1; length <= title.length; length++) {
        const q = title.slice(0, length);
        assert.ok(idsOf(await finance.api.get('/tasks', { q })).includes(task.id), q);
      }
      await deleteTask(finance, task);
    }),
    { numRuns: 40, examples: [['2E27A'], ['12e5b'], ['a-a2']] },
  );
});
