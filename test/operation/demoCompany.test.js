import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { PROJECT_STATUSES } from '@cadran/common/work/tasks.js';
import { withServices } from '../../dev/database.js';
import { COMPANY, emailOf, LOGINS, PASSWORD } from '../../dev/demo/company.js';
import { seedDemo } from '../../dev/demo/index.js';
import { readConfig } from '../../server/core/config.js';
import { apiClient } from '../support/api.js';
import { scratchDatabase } from '../support/database.js';
import { spawnServer } from '../support/process.js';
import { randomSecret } from '../support/server.js';

const SEEDED_ON = '2026-11-04';
const database = await scratchDatabase();
const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'cadran-test-'));
after(() => rm(DATA_DIR, { recursive: true }));
const env = { DATABASE_URL: database.url, SECRET_KEY: randomSecret(), DATA_DIR };
await withServices(readConfig(env), () => seedDemo(Date.parse(`${SEEDED_ON}T10:00:00Z`)));
const server = await spawnServer(env);
after(() => server.stop().then(database.drop));

const logins = {};
for (const who of LOGINS) {
  const api = apiClient(server);
  const { id, role } = await api.signIn({ workspace: COMPANY.name, email: emailOf(who), password: PASSWORD });
  logins[role] = { id, api, home: await api.get('/home') };
}

const rolesWhose = (isSo) => Object.keys(logins).filter((role) => isSo(logins[role].home));

test('the demo company has a login for each role, and something for its approvers to do', () => {
  assert.deepEqual(Object.keys(logins), ['employee', 'manager', 'finance', 'admin']);
  assert.deepEqual(
    rolesWhose(({ attendance, pendingApprovals }) => pendingApprovals > 0 && attendance.missedCount > 0),
    ['manager', 'admin'],
  );
});

test('each login has tasks overdue, due today and due this week, and the manager a running timer', async () => {
  for (const [role, { id, api }] of Object.entries(logins)) {
    const { items } = await api.get('/tasks', { assigneeId: id, status: 'todo,in_progress' });
    const has = (from, to) => items.some(({ dueDate }) => dueDate >= from && dueDate <= to);
    const spread = [
      has('2026-10-01', '2026-11-03'),
      has(SEEDED_ON, SEEDED_ON),
      has('2026-11-05', '2026-11-10'),
    ];
    assert.deepEqual(spread, [true, true, true], role);
  }
  assert.deepEqual(
    rolesWhose(({ work }) => work.timer),
    ['manager'],
  );
});

test('its projects are in every status, with one over budget, one with no budget and one finished', async () => {
  const { items } = await logins.admin.api.get('/projects');
  const count = (isSo) => items.filter(isSo).length;
  assert.deepEqual(new Set(items.map(({ status }) => status)), new Set(PROJECT_STATUSES));
  assert.deepEqual(
    [
      count(({ budgetUse }) => budgetUse > 100),
      count(({ budget }) => budget === null),
      count(({ status, progress }) => status === 'done' && progress === 100),
    ],
    [1, 1, 1],
  );
});

test('everyone has the handbook, and there is a ticket in each status', async () => {
  for (const { api } of Object.values(logins))
    assert.ok((await api.get('/files')).items.some(({ published }) => published));
  const { items } = await logins.admin.api.get('/tickets');
  assert.deepEqual(
    items.map(({ status }) => status),
    ['open', 'in_progress', 'resolved', 'closed'],
  );
});
