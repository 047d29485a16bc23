import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, dateIn } from '@cadran/common/time.js';
import { apiClient, everyItem } from '../support/api.js';
import { outcomesOf, times } from '../support/assertions.js';
import { createCompany } from '../support/company.js';
import { actOn, addExpense, approvedExpense, reimburse, submitExpense } from '../support/expenses.js';
import { jobsDone, runJob } from '../support/jobs.js';
import { toldTo } from '../support/notifications.js';
import { spawnServer } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { until } from '../support/until.js';

const server = await startTestServer();
const second = await spawnServer(server.env);
after(() => second.stop().finally(server.stop));

/** A member on the first server for an even `turn`, and on the second for an odd one. */
const on = (turn, { api }) => ({ api: turn % 2 ? apiClient(second, { tokens: api.tokens }) : api });

test('of decisions that reach both servers together one counts, and the project is charged for it alone', async () => {
  const { finance, manager, report } = await createCompany(server);
  const project = await manager.api.post('/projects', { name: 'Lobby', memberIds: [report.id] });
  for (let round = 0; round < 5; round += 1) {
    const expense = await submitExpense(report, { amount: '10', projectId: project.id });
    const decide = (n) =>
      actOn(on(n, n < 4 ? manager : finance), expense, n === round ? 'reject' : 'approve');
    assert.deepEqual(await outcomesOf(times(8, decide)), { ok: 1, already_decided: 7 });
  }
  const { items } = await report.api.get('/expenses', { status: 'approved' });
  assert.equal((await manager.api.get(`/projects/${project.id}`)).spent, `${10 * items.length}.00`);
  assert.equal((await toldTo(report)).filter((title) => title.endsWith('your expense')).length, 5);
});

test('an expense is submitted once, and is either withdrawn or approved', async () => {
  const { manager, report } = await createCompany(server);
  const expense = await addExpense(report);
  const submissions = times(6, (n) => actOn(on(n, report), expense, 'submit'));
  assert.deepEqual(await outcomesOf(submissions), { ok: 1, expense_submitted: 5 });
  assert.equal((await toldTo(manager)).length, 1);

  const outcomes = await outcomesOf([
    actOn(on(0, report), expense, 'withdraw'),
    actOn(on(1, manager), expense, 'approve'),
  ]);
  const { status } = await report.api.get(`/expenses/${expense.id}`);
  assert.deepEqual(outcomes, { ok: 1, [{ draft: 'not_found', approved: 'already_decided' }[status]]: 1 });
});

test('the same expenses are reimbursed once', async () => {
  const { admin, finance, manager, report } = await createCompany(server);
  const owed = await Promise.all(times(5, () => approvedExpense(report, manager)));
  const payments = times(6, (n) =>
    reimburse(on(n, n < 3 ? finance : admin), ...(n % 3 ? owed : owed.toReversed())),
  );
  assert.deepEqual(await outcomesOf(payments), { ok: 1, already_reimbursed: 5 });
});

test('two servers that catch up together make each draft once, and announce each catch-up once', async () => {
  const { report, workspace } = await createCompany(server);
  const date = addDays(dateIn(Date.now(), workspace.timeZone), -73);
  const origins = await Promise.all(
    times(6, (n) => addExpense(on(n, report), { date, recurrence: 'weekly' })),
  );
  await Promise.all([runJob('makeDueDrafts'), jobsDone(server)]);
  const caughtUp = ({ nextDate }) => nextDate === addDays(date, 77);
  await until(async () =>
    (await report.api.get('/expenses', { recurrence: 'weekly' })).items.every(caughtUp),
  );

  const drafts = (await everyItem(report.api, '/expenses', { recurrence: 'none' })).items;
  assert.deepEqual(
    drafts.map((draft) => `${draft.originId} ${draft.date}`).sort(),
    origins.flatMap(({ id }) => times(10, (n) => `${id} ${addDays(date, 7 * (n + 1))}`)).sort(),
  );
  const told = (await everyItem(report.api, '/notifications', {})).items;
  const latest = drafts.filter((draft) => draft.date === addDays(date, 70));
  assert.deepEqual(told.map(({ recordId }) => recordId).sort(), latest.map(({ id }) => id).sort());
});
