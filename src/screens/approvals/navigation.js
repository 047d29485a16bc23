import { ApprovalsScreen } from './ApprovalsScreen.js';
import { MyRequestsScreen } from './MyRequestsScreen.js';

export const screens = [
  {
    name: 'MyRequests',
    path: 'requests',
    getComponent: () => MyRequestsScreen,
    need: 'attendance.edit',
    menu: { group: 'mine', icon: 'send-clock-outline', label: 'requests.title' },
  },
  {
    name: 'Approvals',
    path: 'approvals',
    getComponent: () => ApprovalsScreen,
    need: 'attendance.approve',
    menu: {
      group: 'team',
      icon: 'check-decagram-outline',
      label: 'approvals.title',
      count: (home) => home.pendingApprovals,
    },
  },
];
