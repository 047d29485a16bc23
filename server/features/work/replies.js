import { PRIORITIES, PROJECT_STATUSES, TASK_STATUSES } from '@cadran/common/work/tasks.js';
import {
  abilities,
  amount,
  count,
  date,
  id,
  instant,
  oneOf,
  pageOf,
  shape,
  string,
} from '../../core/http/replies.js';

export const task = shape({
  id,
  title: string(),
  description: string().describe('A list gives its first 1,000 characters.'),
  status: oneOf(TASK_STATUSES),
  priority: oneOf(PRIORITIES),
  dueDate: date.nullable(),
  completedAt: instant.nullable(),
  assigneeId: id,
  assigneeName: string(),
  projectId: id.nullable(),
  projectName: string().nullable().describe('Null too when the caller may not see the project.'),
  parentId: id.nullable(),
  parentTitle: string().nullable().describe('Null too when the caller may not see the parent.'),
  subtaskCount: count.describe('Of those that the caller sees.'),
  subtasksDone: count,
  createdAt: instant,
  can: abilities('edit', 'delete'),
});

export const taskInFull = task.extend({ createdById: id, createdByName: string(), minutes: count });

export const board = shape({ columns: pageOf(task, { status: oneOf(TASK_STATUSES), count }).array() });

export const timeEntry = shape({
  id,
  taskId: id,
  memberId: id,
  memberName: string(),
  start: instant,
  end: instant.nullable(),
  minutes: count,
  can: abilities('edit'),
});

export const atHome = shape({
  items: task.array().describe("The first of one's open tasks that are overdue, or due within a week."),
  dueCount: count.describe('How many are overdue or due today.'),
  timer: timeEntry
    .pick({ id: true, taskId: true, start: true })
    .extend({ taskTitle: string().nullable() })
    .nullable(),
});

export const project = shape({
  id,
  name: string(),
  description: string(),
  status: oneOf(PROJECT_STATUSES),
  currency: string().describe("The workspace's when the project got its first amount."),
  budget: amount.nullable(),
  spent: amount.describe('`spentEntered`, plus its approved expenses in its currency.'),
  spentEntered: amount.describe('What was last written as `spent`.'),
  spentOnExpenses: amount,
  otherCurrencies: shape({ currency: string(), amount })
    .array()
    .describe('Its approved expenses that `spent` leaves out.'),
  budgetUse: count.nullable().describe('A percentage, which can pass 100. Null with no budget.'),
  progress: count.describe('The percentage of all its tasks that are done, whichever the caller sees.'),
  taskCount: count,
  tasksDone: count,
  minutes: count,
  memberIds: id.array(),
  createdById: id,
  createdAt: instant,
  can: abilities('edit', 'delete'),
});

export const projectInFull = project.extend({ members: shape({ id, name: string() }).array() });
