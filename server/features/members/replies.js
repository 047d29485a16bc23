import { LOCALES } from '@cadran/common/i18n/translator.js';
import { ROLES } from '@cadran/common/permissions.js';
import { abilities, boolean, count, id, instant, oneOf, shape, string } from '../../core/http/replies.js';

export const profile = shape({
  id,
  workspaceId: id,
  userId: id.describe('The account that signs in. Each belongs to one workspace, so it is the same as `id`.'),
  name: string(),
  email: string(),
  proposedEmail: string().nullable().describe('An address that the member has yet to accept.'),
  role: oneOf(ROLES),
  department: string(),
  managerId: id.nullable(),
  locale: oneOf(LOCALES),
  hasPassword: boolean(),
  mustChangePassword: boolean(),
});

export const avatarUrl = string()
  .nullable()
  .describe("A path from the server's root, signed like an attachment's.");

export const member = profile.extend({
  avatarUrl,
  managerName: string().nullable(),
  active: boolean(),
  hasSignedIn: boolean(),
  can: abilities('invite', 'setPassword', 'deactivate', 'reactivate'),
});

export const holding = shape({
  name: string(),
  title: string(),
  count,
  handsOver: boolean().describe('Whether a colleague can take it over.'),
  left: string().describe('What becomes of it when nobody does.'),
});

export const firstPasswords = shape({
  items: shape({ id, name: string(), email: string(), password: string() }).array(),
  csv: string().describe("The same list, for a spreadsheet in the caller's language."),
});

export const person = profile.pick({ id: true, name: true, department: true });

export const colleague = person.extend({ role: profile.shape.role, avatarUrl });
export const colleagueInFull = colleague.extend({
  email: string(),
  active: boolean(),
  manager: colleague.nullable(),
  reports: colleague.array(),
  can: abilities('message', 'changePhoto'),
});

export const face = shape({ id, name: string(), avatarUrl, active: boolean() });

export const signInChange = shape({
  changed: oneOf(['password', 'email', 'both']),
  byName: string(),
  createdAt: instant,
});
