import {
  addressChoice,
  firstPasswordsCreate,
  invitationsCreate,
  memberCreate,
  memberDeactivate,
  memberList,
  memberUpdate,
} from '@cadran/common/schemas/members.js';
import { count, pageOf, shape } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { directoryRoutes } from './directoryRoutes.js';
import { listHoldings } from './handOver.js';
import { giveFirstPasswords, inviteAgain } from './newcomers.js';
import { firstPasswords, holding, member } from './replies.js';
import * as members from './service.js';

export const routes = [
  ...directoryRoutes,
  route('GET /members', {
    summary: 'Members by name',
    need: 'members.read',
    query: memberList,
    reply: pageOf(member),
    handle: ({ viewer, query }) => members.listMembers(viewer, query),
  }),
  route('POST /members', {
    summary: 'Add a member. Without a first password they are invited by e-mail',
    need: 'members.edit',
    body: memberCreate,
    status: 201,
    reply: member,
    handle: ({ viewer, body }) => members.createMember(viewer, body),
  }),
  route('POST /members/invitations', {
    summary: 'Invite again those of these members who have never signed in',
    need: 'members.edit',
    body: invitationsCreate,
    reply: shape({ count: count.describe('How many are mailed: none without a mail server.') }),
    handle: ({ viewer, body }) => inviteAgain(viewer, body),
  }),
  route('POST /members/first-passwords', {
    summary:
      'Give a random first password to those of these members who have never signed in. A repeat replaces it',
    need: 'members.edit',
    body: firstPasswordsCreate,
    reply: firstPasswords,
    handle: ({ viewer, body }) => giveFirstPasswords(viewer, body),
  }),
  route('GET /members/:id', {
    summary: 'One member',
    need: 'members.read',
    reply: member,
    handle: ({ viewer, params }) => members.getMember(viewer, params.id),
  }),
  route('PATCH /members/:id', {
    summary:
      'Change a member. A new first password ends their sign-ins. A new address may have to be accepted by them',
    need: 'members.edit',
    body: memberUpdate,
    reply: member,
    handle: ({ viewer, params, body }) => members.updateMember(viewer, params.id, body),
  }),
  route('PUT /me/email', {
    summary: "Accept one's `proposedEmail` or, by giving one's present address, decline it",
    body: addressChoice,
    handle: ({ viewer, body }) => members.chooseAddress(viewer, body),
  }),
  route('GET /members/:id/holdings', {
    summary: 'How much a member holds of each thing that their leaving would affect',
    need: 'members.edit',
    reply: pageOf(holding),
    handle: ({ viewer, params }) => listHoldings(viewer, params.id),
  }),
  route('POST /members/:id/deactivate', {
    summary: "End a member's access at once, keeping their history, and hand over what they hold",
    need: 'members.edit',
    body: memberDeactivate,
    reply: member,
    handle: ({ viewer, params, body }) => members.deactivateMember(viewer, params.id, body),
  }),
  route('POST /members/:id/reactivate', {
    summary: 'Let a deactivated member sign in again',
    need: 'members.edit',
    reply: member,
    handle: ({ viewer, params }) => members.reactivateMember(viewer, params.id),
  }),
];
