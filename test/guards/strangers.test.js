import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allows } from '@cadran/common/permissions.js';
import { routes } from '../../server/features/index.js';
import { apiClient } from '../support/api.js';
import { setClock } from '../support/clock.js';
import { createCompany, grantEverywhere } from '../support/company.js';
import { NOW, send } from '../support/inputs.js';
import { serverForFile } from '../support/server.js';
import { worldOf } from '../support/world.js';

setClock(NOW);
const server = await serverForFile();
const company = await createCompany(server);
const { admin, report, finance } = company;
const world = worldOf(company);

const former = await company.hire({ role: 'admin' });
await admin.api.post(`/members/${former.id}/deactivate`);
const forged = { accessToken: admin.api.tokens.accessToken.replace(/[^.]+$/, 'A'.repeat(43)) };
const strangers = [{ api: apiClient(server) }, { api: apiClient(server, { tokens: forged }) }, former];

await grantEverywhere(company, 'finance', { scope: 'all', canEdit: false, canApprove: false });
const onlooker = { ...finance, ...(await finance.api.get('/me')) };

const namesOf = (chosen) =>
  routes
    .filter(chosen)
    .map(({ name }) => name)
    .sort();

test('only these routes are open to all', () => {
  assert.deepEqual(
    namesOf(({ open }) => open),
    [
      'GET /downloads/:token',
      'GET /downloads/:token/:rendition',
      'GET /health',
      'GET /openapi.json',
      'GET /preview-assets/:folder/:file',
      'GET /previews/:token',
      'GET /previews/:token/content',
      'GET /previews/:token/file',
      'GET /workspaces/check',
      'POST /auth/login',
      'POST /auth/otp',
      'POST /auth/refresh',
    ],
  );
});

test("a write needs a right to edit or approve, unless it is to one's own account", () => {
  const unguarded = ({ method, path, need = '' }) =>
    method !== 'get' && !/^\/(auth|me)(\/|$)/.test(path) && !/\.(edit|approve|settle)$/.test(need);
  // These change only what the caller follows, attends or times, and how far they have read. Those of expenses only read.
  assert.deepEqual(namesOf(unguarded), [
    'POST /channels/:id/join',
    'POST /channels/:id/leave',
    'POST /conversations/:id/read',
    'POST /expenses/export',
    'POST /expenses/payable',
    'POST /tasks/:id/timer/stop',
    'PUT /conversations/:id/mute',
    'PUT /meetings/:id/response',
  ]);
});

for (const route of routes) {
  test(`${route.name} serves whom it is for, and nobody else`, async () => {
    const input = await world.input(route, report);
    for (const stranger of route.open ? [] : strangers)
      assert.equal((await send(stranger, route, input)).status, 401);
    for (const member of route.need ? [report, onlooker] : []) {
      if (!allows(member.permissions, route.need))
        assert.equal((await send(member, route, input)).status, 403);
    }
    await world.perform(route, report);
  });
}
