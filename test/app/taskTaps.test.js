import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { sendComment, withQueuedComments } from '../../src/store/comments.js';
import { selectSavedBoard } from '../../src/store/savedTasks.js';
import {
  closeUndoWindows,
  isUndoable,
  moveTask,
  startTimer,
  stopTimer,
  tapsSince,
  undoCompletion,
  withMoves,
  withTimerTaps,
} from '../../src/store/taskTaps.js';
import { createCompany } from '../support/company.js';
import { openDevice } from '../support/device.js';
import { serverForFile } from '../support/server.js';
import { until } from '../support/until.js';
import { deleteTask, giveTask, readTask, timeOn, workAtHome } from '../support/work.js';

const server = await serverForFile({ mail: false });
const company = await createCompany(server);
const { manager } = company;

async function withTasks(t, ...statuses) {
  const member = await company.hire({ managerId: manager.id });
  const tasks = await Promise.all(
    statuses.map((status) => giveTask(manager, member, 'Sand the frame', { status })),
  );
  const device = await openDevice(t, server);
  await device.signIn(member);
  const board = () => selectSavedBoard(device.state());
  await until(board, 'the board to be saved');

  return {
    ...{ member, tasks, device },
    tap: (action, ...args) => device.dispatch(action(randomUUID(), ...args)),
    undoable: () => device.state().outbox.filter(isUndoable),
    writes: () => device.requests.filter((request) => /^(?!GET).* \/tasks/.test(request)),
    stored: async (task) => (await readTask(member, task)).status,
    shown({ id }) {
      const task = board()
        .columns.flatMap(({ items }) => items)
        .find((item) => item.id === id);
      return withMoves(task, tapsSince(device.state().outbox, board().asOf)).status;
    },
  };
}

const targetOf = ({ id, title }) => ({ id, title, module: 'tasks' });

describe('taps on tasks', { concurrency: true }, () => {
  test('of several completions that wait at once, the one that is undone never leaves', async (t) => {
    const { tasks, device, tap, undoable, writes, stored, shown } = await withTasks(
      t,
      'in_progress',
      'todo',
      'todo',
    );
    await Promise.all(tasks.map((task) => tap(moveTask, task, 'done')));
    assert.equal(undoable().length, 3);
    await tap(undoCompletion, undoable()[0]);
    await device.drained();
    assert.deepEqual(writes(), [`PATCH /tasks/${tasks[1].id}`, `PATCH /tasks/${tasks[2].id}`]);
    assert.deepEqual(await Promise.all(tasks.map(stored)), ['in_progress', 'done', 'done']);
    assert.deepEqual(tasks.map(shown), ['in_progress', 'done', 'done']);
  });

  test('a completion outlives the app, and still waits out its window', async (t) => {
    const { tasks, device, tap, undoable, stored } = await withTasks(t, 'todo');
    const waits = [];
    device.intercept = (config, pass) => {
      const { sentAt, deviceTime } = JSON.parse(config.data ?? '{}');
      if (sentAt) waits.push(new Date(sentAt) - new Date(deviceTime));
      return pass();
    };
    await tap(moveTask, tasks[0], 'done');
    await device.restart();
    device.wake();
    assert.equal(undoable().length, 1);
    await device.drained();
    assert.equal(await stored(tasks[0]), 'done');
    assert.ok(waits.length === 1 && waits[0] >= 4990, `It left after ${waits} ms`);
  });

  test('a completion made offline shows as done after a restart, and arrives with the time of its tap', async (t) => {
    const { member, tasks, device, tap, undoable, shown, stored } = await withTasks(t, 'todo');
    device.line.cut();
    await tap(moveTask, tasks[0], 'in_progress');
    await tap(moveTask, tasks[0], 'done');
    const [{ deviceTime }] = undoable();
    await until(() => undoable().length === 0);
    await device.restart();
    assert.deepEqual([shown(tasks[0]), await stored(tasks[0])], ['done', 'todo']);

    const reconnectedAt = new Date().toISOString();
    device.reconnect();
    await device.drained();
    const { completedAt } = await readTask(member, tasks[0]);
    assert.ok(deviceTime <= completedAt && completedAt < reconnectedAt);
  });

  test('an undo that comes just too late still restores the status', async (t) => {
    const { tasks, device, tap, undoable, stored } = await withTasks(t, 'in_progress');
    await tap(moveTask, tasks[0], 'done');
    const [item] = undoable();
    await until(() => undoable().length === 0);
    await tap(undoCompletion, item);
    await device.drained();
    assert.equal(await stored(tasks[0]), 'in_progress');
  });

  test('timers run offline, one at a time, and the server ends up with what the device showed', async (t) => {
    const { member, tasks, device, tap, undoable } = await withTasks(t, 'todo', 'todo', 'todo');
    const running = () =>
      withTimerTaps([], tapsSince(device.state().outbox, 0), member).filter(({ end }) => !end);
    device.line.cut();
    await tap(startTimer, tasks[0]);
    await tap(stopTimer, running()[0]);
    await tap(startTimer, tasks[1]);
    await tap(startTimer, tasks[2]);
    await device.restart();
    assert.deepEqual(
      running().map(({ taskId }) => taskId),
      [tasks[2].id],
    );
    await tap(moveTask, tasks[2], 'done');
    await until(() => undoable().length === 0);
    assert.deepEqual(running(), []);

    device.reconnect();
    await device.drained();
    assert.equal((await workAtHome(member)).timer, null);
    for (const task of tasks) assert.equal((await timeOn(member, task)).length, 1);
  });

  test('comments written offline go in order and once, even when a reply is lost', async (t) => {
    const { member, tasks, device, tap } = await withTasks(t, 'todo');
    const target = targetOf(tasks[0]);
    device.line.cut();
    for (const body of ['ok', 'No glue left', 'ok']) await tap(sendComment, target, body);
    const waiting = withQueuedComments({ comments: [], asOf: 0 }, target, device.state().outbox, member);
    assert.deepEqual(
      waiting.map(({ body, waiting }) => waiting && body),
      ['ok', 'No glue left', 'ok'],
    );

    let lost = false;
    device.intercept = async (config, pass) => {
      const reply = await pass();
      if (lost || !config.url.endsWith('/comments')) return reply;
      lost = true;
      throw new Error('Lost');
    };
    device.reconnect();
    await device.drained();
    const { items } = await member.api.get(`/tasks/${target.id}/comments`);
    assert.deepEqual([lost, ...items.map(({ body }) => body)], [true, 'ok', 'No glue left', 'ok']);
  });

  test('a comment on a task that was deleted meanwhile stays on the device, with its text and the reason', async (t) => {
    const { tasks, device, tap } = await withTasks(t, 'todo');
    device.line.cut();
    await tap(sendComment, targetOf(tasks[0]), 'Twelve are cracked');
    await deleteTask(manager, tasks[0]);
    device.reconnect();
    await device.drained();
    await device.restart();
    const [{ state, data, error }] = device.state().outbox;
    assert.deepEqual([state, data.body, error.status], ['failed', 'Twelve are cracked', 404]);
  });

  test('leaving the app ends the undo window', async (t) => {
    const { tasks, device, tap, undoable, stored } = await withTasks(t, 'todo');
    await tap(moveTask, tasks[0], 'done');
    await device.dispatch(closeUndoWindows());
    assert.deepEqual(undoable(), []);
    await device.drained();
    assert.equal(await stored(tasks[0]), 'done');
  });

  test('a task that is given, or taken away, is saved or dropped without its list being open', async (t) => {
    const { member, tasks, device } = await withTasks(t, 'todo');
    const onDevice = (title) =>
      [...device.stored.values()].some((value) => value.includes(`"${title}","description"`));
    await giveTask(manager, member, 'Oil the hinges');
    await until(() => onDevice('Oil the hinges') && onDevice('Sand the frame'));
    await deleteTask(manager, tasks[0]);
    await until(() => !onDevice('Sand the frame'));
  });
});
