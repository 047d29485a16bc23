import { allows, ROLES } from '@cadran/common/permissions.js';
import { HOUR } from '@cadran/common/time.js';
import { may } from '../../core/access/policy.js';
import { takeTurn, transact } from '../../core/database/connection.js';
import { createOnce, insert, pick, update } from '../../core/database/records.js';
import { conflict, forbidden, invalid, notFound } from '../../core/errors.js';
import { attach, detach, holderIdOf } from '../attachments/service.js';
import { accessOf, demandListed, longestServing } from '../members/people.js';
import { beforeSettingsChange } from '../workspace/service.js';
import { Ticket } from './models.js';
import { handles, holder, movesFor, tickets } from './policy.js';
import { getTicket, presentInFull } from './reading.js';
import { recordStep, tellOf } from './timeline.js';

const canHandle = async ({ workspace }, memberId, transaction) =>
  (await accessOf(workspace, [memberId], transaction)).some((member) => may(member, 'tickets.edit'));

beforeSettingsChange(async (viewer, before, { ticketHandlerId: id }, transaction) => {
  if (id && id !== before.ticketHandlerId && !(await canHandle(viewer, id, transaction)))
    throw invalid('ticketHandlerId', 'invalid.handler');
});

/** The first who can handle it. Past the administrators, it goes only to someone who would see it anyway. */
async function handlerFor(viewer, transaction) {
  const { ticketHandlerId, roles } = viewer.workspace;
  if (ticketHandlerId && (await canHandle(viewer, ticketHandlerId, transaction))) return ticketHandlerId;
  for (const role of ROLES.toReversed()) {
    const suits =
      allows(roles[role], 'tickets.edit') && (role === 'admin' || roles[role].tickets.scope === 'all');
    const id = suits && (await longestServing(viewer, role, transaction));
    if (id) return id;
  }
  const [manager] = await accessOf(viewer.workspace, [viewer.managerId], transaction);
  return manager && may(manager, 'tickets.edit') && may(manager, 'tickets.oversee') ? manager.id : viewer.id;
}

// Tickets are never deleted, so no number comes round twice.
async function nextNumber({ workspaceId }, transaction) {
  await takeTurn(`tickets ${workspaceId}`, transaction);
  return (await Ticket.max('number', { where: { workspaceId }, transaction })) + 1;
}

export async function createTicket(viewer, { id, attachmentIds: ids = [], ...input }) {
  const ticket = await createOnce(Ticket, viewer, id, async (record, transaction) => {
    await attach(viewer, { holder, record, ids, field: 'attachmentIds' }, transaction);
    const assigneeId = await handlerFor(viewer, transaction);
    const row = { ...record, ...input, assigneeId, number: await nextNumber(viewer, transaction) };
    const raised = await insert(Ticket, row, { transaction });
    await recordStep(viewer, raised, raised, transaction);
    tickets.announce(raised, transaction);
    return raised;
  });
  return presentInFull(viewer, ticket);
}

const DESCRIBED = ['title', 'description', 'priority'];

const CHECKS = {
  async assigneeId(viewer, ticket, memberId, transaction) {
    if (!handles(viewer, ticket)) throw forbidden('handler_only');
    if (memberId !== viewer.id) await demandListed(viewer, [memberId], 'assigneeId', transaction);
    if (!(await canHandle(viewer, memberId, transaction))) throw invalid('assigneeId', 'invalid.handler');
  },
  status(viewer, ticket, status) {
    if (movesFor(viewer, ticket).includes(status)) return;
    throw handles(viewer, ticket) ? conflict('ticket_moved') : forbidden('handler_only');
  },
};

export async function updateTicket(viewer, id, input) {
  const ticket = await transact(async (transaction) => {
    const before = await tickets.find(viewer, id, { transaction });
    const steps = Object.keys(CHECKS).filter((field) => input[field] && input[field] !== before[field]);
    for (const field of steps) await CHECKS[field](viewer, before, input[field], transaction);

    // Its assignee may have left, or changed role, since it was closed.
    const isTakenUp = steps.join() === 'status' && input.status !== 'closed';
    const isStranded = isTakenUp && !(await canHandle(viewer, before.assigneeId, transaction));
    const assigneeId = isStranded ? await handlerFor(viewer, transaction) : input.assigneeId;
    if (isStranded) steps.push('assigneeId');

    const closedAt = input.status && (input.status === 'closed' ? (before.closedAt ?? new Date()) : null);
    const after = await update(Ticket, before, { ...input, assigneeId, closedAt }, transaction);
    if (DESCRIBED.some((field) => after[field] !== before[field]))
      await recordStep(viewer, after, {}, transaction);
    for (const field of steps) await recordStep(viewer, after, pick(after, [field]), transaction);
    tickets.announce(after, transaction, before);
    return after;
  });
  return presentInFull(viewer, ticket);
}

export async function addAttachment(viewer, id, { attachmentId }) {
  await transact(async (transaction) => {
    const record = await tickets.find(viewer, id, { transaction });
    if ((await holderIdOf(holder, attachmentId, transaction)) === id) return;
    await attach(viewer, { holder, record, ids: [attachmentId], field: 'attachmentId' }, transaction);
    // Files that are added together arrive one by one.
    const once = `${viewer.id} ${Math.floor(Date.now() / HOUR)}`;
    await tellOf(viewer, record, 'attached', transaction, { once });
    tickets.announce(record, transaction);
  });
  return getTicket(viewer, id);
}

export async function removeAttachment(viewer, attachmentId) {
  const ticket = await tickets.find(viewer, await holderIdOf(holder, attachmentId));
  const attachment = (await presentInFull(viewer, ticket)).attachments.find(({ id }) => id === attachmentId);
  if (!attachment?.can.remove) throw attachment ? forbidden('uploader_only') : notFound();
  await detach(holder, [ticket.id], undefined, [attachmentId]);
  tickets.announce(ticket);
}
