import { BOOLEAN, DATE, JSONB, key, optional, required, TEXT, UUID } from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { unauthenticated } from '../../core/errors.js';

export const Notification = defineModel('notifications', {
  id: key(UUID),
  workspaceId: required(UUID),
  memberId: required(UUID),
  actorId: optional(UUID),
  type: required(TEXT),
  recordId: required(UUID),
  params: required(JSONB),
  once: optional(TEXT),
  createdAt: required(DATE),
  readAt: optional(DATE),
  digestedAt: optional(DATE),
});

export const Toggle = defineModel('notification_toggles', {
  memberId: key(UUID),
  name: key(TEXT),
  workspaceId: required(UUID),
  enabled: required(BOOLEAN),
});

defineModel('devices', {
  pushId: key(TEXT),
  workspaceId: required(UUID),
  memberId: required(UUID),
  sessionId: required(UUID),
  platform: required(TEXT),
});

onViolation('devices_session', unauthenticated);
