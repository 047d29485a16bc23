import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient, idsOf, refused } from '../support/api.js';
import { outcomesOf, times } from '../support/assertions.js';
import { draftInvoice, line, sentInvoice } from '../support/billing.js';
import { createCompany } from '../support/company.js';
import { spawnServer } from '../support/process.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ mail: false });
const second = await spawnServer(server.env);
after(() => second.stop().finally(server.stop));

const onBoth = (member) => [member, { api: apiClient(second, { tokens: member.api.tokens }) }];
const numberOf = async (member, number) => (await draftInvoice(member, { number })).number;

test('invoices created together through two servers get each number once, with no gap', async () => {
  const callers = onBoth((await createCompany(server)).finance);
  const numbers = await Promise.all(times(40, (n) => numberOf(callers[n % 2])));
  assert.deepEqual(
    numbers.sort(),
    times(40, (n) => `INV-${String(n + 1).padStart(4, '0')}`),
  );
});

test('a number that is being typed never makes an unnumbered invoice fail', async () => {
  const [here, there] = onBoth((await createCompany(server)).finance);
  const typed = Promise.allSettled(times(9, (n) => numberOf(there, `INV-000${n + 1}`)));
  const given = await Promise.all(times(9, () => numberOf(here)));
  const numbers = [...given, ...(await typed).flatMap(({ value }) => value ?? [])];
  assert.equal(new Set(numbers).size, numbers.length);
});

test('a typed number is used once in a workspace, whatever its letter case', async () => {
  const [{ finance }, rival] = [await createCompany(server), await createCompany(server)];
  const tries = times(6, (n) => numberOf(onBoth(finance)[n % 2], n < 3 ? 'A-7' : ' a-7 '));
  assert.deepEqual(await outcomesOf(tries), { ok: 1, invoice_number_taken: 5 });
  const { id } = await draftInvoice(finance);
  await refused(finance.api.patch(`/invoices/${id}`, { number: 'A-7' }), 409, 'number');
  assert.equal(await numberOf(rival.finance, 'A-7'), 'A-7');
});

test('the sequence goes on from a typed number with its prefix, and each prefix has its own', async () => {
  const { admin } = await createCompany(server);
  await numberOf(admin, 'CREDIT-50000');
  await numberOf(admin, 'inv-9999');
  assert.deepEqual([await numberOf(admin), await numberOf(admin)], ['INV-10000', 'INV-10001']);
  await refused(admin.api.patch('/workspace', { invoicePrefix: 'F2028' }), 422, 'invoicePrefix');
  await admin.api.patch('/workspace', { invoicePrefix: 'F2028/' });
  assert.deepEqual([await numberOf(admin), await numberOf(admin)], ['F2028/0001', 'F2028/0002']);
});

test('deleting the latest draft leaves no gap, and a void invoice keeps its number', async () => {
  const { finance } = await createCompany(server);
  await finance.api.delete(`/invoices/${(await draftInvoice(finance)).id}`);
  await finance.api.post(`/invoices/${(await draftInvoice(finance)).id}/void`);
  assert.equal(await numberOf(finance), 'INV-0002');
});

test('of a payment and a voiding that arrive together, one wins', async () => {
  const callers = onBoth((await createCompany(server)).finance);
  const { id } = await sentInvoice(callers[0]);
  const moves = times(8, (n) => callers[n % 2].api.post(`/invoices/${id}/${n % 2 ? 'pay' : 'void'}`));
  assert.deepEqual(await outcomesOf(moves), { ok: 1, invoice_moved: 7 });
});

test('voiding a mistyped number, and those that followed it, brings the sequence back', async () => {
  const { finance } = await createCompany(server);
  await numberOf(finance);
  const astray = [await sentInvoice(finance, { number: 'INV-0003' }), await draftInvoice(finance)];
  for (const { id } of astray) await finance.api.post(`/invoices/${id}/void`);
  assert.deepEqual([await numberOf(finance), await numberOf(finance)], ['INV-0002', 'INV-0005']);
});

test('invoices are found by their whole number or client, whatever the letter case', async () => {
  const { finance } = await createCompany(server);
  const { id } = await draftInvoice(finance, { client: "L'Atelier $1" });
  await draftInvoice(finance, { client: "L'Atelier $1 Bis" });
  for (const query of [{ number: 'inv-0001' }, { client: "l'atelier $1" }])
    assert.deepEqual(idsOf(await finance.api.get('/invoices', query)), [id]);
});

test('of saves from one revision one wins and may be repeated, and a stale draft is not sent', async () => {
  const callers = onBoth((await createCompany(server)).finance);
  const [{ api }] = callers;
  const { id, revision } = await draftInvoice(callers[0]);
  const saves = times(6, (n) =>
    callers[n % 2].api.patch(`/invoices/${id}`, { revision, lines: [line('1', `${n}`)] }),
  );
  assert.deepEqual(await outcomesOf(saves), { ok: 1, invoice_changed: 5 });
  const saved = await api.get(`/invoices/${id}`);
  assert.deepEqual(await api.patch(`/invoices/${id}`, { revision, lines: saved.lines }), saved);
  await refused(api.post(`/invoices/${id}/send`, { revision }), 409, 'invoice_changed');
  assert.equal((await api.post(`/invoices/${id}/send`, { revision: saved.revision })).status, 'sent');
});
