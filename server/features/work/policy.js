import { definePolicy, may, reaches } from '../../core/access/policy.js';
import { Project, Task } from './models.js';

export const projects = definePolicy({
  model: Project,
  module: 'projects',
  owners: ['createdById', 'memberIds'],
});
export const tasks = definePolicy({ model: Task, module: 'tasks', owners: ['assigneeId', 'createdById'] });

/** One's own work unless it was given from outside one's scope, and a colleague's if one oversees tasks. */
export const isDeletable = (viewer, task) =>
  task.assigneeId === viewer.id ? reaches(viewer, 'tasks', task.createdById) : may(viewer, 'tasks.oversee');

export const mayCorrect = (viewer, timeEntry) =>
  may(viewer, 'tasks.edit') && reaches(viewer, 'tasks', timeEntry.memberId);
