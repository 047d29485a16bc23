export { DirectoryScreen } from './DirectoryScreen.js';
export { ProfileScreen } from './ProfileScreen.js';
