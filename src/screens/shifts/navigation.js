export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Shifts',
    path: 'shifts',
    need: 'shifts.edit',
    menu: { group: 'administration', icon: 'timetable', label: 'shifts.title' },
  },
  { name: 'SetShift', path: 'shifts/new', need: 'shifts.edit' },
  { name: 'MemberShifts', path: 'members/:memberId/shifts', need: 'shifts.edit', parents: ['Shifts'] },
  { name: 'ShiftChange', path: 'shifts/change', need: 'attendance.edit', parents: ['Attendance'] },
];
