import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { EVERY_MARK, publish } from '../support/knowledge.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const holds = async ({ page }, text) =>
  (await page.evaluate(() => JSON.stringify(localStorage))).includes(text);

test('an article is written with its preview, and an edit never silently replaces a colleague’s', async (t) => {
  const { admin, hire } = await createCompany(server);
  const colleague = await hire({ name: 'Bea Blanc', role: 'admin' });
  const app = await openAppAs(t, server, admin);
  await app.open('articles');
  await app.tap('New article');
  await app.fill({ Title: 'Travel policy', Category: 'Policies', Text: `${EVERY_MARK}\n\nEnjoy ` });
  await app.tap('Bold');
  await app.page.keyboard.type('it');
  assert.match(await app.field('Text').inputValue(), /Enjoy \*\*it\*\*$/);
  await app.choose('Preview');
  await app.page.getByRole('heading', { name: 'Before you go' }).waitFor();
  await app.tap('Publish');
  await app.sees(/^Updated by Alice Aubert/);
  await app.sees(/Ada \(ada@example.com\)[^]*<img src=/);
  assert.equal(await app.page.getByRole('cell').count(), 4);

  const [{ id }] = (await admin.api.get('/articles')).items;
  await app.tap('Edit the article');
  await app.fill({ Text: 'Mine' });
  await colleague.api.patch(`/articles/${id}`, { body: 'Theirs' });
  await app.sees(/^Bea Blanc has changed the text/);
  app.expectRefusal(409);
  await app.tap('Save');
  await app.sees('Someone else has changed this text since you began.');
  await app.tap('Read theirs');
  await app.sees('Theirs');
  await app.tap('Edit the article');
  await app.tap('Keep mine');
  await app.tap('Save');
  await app.sees('Article saved');
  assert.equal((await admin.api.get(`/articles/${id}`)).body, 'Mine');
});

test('articles are found as one types, and those never opened are read and searched with no network', async (t) => {
  const { admin, report } = await createCompany(server);
  const summer = await publish(admin, "Congés d'été", 'L’atelier ferme en juillet.', 'RH');
  const old = await publish(admin, 'Old rules', 'Smoking is allowed.');
  const app = await openAppAs(t, server, report);
  await until(() => holds(app, 'Smoking'));
  await admin.api.patch(`/articles/${summer.id}`, { body: 'L’atelier ferme en **août**.' });
  await admin.api.delete(`/articles/${old.id}`);
  await publish(admin, 'Fire drill', 'Meet in the yard.');
  await until(async () => (await holds(app, 'yard')) && !(await holds(app, 'Smoking')));

  await app.open('articles');
  await app.sees('Fire drill');
  await app.fill({ 'Search the articles': 'conges' });
  await app.sees('Congés');
  await app.stopsSeeing('Fire drill');

  await app.cutOff();
  await app.open('articles');
  await app.fill({ 'Search the articles': 'aout' });
  await app.sees('août');
  await app.tap(/^Congés d'été/);
  await app.sees(/^Updated by Alice Aubert/);
  await app.sees('L’atelier ferme en août.');
});
