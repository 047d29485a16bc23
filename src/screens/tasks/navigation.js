import { TASK_STATUSES } from '@cadran/common/work/tasks.js';

export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'NewTask',
    path: 'tasks/new',
    need: 'tasks.edit',
    params: { status: (text) => TASK_STATUSES.includes(text) },
  },
  { name: 'DueTasks', path: 'tasks/due', need: 'tasks.read' },
  { name: 'Task', path: 'tasks/:id', need: 'tasks.read' },
  { name: 'EditTask', path: 'tasks/:id/edit', need: 'tasks.edit' },
];
