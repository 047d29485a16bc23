import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogues } from '../../src/i18n/index.js';
import { openApp, openAppAs } from '../support/browser.js';
import { serverForFile } from '../support/server.js';
import { createShowcase } from '../support/showcase.js';
import { until } from '../support/until.js';

const server = await serverForFile();
const { admin, report, screens } = await createShowcase(server);

const RAW = /\[missing|undefined|NaN|\bnull\b|\d{4}-\d\d-\d\d|[0-9a-f]{8}-[0-9a-f]{4}|\b[a-z]+_[a-z]+\b/;
const ENGLISH_DATE = /\b(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day\b|\b(Tue|Wed|Thu|Fri|Sat|Sun)\b/;

const leavesOf = (tree) => (typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(leavesOf));
const [english, french] = ['en', 'fr'].map((language) =>
  catalogues.flatMap((each) => leavesOf(each[language])),
);
const isEnglish = (line) => (english.includes(line) && !french.includes(line)) || ENGLISH_DATE.test(line);

/** All that a screen shows or reads out, once it has loaded. */
async function wordsOn({ page, open }, address) {
  await open(address);
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  return page.evaluate(() => [
    document.title,
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
  ]);
}

test('acceptance 10: every screen opens at its address, and switching to French changes every label', async (t) => {
  const app = await openAppAs(t, server, admin);
  for (const [name, address] of Object.entries(screens)) {
    const words = await wordsOn(app, address);
    assert.ok(words.some(isEnglish), name);
    assert.doesNotMatch(words.join('\n'), /Not available|could not be loaded|Something went wrong/, name);
  }

  await app.open('settings');
  await app.choose('Français');
  await app.sees('Réglages');
  await until(async () => (await admin.api.get('/me')).locale === 'fr');
  for (const [name, address] of Object.entries(screens)) {
    const wrong = (await wordsOn(app, address)).filter((line) => isEnglish(line) || RAW.test(line));
    assert.deepEqual(wrong, name === 'Settings' ? ['English'] : [], `${name} shows ${wrong}`);
  }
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

test('an unknown address opens Home, and a mangled one still opens its screen', async (t) => {
  const app = await openAppAs(t, server, report);
  assert.ok((await wordsOn(app, 'no/such/screen')).includes('Hello, Hélène'));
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
