import {
  ARRAY,
  BOOLEAN,
  DATEONLY,
  INTEGER,
  optional,
  recordColumns,
  required,
  TEXT,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { conflict, invalid } from '../../core/errors.js';
import { requestColumns } from '../approvals/types.js';

export const Shift = defineModel('shifts', {
  ...recordColumns(),
  memberId: required(UUID),
  start: required(TEXT),
  end: required(TEXT),
  weekdays: required(ARRAY(INTEGER)),
  validFrom: required(DATEONLY),
  validTo: optional(DATEONLY),
  oneDay: required(BOOLEAN),
});

export const ShiftChange = defineModel('shift_changes', {
  ...requestColumns(),
  kind: required(TEXT),
  date: optional(DATEONLY),
  weekdays: required(ARRAY(INTEGER)),
  newStart: required(TEXT),
  newEnd: required(TEXT),
  previousStart: optional(TEXT),
  previousEnd: optional(TEXT),
});

onViolation('shifts_no_overlap', () => conflict('shift_overlap'));
onViolation('shifts_single_day', () => conflict('single_day_shift'));
onViolation('shifts_dates_in_order', () => invalid('validTo', 'invalid.lastBeforeFirst'));
