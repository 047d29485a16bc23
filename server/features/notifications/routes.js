import { device, notificationList, reading, toggles } from '@cadran/common/schemas/notifications.js';
import { route } from '../../core/http/routes.js';
import { registerDevice } from './devices.js';
import { readAll, readOne } from './inbox.js';
import { listNotifications } from './reading.js';
import * as replies from './replies.js';
import { getToggles, setToggles } from './toggles.js';

export const routes = [
  route('GET /notifications', {
    summary: "The caller's notifications, newest first",
    need: 'notifications.read',
    query: notificationList,
    reply: replies.inbox,
    handle: ({ viewer, query }) => listNotifications(viewer, query),
  }),
  route('POST /notifications/read', {
    summary: "Mark all the caller's notifications as read, or those about one record",
    need: 'notifications.edit',
    body: reading,
    handle: ({ viewer, body }) => readAll(viewer, body),
  }),
  route('POST /notifications/:id/read', {
    summary: 'Mark a notification as read',
    need: 'notifications.edit',
    reply: replies.notification,
    handle: ({ viewer, params }) => readOne(viewer, params.id),
  }),
  route('GET /notifications/settings', {
    summary: 'The toggles that apply to the caller',
    need: 'notifications.read',
    reply: replies.toggles,
    handle: ({ viewer }) => getToggles(viewer),
  }),
  route('PATCH /notifications/settings', {
    summary: 'Turn kinds of notification, or the e-mail digest, on or off',
    need: 'notifications.edit',
    body: toggles,
    reply: replies.toggles,
    handle: ({ viewer, body }) => setToggles(viewer, body),
  }),
  route('POST /devices', {
    summary: "Register the push id of the caller's device, until this sign-in ends",
    need: 'notifications.edit',
    body: device,
    status: 201,
    reply: replies.device,
    handle: ({ viewer, body }) => registerDevice(viewer, body),
  }),
];
