import { MODULES } from '@cadran/common/permissions.js';
import { addEndpoints } from './api.js';

export const notificationsApi = {
  // A change to any record can take its notifications away.
  ...addEndpoints(['notifications', ...MODULES], ({ list }) => ({ inbox: list('/notifications') })),
  ...addEndpoints(['notifications'], ({ write }) => ({
    readNotification: write('post', (id) => `/notifications/${id}/read`),
    readNotifications: write('post', '/notifications/read'),
  })),
  ...addEndpoints(['me'], ({ read, write }) => ({
    notificationToggles: read('/notifications/settings'),
    setNotificationToggles: write('patch', '/notifications/settings'),
  })),
};
