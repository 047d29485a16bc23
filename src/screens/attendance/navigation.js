import { isDate } from '@cadran/common/time.js';

export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Attendance',
    path: 'attendance',
    need: 'attendance.read',
    params: { date: isDate },
    menu: { group: 'mine', icon: 'calendar-clock-outline', label: 'attendance.title' },
  },
  { name: 'Entry', path: 'attendance/entries/:id', need: 'attendance.read' },
  { name: 'EntryHours', path: 'attendance/entries/:id/hours', need: 'attendance.approve' },
  {
    name: 'NewEntry',
    path: 'attendance/new-entry/:memberId',
    need: 'attendance.approve',
    params: { date: isDate },
  },
  { name: 'Correction', path: 'attendance/correction', need: 'attendance.edit', params: { date: isDate } },
];
