import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem, refused } from '../support/api.js';
import { assertHas } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { setClock } from '../support/clock.js';
import { createCompany } from '../support/company.js';
import { serverForFile } from '../support/server.js';
import {
  addProject,
  giveTask,
  logTime,
  readProject,
  readTask,
  startTimer,
  timeOn,
  workAtHome,
} from '../support/work.js';

const at = (time) => march(29, time);
setClock(at('12:00'));
const server = await serverForFile({ mail: false });
const { manager, report, outsider } = await createCompany(server);

const newTask = (fields) => giveTask(manager, report, 'Wiring', fields);
const correct = ({ api }, { id }, times) => api.patch(`/time-entries/${id}`, times);
const remove = ({ api }, { id }) => api.delete(`/time-entries/${id}`);

test('time is given by any two of start, end and minutes, or by minutes that end now', async () => {
  const task = await newTask();
  const span = { start: at('11:15'), end: at('12:00'), minutes: 45 };
  const { start, end, minutes } = span;
  for (const times of [span, { start, end }, { start, minutes }, { end, minutes }, { minutes }])
    assertHas(await logTime(report, task, times), { ...span, memberName: report.name });
});

test('minutes are elapsed time, to the nearest, over a clock change too', async () => {
  const task = await newTask();
  for (const [start, end, minutes] of [
    ['2027-03-28T01:30:00+01:00', '2027-03-28T03:30:00+02:00', 60],
    [at('09:00'), at('09:01:29'), 1],
    [at('09:00'), at('09:02:30'), 3],
  ])
    assertHas(await logTime(report, task, { start, end }), { minutes });
});

test('time that cannot have been worked is refused on its field, and changes nothing', async () => {
  const task = await newTask();
  const entry = await logTime(report, task, { start: at('09:00'), minutes: 30 });
  for (const [times, field] of [
    [{ start: at('10:00'), end: at('10:00') }, 'end'],
    [{ start: at('10:00'), end: at('09:00') }, 'end'],
    [{ start: at('11:00'), minutes: 90 }, 'end'],
    [{ start: at('13:00'), end: at('14:00') }, 'start'],
    [{ start: march(26, '09:00'), end: march(27, '09:01') }, 'end'],
    [{ start: at('09:00'), end: at('10:00'), minutes: 30 }, 'minutes'],
    ...[0, 1.5, 1441].map((minutes) => [{ minutes }, 'minutes']),
  ]) {
    await refused(logTime(report, task, times), 422, field);
    await refused(correct(report, entry, times), 422, field);
  }
  await refused(logTime(report, task, { start: at('09:00') }), 422, 'end');
  assert.deepEqual(await timeOn(report, task), [entry]);
});

test('the totals of a task and of its project follow each entry, correction and deletion', async () => {
  const project = await addProject(manager, [report]);
  const task = await newTask({ projectId: project.id });
  const totals = async () => [
    (await readTask(report, task)).minutes,
    (await readProject(report, project)).minutes,
  ];
  await logTime(report, await newTask({ parentId: task.id }), { minutes: 5 });
  await logTime(manager, task, { minutes: 20 });
  const entry = await logTime(report, task, { start: at('09:00'), minutes: 30 });
  assert.deepEqual(await totals(), [50, 55]);
  assertHas(await correct(report, entry, { minutes: 60 }), { start: at('09:00'), end: at('10:00') });
  assertHas(await correct(report, entry, { start: at('08:30') }), { end: at('10:00'), minutes: 90 });
  assert.deepEqual(await totals(), [110, 115]);
  await remove(report, entry);
  assert.deepEqual(await totals(), [20, 25]);
});

test('all who see a task read its time, latest first, and correct only what is in their scope', async () => {
  const task = await newTask();
  const managers = await logTime(manager, task, { start: at('10:00'), minutes: 20 });
  const reports = await logTime(report, task, { start: at('09:00'), minutes: 30 });
  const { items } = await everyItem(report.api, `/tasks/${task.id}/time-entries`, { limit: 1 });
  assert.deepEqual(items, [{ ...managers, can: { edit: false } }, reports]);
  for (const change of [correct, remove]) {
    await refused(change(report, managers, { minutes: 1 }), 403);
    await refused(change(outsider, reports, { minutes: 1 }), 404);
  }
  assertHas(await correct(manager, reports, { minutes: 25 }), { memberId: report.id, minutes: 25 });
});

test('a running timer can be given an earlier start, or an end', async () => {
  const timer = await startTimer(report, await newTask());
  await correct(report, timer, { start: at('11:00') });
  assertHas((await workAtHome(report)).timer, { id: timer.id, start: at('11:00') });
  assertHas(await correct(manager, timer, { end: at('11:40') }), { minutes: 40 });
  assert.equal((await workAtHome(report)).timer, null);
});
