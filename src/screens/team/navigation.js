import { isDate } from '@cadran/common/time.js';
import { MissedScreen } from './MissedScreen.js';
import { TeamTodayScreen } from './TeamTodayScreen.js';
import { TeamWeekScreen } from './TeamWeekScreen.js';

export const screens = [
  {
    name: 'Missed',
    path: 'team/missed',
    getComponent: () => MissedScreen,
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
    getComponent: () => TeamTodayScreen,
    need: 'attendance.oversee',
    menu: { group: 'team', icon: 'account-clock-outline', label: 'team.todayTitle' },
  },
  {
    name: 'TeamWeek',
    path: 'team/week',
    getComponent: () => TeamWeekScreen,
    need: 'attendance.oversee',
    params: { date: isDate },
    menu: { group: 'team', icon: 'calendar-week-outline', label: 'team.weekTitle' },
  },
];
