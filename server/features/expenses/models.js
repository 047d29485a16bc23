import { DATE, DATEONLY, DECIMAL, optional, required, TEXT, UUID } from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { invalid } from '../../core/errors.js';
import { requestColumns } from '../approvals/types.js';

export const Expense = defineModel('expenses', {
  ...requestColumns(),
  amount: required(DECIMAL(10, 4)),
  currency: required(TEXT),
  category: required(TEXT),
  date: required(DATEONLY),
  projectId: optional(UUID),
  receiptId: optional(UUID),
  recurrence: required(TEXT),
  nextDate: optional(DATEONLY),
  lastDraftDate: optional(DATEONLY),
  // The recurring expense that made this one.
  originId: optional(UUID),
  submittedAt: optional(DATE),
  reimbursedAt: optional(DATE),
  paidDate: optional(DATEONLY),
  // The last rejection after which it was sent again.
  rejectedById: optional(UUID),
  rejectedAt: optional(DATE),
  rejectionNote: optional(TEXT),
});

onViolation('expenses_project', () => invalid('projectId', 'invalid.project'));
