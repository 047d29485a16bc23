import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withServices } from '../../dev/database.js';
import { COMPANY, emailOf, LOGINS, PASSWORD } from '../../dev/demo/company.js';
import { seedDemo } from '../../dev/demo/index.js';
import { readConfig } from '../../server/core/config.js';
import { apiClient } from '../support/api.js';
import { scratchDatabase } from '../support/database.js';
import { spawnServer } from '../support/process.js';
import { randomSecret } from '../support/server.js';

test('the demo company has a login for each role, and something for its approvers to do', async (t) => {
  const database = await scratchDatabase();
  const env = { DATABASE_URL: database.url, SECRET_KEY: randomSecret() };
  await withServices(readConfig(env), () => seedDemo(Date.parse('2026-11-04T10:00:00Z')));
  const server = await spawnServer(env);
  t.after(() => server.stop().then(database.drop));

  const hasWork = {};
  for (const who of LOGINS) {
    const api = apiClient(server);
    await api.signIn({ workspace: COMPANY.name, email: emailOf(who), password: PASSWORD });
    const { me, attendance, pendingApprovals } = await api.get('/home');
    hasWork[me.role] = pendingApprovals > 0 && attendance.missedCount > 0;
  }
  assert.deepEqual(hasWork, { employee: false, manager: true, finance: false, admin: true });
});
