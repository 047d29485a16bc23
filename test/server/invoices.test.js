import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem, idsOf, refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { draftInvoice, line, sentInvoice } from '../support/billing.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { rowsIn } from '../support/expenses.js';
import { serverForFile } from '../support/server.js';

setClock('2027-03-01T10:00:00+01:00');
const server = await serverForFile({ mail: false });

test('the least invoice is a numbered draft in the currency of the workspace, with no tax', async () => {
  const { finance } = await createCompany(server);
  const usual = {
    number: 'INV-0001',
    status: 'draft',
    currency: 'EUR',
    taxRate: '0',
    issueDate: '2027-03-01',
  };
  assertHas(await draftInvoice(finance, { total: '1', status: 'paid' }), { ...usual, total: '100.00' });
  assertHas(await draftInvoice(finance, { dueDate: '2026-12-31' }), { issueDate: '2026-12-31' });
});

test('the server works out the total, rounded once to the minor unit', async () => {
  const { finance } = await createCompany(server);
  for (const [lines, taxRate, currency, subtotal, tax, total] of [
    [[line('2', '50')], '0.1', 'EUR', '100.00', '10.00', '110.00'],
    [[line('1', '9.00')], '0.055', 'EUR', '9.00', '0.50', '9.50'],
    [[line('1', '8180')], '0.09975', 'EUR', '8180.00', '815.96', '8995.96'],
    [[line('3', '335')], '0.1', 'JPY', '1005', '101', '1106'],
    [[line('2', '50'), line('1', '-20')], '0.2', 'USD', '80.00', '16.00', '96.00'],
    [times(500, () => line('1', '0.004')), '0', 'EUR', '2.00', '0.00', '2.00'],
  ]) {
    const invoice = await draftInvoice(finance, { lines, taxRate, currency });
    assertHas(invoice, { subtotal, tax, total });
    assertHas((await finance.api.get('/invoices', { q: invoice.number })).items[0], { total });
  }
});

test('a change to a draft gives it a new total and leaves the rest', async () => {
  const { finance } = await createCompany(server);
  const { id } = await draftInvoice(finance, { taxRate: '0.055', notes: 'Thanks' });
  await finance.api.patch(`/invoices/${id}`, { currency: 'jpy' });
  assertHas(await finance.api.get(`/invoices/${id}`), { number: 'INV-0001', notes: 'Thanks', total: '106' });
  assertHas((await finance.api.get('/invoices')).items[0], { currency: 'JPY', total: '106' });
});

test('bad input is refused on its field, in a new invoice and in a change', async () => {
  const { finance } = await createCompany(server);
  const draft = await draftInvoice(finance);
  for (const [fields, field] of [
    [{ lines: [] }, 'lines'],
    [{ lines: times(501, () => line('1', '1')) }, 'lines'],
    [{ lines: [line('1', '-1')] }, 'lines'],
    [{ lines: times(2, () => line('1', '999999999999')) }, 'lines'],
    [{ lines: [line('0.0', '1')] }, 'lines.0.qty'],
    [{ lines: [line('1', '1'), line(2, '1')] }, 'lines.1.qty'],
    [{ lines: [line('1', '1e3')] }, 'lines.0.unitPrice'],
    [{ lines: [line('1000', '1000000000')] }, 'lines.0.unitPrice'],
    [{ lines: [line('1', '1', 'a\0b')] }, 'lines.0.desc'],
    [{ taxRate: '20' }, 'taxRate'],
    [{ taxRate: '0.0000001' }, 'taxRate'],
    [{ currency: 'XXX' }, 'currency'],
    [{ issueDate: '2099-02-01' }, 'dueDate'],
  ]) {
    await refused(draftInvoice(finance, fields), 422, field);
    await refused(finance.api.patch(`/invoices/${draft.id}`, fields), 422, field);
  }
  const { fields } = await refused(draftInvoice(finance, { lines: times(100_000, () => ({})) }), 422);
  assert.deepEqual(fields, { lines: 'An invoice has at most 500 lines.' });
  assert.deepEqual(await finance.api.get(`/invoices/${draft.id}`), draft);
  assert.equal((await draftInvoice(finance)).number, 'INV-0002');
});

test('an invoice is sent, paid and voided in that order only, and once sent it cannot change', async () => {
  const { admin, finance } = await createCompany(server);
  const { id } = await draftInvoice(finance);
  const act = (action, body) => finance.api.post(`/invoices/${id}/${action}`, body);

  await refused(act('pay'), 409, 'invoice_moved');
  await refused(act('send', { to: 'acme@example.com' }), 409, 'invoice_unmailable');
  assert.deepEqual((await act('send')).can, {
    edit: false,
    send: false,
    mail: false,
    pay: true,
    reopen: false,
    void: true,
  });
  await refused(finance.api.patch(`/invoices/${id}`, { client: 'Other' }), 409, 'invoice_not_draft');
  await refused(finance.api.delete(`/invoices/${id}`), 409, 'invoice_not_draft');

  for (const paidDate of ['2001-01-01', '2027-02-28', '2027-03-02'])
    await refused(act('pay', { paidDate }), 422, 'paidDate');
  assertHas(await act('pay'), { status: 'paid', paidDate: '2027-03-01' });
  await refused(act('void'), 409, 'invoice_moved');
  assertHas(await act('reopen'), { status: 'sent', paidDate: null });
  assertHas(await act('void'), { status: 'void', number: 'INV-0001' });
  for (const action of ['send', 'pay', 'reopen', 'void']) await refused(act(action), 409, 'invoice_moved');

  const logged = (await admin.api.get('/audit', { recordId: id })).items.map(({ action }) => action);
  assert.deepEqual(logged.sort(), ['invoice.paid', 'invoice.reopened', 'invoice.sent', 'invoice.voided']);
});

test('what is owed is added up by currency, over sent invoices within the scope', async () => {
  const { admin, finance, manager } = await createCompany(server);
  await draftInvoice(finance);
  for (const action of ['pay', 'void'])
    await finance.api.post(`/invoices/${(await sentInvoice(finance)).id}/${action}`);
  await sentInvoice(finance, { currency: 'CHF' });
  await sentInvoice(finance, { currency: 'JPY', dueDate: '2027-02-01' });
  await sentInvoice(admin, { taxRate: '0.1' });
  const others = await sentInvoice(admin, { dueDate: '2027-02-01' });
  const owed = async () =>
    (await finance.api.get('/invoices/totals')).items.map((each) => Object.values(each).join(' '));

  assert.deepEqual(await owed(), ['EUR 210.00 2 100.00 1', 'CHF 100.00 1 0.00 0', 'JPY 100 1 100 1']);
  await admin.api.put('/permissions/finance/invoices', { scope: 'own' });
  assert.deepEqual(await owed(), ['CHF 100.00 1 0.00 0', 'JPY 100 1 100 1']);
  assert.equal((await finance.api.get('/invoices')).items.length, 5);
  for (const part of ['', '/pdf', '/document'])
    await refused(finance.api.get(`/invoices/${others.id}${part}`), 404);
  await refused(finance.api.post(`/invoices/${others.id}/pay`), 404);
  await refused(manager.api.get('/invoices/totals'), 403);
});

test('a search finds the client, the reference and the number, with or without its zeros', async () => {
  const { finance } = await createCompany(server);
  await draftInvoice(finance);
  const { id } = await draftInvoice(finance, { client: 'Hôtel d’Été', reference: 'PO-77' });
  for (const q of ['hotel ete', 'po-77', 'INV-0002', '2'])
    assert.deepEqual(idsOf(await finance.api.get('/invoices', { q })), [id], q);
});

test('unpaid invoices are listed by due date, the longest overdue first', async () => {
  const { finance } = await createCompany(server);
  const dates = ['2027-04-01', '2027-01-01', '2027-03-01', '2027-02-01'];
  for (const dueDate of dates) await sentInvoice(finance, { dueDate });
  await draftInvoice(finance);
  const listed = async (status) => (await everyItem(finance.api, '/invoices', { status, limit: 1 })).items;
  assert.deepEqual(
    (await listed('sent,overdue')).map(({ dueDate }) => dueDate),
    dates.sort(),
  );
  assert.deepEqual((await listed('draft,overdue')).map(({ status }) => status).sort(), [
    'draft',
    'overdue',
    'overdue',
  ]);
});

for (const [timeZone, dueDate, midnight] of [
  ['Europe/Paris', '2027-03-28', '2027-03-29T00:00:00+02:00'],
  ['America/Toronto', '2027-04-05', '2027-04-06T00:00:00-04:00'],
]) {
  test(`an invoice due today is not overdue until midnight in ${timeZone}`, async () => {
    setClock(Date.parse(midnight) - 1);
    const { finance } = await createCompany(server, { timeZone });
    const { id } = await sentInvoice(finance, { dueDate });
    await draftInvoice(finance, { dueDate });
    const seen = async () => [
      (await finance.api.get(`/invoices/${id}`)).status,
      idsOf(await finance.api.get('/invoices', { status: 'sent' })),
      idsOf(await finance.api.get('/invoices', { status: 'overdue' })),
      (await finance.api.get('/invoices/totals')).items[0].overdue,
    ];
    assert.deepEqual(await seen(), ['sent', [id], [], '0.00']);
    setClock(midnight);
    assert.deepEqual(await seen(), ['overdue', [], [id], '100.00']);
  });
}

test("a month's export has its issued invoices, whose columns add up, and Home counts those overdue", async () => {
  setClock('2027-03-01T10:00:00+01:00');
  const { finance, manager } = await createCompany(server);
  const on = (issueDate, fields) => ({ issueDate, dueDate: issueDate, ...fields });
  await sentInvoice(finance, on('2027-02-01', { client: '=1+1', lines: [line('1', '9')], taxRate: '0.055' }));
  await finance.api.post(`/invoices/${(await sentInvoice(finance, on('2027-02-28'))).id}/void`);
  await draftInvoice(finance, on('2027-02-10'));
  await sentInvoice(finance, on('2027-03-01'));

  const [late, cancelled, ...others] = rowsIn(
    await finance.api.get('/invoices/export', { from: '2027-02-01', locale: 'fr' }),
    ';',
  );
  assertHas(late, {
    Client: "'=1+1",
    'Total HT': '9,00',
    'TVA (%)': '5,5',
    TVA: '0,50',
    'Total TTC': '9,50',
    Statut: 'En retard',
  });
  assertHas(cancelled, {
    Numéro: 'INV-0002',
    'Total TTC': '100,00',
    Statut: 'Annulée',
    'Date d’annulation': '2027-03-01',
  });
  assert.deepEqual(others, []);
  assertHas(await finance.api.get('/home'), { overdueInvoices: 1 });
  assertHas(await manager.api.get('/home'), { overdueInvoices: 0 });
});

test('the export lists a day’s invoices by number', async () => {
  const { finance } = await createCompany(server);
  const numbers = ['F-2', 'F-9', 'F-10', 'F-11', 'F-100'];
  for (const number of numbers.toReversed()) await sentInvoice(finance, { number });
  assert.deepEqual(
    rowsIn(await finance.api.get('/invoices/export')).map((row) => row.Number),
    numbers,
  );
});
