import { DueTasksScreen } from './DueTasksScreen.js';
import { EditTaskScreen, NewTaskScreen } from './TaskForm.js';
import { TaskScreen } from './TaskScreen.js';

export const screens = [
  { name: 'NewTask', path: 'tasks/new', getComponent: () => NewTaskScreen, need: 'tasks.edit' },
  { name: 'DueTasks', path: 'tasks/due', getComponent: () => DueTasksScreen, need: 'tasks.read' },
  { name: 'Task', path: 'tasks/:id', getComponent: () => TaskScreen, need: 'tasks.read' },
  { name: 'EditTask', path: 'tasks/:id/edit', getComponent: () => EditTaskScreen, need: 'tasks.edit' },
];
