import { memberCreate, memberList, memberUpdate } from '@cadran/common/schemas/members.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { directoryRoutes } from './directoryRoutes.js';
import { member } from './replies.js';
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
  route('GET /members/:id', {
    summary: 'One member',
    need: 'members.read',
    reply: member,
    handle: ({ viewer, params }) => members.getMember(viewer, params.id),
  }),
  route('PATCH /members/:id', {
    summary: 'Change a member. A new first password ends their sign-ins',
    need: 'members.edit',
    body: memberUpdate,
    reply: member,
    handle: ({ viewer, params, body }) => members.updateMember(viewer, params.id, body),
  }),
  route('POST /members/:id/deactivate', {
    summary: "End a member's access at once, keeping their history",
    need: 'members.edit',
    reply: member,
    handle: ({ viewer, params }) => members.deactivateMember(viewer, params.id),
  }),
  route('POST /members/:id/reactivate', {
    summary: 'Let a deactivated member sign in again',
    need: 'members.edit',
    reply: member,
    handle: ({ viewer, params }) => members.reactivateMember(viewer, params.id),
  }),
];
