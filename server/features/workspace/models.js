import { BOOLEAN, DATE, INTEGER, key, optional, required, TEXT, UUID } from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { conflict, invalid } from '../../core/errors.js';

export const Workspace = defineModel('workspaces', {
  id: key(UUID),
  name: required(TEXT),
  slug: required(TEXT),
  currency: required(TEXT),
  timeZone: required(TEXT),
  firstWeekday: required(INTEGER),
  ticketHandlerId: optional(UUID),
  createdAt: required(DATE),
});

export const Permission = defineModel('permissions', {
  workspaceId: key(UUID),
  role: key(TEXT),
  module: key(TEXT),
  scope: required(TEXT),
  canEdit: required(BOOLEAN),
  canApprove: required(BOOLEAN),
});

onViolation('workspaces_slug', () => conflict('workspace_name_taken', 'name'));
onViolation('workspaces_ticket_handler', () => invalid('ticketHandlerId', 'invalid.member'));
