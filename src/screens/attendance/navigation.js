import { isDate } from '@cadran/common/time.js';
import { AttendanceScreen } from './AttendanceScreen.js';
import { CorrectionScreen } from './CorrectionScreen.js';
import { EntryHoursScreen } from './EntryHoursScreen.js';
import { EntryScreen } from './EntryScreen.js';
import { NewEntryScreen } from './NewEntryScreen.js';

export const screens = [
  {
    name: 'Attendance',
    path: 'attendance',
    getComponent: () => AttendanceScreen,
    need: 'attendance.read',
    params: { date: isDate },
    menu: { group: 'mine', icon: 'calendar-clock-outline', label: 'attendance.title' },
  },
  { name: 'Entry', path: 'attendance/entries/:id', getComponent: () => EntryScreen, need: 'attendance.read' },
  {
    name: 'EntryHours',
    path: 'attendance/entries/:id/hours',
    getComponent: () => EntryHoursScreen,
    need: 'attendance.approve',
  },
  {
    name: 'NewEntry',
    path: 'attendance/new-entry/:memberId',
    getComponent: () => NewEntryScreen,
    need: 'attendance.approve',
    params: { date: isDate },
  },
  {
    name: 'Correction',
    path: 'attendance/correction',
    getComponent: () => CorrectionScreen,
    need: 'attendance.edit',
    params: { date: isDate },
  },
];
