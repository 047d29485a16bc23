import { badgeText } from './useUnread.js';

export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Inbox',
    path: 'notifications',
    parents: ['Home'],
    menu: {
      group: 'mine',
      icon: 'bell-outline',
      label: 'notifications.title',
      count: (home) => badgeText(home.notifications?.unreadCount),
    },
  },
];
