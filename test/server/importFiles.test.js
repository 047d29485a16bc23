import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@cadran/common/limits.js';
import { IMPORT_KINDS } from '@cadran/common/schemas/imports.js';
import { refused } from '../support/api.js';
import { times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { containerOf, zipOf } from '../support/documents.js';
import { previewAs, problemsIn, sheetOf, valuesIn } from '../support/imports.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });
const { admin, manager, report, hire } = await createCompany(server);

const members = (file) => previewAs(admin, 'members', file);
const assets = (file) => previewAs(admin, 'assets', file);
const payslips = (file) => previewAs(admin, 'payslips', file, { period: '2025-01' });

const CLEAN = 'name,email,role,annual\nHélène Lefèvre,h@example.com,employee,12.5\n';
const FRENCH = 'Nom;E-mail;Rôle;Congés payés\r\nHélène Lefèvre;h@example.com;Employé;12,5\r\n';
const HELENE = { name: 'Hélène Lefèvre', email: 'h@example.com', role: 'employee', annual: '12.5' };

const SAVED_AS = {
  'by French Excel, with semicolons, Windows-1252 and a decimal comma': Buffer.from(FRENCH, 'latin1'),
  'as Unicode text': Buffer.from(`\ufeff${FRENCH.replaceAll(';', '\t')}`, 'utf16le'),
  'with a byte order mark and a line that names the separator': `\ufeffsep=;\r\n${FRENCH}`,
  'with a title, empty rows and a total': `Staff, 2025\n\n${CLEAN},,,\n\n-----\nTotal,,,12.5\n`,
  'with accents apart from their letters': FRENCH.normalize('NFD'),
  'by hand, with other columns':
    'Badge, ROLE , nom, Courriel, conges payes (jours)\n7, EMPLOYE, "Hélène  Lefèvre", H <H@Example.com>, "12,5 j"',
};

for (const [how, file] of Object.entries({ cleanly: CLEAN, ...SAVED_AS })) {
  test(`a file saved ${how} gives the same rows`, async () => {
    const preview = await members(file);
    assert.deepEqual([valuesIn(preview), problemsIn(preview)], [[HELENE], []]);
  });
}

test('one accent in a long English file survives', async () => {
  const file = `name\n${'The standing desk in the meeting room\n'.repeat(150)}Clé\n`;
  for (const encoding of ['utf8', 'latin1'])
    assert.equal(valuesIn(await assets(Buffer.from(file, encoding))).at(-1).name, 'Clé');
});

test('a problem is on the line where its row starts', async () => {
  const file =
    'Stock\r\n\r\nname,notes,serial\r\nDesk,"Two\r\nlines",A\r\n\r\n,,B\r\nLamp,,a\r\nKey,1,2,3\r\nPhone,,3.56938E+14';
  assert.deepEqual(problemsIn(await assets(file)), ['7 name', '8 row', '9 row', '10 serial']);
  assert.match((await refused(assets('name\nDesk\n\n"Lamp\nKey'), 422)).message, /line 4/);
});

test("an amount is read with its spaces and the workspace's sign, and an ambiguous one only if the file settles it", async () => {
  const fileOf = (...rows) => ['email;gross;deductions;tax;net', ...rows].join('\n');
  const doubtful = `${report.email};1.234;0;0;1234`;
  const [{ problems }] = (await payslips(fileOf(doubtful))).rows;
  assert.match(problems.find(({ column }) => column === 'gross').message, /1\.234 or 1234/);

  const settled = await payslips(fileOf(doubtful, `${manager.email};2\u202f000,50 €;EUR 0,50;0;2 000`));
  assert.deepEqual(
    [valuesIn(settled).map(({ gross }) => gross), problemsIn(settled)],
    [['1234', '2000.50'], []],
  );
  assert.deepEqual(problemsIn(await payslips(fileOf(`${report.email};$10;0;0;10`))), ['2 gross']);
});

test('a date is read in either language, and an ambiguous one only if the file settles it', async () => {
  const dated = (...dates) =>
    assets(['name;holder;since', ...dates.map((date) => `Key;${report.email};${date}`)].join('\n'));
  assert.deepEqual(problemsIn(await dated('01/02/2024', '2024-02-30')), ['2 assignedAt', '3 assignedAt']);
  const read = await dated('01/02/2024', '1er février 2024', 'Feb 1, 2024', '2024-02-01 09:30', '13/02/24');
  assert.deepEqual(
    valuesIn(read).map(({ assignedAt }) => assignedAt),
    [...times(4, () => '2024-02-01'), '2024-02-13'],
  );
});

test("a workbook's floats, formulas, links and dates are read as they are stored", async () => {
  const link = { text: report.email, hyperlink: `mailto:${report.email}` };
  const rows = [
    ['January'],
    [],
    ['E-mail', 'Gross pay (€)', 'Deductions', 'Tax', 'Net pay', 'Month'],
    [
      link,
      1000.01,
      0.1 + 0.2,
      999.7,
      { formula: 'B4-C4-D4', result: 1000.01 - 0.3 - 999.7 },
      new Date('2025-01-02'),
    ],
    [manager.email, 5, 0, 0, { formula: 'B5' }, 'janv.-25'],
  ];
  const preview = await payslips(await sheetOf(rows, (sheet) => (sheet.getCell('B4').numFmt = '#,##0')));
  assert.deepEqual(problemsIn(preview), ['5 net']);
  assert.deepEqual(valuesIn(preview)[1], {
    email: report.email,
    gross: '1000.01',
    deductions: '0.3',
    tax: '999.7',
    net: '0.01',
    period: '2025-01',
  });
});

test('serial numbers keep their zeros and digits, and filtered rows count', async () => {
  const rows = [
    ['Name', 'Serial'],
    ['A', '0042'],
    ['B', 417],
    ['C', 356938035643809],
    ['D', 2 ** 60],
  ];
  const file = await sheetOf(rows, (sheet) => {
    sheet.getCell('B3').numFmt = '000000';
    sheet.getRow(4).hidden = true;
  });
  const preview = await assets(file);
  assert.deepEqual(problemsIn(preview), ['5 serial']);
  assert.deepEqual(
    valuesIn(preview)
      .slice(1)
      .map(({ serial }) => serial),
    ['0042', '000417', '356938035643809'],
  );
});

test('a file that cannot be read says why', async () => {
  const twoSheets = await sheetOf([['Name'], ['Desk']], (sheet, book) =>
    book.addWorksheet('Old').addRows([['Nom'], ['Lit']]),
  );
  const cases = [
    [twoSheets, 422, /“Data” and “Old”/],
    ['name,item\na,b', 422, /“name” and “item”/],
    ['serial\n1', 422, /not found: Name/],
    ['', 422, /not found/],
    [containerOf('Workbook'), 422, /old Excel/],
    [await zipOf({ 'a.txt': 'a' }), 422, /damaged/],
    [`name\n${'Desk\n'.repeat(LIMITS.importRows + 1)}`, 413, /20,000 rows/],
    [Buffer.alloc(LIMITS.importBytes + 1), 413, /10 MB/],
  ];
  for (const [file, status, words] of cases)
    assert.match((await refused(assets(file), status)).message, words);
});

test("each template is in the member's language, and is read back whole", async () => {
  const french = await hire({ role: 'admin', locale: 'fr' });
  assert.equal(
    await french.api.get('/payslips/import/template'),
    'E-mail;Salaire brut;Retenues;Impôt;Net à payer\r\n',
  );
  for (const kind of IMPORT_KINDS) {
    for (const { api } of [admin, french]) {
      const preview = await previewAs(admin, kind, `${await api.get(`/${kind}/import/template`)}x`, {
        period: '2025-01',
      });
      assert.deepEqual(preview.ignoredColumns, []);
    }
  }
});

test('a cell that is merged down serves each of its rows, and a row that is merged whole counts once', async () => {
  const rows = [['Name', 'Assigned to'], ['Laptop', report.email], ['Badge'], ['Desk'], [], ['Chair']];
  const file = await sheetOf(rows, (sheet) => ['B2:B3', 'A4:A5'].forEach((range) => sheet.mergeCells(range)));
  assert.deepEqual(valuesIn(await assets(file)), [
    { name: 'Laptop', assignedTo: report.email },
    { name: 'Badge', assignedTo: report.email },
    { name: 'Desk' },
    { name: 'Chair' },
  ]);
});

test('a character that was lost in saving is pointed out', async () => {
  assert.deepEqual(problemsIn(await assets('Name\nCl\ufffd')), ['2 name']);
});
