import { DATE, INTEGER, key, optional, required, TEXT, UUID } from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';

// Neither table holds a secret: tokens and codes are computed from these rows and SECRET_KEY.

export const Session = defineModel('sessions', {
  id: key(UUID),
  workspaceId: required(UUID),
  memberId: required(UUID),
  epoch: required(INTEGER),
  // Counts the refresh tokens given out.
  generation: required(INTEGER),
  codeUsedAt: optional(DATE),
  // Where the code that opened it was mailed.
  codeEmail: optional(TEXT),
  usedAt: required(DATE),
});

export const SignInCode = defineModel('sign_in_codes', {
  memberId: key(UUID),
  seed: required(UUID),
  requestedAt: required(DATE),
  triesLeft: required(INTEGER),
});
