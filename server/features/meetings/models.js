import {
  ARRAY,
  DATE,
  INTEGER,
  JSONB,
  recordColumns,
  required,
  TEXT,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';

export const Meeting = defineModel('meetings', {
  ...recordColumns(),
  organiserId: required(UUID),
  memberIds: required(ARRAY(UUID)),
  answers: required(JSONB),
  title: required(TEXT),
  description: required(TEXT),
  place: required(TEXT),
  link: required(TEXT),
  start: required(DATE),
  end: required(DATE),
  status: required(TEXT),
  revision: required(INTEGER),
  revisedAt: required(DATE),
});
