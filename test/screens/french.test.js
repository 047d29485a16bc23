import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyCheck } from './checks.js';
import { createLongWindedCompany } from './longNames.js';
import { setStage } from './stage.js';
import { tour } from './tour.js';

const stage = await setStage(createLongWindedCompany);

test('every screen is whole and accessible in French, in the dark, on a small phone, with very long names', async (t) => {
  const device = { language: 'fr', colorScheme: 'dark', viewport: { width: 320, height: 568 } };
  const faults = await tour(t, stage, device, everyCheck('fr', stage.typed));
  assert.ok(faults.length === 0, faults.join('\n'));
});
