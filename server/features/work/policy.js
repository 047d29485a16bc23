import { definePolicy, may, reaches } from '../../core/access/policy.js';
import { Project, Task } from './models.js';

export const projects = definePolicy({
  model: Project,
  module: 'projects',
  owners: ['createdById', 'memberIds'],
});
export const tasks = definePolicy({ model: Task, module: 'tasks', owners: ['assigneeId', 'createdById'] });

/** Any task that one may edit, but for one's own work when it was given from outside one's scope. */
export const isDeletable = (viewer, task) =>
  task.assigneeId !== viewer.id || reaches(viewer, 'tasks', task.createdById);

export const mayCorrect = (viewer, timeEntry) =>
  may(viewer, 'tasks.edit') && reaches(viewer, 'tasks', timeEntry.memberId);
