import { DATE, JSONB, optional, recordColumns, required, TEXT, UUID } from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';

// A question and its answer. Its creator asked it.
export const Exchange = defineModel('assistant_requests', {
  ...recordColumns(),
  prompt: required(TEXT),
  answer: required(TEXT),
  sources: required(JSONB),
  grounds: required(JSONB),
  proposedAction: optional(JSONB),
  recordId: optional(UUID),
  confirmedAt: optional(DATE),
});
