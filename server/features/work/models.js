import {
  ARRAY,
  BIGINT,
  BOOLEAN,
  DATE,
  DATEONLY,
  DECIMAL,
  INTEGER,
  JSONB,
  key,
  optional,
  recordColumns,
  required,
  TEXT,
  TSVECTOR,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { invalid, notFound } from '../../core/errors.js';

export const Project = defineModel('projects', {
  ...recordColumns(),
  name: required(TEXT),
  sortName: required(TEXT),
  description: required(TEXT),
  status: required(TEXT),
  currency: required(TEXT),
  budget: optional(DECIMAL(16, 4)),
  spent: required(DECIMAL(16, 4)),
  expenseTotals: required(JSONB),
  memberIds: required(ARRAY(UUID)),
});

export const Task = defineModel('tasks', {
  ...recordColumns(),
  projectId: optional(UUID),
  parentId: optional(UUID),
  // Whether it has ever had a subtask. Lists look for those of no other task.
  wasParent: required(BOOLEAN),
  title: required(TEXT),
  description: required(TEXT),
  assigneeId: required(UUID),
  priority: required(TEXT),
  dueDate: optional(DATEONLY),
  status: required(TEXT),
  completedAt: optional(DATE),
  // The next day on which its assignee hears of its due date.
  remindOn: optional(DATEONLY),
  // The total of its time entries, which a trigger keeps.
  minutes: required(INTEGER),
  rank: required(TEXT),
  words: required(TSVECTOR),
});

defineModel('task_tallies', {
  id: key(BIGINT),
  withinId: required(UUID),
  status: required(TEXT),
  priority: optional(TEXT),
  dueDate: optional(DATEONLY),
  count: required(INTEGER),
  minutes: required(BIGINT),
});

export const TimeEntry = defineModel('time_entries', {
  ...recordColumns(),
  taskId: required(UUID),
  memberId: required(UUID),
  start: required(DATE),
  // With no end, it is a running timer.
  end: optional(DATE),
  minutes: required(INTEGER),
});

onViolation('tasks_project', () => invalid('projectId', 'invalid.project'));
onViolation('time_entries_task', notFound);
