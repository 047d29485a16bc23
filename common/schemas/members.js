import * as z from 'zod';
import { LOCALES } from '../i18n/translator.js';
import { LIMITS, MIB } from '../limits.js';
import { ROLES } from '../permissions.js';
import { newPassword } from './auth.js';
import { email, id, listOf, name, search } from './fields.js';

const role = z.enum(ROLES);
const locale = z.enum(LOCALES);

export const memberCreate = z.object({
  id: id.optional(),
  name,
  email,
  role,
  department: search.optional(),
  managerId: id.nullish(),
  locale: locale.optional(),
  password: newPassword.optional().describe('A first password, which the member is asked to replace.'),
});

export const memberUpdate = memberCreate.omit({ id: true }).partial();
export const memberList = listOf({
  role,
  department: search,
  managerId: id,
  active: z.stringbool(),
  hasSignedIn: z.stringbool(),
  hasPassword: z.stringbool(),
});
export const memberDeactivate = z.object({
  heirId: id.nullish().describe('The colleague who takes over what they hold.'),
});
export const invitationsCreate = z.object({ memberIds: z.array(id).min(1).max(LIMITS.membersAtOnce) });
export const firstPasswordsCreate = z.object({ memberIds: z.array(id).min(1).max(LIMITS.passwordsAtOnce) });
export const profileUpdate = z.object({ locale: locale.optional() });
export const addressChoice = z.object({ email });
export const directoryList = listOf({ department: search });
export const photoUpdate = z.object({ attachmentId: id });
export const PHOTO = { types: ['image/'], bytes: 10 * MIB };
