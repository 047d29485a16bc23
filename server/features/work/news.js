// What people are told of their tasks and projects.
import { pick } from '../../core/database/records.js';
import { notify, settle } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { projects, tasks } from './policy.js';

const aboutTasks = (name, kind) => defineNotification({ name, kind, policy: tasks });

const assigned = aboutTasks('task_assigned', 'assignments');
const completed = aboutTasks('task_completed', 'assignments');
const reopened = aboutTasks('task_reopened', 'assignments');
const rescheduled = aboutTasks('task_rescheduled', 'due_dates');
export const due = aboutTasks('task_due', 'due_dates');
export const overdue = aboutTasks('task_overdue', 'due_dates');
export const commented = aboutTasks('task_commented', 'comments');
export const joined = defineNotification({ name: 'project_joined', kind: 'assignments', policy: projects });

export const tellOfTask = (actor, type, task, transaction, to = [task.assigneeId]) =>
  notify(actor, { type, record: task, to, params: pick(task, ['title', 'dueDate']) }, transaction);

/** One notification for a change, however much it changed. A new task has no `before`. */
export async function tellOfChange(viewer, task, before, transaction) {
  if (before?.dueDate && (task.status === 'done' || task.dueDate !== before.dueDate))
    await settle([due, overdue], task, transaction);

  const tell = (type, to) => tellOfTask(viewer, type, task, transaction, to);
  if (task.assigneeId !== before?.assigneeId && task.assigneeId !== viewer.id) return tell(assigned);
  if (!before) return null;
  if (task.status === 'done') return before.status !== 'done' && tell(completed, tasks.ownersOf(task));
  if (before.status === 'done') return tell(reopened, tasks.ownersOf(task));
  return task.dueDate !== before.dueDate && tell(rescheduled);
}
