import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { email, id, name } from './fields.js';

const givenPassword = z.string().min(1).max(LIMITS.passwordMax);
export const newPassword = z.string().min(LIMITS.passwordMin).max(LIMITS.passwordMax);

// Mail programs and people put spaces in a code.
const code = z
  .string()
  .overwrite((value) => value.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), 'invalid.code');

const account = z.object({
  workspace: name,
  email,
  cookie: z.boolean().optional().describe('Keep the refresh token in an HttpOnly cookie, for a browser.'),
});

export const workspaceCheck = z.object({ name });
export const passwordSignIn = account.extend({ password: givenPassword });
export const codeSignIn = account.extend({ code: code.optional() });

export const credential = z.object({
  refreshToken: z.string().max(LIMITS.name).optional(),
  sessionId: id.optional().describe('Names the sign-in whose refresh token is in the cookie.'),
});

export const passwordChange = z.object({ password: newPassword, currentPassword: givenPassword.optional() });
