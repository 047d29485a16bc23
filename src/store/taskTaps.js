// New tasks, moves and timer taps as items of the outbox, and what they add to what the server knows of.
import { minutesBetween, ms, SECOND } from '@cadran/common/time.js';
import { movedTo } from '@cadran/common/work/tasks.js';
import { isHeld } from '../services/outbox.js';
import { aheadOf, queue, release, withdraw } from './outbox.js';
import { taskUrl } from './workApi.js';

const UNDO_WINDOW = 5 * SECOND;

// All tasks share a lane, because a tap on one can stop the timer on another.
const LANE = 'work';

const tap = (kind, id, { id: taskId, title, status, projectId }, { path = '', ...request }) =>
  queue({
    ...{ id, kind, lane: LANE, module: 'tasks', method: 'post', url: taskUrl(taskId) + path },
    dropsResult: true,
    about: { id: taskId, title, status, projectId },
    ...request,
  });

/** `shown` is how the task is listed until the server has it, beyond what its `input` says. */
export const addTask = (id, input, shown) =>
  tap(
    'add',
    id,
    { id, title: input.title, projectId: input.projectId },
    { url: '/tasks', data: { ...input, id }, shown },
  );

export const moveTask = (id, task, status) =>
  tap('move', id, task, { method: 'patch', data: { status }, holdFor: status === 'done' ? UNDO_WINDOW : 0 });

export const startTimer = (id, task) => tap('timer-start', id, task, { path: '/timer/start', data: { id } });

export const stopTimer = (id, { id: timeEntryId, taskId, taskTitle }) =>
  tap('timer-stop', id, { id: taskId, title: taskTitle }, { path: '/timer/stop', data: { timeEntryId } });

export const isUndoable = (item) => item.lane === LANE && isHeld(item);

/** If the window closed just before the tap, a move with this `id` takes the task back. */
export const undoCompletion = (id, item) => async (dispatch) => {
  if (!(await dispatch(withdraw(item.id)))) await dispatch(moveTask(id, item.about, item.about.status));
};

/** Nobody can undo in an app that they have left, and its timers stop there. */
export const closeUndoWindows = () => (dispatch, getState) =>
  Promise.all(
    getState()
      .outbox.filter(isUndoable)
      .map(({ id }) => dispatch(release(id))),
  );

/** The taps that a reply fetched `asOf` then may not know of. */
export const tapsSince = (items, asOf) =>
  aheadOf(
    items.filter(({ lane }) => lane === LANE),
    { asOf },
  );

/** The tasks that these taps add to those that are `known`. */
export const addedTo = (known, taps) =>
  taps
    .filter(({ kind, id }) => kind === 'add' && !known.some((task) => task.id === id))
    .map(({ data, shown, deviceTime, state }) => ({
      ...{ status: 'todo', priority: 'medium', description: '', createdAt: deviceTime },
      ...{ ...shown, ...data, waiting: state === 'pending', can: { edit: true } },
    }));

/** A task after these taps. While a completion can be undone, it keeps its status, and is `completing`. */
export const withMoves = (task, taps) =>
  taps
    .filter(({ kind, about }) => kind === 'move' && about.id === task.id)
    .reduce(
      (before, item) => ({
        ...before,
        completing: isHeld(item) ? item : undefined,
        ...(!isHeld(item) && movedTo(before, item.data.status, item.deviceTime)),
      }),
      task,
    );

function stops({ kind, id, about, data, holdFor }, timer) {
  if (kind === 'move') return about.id === timer.taskId && data.status === 'done' && !holdFor;
  return kind === 'timer-start' ? id !== timer.id : data.timeEntryId === timer.id;
}

function afterTap(entries, item, me) {
  const end = item.deviceTime;
  const ended = (entry) =>
    entry.end || entry.memberId !== me.id || !stops(item, entry)
      ? entry
      : { ...entry, end, minutes: ms(end) > ms(entry.start) ? minutesBetween(entry.start, end) : 0, can: {} };
  if (item.kind !== 'timer-start' || entries.some(({ id }) => id === item.id)) return entries.map(ended);

  const { id: taskId, title: taskTitle } = item.about;
  const started = {
    id: item.id,
    taskId,
    taskTitle,
    memberId: me.id,
    memberName: me.name,
    start: end,
    can: {},
  };
  return [started, ...entries.map(ended)];
}

/** Time entries after the member's own taps. Those that a tap has changed can't be corrected yet. */
export const withTimerTaps = (entries, taps, me) =>
  taps.reduce((before, item) => afterTap(before, item, me), entries);
