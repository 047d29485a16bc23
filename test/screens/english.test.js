import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForFile } from '../support/server.js';
import { createShowcase } from '../support/showcase.js';
import { everyCheck, typedOn } from './checks.js';
import { tour } from './tour.js';

const server = await serverForFile();
const showcase = await createShowcase(server);
const typed = await typedOn(server);

test('every screen is whole and accessible in English, in the light theme', async (t) => {
  const device = { language: 'en', colorScheme: 'light' };
  const faults = await tour(t, server, showcase, device, everyCheck('en', typed));
  assert.ok(faults.length === 0, faults.join('\n'));
});
