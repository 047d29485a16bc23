import {
  DATE,
  DATEONLY,
  DECIMAL,
  INTEGER,
  JSONB,
  key,
  optional,
  recordColumns,
  required,
  TEXT,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { conflict } from '../../core/errors.js';
import { requestColumns } from '../approvals/types.js';

const days = () => required(DECIMAL(8, 2));

export const Holiday = defineModel('holidays', {
  ...recordColumns(),
  date: required(DATEONLY),
  name: required(TEXT),
});

export const LeaveRequest = defineModel('leave_requests', {
  ...requestColumns(),
  type: required(TEXT),
  start: required(DATEONLY),
  end: required(DATEONLY),
  half: optional(TEXT),
  days: days(),
  cancelledById: optional(UUID),
  cancelledAt: optional(DATE),
  cancelNote: optional(TEXT),
});

// A trigger on members opens these.
export const Balance = defineModel('leave_balances', {
  workspaceId: required(UUID),
  memberId: key(UUID),
  type: key(TEXT),
  daysTotal: days(),
  daysUsed: days(),
  daysGranted: days(),
  closedYears: required(JSONB),
  renewedUpTo: required(DATE),
});

export const BalanceChange = defineModel('leave_changes', {
  id: key(UUID),
  position: required(INTEGER),
  workspaceId: required(UUID),
  memberId: required(UUID),
  type: required(TEXT),
  kind: required(TEXT),
  authorId: optional(UUID),
  at: required(DATE),
  reason: optional(TEXT),
  requestId: optional(UUID),
  start: optional(DATEONLY),
  end: optional(DATEONLY),
  days: days(),
  daysTotal: days(),
  daysUsed: days(),
});

onViolation('holidays_date', () => conflict('holiday_exists', 'date'));
onViolation('leave_no_overlap', () => conflict('leave_overlap'));
