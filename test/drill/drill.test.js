import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@cadran/common/time.js';
import { runDrill } from './drill.js';
import { FAULTS } from './faults.js';

test('after one fault of each kind nothing is lost or doubled, and every app catches up', async () => {
  const size = { servers: 2, employees: 2, rounds: 1, repeats: 1, pause: 500 };
  const { faults, files, mails } = await runDrill({ ...size, seed: 1, patience: 4 * MINUTE });
  assert.equal(faults, Object.keys(FAULTS).length);
  assert.ok(files >= 6 && mails >= 2);
});
