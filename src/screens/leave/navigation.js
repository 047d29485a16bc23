import { isDate } from '@cadran/common/time.js';

export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Leave',
    path: 'leave',
    need: 'leave.read',
    menu: { group: 'mine', icon: 'beach', label: 'leave.title' },
  },
  { name: 'NewLeave', path: 'leave/new', need: 'leave.edit' },
  { name: 'LeaveHistory', path: 'leave/history', need: 'balances.read' },
  {
    name: 'LeaveCalendar',
    path: 'leave/calendar',
    need: 'leave.oversee',
    params: { date: isDate },
    menu: { group: 'team', icon: 'calendar-month-outline', label: 'leave.calendar.title' },
  },
  {
    name: 'LeaveBalances',
    path: 'leave/members',
    need: 'balances.oversee',
    menu: { group: 'team', icon: 'scale-balance', label: 'leave.balances.title' },
  },
  { name: 'MemberLeave', path: 'leave/members/:memberId', need: 'balances.oversee' },
  { name: 'RecordLeave', path: 'leave/members/:memberId/new', need: 'leave.approve' },
  {
    name: 'LeaveSettings',
    path: 'leave/settings',
    need: 'workspace.edit',
    menu: { group: 'administration', icon: 'calendar-edit', label: 'leave.settings.title' },
  },
  {
    name: 'Holidays',
    path: 'holidays',
    menu: { group: 'company', icon: 'flag-variant-outline', label: 'holidays.title' },
  },
];
