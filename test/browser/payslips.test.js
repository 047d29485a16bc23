import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { PAY, publishPayslip, uploadPdf } from '../support/billing.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { pdfOf } from '../support/documents.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile({ mail: false });

const storedText = ({ page }) => page.evaluate(() => JSON.stringify(localStorage));

const filesIn = ({ page }, database) =>
  page.evaluate(async (name) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some((each) => each.name === name)) return 0;
    return resultOf((await resultOf(indexedDB.open(name))).transaction('files').objectStore('files').count());
  }, database);

test('a payslip is published, read by its owner, replaced and withdrawn', async (t) => {
  const { admin, report } = await createCompany(server);
  const [publisher, owner] = [await openAppAs(t, server, admin), await openAppAs(t, server, report)];
  await publisher.open('payslips/published?period=2027-01');
  await publisher.tap('New payslip');
  await publisher.tap('Member');
  await publisher.choose(/Hélène Roux/, 'checkbox');
  await publisher.fill({
    'Gross pay': '4 817,53',
    Deductions: PAY.deductions,
    Tax: PAY.tax,
    'Net pay': '3000',
  });
  const choosing = publisher.page.waitForEvent('filechooser');
  await publisher.tap('Choose a PDF');
  await (await choosing).setFiles({ name: 'Pay.pdf', mimeType: 'application/pdf', buffer: await pdfOf() });
  await publisher.tap('Publish');
  await publisher.sees('Net pay must be gross pay less deductions and tax.');
  await publisher.fill({ 'Net pay': PAY.net });
  await publisher.tap('Publish');
  await publisher.sees('Published for Hélène Roux');
  await until(async () => !(await storedText(publisher)).includes(PAY.net));
  assert.equal(await filesIn(publisher, 'cadran-uploads'), 0);

  await owner.choose(/1 unread/, 'button');
  await owner.text('Your payslip is ready').first().click();
  for (const figure of ['€4,817.53', '-€1,059.86', '-€391.24', '€3,366.43']) await owner.sees(figure);
  await owner.tap('Open the PDF');
  await owner.page.frameLocator('iframe').getByText('Leaf 1').waitFor();
  await until(() => filesIn(owner, 'cadran-kept'));
  await owner.open('payslips');

  await publisher.choose(/^Hélène Roux/, 'button');
  await publisher.tap('Replace');
  await publisher.fill({ 'Gross pay': '5000', Deductions: '1000', Tax: '0', 'Net pay': '4000' });
  await publisher.tap('Replace');
  await owner.sees('€4,000.00');
  await until(async () => (await filesIn(owner, 'cadran-kept')) === 0);

  await publisher.choose(/^Hélène Roux/, 'button');
  await publisher.tap('Withdraw');
  await publisher.sees(/will be deleted/);
  await publisher.tap('Withdraw');
  await publisher.sees('Nothing published for this month');
  await owner.sees('No payslips yet');
});

test('payslips that were never opened can be read offline, and leave with their owner', async (t) => {
  const { admin, report } = await createCompany(server);
  await publishPayslip(admin, report);
  const app = await openAppAs(t, server, report);
  await publishPayslip(admin, report, { period: '2027-02', attachmentId: (await uploadPdf(admin)).id });
  await until(
    async () =>
      (await filesIn(app, 'cadran-kept')) && (await storedText(app)).includes('period\\":\\"2027-02'),
  );

  await app.cutOff();
  await app.open('payslips');
  await app.sees('January 2027');
  await app.choose(/^February 2027/, 'button');
  await app.sees('-€391.24');
  await app.sees('€6,732.86');
  const downloading = app.page.waitForEvent('download');
  await app.tap('Open the PDF');
  assert.match(await readFile(await (await downloading).path(), 'utf8'), /^%PDF.*Pay\.pdf/s);

  app.reconnect();
  await app.open('settings');
  await app.tap('Sign out');
  await until(
    async () => (await filesIn(app, 'cadran-kept')) === 0 && !(await storedText(app)).includes(PAY.net),
  );
});

test("whoever still lacks a payslip is a tap away from one, and another month's draft stays there", async (t) => {
  const app = await openAppAs(t, server, (await createCompany(server)).admin);
  await app.open('payslips/new?period=2027-04');
  await app.fill({ 'Gross pay': '1234' });
  await app.open('payslips/new?period=2027-05');
  assert.equal(await app.field('Gross pay').inputValue(), '');

  await app.open('payslips/published?period=2027-05');
  await app.choose('Still to publish');
  await app.choose(/^Hélène Roux/, 'button');
  await app.fill({ 'Gross pay': '10', Deductions: '0', Tax: '0', 'Net pay': '10' });
  await app.tap('Publish');
  await app.sees('Marc Morel');
  await app.stopsSeeing('Hélène Roux');
  await app.choose('Published');
  await app.sees('Hélène Roux');
});
