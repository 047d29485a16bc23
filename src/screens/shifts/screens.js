export { MemberShiftsScreen } from './MemberShiftsScreen.js';
export { SetShiftScreen } from './SetShiftScreen.js';
export { ShiftChangeScreen } from './ShiftChangeScreen.js';
export { ShiftsScreen } from './ShiftsScreen.js';
