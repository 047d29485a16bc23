import * as z from 'zod';
import { boolean, id, shape, string } from '../../core/http/replies.js';
import { avatarUrl, profile } from '../members/replies.js';
import { rights, workspace } from '../workspace/replies.js';

export const me = profile.extend({
  avatarUrl,
  needsCurrentPassword: boolean(),
  mayBeShared: boolean().describe(
    'The account was in use before a code proved its address. A new password ends that.',
  ),
  workspace,
  permissions: z.record(string(), rights),
  accessVersion: string().describe('Changes whenever what the member may see does.'),
});

export const knownWorkspace = workspace.pick({ name: true, slug: true, sendsMail: true });

export const signedIn = shape({
  accessToken: string(),
  refreshToken: string().optional(),
  sessionId: id.optional().describe('In place of `refreshToken`, when a cookie was asked for.'),
  member: me,
});

export const codeSentOrSignedIn = z.union([shape({ sent: z.literal(true) }), signedIn]);
