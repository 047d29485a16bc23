import {
  BIGINT,
  BOOLEAN,
  DATE,
  key,
  optional,
  recordColumns,
  required,
  TEXT,
  TSVECTOR,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { conflict } from '../../core/errors.js';

export const Asset = defineModel('assets', {
  ...recordColumns(),
  name: required(TEXT),
  sortName: required(TEXT),
  serial: required(TEXT),
  notes: required(TEXT),
  assignedTo: optional(UUID),
  assignedAt: optional(DATE),
  retired: required(BOOLEAN),
  status: required(TEXT),
  importedAs: optional(TEXT),
  words: required(TSVECTOR),
});

export const Loan = defineModel('asset_loans', {
  id: key(BIGINT),
  workspaceId: required(UUID),
  assetId: required(UUID),
  memberId: required(UUID),
  assignedAt: required(DATE),
  returnedAt: optional(DATE),
});

onViolation('assets_serial', () => conflict('serial_taken', 'serial'));
onViolation('assets_retired', () => conflict('asset_retired'));
