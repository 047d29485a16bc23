import {
  ARRAY,
  BOOLEAN,
  DATE,
  DECIMAL,
  INTEGER,
  key,
  optional,
  required,
  TEXT,
  UUID,
} from '../../core/database/columns.js';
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
  setupDismissed: required(BOOLEAN),
  expenseCategories: required(ARRAY(TEXT)),
  annualAllowance: required(DECIMAL(8, 2)),
  sickAllowance: required(DECIMAL(8, 2)),
  unpaidAllowance: required(DECIMAL(8, 2)),
  carryOverCap: optional(DECIMAL(8, 2)),
  leaveYearMonth: required(INTEGER),
  sellerName: required(TEXT),
  sellerAddress: required(TEXT),
  sellerEmail: optional(TEXT),
  sellerPhone: required(TEXT),
  sellerTaxId: required(TEXT),
  sellerPayment: required(TEXT),
  sellerTerms: required(TEXT),
  invoicePrefix: required(TEXT),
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
