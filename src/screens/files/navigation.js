export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Files',
    path: 'files',
    need: 'files.read',
    menu: { group: 'mine', icon: 'folder-outline', label: 'files.title' },
  },
  { name: 'Bin', path: 'files/bin', need: 'files.edit' },
  { name: 'Folder', path: 'files/:id', need: 'files.read' },
  { name: 'Sharing', path: 'files/:id/sharing', need: 'files.edit' },
];
