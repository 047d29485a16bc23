import {
  BOOLEAN,
  DATE,
  DATEONLY,
  DECIMAL,
  DOUBLE,
  key,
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

export const Entry = defineModel('attendance_entries', {
  ...recordColumns(),
  memberId: required(UUID),
  date: required(DATEONLY),
  // An entry past its deadline may still be stored as open. Read it through `statusAt` or `withStatus`.
  status: required(TEXT),
  clockIn: required(DATE),
  clockOut: optional(DATE),
  hours: required(DECIMAL(8, 2)),
  lat: optional(DOUBLE),
  lng: optional(DOUBLE),
  scheduledStart: optional(DATE),
  scheduledEnd: required(DATE),
  deadline: required(DATE),
  suggestedClockOut: optional(DATE),
  clockInOffline: required(BOOLEAN),
  clockInDeviceTime: optional(DATE),
  clockInReceivedAt: optional(DATE),
  clockOutOffline: required(BOOLEAN),
  clockOutDeviceTime: optional(DATE),
  clockOutReceivedAt: optional(DATE),
  clockSkewed: required(BOOLEAN),
  missReported: required(BOOLEAN),
  reviewedById: optional(UUID),
  reviewedAt: optional(DATE),
  reason: optional(TEXT),
});

export const Correction = defineModel('attendance_corrections', {
  ...requestColumns(),
  entryId: optional(UUID),
  // An empty time means that the entry keeps the one that it has.
  clockIn: optional(DATE),
  clockOut: optional(DATE),
  previousClockIn: optional(DATE),
  previousClockOut: optional(DATE),
});

onViolation('entries_no_overlap', () => conflict('entry_overlap'));
onViolation('entries_end_after_start', () => invalid('clockOut', 'invalid.endBeforeStart'));

// A trigger keeps these.
export const HourTally = defineModel('hour_tallies', {
  memberId: key(UUID),
  workspaceId: required(UUID),
  hours: required(DECIMAL),
});
