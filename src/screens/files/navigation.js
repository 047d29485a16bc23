export const load = () => import('./screens.js');

const pane = { name: 'Folders', label: 'files.folders' };

export const screens = [
  {
    name: 'Files',
    path: 'files',
    need: 'files.read',
    pane,
    menu: { group: 'mine', icon: 'folder-outline', label: 'files.title' },
  },
  { name: 'Bin', path: 'files/bin', need: 'files.edit' },
  { name: 'Folder', path: 'files/:id', need: 'files.read', pane },
  { name: 'Sharing', path: 'files/:id/sharing', need: 'files.edit', pane },
];
