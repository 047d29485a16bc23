export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Projects',
    path: 'projects',
    need: 'projects.read',
    menu: { group: 'mine', icon: 'briefcase-outline', label: 'projects.title' },
  },
  { name: 'NewProject', path: 'projects/new', need: 'projects.edit' },
  { name: 'Project', path: 'projects/:id', need: 'projects.read' },
  { name: 'EditProject', path: 'projects/:id/edit', need: 'projects.edit' },
];
