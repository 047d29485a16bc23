import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForFile } from '../support/server.js';
import { createShowcase } from '../support/showcase.js';
import { layoutFaults, typedOn } from './checks.js';
import { tour } from './tour.js';

const server = await serverForFile();
const showcase = await createShowcase(server);
const typed = await typedOn(server);

test('every screen is whole with its text at 200%, in French', async (t) => {
  const device = { language: 'fr', scale: 2 };
  const faults = await tour(t, server, showcase, device, (app, front) => layoutFaults(front, typed));
  assert.ok(faults.length === 0, faults.join('\n'));
});
