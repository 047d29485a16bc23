import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layoutFaults } from './checks.js';
import { setStage } from './stage.js';
import { tour } from './tour.js';

const stage = await setStage();

test('every screen is whole with its text at 200%, in French', async (t) => {
  const device = { language: 'fr', scale: 2 };
  const faults = await tour(t, stage, device, (app, front) => layoutFaults(front, stage.typed));
  assert.ok(faults.length === 0, faults.join('\n'));
});
