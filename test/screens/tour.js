import assert from 'node:assert/strict';
import axe from 'axe-core';
import { translators } from '../../src/i18n/index.js';
import { openApp } from '../support/browser.js';
import { moveClock } from '../support/clock.js';
import { until } from '../support/until.js';
import { SKELETON } from './checks.js';
import { enlargeText, stillness } from './inPage.js';
import { readsOf } from './reads.js';
import { CHOSEN_FILE, STEPS } from './steps.js';

/**
 * Gives a function that waits until the page has all its answers, has drawn them, and has its text at this `scale`.
 * It waits neither for the `reads` that are held, nor for their skeletons.
 */
function settling(page, t, scale, reads) {
  const asked = new Set();
  page.on('request', (request) => asked.add(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => asked.delete(request));
  page.on('load', () => asked.clear());
  const skeleton = page.locator(SKELETON);
  // The server's jobs may put up a banner at any time. It goes by itself.
  const banner = page.locator(`[role=alert] [aria-label="${t('notifications.dismiss')}"]`);
  return () =>
    until(async () => {
      await page.evaluate(stillness);
      if ([...asked].some((request) => !reads.isHeld(request))) return false;
      if ((await (reads.areHeld() ? banner : skeleton.or(banner)).count()) > 0) return false;
      return !scale || (await page.evaluate(enlargeText, scale)) === 0;
    }, 'the page to settle');
}

/** The app in a `language`, with ways to `go` to an address and to `press` the button whose label has a key. */
export async function openForTour(test, { server, lead }, { language, scale, ...device }) {
  const app = await openApp(test, server, { locale: language, serviceWorkers: 'block', ...device });
  const { page } = app;
  const t = translators[language];
  const reads = readsOf(app, language);
  const settle = settling(page, t, scale, reads);
  const front = page.locator('body, [role=dialog]').last();
  page.setDefaultTimeout(15_000);
  await page.addInitScript(`if (window === top) { ${axe.source} }`);
  await page.addInitScript(moveClock, lead);
  await app.open();

  // As the browser's own Back does, which is much quicker than loading the page. An address that it hasn't seen starts afresh.
  let visits = 0;
  async function go(address) {
    // The first may be that of a side pane, which stays.
    const heading = await page.locator('[role=heading]:visible').last().elementHandle();
    await page.evaluate(
      (path) => {
        history.replaceState(null, '', path);
        dispatchEvent(new PopStateEvent('popstate'));
      },
      `/app/${address}${address.includes('?') ? '&' : '?'}visit=${++visits}`,
    );
    await until(() => heading.evaluate((element) => !element.isConnected), `${address} to open`);
    await page.locator('[role=heading]:visible').first().waitFor();
    await settle();
  }

  async function press(key) {
    const pieces = t(key).split(/\[missing [^\]]+\]/);
    const pattern = pieces.map((piece) => piece.replace(/[^\p{L}\d]/gu, '.')).join('.+');
    const name = new RegExp(`^${pattern}|${pattern}$`);
    const choosing = key === 'imports.choose' && page.waitForEvent('filechooser');
    await front.getByRole('button', { name }).or(front.getByRole('radio', { name })).last().press('Enter');
    if (choosing) {
      await (await choosing).setFiles(CHOSEN_FILE);
      await app.sees(t('imports.fixFirst'));
    }
    await settle();
  }

  return { ...app, t, front, reads, settle, go, press };
}

/** Signs in by way of the screens that come before Home, and calls any `look(name)` on each. */
export async function enter(app, { workspace, email, password }, look) {
  const { t, press, fill } = app;
  await press('auth.continue');
  await look?.('Workspace');
  await fill({ [t('auth.workspace')]: workspace });
  await press('auth.continue');
  await fill({ [t('auth.email')]: email });
  await look?.('SignIn');
  if (look) {
    await press('auth.mailCode');
    await app.field(t('auth.code')).waitFor();
    await look('SignIn, auth.mailCode');
    await press('common.back');
  }
  await fill({ [t('auth.password')]: password });
  await press('auth.signIn');
  await app.field(t('auth.password')).waitFor({ state: 'detached' });
  await app.settle();
}

/** The same for a newcomer, from their invitation to their choice of a password. */
async function join(app, { server: { mailbox }, admin }, locale, look) {
  const { t, press, fill } = app;
  const email = `ines.${locale}@example.com`;
  await admin.api.post('/members', { name: 'Inès Petit', email, role: 'employee', locale });
  await app.open((await mailbox.next(email)).text.match(/join\?\S+/)[0]);
  await app.sees(email);
  await look('Invitation');
  await press('auth.mailCode');
  await fill({ [t('auth.code')]: await mailbox.nextCode(email) });
  await look('Invitation, auth.mailCode');
  await press('auth.signIn');
  await app.sees(t('password.notNow'));
  await look('Welcome');
  await app.page.close();
}

/** Gathers faults, each with the places that have it. `look` notes what `check(app, front, name)` finds. */
export function startReport() {
  const places = new Map();
  const note = (name) => (fault) => places.set(fault, new Set(places.get(fault)).add(name));
  const noteFailure = (name) => (error) => note(name)(`Did not open: ${error.message.split('\n')[0]}`);

  async function look(app, name, check) {
    await app.settle();
    if ((await check(app, app.front, name)).length === 0) return;
    // Something may have been fading in.
    await app.settle();
    (await check(app, app.front, name)).forEach(note(name));
  }

  /** Calls `visit(name, address)` for each screen. One that can't be visited is a fault, and the rest go on. */
  async function visitAll(screens, visit) {
    for (const [name, address] of Object.entries(screens))
      await visit(name, address).catch(noteFailure(name));
  }

  const lines = () => [...places].map(([fault, names]) => `${fault} (${[...names].join(', ')})`).sort();
  return { note, noteFailure, look, visitAll, lines };
}

/**
 * Opens every screen of a showcase and its dialogs, and gives what `check(app, front)` finds there, as lines
 * of a report. `front` is the dialog, or else the page.
 */
export async function tour(test, stage, device, check) {
  const { admin, screens, steps = STEPS } = stage;
  assert.deepEqual(
    Object.keys(steps).filter((name) => !(name in screens)),
    [],
  );
  await admin.api.patch('/me', { locale: device.language });
  const report = startReport();
  const lookingAt = (app) => (name) => report.look(app, name, check);

  const newcomer = await openForTour(test, stage, device);
  await join(newcomer, stage, device.language, lookingAt(newcomer));
  const app = await openForTour(test, stage, device);
  const look = lookingAt(app);
  await enter(app, admin.credentials, look);
  for (const [screen, address] of Object.entries(screens)) {
    for (const [place, keys] of [[], ...(steps[screen] ?? [])].entries()) {
      const name = [screen, ...keys].join(' > ');
      try {
        // After a first look, the screen is still as it opened.
        if (place !== 1) await app.go(address);
        for (const key of keys) await app.press(key);
        await look(name);
      } catch (error) {
        report.noteFailure(name)(error);
        await app.open();
      }
    }
  }
  return report.lines();
}
