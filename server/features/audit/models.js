import { JSONB, optional, recordColumns, required, TEXT, UUID } from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';

export const AuditEvent = defineModel('audit_events', {
  ...recordColumns(),
  action: required(TEXT),
  recordId: optional(UUID),
  memberId: optional(UUID),
  details: required(JSONB),
});
