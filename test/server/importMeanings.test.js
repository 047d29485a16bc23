import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CURRENCIES } from '@cadran/common/currencies.js';
import { unitsOf } from '../../server/features/imports/read/units.js';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { importAs, previewAs, problemsIn, sheetOf, valuesIn } from '../support/imports.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });
const { admin, report } = await createCompany(server);

const members = (file) => previewAs(admin, 'members', file);
const assets = (file) => previewAs(admin, 'assets', file);
const payslips = (file) => previewAs(admin, 'payslips', file, { period: '2025-03' });
const whyNot = async (sending) => (await refused(sending, 422, 'import_file')).message;
const readIn = (preview) => [valuesIn(preview), problemsIn(preview)];

const HEADINGS = 'Email;Brut;Retenues;Impôt;Net';
const ROW = `${report.email};9;2;0;7`;
const PAID = { email: report.email, gross: '9', deductions: '2', tax: '0', net: '7' };

test("a file titled for one month is not published as another's", async () => {
  const titled = (title) => payslips(`${title}\n\n${HEADINGS}\n${ROW}`);
  for (const title of [
    'Journal de paie - Février 2025\nÉdité le 03/03/2025',
    'Payroll;Feb-2025;Paid 3 March 2025',
    'Paie 02/2025',
    'Run 2025-02',
    'Période du 01/02/2025 au 28/02/2025',
  ])
    assert.match(await whyNot(titled(title)), /for March 2025.*says February 2025/, title);
  for (const title of [
    'Paie de mars 2025, avec rappel de février 2025',
    'Year from June 2024 to May 2025',
    'Marketing 2025, tax year 2024-25',
    'Édité le 02/04/2025, payé le 1er avril 2025',
    'Printed 2025-04-02, paid April 3, 2025',
  ])
    assert.deepEqual(readIn(await titled(title)), [[PAID], []], title);

  const rows = [HEADINGS, ROW].map((line) => line.split(';'));
  const book = await sheetOf(rows, (sheet) => (sheet.name = 'Févr. 2025'));
  assert.match(await whyNot(payslips(book)), /says February 2025/);
  assertHas(await payslips(`Printed April 2025\n${HEADINGS};Mois\n${ROW};03/2025`), { created: 1 });
});

test("a heading that names another unit or figure is not read as the column's", async () => {
  for (const heading of ['Brut (USD)', 'Brut $', 'Brut (k€)', 'Gross (YTD)', 'Brut (cumul en €)']) {
    const why = await whyNot(payslips(`${HEADINGS.replace('Brut', () => heading)}\n${ROW}`));
    assert.ok(why.includes(`“${heading}” may not be one month’s amount in EUR`), why);
  }
  const both = await payslips(
    `Email;Brut (en euros);Retenues €;Impôt (PAS);Net (EUR);Brut (cumul)\n${ROW};27`,
  );
  assert.deepEqual([...readIn(both), both.ignoredColumns], [[PAID], [], ['Brut (cumul)']]);

  const leave = (headings, days) => members(`Nom;Email;Rôle;${headings}\nAnn;a@x.example;Employé;${days}`);
  for (const heading of ['Annual leave (hours)', 'CP (pris)'])
    assert.match(await whyNot(leave(heading, 3)), /may not be a balance in days/);
  assertHas(valuesIn(await leave('CP (pris);CP (solde en jours)', '3;22'))[0], { annual: '22' });
  assertHas(valuesIn(await leave('CP (jours ouvrés)', '22'))[0], { annual: '22' });
});

test("a workbook's number that is shown in another unit is a problem", async () => {
  const formatted = (rows, formats) =>
    sheetOf(rows, (sheet) =>
      Object.entries(formats).forEach(([cell, code]) => (sheet.getCell(cell).numFmt = code)),
    );
  const pay = await formatted([HEADINGS.split(';'), [report.email, 9, 2, 0, 7]], {
    B2: '"$"#,##0.00',
    C2: '#,##0.00\\ [$CHF-100C]',
    D2: '_-* #,##0.00\\ "€"_-;\\-* #,##0.00\\ "€"_-;_-* "-"??\\ "€"_-;_-@_-',
    E2: '[$€-2]\\ #,##0.00',
  });
  assert.deepEqual(problemsIn(await payslips(pay)), ['2 gross', '2 deductions']);
  const rows = [
    ['Name', 'Email', 'Role', 'Annual', 'Sick'],
    ['Ann', 'a@x.example', 'employee', 70, 3],
  ];
  assert.deepEqual(problemsIn(await members(await formatted(rows, { D2: '0" h"', E2: '0" j"' }))), [
    '2 annual',
  ]);
});

test('every currency is known by its code', () => {
  for (const currency of CURRENCIES) assert.equal(unitsOf(currency).amount(`12 ${currency}`), '12');
});

test("a bureau's journal gives the clean file's rows, with its dashes for zero and its totals", async () => {
  const file = [
    'Nom;Email professionnel;Total brut;Charges salariales;PAS;Net à payer;Devise',
    `Roux;${report.email}; 9 € ; 2 € ; -   € ; 7 € ;€`,
    'Total Atelier;;9;2;0;7',
    'Total général;;9;2;0;7',
  ].join('\n');
  assert.deepEqual(readIn(await payslips(file)), [[{ ...PAID, currency: 'EUR' }], []]);
  assert.deepEqual(problemsIn(await payslips(`${HEADINGS};Devise\n${ROW};$`)), ['2 currency']);
  assert.deepEqual(problemsIn(await payslips(`Team;Nom;${HEADINGS}\nTotal Rewards;Roux;;9;2;0;7`)), [
    '2 email',
  ]);
});

test('a decimal comma between commas does not become the next balance', async () => {
  const file = 'name,email,role,annual,sick\nAnn,a@x.example,employee,12,5,\nBo,b@x.example,employee,12,,';
  assert.deepEqual(problemsIn(await members(file)), ['2 row']);
});

test('a name is whole, and said once, however its columns are split', async () => {
  const fileOf = (headings, cells) => `Email;Role;${headings}\na@x.example;employee;${cells}`;
  for (const [headings, cells, name = 'Ann Lee'] of [
    ['First name;Full name', 'Ann;Ann Lee'],
    ['First name;Name', 'Ann;Ann Lee'],
    ['First name;Last name;Full name', 'Ann;Lee;Ann Lee'],
    ['First names;Surname', 'Ann;Lee'],
    ['Name;Surname', 'Ann;Lee'],
    ['Name;Surname', 'Ann Lee;Lee'],
    ['Nom;Prénom', 'Martin;Martin', 'Martin Martin'],
    ['Nom;Prénom', 'Sans;Na', 'Na Sans'],
  ])
    assert.deepEqual(readIn(await members(fileOf(headings, cells))), [
      [{ name, email: 'a@x.example', role: 'employee' }],
      [],
    ]);
  assert.match(await whyNot(members(fileOf('Known as;Surname', 'Ann;Lee'))), /not found: Name/);
  assert.deepEqual(problemsIn(await members(fileOf('Prénom;Nom', '#REF!;Lee'))), ['2 name']);
});

test('a department keeps one spelling, and a dash is neither a department nor a manager', async () => {
  const add = (...rows) =>
    importAs(admin, 'members', ['Nom;Email;Rôle;Service;Responsable', ...rows].join('\n'));
  await add('A;a@d.example;staff;Qualité;-', 'B;b@d.example;staff;qualité;aucun');
  await add('C;c@d.example;staff;QUALITE;N/A', 'D;d@d.example;staff;-;');
  const { items } = await admin.api.get('/members', { q: 'd.example' });
  assert.deepEqual(
    items.map(({ department }) => department),
    ['Qualité', 'Qualité', 'Qualité', ''],
  );
});

test('assets whose serial number is N/A are not taken for each other', async () => {
  await importAs(admin, 'assets', 'Name,Serial\nChair,N/A\nDesk,-');
  const more = 'Name,Serial,Holder\nLamp,n/a,stock\nShelf,-,-\nBin,néant,';
  assertHas(await importAs(admin, 'assets', more), { created: 3, skipped: 0 });
  assertHas(await importAs(admin, 'assets', more), { created: 0, skipped: 3 });
  const { items } = await admin.api.get('/assets');
  assert.deepEqual(
    items.map(({ serial }) => serial),
    ['', '', '', '', ''],
  );
});

test("an inventory's totals are not assets", async () => {
  const preview = await assets(
    'Désignation\nTotal station Leica\nSous-total chantier\nChaise\nTotal : 2 articles',
  );
  assert.deepEqual(valuesIn(preview), [{ name: 'Total station Leica' }, { name: 'Chaise' }]);
});
