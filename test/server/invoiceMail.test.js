import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runtime } from '../../server/core/runtime.js';
import { refused } from '../support/api.js';
import { assertHas, times } from '../support/assertions.js';
import { draftInvoice, sentInvoice } from '../support/billing.js';
import { createCompany } from '../support/company.js';
import { jobsDone, runJob } from '../support/jobs.js';
import { toldTo } from '../support/notifications.js';
import { pagesOf } from '../support/pdf.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const { admin, finance } = await createCompany(server);

const mail = ({ id }, to, message) => finance.api.post(`/invoices/${id}/send`, { to, message });
const statusesOf = async ({ id }) =>
  (await finance.api.get(`/invoices/${id}`)).mails.map(({ status }) => status);

test('mailing a draft sends it, in its language, with its PDF and the message', async () => {
  await admin.api.patch('/workspace', { sellerName: 'Valmont' });
  const invoice = await draftInvoice(finance, { locale: 'fr', number: 'F-1' });
  assertHas(await mail(invoice, 'acme@example.com', 'À bientôt. %{total}'), { status: 'sent' });

  const { subject, text, replyTo, attachments } = await server.mailbox.next('acme@example.com');
  assert.deepEqual(
    [subject, replyTo, attachments[0].filename],
    ['Facture F-1 – Valmont', finance.email, 'Facture F-1.pdf'],
  );
  assert.match(
    text,
    /F-1 de 100,00\s€, à régler au plus tard le 31 janvier 2099\.\n\nÀ bientôt\. %\{total\}/,
  );
  const [page] = await pagesOf(attachments[0].content);
  assert.match(page.text, /Total TTC \(EUR\) 100,00 €/);
  assert.doesNotMatch(page.text, /brouillon/i);
  await jobsDone(server);
  assert.deepEqual(await statusesOf(invoice), ['sent']);
});

test('a repeated request mails once, and a reminder says that the invoice was due', async () => {
  await admin.api.patch('/workspace', { sellerEmail: 'billing@example.com' });
  const invoice = await sentInvoice(finance, { dueDate: '2025-01-31' });
  await Promise.all(times(4, () => mail(invoice, 'late@example.com')));
  await jobsDone(server);
  const { text, replyTo } = await server.mailbox.next('late@example.com');
  assert.match(text, /which was due on 31 January 2025/);
  assert.deepEqual([replyTo, server.mailbox.unread], ['billing@example.com', []]);
});

test('text that was typed adds no recipient', async () => {
  const invoice = await draftInvoice(finance, { number: 'A\r\nBcc: spy@example.com' });
  await refused(mail(invoice, 'one@example.com, spy@example.com'), 422, 'to');
  await mail(invoice, 'one@example.com');
  assert.deepEqual((await server.mailbox.next('one@example.com')).to, ['one@example.com']);
});

test('an address that the mail server refuses is reported, and no longer offered', async (t) => {
  t.mock.method(runtime.mailer, 'send', () =>
    Promise.reject(Object.assign(new Error('No such user'), { responseCode: 550 })),
  );
  const invoice = await mail(await draftInvoice(finance), 'nobody@example.com');
  await jobsDone(server);
  assert.deepEqual(await statusesOf(invoice), ['failed']);
  assert.deepEqual(await toldTo(finance), [`Invoice ${invoice.number} was not mailed`]);
  assertHas(await finance.api.get(`/invoices/${invoice.id}`), { mailTo: null });
  assertHas(await draftInvoice(finance, { clientEmail: 'nobody@example.com' }), { mailTo: null });
  assertHas(await draftInvoice(finance, { clientEmail: 'new@example.com' }), { mailTo: 'new@example.com' });
});

test('a message needs an address', async () => {
  await refused(mail(await draftInvoice(finance), undefined, 'Hello'), 422, 'to');
});

test('a mail waits out an outage, unless its invoice is voided meanwhile', async (t) => {
  const { mock } = t.mock.method(runtime.mailer, 'send', () => Promise.reject(new Error('Timeout')));
  const kept = await mail(await draftInvoice(finance), 'kept@example.com');
  const voided = await mail(await draftInvoice(finance), 'voided@example.com');
  await until(() => new Set(mock.calls.map((call) => call.arguments[0].to)).size === 2);
  assert.deepEqual(await statusesOf(kept), ['queued']);
  await finance.api.post(`/invoices/${voided.id}/void`);
  await runJob('mailInvoice', voided.mails[0]);
  assert.deepEqual(await statusesOf(voided), ['failed']);
  await refused(mail(voided, 'voided@example.com'), 409, 'invoice_moved');
  mock.restore();
  assert.equal((await server.mailbox.next('kept@example.com')).attachments.length, 1);
});
