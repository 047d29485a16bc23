import { MemberShiftsScreen } from './MemberShiftsScreen.js';
import { SetShiftScreen } from './SetShiftScreen.js';
import { ShiftChangeScreen } from './ShiftChangeScreen.js';
import { ShiftsScreen } from './ShiftsScreen.js';

export const screens = [
  {
    name: 'Shifts',
    path: 'shifts',
    getComponent: () => ShiftsScreen,
    need: 'shifts.edit',
    menu: { group: 'administration', icon: 'timetable', label: 'shifts.title' },
  },
  { name: 'SetShift', path: 'shifts/new', getComponent: () => SetShiftScreen, need: 'shifts.edit' },
  {
    name: 'MemberShifts',
    path: 'members/:memberId/shifts',
    getComponent: () => MemberShiftsScreen,
    need: 'shifts.edit',
  },
  {
    name: 'ShiftChange',
    path: 'shifts/change',
    getComponent: () => ShiftChangeScreen,
    need: 'attendance.edit',
  },
];
