import {
  BOOLEAN,
  DATE,
  INTEGER,
  optional,
  recordColumns,
  required,
  TEXT,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { conflict } from '../../core/errors.js';

export const Member = defineModel('members', {
  ...recordColumns(),
  name: required(TEXT),
  sortName: required(TEXT),
  email: required(TEXT),
  proposedEmail: optional(TEXT),
  // Every password and sign-in that still holds goes back to a code that was mailed there.
  provenEmail: optional(TEXT),
  role: required(TEXT),
  department: required(TEXT),
  managerId: optional(UUID),
  photoId: optional(UUID),
  // Empty until someone chooses, or until the first sign-in brings the device's language.
  locale: optional(TEXT),
  passwordHash: optional(TEXT),
  mustChangePassword: required(BOOLEAN),
  // A sign-in holds while it has the member's epoch, so moving the epoch on ends them all.
  signInEpoch: required(INTEGER),
  hasSignedIn: required(BOOLEAN),
  signInChangedAt: optional(DATE),
  deactivatedAt: optional(DATE),
});

export const SignInChange = defineModel('sign_in_changes', {
  ...recordColumns(),
  memberId: required(UUID),
  // As it was then, since an administrator can rename themselves.
  byName: required(TEXT),
  changed: required(TEXT),
});

onViolation('members_email', () => conflict('email_taken', 'email'));
