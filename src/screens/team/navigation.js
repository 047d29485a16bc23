import { isDate } from '@cadran/common/time.js';

export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Missed',
    path: 'team/missed',
    need: 'attendance.approve',
    menu: {
      group: 'team',
      icon: 'clock-alert-outline',
      label: 'missed.title',
      count: (home) => home.attendance?.missedCount,
    },
  },
  {
    name: 'TeamToday',
    path: 'team',
    need: 'attendance.oversee',
    menu: { group: 'team', icon: 'account-clock-outline', label: 'team.todayTitle' },
  },
  {
    name: 'TeamWeek',
    path: 'team/week',
    need: 'attendance.oversee',
    params: { date: isDate },
    menu: { group: 'team', icon: 'calendar-week-outline', label: 'team.weekTitle' },
  },
];
