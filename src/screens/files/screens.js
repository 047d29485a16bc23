export { BinScreen } from './BinScreen.js';
export { FilesScreen, FilesScreen as FolderScreen } from './FilesScreen.js';
export { FoldersPane } from './FolderTree.js';
export { SharingScreen } from './SharingScreen.js';
