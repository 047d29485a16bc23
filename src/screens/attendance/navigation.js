import { date } from '@cadran/common/schemas/fields.js';
import { AttendanceScreen } from './AttendanceScreen.js';
import { CorrectionScreen } from './CorrectionScreen.js';
import { EntryHoursScreen } from './EntryHoursScreen.js';
import { EntryScreen } from './EntryScreen.js';
import { NewEntryScreen } from './NewEntryScreen.js';

export const screens = [
  {
    name: 'Attendance',
    path: 'attendance',
    component: AttendanceScreen,
    need: 'attendance.read',
    params: { date },
    menu: { group: 'mine', icon: 'calendar-clock-outline', label: 'attendance.title' },
  },
  { name: 'Entry', path: 'attendance/entries/:id', component: EntryScreen, need: 'attendance.read' },
  {
    name: 'EntryHours',
    path: 'attendance/entries/:id/hours',
    component: EntryHoursScreen,
    need: 'attendance.approve',
  },
  {
    name: 'NewEntry',
    path: 'attendance/new-entry/:memberId',
    component: NewEntryScreen,
    need: 'attendance.approve',
    params: { date },
  },
  {
    name: 'Correction',
    path: 'attendance/correction',
    component: CorrectionScreen,
    need: 'attendance.edit',
    params: { date },
  },
];
