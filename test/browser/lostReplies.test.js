import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas } from '../support/assertions.js';
import { publishPayslip } from '../support/billing.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { pdfOf } from '../support/documents.js';
import { serverForFile } from '../support/server.js';

const server = await serverForFile({ mail: false });
const { admin, report } = await createCompany(server);

async function openAt(t, path) {
  const app = await openAppAs(t, server, admin, { serviceWorkers: 'block' });
  app.expectProblem(/net::ERR_FAILED/);
  await app.open(path);
  return app;
}

async function tapUnanswered({ page, tap, sees }, button, path) {
  await page.route(
    ({ pathname, search }) => pathname + search === path,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await Promise.all([page.waitForEvent('requestfailed'), tap(button)]);
  await sees(/^The server cannot be reached/);
}

test('an invoice that is changed after a lost reply is still one invoice, and the next is another', async (t) => {
  const app = await openAt(t, 'invoices/new');
  await app.fill({ Client: 'Acme', Description: 'Lamp', 'Unit price': '50' });
  await tapUnanswered(app, 'Save the draft', '/invoices');
  await app.page.reload();
  for (const price of ['60', '70']) {
    await app.fill({ Client: 'Acme', Description: 'Lamp', 'Unit price': price });
    await app.tap('Save the draft');
    await app.sees('Mark as sent');
    await app.open('invoices/new');
  }
  const { items } = await admin.api.get('/invoices');
  assert.deepEqual(
    items.map(({ number, total }) => `${number} ${total}`),
    ['INV-0002 70.00', 'INV-0001 60.00'],
  );
});

test('a project that is renamed after a lost reply is still one project', async (t) => {
  const app = await openAt(t, 'projects/new');
  await app.fill({ Name: 'Shop' });
  await tapUnanswered(app, 'Create project', '/projects');
  await app.fill({ Name: 'Showroom' });
  await Promise.all([
    app.page.waitForResponse((reply) => reply.request().method() === 'PATCH'),
    app.tap('Create project'),
  ]);
  assert.deepEqual(
    (await admin.api.get('/projects')).items.map(({ name }) => name),
    ['Showroom'],
  );
});

test('replacing a payslip with a PDF can be repeated after a lost reply', async (t) => {
  const { id } = await publishPayslip(admin, report);
  const app = await openAt(t, `payslips/published/2027-01/${report.id}`);
  await app.fill({ 'Gross pay': '5000', Deductions: '1000', Tax: '0', 'Net pay': '4000' });
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Choose a PDF')]);
  await chooser.setFiles({ name: 'New.pdf', mimeType: 'application/pdf', buffer: await pdfOf() });
  await tapUnanswered(app, 'Replace', `/payslips/${id}`);
  await app.tap('Replace');
  await app.sees('Published for Hélène Roux');
  assertHas((await report.api.get(`/payslips/${id}`)).attachment, { name: 'New.pdf' });
});
