import { ApprovalsScreen } from './ApprovalsScreen.js';
import { MyRequestsScreen } from './MyRequestsScreen.js';
import { RequestScreen } from './RequestScreen.js';
import { REQUEST_TYPES } from './requestTypes.js';

export const screens = [
  {
    name: 'MyRequests',
    path: 'requests',
    getComponent: () => MyRequestsScreen,
    need: 'attendance.edit',
    menu: { group: 'mine', icon: 'send-clock-outline', label: 'requests.title' },
  },
  {
    name: 'Request',
    path: 'requests/:requestType/:id',
    getComponent: () => RequestScreen,
    params: { requestType: (name) => Object.keys(REQUEST_TYPES).includes(name) },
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
