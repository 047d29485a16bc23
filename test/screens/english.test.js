import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyCheck } from './checks.js';
import { setStage } from './stage.js';
import { tour } from './tour.js';

const stage = await setStage();

test('every screen is whole and accessible in English, in the light theme', async (t) => {
  const device = { language: 'en', colorScheme: 'light' };
  const faults = await tour(t, stage, device, everyCheck('en', stage.typed));
  assert.ok(faults.length === 0, faults.join('\n'));
});
