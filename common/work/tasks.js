import { addDays, iso, ms } from '../time.js';

export const TASK_STATUSES = ['todo', 'in_progress', 'done'];
export const OPEN_STATUSES = ['todo', 'in_progress'];
export const PRIORITIES = ['low', 'medium', 'high', 'urgent'];
export const PROJECT_STATUSES = ['planned', 'active', 'on_hold', 'done'];

export const LONG_AGO = '2000-01-01';
/** Sorts after every due date. */
export const UNDATED = '9999-12-31';

/** The first and the last due date that each filter lets through. */
export const DUE_FILTERS = {
  overdue: (today) => [LONG_AGO, addDays(today, -1)],
  by_today: (today) => [LONG_AGO, today],
  today: (today) => [today, today],
  week: (today) => [today, addDays(today, 6)],
  none: () => [UNDATED, UNDATED],
};

/** A task that is done is no longer late, so the filters that look back leave it out. */
export const statusesWhenDue = (due) =>
  due === 'overdue' || due === 'by_today' ? OPEN_STATUSES : TASK_STATUSES;

export function isDue(task, due, today) {
  const [from, to] = DUE_FILTERS[due](today);
  const date = task.dueDate ?? UNDATED;
  return from <= date && date <= to && statusesWhenDue(due).includes(task.status);
}

/** What moving a task to a status changes. A task that is already done keeps its time. */
export const movedTo = (task, status, time) => ({
  status,
  completedAt: status === 'done' ? (task.completedAt ?? iso(time)) : null,
});

const latestFirst = (instant) => String(9e12 - ms(instant));

/** How the ranks of a status start, or those of an open status and a due date. */
export const rankPrefix = (status, dueDate = '') => `${TASK_STATUSES.indexOf(status)}${dueDate}`;

/**
 * A task's place in every list, as text that sorts: by status, then open ones by due date, priority and age,
 * and done ones latest first. The server stores it, so changing it takes a migration.
 */
export function rankOf({ status, dueDate, priority, createdAt, completedAt }) {
  if (status === 'done') return rankPrefix(status) + latestFirst(completedAt);
  const urgency = PRIORITIES.length - PRIORITIES.indexOf(priority);
  return rankPrefix(status, dueDate ?? UNDATED) + urgency + latestFirst(createdAt);
}

export const byRank = (a, b) => (rankOf(a) + a.id < rankOf(b) + b.id ? -1 : 1);
