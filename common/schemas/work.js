import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { DUE_FILTERS, PRIORITIES, PROJECT_STATUSES, TASK_STATUSES } from '../work/tasks.js';
import { amount, date, id, instant, listOf, name, on, queued, someOf, text } from './fields.js';
import { behindReport } from './reports.js';

const taskFields = z
  .object({
    title: name,
    description: text,
    assigneeId: id,
    priority: z.enum(PRIORITIES),
    dueDate: date.nullable(),
    status: z.enum(TASK_STATUSES),
    projectId: id.nullable(),
    parentId: id.nullable().describe("Makes it a subtask, for good. A subtask is in its parent's project."),
  })
  .partial();

export const taskCreate = taskFields.extend({ id: id.optional(), title: name });
export const taskUpdate = queued(taskFields.shape);

export const taskList = listOf({
  assigneeId: id,
  projectId: id,
  parentId: id,
  status: someOf(TASK_STATUSES),
  priority: someOf(PRIORITIES),
  due: z
    .enum(Object.keys(DUE_FILTERS))
    .describe('`by_today` is open and due today or earlier. `week` is today and the next six days.'),
  dueDate: date,
  ...behindReport,
  from: date.describe('Leaves out those completed before this day.'),
  to: date.describe('Leaves out those created after this day.'),
});

export const boardQuery = taskList.omit({ cursor: true }).extend({
  limit: taskList.shape.limit
    .unwrap()
    .optional()
    .describe('For each status: 50, or 20 with the scope `all`.'),
});

const memberIds = z
  .array(id)
  .max(LIMITS.membersAtOnce)
  .overwrite((ids) => [...new Set(ids)]);

export const projectCreate = z
  .object({
    id,
    description: text,
    status: z.enum(PROJECT_STATUSES),
    budget: amount.nullable(),
    spent: amount,
    memberIds,
  })
  .partial()
  .extend({ name });

export const projectUpdate = projectCreate
  .omit({ id: true })
  .extend({ addMemberIds: memberIds, removeMemberIds: memberIds })
  .partial();
export const projectList = listOf({ status: someOf(PROJECT_STATUSES) });

export const timerStart = queued({ id: id.optional() });
export const timerStop = queued({
  timeEntryId: id.optional().describe('The timer meant, so that a late stop never ends a later one.'),
});

export const timeEntryUpdate = z
  .object({
    start: instant,
    end: instant,
    minutes: z.int().min(1).max(LIMITS.timeEntryMinutes).describe('In place of `start` or `end`.'),
  })
  .partial();

export const timeEntryCreate = timeEntryUpdate
  .extend({ id: id.optional() })
  .refine(({ start, minutes }) => start || minutes, on('start', 'invalid.required'))
  .refine(({ end, minutes }) => end || minutes, on('end', 'invalid.required'));
