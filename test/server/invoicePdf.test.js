import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/api.js';
import { times } from '../support/assertions.js';
import { draftInvoice, line, sentInvoice } from '../support/billing.js';
import { createCompany } from '../support/company.js';
import { pagesOf } from '../support/pdf.js';
import { serverForFile } from '../support/server.js';
import { download } from '../support/uploads.js';

const server = await serverForFile({ mail: false });

async function printed({ api }, { id }, query = '') {
  const authorization = `Bearer ${api.tokens.accessToken}`;
  const { headers, bytes } = await download(server, `/invoices/${id}/pdf${query}`, { authorization });
  assert.equal(headers.get('content-type'), 'application/pdf');
  return pagesOf(bytes);
}

const assertSays = ({ text }, phrases) =>
  assert.deepEqual(
    phrases.filter((phrase) => !text.includes(phrase)),
    [],
    text,
  );

function assertTidy(pages) {
  const overlap = (a, b) =>
    a.left < b.right - 1 && b.left < a.right - 1 && a.bottom < b.top && b.bottom < a.top;
  for (const { boxes } of pages) {
    assert.deepEqual(
      boxes.filter(({ left, right, bottom }) => left < 45 || right > 550 || bottom < 25),
      [],
    );
    assert.deepEqual(
      boxes.filter((box) => boxes.some((other) => other !== box && overlap(box, other))),
      [],
    );
  }
}

test('the PDF gives the seller, the client, the lines and the totals, in either language', async () => {
  const { admin } = await createCompany(server);
  await admin.api.patch('/workspace', {
    sellerName: 'Valmont SAS',
    sellerAddress: '14 rue Haute\nLyon',
    sellerPayment: 'IBAN FR76',
  });
  const invoice = await sentInvoice(admin, {
    lines: [line('1', '8180')],
    taxRate: '0.09975',
    dueDate: '2099-03-01',
    reference: 'PO-7',
  });
  const common = ['Valmont SAS 14 rue Haute Lyon', 'Acme', 'PO-7', 'IBAN FR76', '1 / 1'];

  const [english] = await printed(admin, invoice);
  assertSays(english, [
    ...common,
    'Invoice INV-0001',
    '1 March 2099',
    'Brass lamp 1 €8,180.00',
    'Tax (9.975%) €815.96',
    '€8,995.96',
  ]);
  const [french] = await printed(admin, invoice, '?locale=fr');
  assertSays(french, [
    ...common,
    'Facture INV-0001',
    '1er mars 2099',
    'TVA (9,975 %) 815,96 €',
    '8 995,96 €',
  ]);
});

test('Latin, Greek and Cyrillic names and currency signs come out as they were typed', async () => {
  const { admin } = await createCompany(server);
  const names = [
    'Łódź Światło',
    'Nguyễn Đức',
    'Şahin Ğüneş',
    'Ξενοδοχείο Αθηνά',
    'Північне сяйво',
    'Қазақ Әлемі',
  ];
  const lines = names.map((name) => line('1', '1', `For ${name.normalize('NFD')}`));
  const [page] = await printed(
    admin,
    await draftInvoice(admin, { client: names.join(' '), lines, currency: 'INR' }),
  );
  assertSays(page, [names.join(' '), ...names.map((name) => `For ${name}`), '₹6.00', 'DRAFT']);
});

test('symbols are drawn in their place, on any part of the page', async () => {
  const { admin } = await createCompany(server);
  const desc = 'Paris → Lyon ≥ 2 ≈ 3 ✓';
  await admin.api.patch('/workspace', { sellerName: '★ Valmont ★' });
  const lines = [line('1', '1', `${desc}\ufe0f`), line('1', '1', `${desc} `.repeat(20))];
  const pages = await printed(
    admin,
    await draftInvoice(admin, { number: 'A → 1', lines, notes: '☐ One\n☐\n\n☐ Two' }),
  );
  assertSays(pages[0], [`${desc} 1 €1.00`, 'Invoice A → 1 DRAFT', '★ Valmont ★']);
  const [first, ...others] = pages[0].boxes.filter(({ str }) => str.startsWith('☐'));
  assert.deepEqual(
    others.map(({ left, bottom }) => [left, Math.round(first.bottom - bottom)]),
    [
      [50, 13],
      [50, 39],
    ],
  );
  assertTidy(pages);
});

test('a character that cannot be drawn is refused on its field, by name', async () => {
  const { admin } = await createCompany(server, { name: '東京 Lamps' });
  const { fields } = await refused(
    draftInvoice(admin, {
      client: 'שלום',
      notes: 'مرحبا',
      lines: [line('1', '1'), line('1', '1', 'To 東京')],
    }),
    422,
  );
  assert.deepEqual(Object.keys(fields), ['client', 'notes', 'lines.1.desc']);
  assert.match(fields['lines.1.desc'], /“東” in line 2/);
  const { id } = await draftInvoice(admin);
  await refused(admin.api.patch(`/invoices/${id}`, { clientAddress: '東京' }), 422, 'clientAddress');
  await refused(admin.api.patch('/workspace', { sellerTerms: '東京' }), 422, 'sellerTerms');
  await refused(admin.api.post(`/invoices/${id}/send`), 422, 'sellerName');
});

test('500 lines run over numbered pages, each under the headings', async () => {
  const { admin } = await createCompany(server);
  const lines = times(500, (n) => line('1', '2', `Lamp ${n};`));
  const pages = await printed(admin, await draftInvoice(admin, { lines }));
  pages.forEach((page, index) =>
    assertSays(page, ['Description Qty', 'Lamp', 'INV-0001', `${index + 1} / ${pages.length}`]),
  );
  assert.deepEqual(
    pages.flatMap(({ text }) => text.match(/Lamp \d+;/g)),
    lines.map(({ desc }) => desc),
  );
  assertSays(pages.at(-1), ['Total (EUR) €1,000.00']);
  assertTidy(pages);
});

test('the longest texts and figures neither overlap nor leave the page', async () => {
  const { admin } = await createCompany(server);
  const [code, name, tall] = ['W'.repeat(40), 'W'.repeat(255), 'x\n'.repeat(120)];
  await admin.api.patch('/workspace', {
    ...{ sellerName: name, sellerAddress: name, sellerEmail: `${name.slice(5)}@a.fr` },
    ...{ sellerPhone: code, sellerTaxId: code, sellerTerms: tall },
  });
  const invoice = await draftInvoice(admin, {
    ...{ number: code, reference: code, client: tall, clientAddress: tall, currency: 'KWD', locale: 'fr' },
    lines: [line('999999999999.999999', '-0.9', name), line('1', '999999999999.999999', tall)],
  });
  assertTidy(await printed(admin, invoice));
});

test('a sent invoice keeps the details that the seller had, and a draft follows them', async () => {
  const { admin } = await createCompany(server);
  await admin.api.patch('/workspace', { sellerAddress: 'Old Street' });
  const [sent, draft] = [await sentInvoice(admin), await draftInvoice(admin)];
  await admin.api.patch('/workspace', { sellerAddress: 'New Street' });
  await admin.api.post(`/invoices/${sent.id}/pay`);
  assertSays((await printed(admin, sent))[0], ['Old Street', 'PAID']);
  assertSays((await printed(admin, draft))[0], ['New Street']);
  assert.doesNotMatch(JSON.stringify(await admin.api.get('/home')), /Street/);
});

test("the viewer's copy is drawn again only when the invoice changes, and is seen only with it", async () => {
  const { admin, finance } = await createCompany(server);
  const { id } = await draftInvoice(finance, { number: '2027/1' });
  const open = () => finance.api.get(`/invoices/${id}/document`);
  const [first, again] = await Promise.all([open(), open()]);
  assert.deepEqual([again.id, (await open()).id, first.name], [first.id, first.id, 'Invoice 2027_1.pdf']);

  const french = await admin.api.get(`/invoices/${id}/document`, { locale: 'fr' });
  assert.deepEqual([french.name, (await download(server, first.url)).status], ['Facture 2027_1.pdf', 200]);

  await finance.api.patch(`/invoices/${id}`, { client: 'Bolt' });
  const { url } = await open();
  assertSays((await pagesOf((await download(server, url)).bytes))[0], ['Bolt']);
  assert.equal((await download(server, first.url)).status, 404);
  await admin.api.put('/permissions/finance/invoices', { scope: 'none' });
  assert.equal((await download(server, url)).status, 404);
});
