import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendCsv } from '../../server/core/csv.js';
import { rowsIn } from '../support/expenses.js';

const columns = [
  { key: 'title', heading: 'title' },
  { key: 'amount', heading: 'amount', kind: 'number' },
];

async function written(locale, rows) {
  let csv;
  const res = { attachment: () => res, send: (file) => (csv = file.toString()) };
  await sendCsv(res, { locale, columns, rows });
  return csv;
}

test('a formula stays text, and a negative amount stays a number', async () => {
  const rows = [{ title: '=1+1', amount: '-12.50' }];
  assert.equal(await written('en', rows), "\ufefftitle,amount\r\n'=1+1,-12.50\r\n");
  assert.equal(await written('fr', rows), "\ufefftitle;amount\r\n'=1+1;-12,50\r\n");
});

test('text is marked only where a spreadsheet would take it for something else', async () => {
  const marked = ['+33 1 23', '-12.50', '@SUM(A1)', '\t=A1', '＝1', '00123', '1/2', '12,5', '1e5'];
  const plain = ['2 nights', 'Say "when"; then, go', 'One\nTwo', 'One\rTwo', 'Łódź, été', 'a=b', ''];
  const rows = [...marked, ...plain].map((title) => ({ title, amount: null }));
  for (const [locale, delimiter] of [
    ['en', ','],
    ['fr', ';'],
  ]) {
    const csv = await written(locale, rows);
    assert.match(csv, /"One\nTwo"/);
    assert.deepEqual(
      rowsIn(csv, delimiter).map(({ title }) => title),
      [...marked.map((title) => `'${title}`), ...plain],
    );
  }
});
