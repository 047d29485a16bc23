// Remakes the README's pictures from the browser build, on a demo company of its own.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { instantAt, ms } from '@cadran/common/time.js';
import FakeTimers from '@sinonjs/fake-timers';
import sharp from 'sharp';
import { startServer } from '../server/app.js';
import { launchChromium } from '../test/support/chromium.js';
import { withServices } from './database.js';
import { COMPANY, emailOf, PASSWORD } from './demo/company.js';
import { seedDemo } from './demo/index.js';
import { dropDatabase, ensureDatabase } from './postgres.js';
import { configFor } from './settings.js';

const DATABASE = 'pictures';
const DOCS = path.resolve(import.meta.dirname, '../docs');
// A Thursday morning, so that the pictures show people at work whenever they are made.
const NOW = ms(instantAt('2026-11-19', '10:40', COMPANY.timeZone));
const GAP = 16;

const SHEETS = {
  'screens.png': {
    viewport: { width: 390, height: 844 },
    across: 4,
    shots: [
      { who: 'camille', address: '' },
      { who: 'karim', address: 'tasks' },
      { who: 'karim', address: 'chat', tap: 'Assembly' },
      { who: 'karim', address: 'approvals' },
      { who: 'helene', address: '', french: true },
      { who: 'helene', address: 'projects', french: true },
      { who: 'helene', address: 'invoices', french: true },
      { who: 'helene', address: 'reports?report=attendance', french: true },
    ],
  },
  'desk.png': {
    viewport: { width: 1280, height: 800 },
    across: 1,
    shots: [{ who: 'karim', address: 'tasks', tap: 'Show as a board' }],
  },
};

async function speak(url, email, locale) {
  const send = (method, route, body, token) =>
    fetch(url + route, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
    }).then((reply) => reply.json());
  const signIn = await send('POST', '/auth/login', { workspace: COMPANY.name, email, password: PASSWORD });
  await send('PATCH', '/me', { locale }, signIn.accessToken);
}

/** A screen in English and light, or in French and dark. */
async function shoot(browser, url, viewport, { who, address, tap, french }) {
  await speak(url, emailOf(who), french ? 'fr' : 'en');
  const page = await browser.newPage({
    viewport,
    locale: french ? 'fr-FR' : 'en-GB',
    colorScheme: french ? 'dark' : 'light',
    serviceWorkers: 'block',
  });
  await page.clock.install();
  await page.goto(`${url}/app/${address}`);
  await page.clock.setSystemTime(Date.now());
  const [first, password] = [page.locator('input').first(), page.locator('[type=password]')];
  await first.pressSequentially(`${COMPANY.name}\n`);
  await password.fill(PASSWORD);
  await first.fill(emailOf(who));
  await password.press('Enter');
  await password.waitFor({ state: 'detached' });
  if (tap) await page.getByRole('button', { name: tap }).first().click();

  // Until nothing is left to arrive or to slide in.
  let [before, picture] = [];
  for (let tries = 0; tries < 10 && !before?.equals(picture); tries += 1) {
    await page
      .getByRole('progressbar', { name: /Loading|Chargement/ })
      .first()
      .waitFor({ state: 'detached' });
    await page.waitForTimeout(1000);
    [before, picture] = [picture, await page.screenshot()];
  }
  await page.close();
  return picture;
}

function join(pictures, { viewport, across }) {
  const [width, height] = [viewport.width + GAP, viewport.height + GAP];
  const size = { width: across * width + GAP, height: Math.ceil(pictures.length / across) * height + GAP };
  const placed = pictures.map((input, at) => ({
    input,
    left: GAP + (at % across) * width,
    top: GAP + Math.floor(at / across) * height,
  }));
  return sharp({ create: { ...size, channels: 3, background: '#DADCE0' } })
    .composite(placed)
    .png({ palette: true });
}

const dataDir = await mkdtemp(path.join(tmpdir(), 'cadran-pictures-'));
const config = { ...configFor(DATABASE), dataDir, host: '127.0.0.1', port: 0, logLevel: 'error' };
const browser = await launchChromium();
let server;
try {
  await dropDatabase(DATABASE);
  await ensureDatabase(DATABASE);
  await withServices(config, () => seedDemo(NOW));
  FakeTimers.install({ now: NOW, toFake: ['Date'], shouldAdvanceTime: true });
  server = await startServer({ config });
  for (const [name, sheet] of Object.entries(SHEETS)) {
    const pictures = [];
    for (const shot of sheet.shots)
      pictures.push(await shoot(browser, `http://localhost:${server.port}`, sheet.viewport, shot));
    const { size } = await join(pictures, sheet).toFile(path.join(DOCS, name));
    console.log(`docs/${name}: ${Math.round(size / 1000)} KB`);
  }
} finally {
  await browser.close();
  await server?.stop();
  Date.clock?.uninstall();
  await dropDatabase(DATABASE);
  await rm(dataDir, { recursive: true });
}
