export {
  ImportAssetsScreen,
  ImportHolidaysScreen,
  ImportMembersScreen,
  ImportPayslipsScreen,
} from './kinds.js';
