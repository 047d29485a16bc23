import * as schemas from '@cadran/common/schemas/auth.js';
import { profileUpdate } from '@cadran/common/schemas/members.js';
import { pick } from '../../core/database/records.js';
import { localeOf } from '../../core/http/failures.js';
import { route } from '../../core/http/routes.js';
import { findWorkspaceNamed, presentWorkspace } from '../workspace/service.js';
import { clearTokenCookie, moveTokenToCookie, tokenFromCookie } from './cookie.js';
import { codeSentOrSignedIn, knownWorkspace, me, signedIn } from './replies.js';
import { changePassword, requestCode, signIn, updateProfile } from './service.js';
import { endSession, refreshSession } from './sessions.js';
import { presentMe } from './viewer.js';

const callerOf = (req) => ({ ip: req.ip, locale: localeOf(req) });

async function answerSignIn(call) {
  const reply = await signIn(callerOf(call.req), call.body);
  return call.body.cookie ? moveTokenToCookie(call, reply) : reply;
}

export const routes = [
  route('GET /workspaces/check', {
    summary: 'Whether a workspace exists',
    open: true,
    query: schemas.workspaceCheck,
    reply: knownWorkspace,
    handle: async ({ query }) =>
      pick(presentWorkspace(await findWorkspaceNamed(query.name)), Object.keys(knownWorkspace.shape)),
  }),
  route('POST /auth/login', {
    summary: 'Sign in with a password',
    open: true,
    body: schemas.passwordSignIn,
    reply: signedIn,
    handle: answerSignIn,
  }),
  route('POST /auth/otp', {
    summary: 'Mail a sign-in code or, with `code`, sign in',
    open: true,
    body: schemas.codeSignIn,
    reply: codeSentOrSignedIn,
    handle: (call) => (call.body.code ? answerSignIn(call) : requestCode(callerOf(call.req), call.body)),
  }),
  route('POST /auth/refresh', {
    summary: 'Trade a refresh token for new tokens. Safe to repeat',
    open: true,
    body: schemas.credential,
    reply: signedIn,
    async handle(call) {
      const { refreshToken, sessionId } = call.body;
      if (!sessionId) return refreshSession(refreshToken);
      return moveTokenToCookie(call, await refreshSession(tokenFromCookie(call.req, sessionId)));
    },
  }),
  route('POST /auth/logout', {
    summary: 'End this sign-in',
    async handle(call) {
      await endSession(call.viewer);
      clearTokenCookie(call);
    },
  }),
  route('GET /me', {
    summary: 'The signed-in member, with their workspace and permissions',
    reply: me,
    handle: ({ viewer }) => presentMe(viewer),
  }),
  route('PATCH /me', {
    summary: "Change one's language",
    body: profileUpdate,
    reply: me,
    handle: ({ viewer, body }) => updateProfile(viewer, body),
  }),
  route('PUT /me/password', {
    summary: "Set or change one's password, which ends one's other sign-ins",
    body: schemas.passwordChange,
    handle: ({ viewer, req, body }) => changePassword(viewer, callerOf(req), body),
  }),
];
