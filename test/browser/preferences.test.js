import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isEnglish } from '../screens/checks.js';
import { wordsIn } from '../screens/inPage.js';
import { openApp, openAppAs } from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const { admin, report } = await createCompany(server);

async function wordsOn({ page, open }, address) {
  await open(address);
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  return page.locator('body').evaluate(wordsIn);
}

// test/screens reads all the other screens in French.
test('acceptance 10: switching to French changes every label', async (t) => {
  const app = await openAppAs(t, server, admin);
  assert.ok((await wordsOn(app, 'settings')).some(isEnglish));
  await app.choose('Français');
  await app.sees('Réglages');
  assert.deepEqual((await app.page.locator('body').evaluate(wordsIn)).filter(isEnglish), []);

  await until(async () => (await admin.api.get('/me')).locale === 'fr');
  for (const address of ['', 'tasks', 'chat', 'more'])
    assert.deepEqual((await wordsOn(app, address)).filter(isEnglish), [], address);
});

test('a French device is spoken to in French before signing in, by the server too', async (t) => {
  const app = await openApp(t, server, { locale: 'fr-CA' });
  app.expectRefusal(404);
  await app.open();
  await app.tap('Continuer');
  await app.sees('Ce champ est obligatoire.');
  await app.fill({ 'Nom de l’espace de travail': 'Nulle part' });
  await app.tap('Continuer');
  await app.sees('Espace de travail introuvable');
  assert.equal(await app.page.locator('html').getAttribute('lang'), 'fr');
});

test('the theme follows the system until one is chosen, which is then remembered', async (t) => {
  const app = await openAppAs(t, server, report, { colorScheme: 'dark' });
  const ink = () => app.text('Theme').evaluate((element) => getComputedStyle(element).color);
  await app.open('settings');
  assert.equal(await ink(), 'rgb(232, 232, 232)');
  await app.choose('Light');
  await app.page.reload();
  assert.equal(await ink(), 'rgb(26, 26, 26)');
});

test('an address with a mangled value still opens its screen', async (t) => {
  const app = await openAppAs(t, server, report);
  assert.ok((await wordsOn(app, 'attendance?date=2027-13-45')).includes('This week'));
});

test('these tests notice a console error, and a request to another host', async (t) => {
  const app = await openApp(t, server);
  await app.page.goto(`${server.url}/health`);
  await app.page.evaluate('console.error("On purpose")');
  await until(() => app.unexpected().includes('On purpose'));
  assert.ok(app.unexpected().includes(`Asked for ${server.url}/health`));
  app.expectProblem(/./);
});
