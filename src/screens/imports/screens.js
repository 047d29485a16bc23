export { ImportAssetsScreen, ImportMembersScreen, ImportPayslipsScreen } from './kinds.js';
