import { EditProjectScreen, NewProjectScreen } from './ProjectForm.js';
import { ProjectScreen } from './ProjectScreen.js';
import { ProjectsScreen } from './ProjectsScreen.js';

export const screens = [
  {
    name: 'Projects',
    path: 'projects',
    getComponent: () => ProjectsScreen,
    need: 'projects.read',
    menu: { group: 'mine', icon: 'briefcase-outline', label: 'projects.title' },
  },
  { name: 'NewProject', path: 'projects/new', getComponent: () => NewProjectScreen, need: 'projects.edit' },
  { name: 'Project', path: 'projects/:id', getComponent: () => ProjectScreen, need: 'projects.read' },
  {
    name: 'EditProject',
    path: 'projects/:id/edit',
    getComponent: () => EditProjectScreen,
    need: 'projects.edit',
  },
];
