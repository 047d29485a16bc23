// What the model is given is facts: a line of `text`, the `source` that it can be traced to, and its `grounds`.
import { clipped } from '@cadran/common/text.js';
import { dateIn, timeIn, weekdayOf, weekOf } from '@cadran/common/time.js';
import { reach } from '../../core/access/policy.js';
import { todayFor } from '../workspace/service.js';

export const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const day = (date) => `${DAY_NAMES[weekdayOf(date) - 1]} ${date}`;
export const moment = ({ workspace: { timeZone } }, at) =>
  `${day(dateIn(at, timeZone))} ${timeIn(at, timeZone)}`;
export const listed = (...parts) => parts.filter(Boolean).join(', ');

/** On one line, so that nothing that a colleague wrote can pass for a fact of its own. */
export const fact = (source, text, ...grounds) => ({
  source,
  text: text.replace(/\s+/g, ' ').trim(),
  grounds: [source?.id && `${source.kind} ${source.id}`, ...grounds].flat().filter(Boolean),
});

/** The grounds of a figure that counts all that the viewer sees of a module. */
export const wholeScope = (viewer, module) =>
  (reach(viewer, module) ?? ['all']).map((id) => `${module} ${id}`);

export const LEFT_OUT = fact(null, '(There are more, not shown here.)');

/** The facts of a list's items, and that it goes on if it does. */
export const factsOf = ({ items, nextCursor }, describe) => [
  ...items.map(describe),
  ...(nextCursor ? [LEFT_OUT] : []),
];

const andText = (text, length) => (text && length ? `. ${clipped(text, length)}` : '');

function dueness(viewer, { dueDate, status }) {
  const today = todayFor(viewer);
  if (!dueDate || status === 'done') return null;
  return dueDate < today
    ? 'overdue'
    : dueDate <= weekOf(today, viewer.workspace.firstWeekday).to && 'this week';
}

export function taskFact(viewer, task, length) {
  const { id, title, status, priority, dueDate, assigneeName, projectId, projectName } = task;
  const details = listed(
    task.completedAt ? `done ${moment(viewer, task.completedAt)}` : status,
    `${priority} priority`,
    dueDate ? `due ${day(dueDate)}` : 'no due date',
    dueness(viewer, task),
    `assigned to ${assigneeName}`,
    projectName && `project “${projectName}”`,
  );
  const text = `Task “${title}”: ${details}${andText(task.description, length)}`;
  return fact({ kind: 'task', id, title }, text, projectName && `project ${projectId}`);
}

export function ticketFact(viewer, ticket, length) {
  const { id, status, priority, reporterName, assigneeName } = ticket;
  const title = `#${ticket.number} ${ticket.title}`;
  const details = listed(
    status,
    `${priority} priority`,
    `raised by ${reporterName} on ${dateIn(ticket.createdAt, viewer.workspace.timeZone)}`,
    `handled by ${assigneeName}`,
  );
  return fact(
    { kind: 'ticket', id, title },
    `Ticket “${title}”: ${details}${andText(ticket.description, length)}`,
  );
}

export function projectFact(project, length) {
  const {
    id,
    name: title,
    status,
    progress,
    tasksDone,
    taskCount,
    budget,
    spent,
    currency,
    members,
  } = project;
  const details = listed(
    status,
    `${progress}% done (${tasksDone} of ${taskCount} tasks)`,
    budget && `budget ${budget} ${currency}`,
    `spent ${spent} ${currency}`,
    members && `members: ${clipped(listed(...members.map(({ name }) => name)), 200)}`,
  );
  return fact(
    { kind: 'project', id, title },
    `Project “${title}”: ${details}${andText(project.description, length)}`,
  );
}

export function personFact({ id, name, role, department, email, manager, reports }) {
  const details = listed(
    role,
    department,
    email,
    manager && `managed by ${manager.name}`,
    reports.length > 0 && `manager of ${clipped(listed(...reports.map((report) => report.name)), 400)}`,
  );
  const others = [manager, ...reports].map((other) => other && `person ${other.id}`);
  return fact({ kind: 'person', id, title: name }, `Person ${name}: ${details}`, others);
}
