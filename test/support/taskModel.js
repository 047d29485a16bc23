// What the lists of tasks should hold, worked out in the plainest way from an array.
import { addDays } from '@cadran/common/time.js';

export const STATUSES = ['todo', 'in_progress', 'done'];
export const PRIORITIES = ['urgent', 'high', 'medium', 'low'];

export const IS_DUE = {
  overdue: ({ dueDate, status }, today) => dueDate !== null && dueDate < today && status !== 'done',
  by_today: ({ dueDate, status }, today) => dueDate !== null && dueDate <= today && status !== 'done',
  today: ({ dueDate }, today) => dueDate === today,
  week: ({ dueDate }, today) => dueDate !== null && dueDate >= today && dueDate < addDays(today, 7),
  none: ({ dueDate }) => dueDate === null,
};

export const DUE = Object.keys(IS_DUE);

function passes(task, [filter, value], today) {
  if (value === undefined) return true;
  if (filter === 'due') return IS_DUE[value](task, today);
  if (filter === 'q') return task.title.split(' ').some((word) => word.startsWith(value));
  return value.split(',').includes(task[filter]);
}

const compare = (a, b) => Number(a > b) - Number(a < b);

const mostPressingFirst = (a, b) =>
  compare(a.dueDate ?? 'never', b.dueDate ?? 'never') ||
  PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority) ||
  compare(b.createdAt, a.createdAt);

export const inListOrder = (a, b) =>
  STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) ||
  (a.status === 'done' ? compare(b.completedAt, a.completedAt) : mostPressingFirst(a, b)) ||
  compare(a.id, b.id);

/** The tasks of these `owners` that pass the filters, in order. */
export const expectedTasks = (tasks, owners, filters, today) =>
  tasks
    .filter((task) => owners.some(({ id }) => id === task.assigneeId || id === task.createdById))
    .filter((task) => Object.entries(filters).every((filter) => passes(task, filter, today)))
    .sort(inListOrder);
