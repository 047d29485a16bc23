export { EditProjectScreen, NewProjectScreen } from './ProjectForm.js';
export { ProjectScreen } from './ProjectScreen.js';
export { ProjectsScreen } from './ProjectsScreen.js';
