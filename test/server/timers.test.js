import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { march, queued } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import {
  deleteTask,
  editTask,
  giveTask,
  logTime,
  readTask,
  startTimer,
  stopTimer,
  timeOn,
  workAtHome,
} from '../support/work.js';

const at = (time) => march(1, time);
setClock(at('08:00'));
const server = await serverForFile({ mail: false });

async function twoTasksAtNine() {
  setClock(at('09:00'));
  const company = await createCompany(server);
  const give = (title) => giveTask(company.manager, company.report, title);
  return { ...company, wiring: await give('Wiring'), packing: await give('Packing') };
}

const timerOf = async (member) => (await workAtHome(member)).timer;
const spansOn = async (member, task) => (await timeOn(member, task)).map(({ start, end }) => [start, end]);

test('a timer shows on Home until it is stopped, and a second tap of either kind changes nothing', async () => {
  const { manager, report, wiring } = await twoTasksAtNine();
  await refused(stopTimer(report, wiring), 409, 'no_timer');
  const { id } = await startTimer(report, wiring);
  setClock(at('09:10'));
  await startTimer(report, wiring);
  assert.deepEqual(await timerOf(report), { id, taskId: wiring.id, taskTitle: 'Wiring', start: at('09:00') });
  assert.equal(await timerOf(manager), null);

  for (const time of ['09:25', '09:40']) {
    setClock(at(time));
    assertHas(await stopTimer(report, wiring), { id, end: at('09:25'), minutes: 25 });
  }
  assert.deepEqual([await timerOf(report), (await readTask(report, wiring)).minutes], [null, 25]);
});

test("starting a timer stops one's other one, and no colleague's", async () => {
  const { manager, report, wiring, packing } = await twoTasksAtNine();
  for (const member of [manager, report]) await startTimer(member, wiring);
  setClock(at('09:30'));
  await startTimer(report, packing);
  assert.deepEqual(
    [(await timerOf(manager)).taskTitle, (await timerOf(report)).taskTitle],
    ['Wiring', 'Packing'],
  );
  assert.equal((await readTask(report, wiring)).minutes, 30);
});

test("queued taps count from when they were made, however far off the device's clock is", async () => {
  for (const day of ['2027-02-11', '2027-03-01', '2031-07-20']) {
    const { report, wiring } = await twoTasksAtNine();
    const tap = (time) => ({ ...queued(`${day}T${time}:00Z`), sentAt: `${day}T15:00:00Z` });
    setClock(at('12:00'));
    const { id: timeEntryId } = await startTimer(report, wiring, tap('12:30'));
    await stopTimer(report, wiring, { timeEntryId, ...tap('13:15') });
    assert.deepEqual(await spansOn(report, wiring), [[at('09:30'), at('10:15')]]);
  }
});

test('a late tap never ends a timer that was started after it', async () => {
  const { report, wiring, packing } = await twoTasksAtNine();
  setClock(at('11:00'));
  const running = await startTimer(report, packing);
  setClock(at('12:00'));
  const { id: timeEntryId } = await startTimer(report, wiring, queued(at('09:30')));
  assert.deepEqual(await spansOn(report, wiring), [[at('09:30'), at('11:00')]]);
  await stopTimer(report, wiring, { timeEntryId, ...queued(at('10:00')) });
  assert.deepEqual(await spansOn(report, wiring), [[at('09:30'), at('10:00')]]);
  await editTask(report, packing, { status: 'done', ...queued(at('10:30')) });
  assert.equal((await timerOf(report)).id, running.id);
});

test("completing a task stops one's timer on it, at the tap", async () => {
  const { report, wiring, packing } = await twoTasksAtNine();
  await startTimer(report, wiring);
  setClock(at('12:00'));
  await editTask(report, packing, { status: 'done', ...queued(at('09:30')) });
  assertHas(await editTask(report, wiring, { status: 'done', ...queued(at('10:00')) }), { minutes: 60 });
  assert.equal(await timerOf(report), null);
});

test('a timer on a task that has left one’s scope can be stopped, and no longer names it', async () => {
  const { admin, manager, report } = await twoTasksAtNine();
  const task = await report.api.post('/tasks', { title: 'Sanding' });
  await startTimer(manager, task);
  await admin.api.patch(`/members/${report.id}`, { managerId: null });
  assertHas(await timerOf(manager), { taskId: task.id, taskTitle: null });
  setClock(at('09:20'));
  await stopTimer(manager, task);
  assert.equal((await readTask(report, task)).minutes, 20);
  await refused(startTimer(manager, task), 404);
});

test('time whose reply was lost is not refused when it is sent again after the task has been handed on', async () => {
  const { manager, report, wiring } = await twoTasksAtNine();
  const [timer, entry] = [{ id: randomUUID() }, { id: randomUUID(), minutes: 10 }];
  const send = () => Promise.all([startTimer(report, wiring, timer), logTime(report, wiring, entry)]);
  const [started, logged] = await send();
  await editTask(manager, wiring, { assigneeId: manager.id });
  assert.deepEqual(await send(), [{ ...started, end: started.start, minutes: 0 }, logged]);
});

test('a timer goes with its deleted task', async () => {
  const { manager, report, wiring, packing } = await twoTasksAtNine();
  await startTimer(report, wiring);
  await deleteTask(manager, wiring);
  assert.equal(await timerOf(report), null);
  await refused(stopTimer(report, wiring), 404);
  assert.equal((await startTimer(report, packing)).end, null);
});

test("completing a task stops a colleague's timer on it too", async () => {
  const { manager, report, wiring } = await twoTasksAtNine();
  await startTimer(report, wiring);
  setClock(at('09:40'));
  assertHas(await editTask(manager, wiring, { status: 'done' }), { minutes: 40 });
  assert.equal(await timerOf(report), null);
});
