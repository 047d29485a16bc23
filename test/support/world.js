// Fills a company with records of every kind through the routes themselves, so new routes need nothing here.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { allows } from '@cadran/common/permissions.js';
import { routes } from '../../server/features/index.js';
import { inputFor, kindOf, send } from './inputs.js';
import { DOT_PNG, upload } from './uploads.js';

/** The route that makes a record of a resource, where that isn't a POST to the resource. */
const MAKERS = {
  '/attendance/entries': 'POST /attendance/clock-in',
  '/channels': 'POST /conversations',
  '/messages': 'POST /conversations/:id/messages',
  '/tasks/comments': 'POST /tasks/:id/comments',
  '/tickets/comments': 'POST /tickets/:id/comments',
  '/time-entries': 'POST /tasks/:id/time-entries',
};

/** The route that brings a new record into the state that another route needs. */
const COMES_AFTER = {
  'POST /expenses/:id/approve': 'POST /expenses/:id/submit',
  'POST /expenses/:id/reject': 'POST /expenses/:id/submit',
  'POST /expenses/:id/withdraw': 'POST /expenses/:id/submit',
  'GET /expenses/:id': 'POST /expenses/:id/submit',
  'POST /expenses/:id/revoke': 'POST /expenses/:id/approve',
  'DELETE /expenses/:id/reimbursement': 'POST /expenses/:id/approve',
  'POST /invoices/:id/pay': 'POST /invoices/:id/send',
  'POST /invoices/:id/reopen': 'POST /invoices/:id/pay',
};

/** What an id in a body or a query refers to: a resource, or the member whom the request is about. */
const REFERENCES = {
  actorId: 'member',
  assignedTo: 'member',
  assigneeId: 'member',
  attachmentId: '/attachments',
  fileId: '/attachments',
  attachmentIds: '/attachments',
  heirId: 'member',
  managerId: 'member',
  memberId: 'member',
  memberIds: 'member',
  addMemberIds: 'member',
  removeMemberIds: 'member',
  mentions: 'member',
  inviteeIds: 'member',
  messageId: '/messages',
  replyToId: '/messages',
  reporterId: 'member',
  ticketHandlerId: 'member',
  conversationId: '/conversations',
  taskId: '/tasks',
  ticketId: '/tickets',
  entryId: '/attendance/entries',
  projectId: '/projects',
  expenseIds: '/expenses/:id/approve',
  recordId: '/shifts',
  timeEntryId: '/tasks/:id/timer/start',
};

/** Resources whose records hold others. A member keeps one for all that goes under it, so its lists grow. */
const HOLDERS = ['/conversations', '/messages', '/tasks', '/tickets'];

/** What the administrator can do only to records of their own. */
const ADMINS_OWN = ['PUT /files/:id/publication'];

export const named = (name) => routes.find((route) => route.name === name);

export const closedRoutes = routes.filter((route) => !route.open);
export const readingRoutes = closedRoutes.filter((route) => route.method === 'get');

export function worldOf({ admin }) {
  /** No route makes a notification, but a decision causes one. */
  async function newNotificationId(member) {
    await perform(named('POST /shift-changes/:id/reject'), member);
    return (await member.api.get('/notifications')).items[0].id;
  }

  /** Nobody answers a meeting of their own. */
  async function newInvitationId(member) {
    const route = named('POST /meetings');
    return (await send(admin, route, await input(route, member))).body.id;
  }

  async function newRecordId(resource, member) {
    if (resource === '/directory') return member.id;
    if (resource === '/notifications') return newNotificationId(member);
    if (resource === '/attachments') return (await upload(member, `Of ${member.id}`, 'Notes')).id;
    if (resource === '/tickets/attachments')
      return (await perform(named('POST /tickets'), member)).attachments[0].id;
    if (resource === '/files/bin') {
      const id = await newRecordId('/files', member);
      return member.api.delete(`/files/${id}`).then(() => id);
    }
    const maker = named(MAKERS[resource] ?? `POST ${resource}`);
    assert.ok(maker, `Name the route that makes a record of ${resource} in MAKERS, in test/support/world.js`);
    return (await perform(maker, member)).id;
  }

  const holders = {};
  const holderId = (resource, member) => (holders[resource + member.id] ??= newRecordId(resource, member));

  /** The value for a route's field of ids that points to the member, or to a new record of theirs. */
  async function idFor(route, { place, name, field }, member) {
    if (place === 'body' && name === 'id') return randomUUID();
    if (name === 'id' && COMES_AFTER[route.name])
      return (await perform(named(COMES_AFTER[route.name]), member)).id;
    if (name === 'token') return (await upload(member, 'Dot.png', DOT_PNG)).url.split('/').at(-1);
    if (route.path === '/me/photo') return (await upload(member, 'Me.png', DOT_PNG)).id;
    if (route.path === '/meetings/:id/response') return newInvitationId(member);
    if (name === 'receiptId') return (await upload(member, `Of ${member.id}.pdf`, '%PDF-1.4\n')).id;
    const references = { ...REFERENCES, parentId: `/${route.path.split('/')[1]}` };
    const target = place === 'params' && name === 'id' ? route.path.split('/:id')[0] : references[name];
    assert.ok(target, `Say what ${name} of ${route.name} refers to in REFERENCES, in test/support/world.js`);
    if (HOLDERS.includes(target) && route.path.startsWith(`${target}/:id/`)) return holderId(target, member);
    const id = target === 'member' ? member.id : await newRecordId(target, member);
    return kindOf(field).type === 'array' ? [id] : id;
  }

  const input = (route, member) => inputFor(route, member, (slot) => idFor(route, slot, member));
  // Nobody decides on their own.
  const callerFor = ({ need }, member) =>
    !need || (allows(member.permissions, need) && !/approve|settle/.test(need)) ? member : admin;

  /** Calls a route about a member, as them if they may and else as the administrator, and has it succeed. */
  async function perform(route, member) {
    const request = await input(route, ADMINS_OWN.includes(route.name) ? admin : member);
    const { status, body } = await send(callerFor(route, member), route, request);
    const advice = 'Add what it needs to EXAMPLES, in test/support/inputs.js';
    assert.equal(status, route.status, `${route.name} refused ${JSON.stringify([request, body])}. ${advice}`);
    return body;
  }

  /** Has every write done about a member, which leaves records of each kind and in each state. */
  async function populate(member) {
    for (const route of closedRoutes.filter(({ method, need }) => method !== 'get' && need)) {
      if (!route.need.startsWith('workspace.')) await perform(route, member);
    }
  }

  return { idFor, input, callerFor, perform, populate };
}
