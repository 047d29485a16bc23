// A timer is a time entry with no end. Its taps may have waited on a device, and count from when they were made.
import { iso, ms, SECOND, tappedAt } from '@cadran/common/time.js';
import sql from 'sql-template-tag';
import { transact } from '../../core/database/connection.js';
import { createOnce, insert, update } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { conflict, notFound } from '../../core/errors.js';
import { TimeEntry } from './models.js';
import { tasks } from './policy.js';
import { announceTime, demandTask, lockTask, presentTimeEntry, takeTimeTurn } from './timeEntries.js';

// A tap's time takes in how long its request was on the way, so two that are close can seem out of order.
const cameAfter = (time, other) => ms(time) - ms(other) > 30 * SECOND;

export async function runningTimer(viewer) {
  const [timer = null] = await rowsOf(
    sql`
      SELECT id, "taskId", start,
        (SELECT title FROM tasks WHERE id = "taskId" AND ${tasks.shows(viewer, 'tasks')}) AS "taskTitle"
      FROM time_entries WHERE "memberId" = ${viewer.id} AND "end" IS NULL`,
  );
  return timer;
}

async function end(timer, time, transaction) {
  await lockTask(timer.taskId, transaction);
  const entry = await update(TimeEntry, timer, { end: time > timer.start ? time : timer.start }, transaction);
  if (entry) await announceTime(entry, transaction);
  return entry;
}

/** Starting a timer stops the one that runs. If that one was started later, on another device, it goes on. */
export async function startTimer(viewer, taskId, { id, ...tap }) {
  const start = tappedAt(tap);
  const entry = await createOnce(TimeEntry, viewer, id, async (record, transaction) => {
    await demandTask(viewer, taskId, transaction);
    await takeTimeTurn(viewer.id, transaction);
    const running = await TimeEntry.findOne({ where: { memberId: viewer.id, end: null }, transaction });
    if (running?.taskId === taskId && !id) return running;
    const isOvertaken = running && cameAfter(running.start, start);
    if (isOvertaken) await lockTask(taskId, transaction);
    else if (running) await end(running, start, transaction);

    const row = { ...record, taskId, memberId: viewer.id, start, end: isOvertaken ? running.start : null };
    const started = await insert(TimeEntry, row, { transaction });
    await announceTime(started, transaction);
    return started;
  });
  return presentTimeEntry(viewer, entry);
}

/** Works on a task that the viewer no longer sees. Of two stops, the one that was tapped first counts. */
export async function stopTimer(viewer, taskId, { timeEntryId, ...tap }) {
  const time = tappedAt(tap);
  const entry = await transact(async (transaction) => {
    await takeTimeTurn(viewer.id, transaction);
    const where = { taskId, memberId: viewer.id, ...(timeEntryId && { id: timeEntryId }) };
    const latest = await TimeEntry.findOne({ where, order: [['end', 'DESC NULLS FIRST']], transaction });
    const stops = latest && (!latest.end || (timeEntryId && tap.offline && time < latest.end));
    return stops ? end(latest, time, transaction) : latest;
  });
  if (entry) return presentTimeEntry(viewer, entry);
  await demandTask(viewer, taskId);
  throw timeEntryId ? notFound() : conflict('no_timer');
}

/** Stops the timers that were running on a task at a time, but for those whose member `goesOn`. */
export async function stopTimersOn(taskId, time, goesOn) {
  const running = await rowsOf(
    sql`SELECT id, "memberId" FROM time_entries WHERE "taskId" = ${taskId} AND "end" IS NULL`,
  );
  for (const { id, memberId } of running) {
    if (await goesOn?.(memberId)) continue;
    await transact(async (transaction) => {
      await takeTimeTurn(memberId, transaction);
      const timer = await TimeEntry.findOne({ where: { id, end: null }, transaction });
      if (timer && !cameAfter(timer.start, time)) await end(timer, time, transaction);
    });
  }
}

export async function stopTimerOf(memberId, transaction) {
  await takeTimeTurn(memberId, transaction);
  const timer = await TimeEntry.findOne({ where: { memberId, end: null }, transaction });
  if (timer) await end(timer, iso(Date.now()), transaction);
}
