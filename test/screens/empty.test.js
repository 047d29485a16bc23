import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany } from '../support/company.js';
import { layoutFaults, wordFaults } from './checks.js';
import { contentIn } from './inPage.js';
import { setStage } from './stage.js';
import { enter, openForTour, startReport } from './tour.js';

const stage = await setStage();

const NAMES_A_RECORD = /[0-9a-f]{8}-[0-9a-f]{4}/;

async function check(app, front, name) {
  const gone = NAMES_A_RECORD.test(stage.screens[name]) && 'errors.unavailable';
  const content = await front.evaluate(contentIn);
  return [
    content.length === 0 && 'Is blank',
    gone && !content.includes(app.t(gone)) && "Doesn't say that its record is gone",
    ...(await wordFaults(app, front, 'fr', gone)),
    ...(await layoutFaults(front, stage.typed)),
  ].filter(Boolean);
}

// To another workspace, the showcase's records are as good as deleted.
test('every screen is whole in a new workspace, and says so if its record is gone', async (t) => {
  const { admin } = await foundCompany(stage.server, { name: 'Atelier' });
  await admin.api.patch('/me', { locale: 'fr' });
  const app = await openForTour(t, stage, { language: 'fr', viewport: { width: 320, height: 568 } });
  app.expectRefusal(404);
  await enter(app, admin.credentials);

  const report = startReport();
  await report.visitAll(stage.screens, async (name, address) => {
    await app.go(address);
    await report.look(app, name, check);
  });
  assert.ok(report.lines().length === 0, report.lines().join('\n'));
});
