import { BinScreen } from './BinScreen.js';
import { FilesScreen } from './FilesScreen.js';
import { SharingScreen } from './SharingScreen.js';

export const screens = [
  {
    name: 'Files',
    path: 'files',
    getComponent: () => FilesScreen,
    need: 'files.read',
    menu: { group: 'mine', icon: 'folder-outline', label: 'files.title' },
  },
  { name: 'Bin', path: 'files/bin', getComponent: () => BinScreen, need: 'files.edit' },
  { name: 'Folder', path: 'files/:id', getComponent: () => FilesScreen, need: 'files.read' },
  { name: 'Sharing', path: 'files/:id/sharing', getComponent: () => SharingScreen, need: 'files.edit' },
];
