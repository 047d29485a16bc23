export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Directory',
    path: 'directory',
    need: 'directory.read',
    menu: { group: 'company', icon: 'account-group-outline', label: 'directory.title' },
  },
  { name: 'Profile', path: 'directory/:id', need: 'directory.read' },
];
