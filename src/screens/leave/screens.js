export { HolidaysScreen } from './HolidaysScreen.js';
export { LeaveBalancesScreen } from './LeaveBalancesScreen.js';
export { LeaveCalendarScreen } from './LeaveCalendarScreen.js';
export { NewLeaveScreen, NewLeaveScreen as RecordLeaveScreen } from './LeaveForm.js';
export { LeaveHistoryScreen } from './LeaveHistoryScreen.js';
export { LeaveScreen, LeaveScreen as MemberLeaveScreen } from './LeaveScreen.js';
export { LeaveSettingsScreen } from './LeaveSettingsScreen.js';
