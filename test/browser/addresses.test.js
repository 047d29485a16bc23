import { test } from 'node:test';
import { draftInvoice } from '../support/billing.js';
import { openApp } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const { admin, finance } = await createCompany(server);
const invoice = await draftInvoice(finance);
const asset = await admin.api.post('/assets', { name: 'Franking machine', assignedTo: finance.id });

test('in a browser', async (t) => {
  const app = await openApp(t, server, { serviceWorkers: 'block' });
  const { page } = app;
  const isAt = (path) => page.waitForURL(({ pathname, search }) => pathname + search === `/app${path}`);

  async function climbs(...paths) {
    for (const path of paths) {
      await app.tap('Back');
      await isAt(path);
    }
  }

  await t.test('a link is followed after signing in, and Back climbs through its parents', async () => {
    await app.open(`invoices/${invoice.id}/edit`);
    await app.enterWorkspace(finance.credentials.workspace);
    await app.typePassword(finance.credentials);
    await isAt(`/invoices/${invoice.id}/edit`);
    await climbs(`/invoices/${invoice.id}`, '/invoices', '/more');
  });

  await t.test('Back and Forward go on working after a reload, and name the tab', async () => {
    await app.tap('Invoices');
    await app.tap(/Acme/);
    await isAt(`/invoices/${invoice.id}`);
    await page.reload();
    await app.sees('Brass lamp');
    await page.goBack();
    await until(async () => (await page.title()) === 'Invoices · Cadran');
    await page.goForward();
    await app.sees('Brass lamp');
    await climbs('/invoices');
  });

  await t.test('Back never climbs to a screen that the role lacks', async () => {
    await app.open(`equipment/${asset.id}`);
    await climbs('/equipment/mine');
    await app.open('members/new');
    await app.sees('Your role does not include this screen.');
    await app.tap('Back');
    await app.sees('Hello, Fanny');
  });

  await t.test('a search outlasts a reload', async () => {
    await app.open('search');
    await app.fill({ 'Search everything': 'oudin' });
    await isAt('/search?q=oudin');
    await page.reload();
    await app.sees('Omar Oudin');
  });

  await t.test('an address that leads nowhere says so, however it is mistyped', async () => {
    for (const path of ['nowhere', 'tasks.', 'tasks/%E0%A4%A']) {
      await app.open(path);
      await app.sees('Nothing at this address');
      await isAt(`/${path}`);
    }
    await app.tap('Go to Home');
    await app.sees('Hello, Fanny');
  });

  await t.test('a script that does not come leaves a way to try again', async () => {
    app.expectProblem(/net::ERR_FAILED|Loading module/);
    const html = await (await fetch(`${server.url}/app/`)).text();
    const adapters = ({ pathname }) => pathname.includes('/index-') && !html.includes(pathname);
    for (const [scripts, role] of [
      ['**/screens-*.js', 'button'],
      [adapters, 'link'],
    ]) {
      await page.route(scripts, (route) => route.abort());
      await app.open('invoices');
      // The page's own notice holds back for a few seconds.
      await page.evaluate(() => document.getElementById('stalled')?.getAnimations()[0]?.finish());
      const retry = page.getByRole(role, { name: 'Try again' });
      await retry.waitFor();
      await page.unroute(scripts);
      await retry.click();
      await app.sees('Acme');
    }
  });
});
