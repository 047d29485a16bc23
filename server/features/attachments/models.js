import {
  BIGINT,
  DATE,
  DOUBLE,
  INTEGER,
  optional,
  recordColumns,
  required,
  TEXT,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';

export const Attachment = defineModel('attachments', {
  ...recordColumns(),
  name: required(TEXT),
  // 2 GiB is one more than an integer holds. The driver gives these two as strings.
  size: required(BIGINT),
  received: required(BIGINT),
  state: required(TEXT),
  changedAt: required(DATE),
  leaseId: optional(UUID),
  leaseEndsAt: optional(DATE),
  mime: optional(TEXT),
  durationSec: optional(DOUBLE),
  // Upright, and only for an image that could be read.
  width: optional(INTEGER),
  height: optional(INTEGER),
  holder: optional(TEXT),
  recordId: optional(UUID),
  position: optional(INTEGER),
});
