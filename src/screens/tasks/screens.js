export { DueTasksScreen } from './DueTasksScreen.js';
export { EditTaskScreen, NewTaskScreen } from './TaskForm.js';
export { TaskScreen } from './TaskScreen.js';
export { TasksScreen } from './TasksScreen.js';
