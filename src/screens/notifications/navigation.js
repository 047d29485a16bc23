import { InboxScreen } from './InboxScreen.js';
import { badgeText } from './useUnread.js';

export const screens = [
  {
    name: 'Inbox',
    path: 'notifications',
    getComponent: () => InboxScreen,
    menu: {
      group: 'mine',
      icon: 'bell-outline',
      label: 'notifications.title',
      count: (home) => badgeText(home.notifications?.unreadCount),
    },
  },
];
