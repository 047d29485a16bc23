import { LIMITS } from '@cadran/common/limits.js';
import { iso, MINUTE, minutesBetween, ms } from '@cadran/common/time.js';
import { takeTurn, transact } from '../../core/database/connection.js';
import { findPage } from '../../core/database/lists.js';
import { createOnce, insert, pick, update } from '../../core/database/records.js';
import { forbidden, invalid, notFound } from '../../core/errors.js';
import { namesIn } from '../members/people.js';
import { Task, TimeEntry } from './models.js';
import { mayCorrect, tasks } from './policy.js';
import { announceProjects } from './projects.js';

// A device's clock may run a little ahead of the server's.
const LEEWAY = 2 * MINUTE;

async function present(viewer, rows) {
  const nameOf = await namesIn(viewer, rows, ['memberId']);
  return rows.map((entry) => ({
    ...pick(entry, ['id', 'taskId', 'memberId', 'start', 'end', 'minutes']),
    memberName: nameOf(entry.memberId),
    can: { edit: mayCorrect(viewer, entry) },
  }));
}

export const presentTimeEntry = async (viewer, entry) => (await present(viewer, [entry]))[0];

/** Its member hears too: their timer may be on a task that they have lost. */
export async function announceTime({ taskId, memberId }, transaction) {
  const attributes = ['id', 'workspaceId', 'createdById', 'assigneeId', 'projectId'];
  const task = await Task.findByPk(taskId, { attributes, transaction });
  tasks.announce(task, transaction, { ...task, assigneeId: memberId });
  await announceProjects([task], transaction);
}

export const demandTask = (viewer, id, transaction) =>
  tasks.find(viewer, id, { attributes: ['id'], transaction, lock: false });

/** Comes before a write that changes a task's total. Deleting a task locks it and then its time, in that order. */
export const lockTask = (id, transaction) =>
  Task.findByPk(id, { attributes: ['id'], transaction, lock: transaction.LOCK.NO_KEY_UPDATE });

/** Changes to a member's time take turns, which is what keeps their timer single. */
export const takeTimeTurn = (memberId, transaction) => takeTurn(`time ${memberId}`, transaction);

export async function listTimeEntries(viewer, taskId, query) {
  await demandTask(viewer, taskId);
  const page = await findPage(TimeEntry, query, { where: { taskId }, order: ['start', 'DESC'] });
  return { ...page, items: await present(viewer, page.items) };
}

/** The start and end that follow from any of `start`, `end` and `minutes`, laid over those of an `entry`. */
function spanOf({ start, end, minutes }, entry = {}) {
  const length = minutes * MINUTE;
  if (!minutes) return { start: start ?? entry.start, end: end ?? entry.end };
  if (start && end && minutesBetween(start, end) !== minutes) throw invalid('minutes', 'invalid.minutes');
  const from = start ?? (end || !entry.start ? iso(ms(end ?? Date.now()) - length) : entry.start);
  return { start: from, end: end ?? iso(ms(from) + length) };
}

function checked({ start, end }) {
  for (const [field, time] of Object.entries({ start, end })) {
    if (time && ms(time) > Date.now() + LEEWAY) throw invalid(field, 'invalid.future');
  }
  if (end && ms(end) <= ms(start)) throw invalid('end', 'invalid.endBeforeStart');
  if (end && ms(end) - ms(start) > LIMITS.timeEntryMinutes * MINUTE) throw invalid('end', 'invalid.overADay');
  return { start, end };
}

export async function addTimeEntry(viewer, taskId, { id, ...times }) {
  const entry = await createOnce(TimeEntry, viewer, id, async (record, transaction) => {
    await demandTask(viewer, taskId, transaction);
    await lockTask(taskId, transaction);
    const row = { ...record, taskId, memberId: viewer.id, ...checked(spanOf(times)) };
    const added = await insert(TimeEntry, row, { transaction });
    await announceTime(added, transaction);
    return added;
  });
  return presentTimeEntry(viewer, entry);
}

async function correct(viewer, id, write) {
  const found = await TimeEntry.findByPk(id);
  if (!found) throw notFound();
  await demandTask(viewer, found.taskId);
  if (!mayCorrect(viewer, found)) throw forbidden();
  return transact(async (transaction) => {
    await takeTimeTurn(found.memberId, transaction);
    await lockTask(found.taskId, transaction);
    const entry = await TimeEntry.findByPk(id, { transaction });
    if (!entry) throw notFound();
    await announceTime(entry, transaction);
    return write(entry, transaction);
  });
}

export async function updateTimeEntry(viewer, id, times) {
  const write = (entry, transaction) => update(TimeEntry, entry, checked(spanOf(times, entry)), transaction);
  return presentTimeEntry(viewer, await correct(viewer, id, write));
}

export const deleteTimeEntry = (viewer, id) =>
  correct(viewer, id, (entry, transaction) => TimeEntry.destroy({ where: { id }, transaction }));

/** Whether these tasks have time that isn't the viewer's to delete. */
export async function holdsOthersTime(viewer, taskId, transaction) {
  const logged = await TimeEntry.findAll({
    where: { taskId },
    attributes: ['memberId'],
    group: 'memberId',
    transaction,
  });
  return logged.some((entry) => !mayCorrect(viewer, entry));
}
