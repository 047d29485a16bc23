import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@cadran/common/limits.js';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const company = await createCompany(server);
for (const name of ['Anouk Abel', 'Zoltan Zidi']) await company.hire({ name });

async function searchForAnouk(t) {
  const app = await openAppAs(t, server, company.admin, { serviceWorkers: 'block' });
  await app.open('members');
  await app.sees('Zoltan Zidi');
  const field = app.page.getByRole('searchbox');
  await field.fill('anouk');
  await app.stopsSeeing('Zoltan Zidi');
  await app.sees('Anouk Abel');
  return { app, field };
}

test('a new search never shows the matches of the one before, as it waits or is tried again', async (t) => {
  const { app, field } = await searchForAnouk(t);
  const isTheSearch = (url) => url.searchParams.get('q') === 'zoltan';
  const json = { error: { code: 'internal', message: 'Something went wrong.' } };
  app.expectRefusal(500);
  const asked = [];
  await app.page.route(isTheSearch, (route) => asked.push(route));
  await field.fill('zoltan');
  await app.stopsSeeing('Anouk Abel');
  await (await until(() => asked[0])).fulfill({ status: 500, json });

  await app.page.route(isTheSearch, () => null);
  await app.tap('Try again');
  await app.page.getByRole('progressbar').or(app.text('Anouk Abel')).waitFor();
  assert.equal(await app.text('Anouk Abel').count(), 0);
});

test('after clearing a search, typing starts the next', async (t) => {
  const { app, field } = await searchForAnouk(t);
  await app.tap('Clear');
  await app.page.keyboard.type('zoltan');
  assert.equal(await field.inputValue(), 'zoltan');
});

test('a list whose end is reached while it is being fetched again still gets its next page', async (t) => {
  const { admin } = await createCompany(server);
  const add = (name) => admin.api.post('/members', { name, email: `${name}@long.example`, role: 'employee' });
  for (let number = 100; number < 100 + LIMITS.page; number += 1) await add(`Zed${number}`);
  const app = await openAppAs(t, server, admin, { serviceWorkers: 'block' });
  await app.open('members');
  await app.sees('Zed100');

  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  const isTheList = (url) => url.pathname === '/members';
  await app.page.route(isTheList, (route) => held.then(() => route.continue()));
  await Promise.all([app.page.waitForRequest((request) => isTheList(new URL(request.url()))), add('Zed999')]);

  const lastShown = (await admin.api.get('/members')).items.at(-1).name;
  const scrollTo = (name) =>
    until(async () => {
      await app.page.mouse.wheel(0, 2000);
      const box = (await app.text(name).count()) > 0 && (await app.text(name).boundingBox());
      return box && box.y < app.page.viewportSize().height;
    });
  await app.page.mouse.move(200, 500);
  await scrollTo(lastShown);
  await app.page.mouse.wheel(0, 2000);
  await app.page.waitForTimeout(500);
  answer();
  await scrollTo('Zed999');
});

test('a saved list says that it may be out of date while the server fails', async (t) => {
  const app = await openAppAs(t, server, company.admin, { serviceWorkers: 'block' });
  await app.open('members');
  await until(() => app.page.evaluate(() => JSON.stringify(localStorage).includes('Zoltan Zidi')));
  const json = { error: { code: 'internal', message: 'Something went wrong.' } };
  app.expectRefusal(500);
  await app.page.route(
    (url) => url.pathname === '/members',
    (route) => route.fulfill({ status: 500, json }),
  );
  await app.page.reload();
  await app.sees('Server problem. This may be out of date.');
  await app.sees('Anouk Abel');
});
