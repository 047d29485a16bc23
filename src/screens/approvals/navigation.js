import { REQUESTS } from '../../constants/requests.js';

export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'MyRequests',
    path: 'requests',
    need: 'requests.edit',
    menu: { group: 'mine', icon: 'send-clock-outline', label: 'requests.title' },
  },
  {
    name: 'Request',
    path: 'requests/:requestType/:id',
    parents: ['Approvals', 'MyRequests'],
    params: { requestType: (name) => Object.keys(REQUESTS).includes(name) && !REQUESTS[name].screen },
  },
  {
    name: 'Approvals',
    path: 'approvals',
    need: 'requests.approve',
    params: { requestType: (name) => Object.keys(REQUESTS).includes(name) },
    menu: {
      group: 'team',
      icon: 'check-decagram-outline',
      label: 'approvals.title',
      count: (home) => home.pendingApprovals,
    },
  },
];
