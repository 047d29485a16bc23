export { AttendanceScreen } from './AttendanceScreen.js';
export { CorrectionScreen } from './CorrectionScreen.js';
export { EntryHoursScreen } from './EntryHoursScreen.js';
export { EntryScreen } from './EntryScreen.js';
export { NewEntryScreen } from './NewEntryScreen.js';
