import { PLATFORMS, toggles as someToggles } from '@cadran/common/schemas/notifications.js';
import { count, id, instant, oneOf, pageOf, shape, string } from '../../core/http/replies.js';

export const notification = shape({
  id,
  type: string(),
  recordId: id,
  seq: count.optional().describe('Of the message, when the record is a conversation.'),
  title: string(),
  body: string(),
  createdAt: instant,
  readAt: instant.nullable(),
});

export const inbox = pageOf(notification, { unreadCount: count });

export const unread = shape({
  unreadCount: count,
  recordIds: id.array(),
  newest: notification.array(),
  checkedAt: instant,
});

export const toggles = shape(someToggles.shape);
export const device = shape({ memberId: id, pushId: string(), platform: oneOf(PLATFORMS) });
