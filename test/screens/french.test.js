import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForFile } from '../support/server.js';
import { createShowcase } from '../support/showcase.js';
import { everyCheck, typedOn } from './checks.js';
import { createLongWindedCompany } from './longNames.js';
import { tour } from './tour.js';

const server = await serverForFile();
const showcase = await createShowcase(server, createLongWindedCompany);
const typed = await typedOn(server);

test('every screen is whole and accessible in French, in the dark, on a small phone, with very long names', async (t) => {
  const device = { language: 'fr', colorScheme: 'dark', viewport: { width: 320, height: 568 } };
  const faults = await tour(t, server, showcase, device, everyCheck('fr', typed));
  assert.ok(faults.length === 0, faults.join('\n'));
});
