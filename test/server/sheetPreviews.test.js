import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@cadran/common/limits.js';
import iconv from 'iconv-lite';
import { content } from '../../server/features/previews/replies.js';
import { createCompany } from '../support/company.js';
import { rawWorkbookOf, workbookOf } from '../support/documents.js';
import { serverForFile } from '../support/server.js';
import { upload } from '../support/uploads.js';

const { admin, report: french } = await createCompany(await serverForFile());
await french.api.patch('/me', { locale: 'fr' });

async function preview(bytes, { name = 'a.xlsx', member = admin, sheet = '' } = {}) {
  const { previewUrl } = await upload(member, name, await bytes);
  const shown = content.parse(await member.api.get(`${previewUrl}/content`, { sheet }));
  return { ...shown, texts: shown.rows?.map(({ cells }) => cells.map((cell) => cell?.text)) };
}

const DAY = new Date('2027-03-04T08:30Z');
const CELLS = [
  [1234.5, '#,##0.00 "€"', '1,234.50 €', '1\u202f234,50 €'],
  [0.1 + 0.2, undefined, '0.3', '0,3'],
  [0.256, '0.0%', '25.6%', '25,6%'],
  [DAY, 'mm-dd-yy', '04/03/2027', '04/03/2027'],
  [DAY, 'd mmmm yyyy', '4 March 2027', '4 mars 2027'],
  [DAY, 'h\\hmm', '8h30', '8h30'],
  [1.5, '[h]:mm', '36:00', '36:00'],
  [75, '00000', '00075', '00075'],
  [true, undefined, 'TRUE', 'VRAI'],
  [{ formula: 'A1-A1', result: 0 }, '0.00', '0.00', '0,00'],
  [{ formula: 'A1*2' }, undefined, '=A1*2', '=A1*2'],
  [{ error: '#DIV/0!' }, undefined, '#DIV/0!', '#DIV/0!'],
  [{ richText: [{ text: '<b>' }, { text: 'Été', font: { bold: true } }] }, undefined, '<b>Été', '<b>Été'],
];

for (const date1904 of [false, true]) {
  test(`cells take their format and the reader's language, with days counted from ${date1904 ? 1904 : 1900}`, async () => {
    const bytes = workbookOf((book) => {
      book.properties.date1904 = date1904;
      const row = book.addWorksheet('A').getRow(1);
      CELLS.forEach(([value, numFmt], index) => Object.assign(row.getCell(index + 1), { value, numFmt }));
    });
    assert.deepEqual((await preview(bytes)).texts, [CELLS.map((cell) => cell[2])]);
    assert.deepEqual((await preview(bytes, { member: french })).texts, [CELLS.map((cell) => cell[3])]);
  });
}

test('a sheet keeps its merges and widths, and what is hidden stays hidden', async () => {
  const bytes = workbookOf((book) => {
    book.addWorksheet('Rates', { state: 'hidden' }).addRow(['Hidden']);
    const sheet = book.addWorksheet('Budget');
    sheet.addRows([['Title'], ['Hidden'], ['a', 'b', 'c']]);
    sheet.mergeCells('A1:C1');
    sheet.getRow(2).hidden = true;
    sheet.getColumn(1).width = 30;
    sheet.getColumn(2).hidden = true;
    book.addWorksheet('Empty');
  });
  const { tabs, rows, merges, columns } = await preview(bytes);
  assert.deepEqual(tabs, ['Budget', 'Empty']);
  assert.deepEqual(
    rows.map(({ number }) => number),
    [1, 3],
  );
  assert.deepEqual(merges, [{ top: 1, bottom: 1, left: 0, right: 2 }]);
  assert.deepEqual([columns[0].pixels, columns[1].hidden, columns[2].hidden], [210, true, false]);
  assert.deepEqual((await preview(bytes, { sheet: 1 })).notes, ['There is nothing to show here.']);
});

test('a workbook opens past a sheet that is only a chart, which says what it is', async () => {
  const bytes = rawWorkbookOf(
    ['Chart', 'chartsheets/a.xml', '<chartsheet><drawing r:id="r0"/></chartsheet>'],
    ['Data', 'worksheets/a.xml', '<x:row><x:c t="inlineStr"><x:is><x:t>Bears</x:t></x:is></x:c></x:row>'],
  );
  assert.deepEqual((await preview(bytes)).texts, [['Bears']]);
  assert.match((await preview(bytes, { sheet: 0 })).notes.join(), /^This sheet has a chart/);
});

test('a long or wide sheet is cut, says where, and keeps its merges', async () => {
  const bytes = workbookOf((book) => {
    const long = book.addWorksheet('Long');
    long.addRows(Array.from({ length: 5000 }, (_, index) => [index]));
    long.mergeCells('A1:A2');
    book.addWorksheet('Wide').addRow(Array(300).fill('x'));
  });
  const { rows, notes, merges } = await preview(bytes);
  assert.deepEqual([rows.length, merges.length], [LIMITS.previewRows, 1]);
  assert.match(notes[0], /stops at row 2000 and column 1\./);
  assert.match((await preview(bytes, { sheet: 1 })).notes[0], /stops at row 1 and column 100\./);
});

const TABLE = [
  ['Prénom', 'Coût'],
  ['Hélène', '12,50'],
  ['Noël', '007'],
];
const joined = (delimiter, end = '\n') => TABLE.map((row) => row.join(delimiter) + end).join('');

for (const [how, bytes] of Object.entries({
  'with commas and quotes': joined(',').replace('12,50', '"12,50"'),
  'with a byte order mark': `\ufeff${joined(';')}`,
  'by Excel on Windows': iconv.encode(joined(';', '\r\n'), 'windows-1252'),
  'as Unicode text': iconv.encode(joined('\t', '\r\n'), 'utf16'),
  'with its delimiter named': `sep=|\n${joined('|')}`,
  'with bare returns': joined(';', '\r'),
})) {
  test(`a CSV file saved ${how} shows its fields as written`, async () => {
    assert.deepEqual((await preview(bytes, { name: 'a.CSV' })).texts, TABLE);
  });
}

test('a few words keep their accents in UTF-8 and in Windows-1252', async () => {
  for (const text of [
    'é',
    'Hélène',
    'crème brûlée',
    '12 €',
    'où ça',
    `${'The plain start. '.repeat(500)}\0Zoë`,
  ])
    for (const encoding of ['utf8', 'windows-1252'])
      assert.equal((await preview(iconv.encode(text, encoding), { name: 'a.txt' })).text, text);
});

test('a CSV file whose quote never closes loses no line', async () => {
  const text = 'a,b\n"c,d\ne,f\n';
  assert.equal((await preview(text, { name: 'a.csv' })).text, text);
});

test('a long text shows its start, up to a whole character, and says so', async () => {
  const { text, notes } = await preview(`a${'é'.repeat(LIMITS.previewTextBytes)}`, { name: 'a.log' });
  assert.ok(/^aé+$/.test(text));
  assert.match(notes[0], /^Only the start is shown/);
});
