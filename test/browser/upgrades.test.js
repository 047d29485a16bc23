import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from '../support/browser.js';
import { serverForFile } from '../support/server.js';

let isUpgrading = true;
const olderServer = (req, res, next) =>
  isUpgrading && req.path === '/app/index.html' ? res.send('<script src="/app/older.js"></script>') : next();
const server = await serverForFile({ mail: false, middleware: [olderServer] });

async function install() {
  const { installing } = await navigator.serviceWorker.register('/app/offline.js', { scope: '/app' });
  while (!['activated', 'redundant'].includes(installing.state))
    await new Promise((resolve) => (installing.onstatechange = resolve));
  return installing.state;
}

test("a browser never keeps one build's page with another's scripts", async (t) => {
  const { page, open, expectProblem, expectRefusal } = await openApp(t, server);
  expectProblem(/integrity|Failed to fetch/);
  // The icon of a page that isn't the app's.
  expectRefusal(404);
  await open('metadata.json');
  assert.equal(await page.evaluate(install), 'redundant');
  isUpgrading = false;
  assert.equal(await page.evaluate(install), 'activated');
});
