import { AUDIT_KINDS } from '@cadran/common/audit.js';
import { addDays, instantAt } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { definePolicy } from '../../core/access/policy.js';
import { allOf, filtersOf, matching } from '../../core/database/lists.js';
import { pick } from '../../core/database/records.js';
import { wordsOfHolding } from '../members/holdings.js';
import { namesIn } from '../members/people.js';
import { AuditEvent } from './models.js';

const events = definePolicy({ model: AuditEvent, module: 'audit', owners: ['createdById'] });

const membersIn = (details) =>
  [details, details.before, details.after]
    .flatMap((part) => [part?.managerId, part?.ticketHandlerId, part?.heirId])
    .filter(Boolean);

export async function listAudit(viewer, query) {
  const startOf = (date) => instantAt(date, '00:00', viewer.workspace.timeZone);
  const page = await events.page(viewer, query, {
    where: allOf(
      filtersOf(query, ['memberId', 'recordId', 'action']),
      query.kind && { action: query.kind.flatMap((kind) => AUDIT_KINDS[kind]) },
      query.actorId && { createdById: query.actorId },
      query.from && { createdAt: { [Op.gte]: startOf(query.from) } },
      query.to && { createdAt: { [Op.lt]: startOf(addDays(query.to, 1)) } },
      matching(query.q, ['action', 'details']),
    ),
    order: ['createdAt', 'DESC'],
  });
  const people = page.items
    .flatMap(({ createdById, memberId, details }) => [createdById, memberId, ...membersIn(details)])
    .map((id) => ({ id }));
  const nameOf = await namesIn(viewer, people, ['id']);
  const items = page.items.map((event) => ({
    ...pick(event, ['id', 'action', 'recordId', 'memberId', 'details', 'createdAt']),
    actorId: event.createdById,
    actorName: nameOf(event.createdById),
    memberName: nameOf(event.memberId),
    names: Object.fromEntries([
      ...membersIn(event.details).map((id) => [id, nameOf(id)]),
      ...Object.keys(event.details.held ?? {}).map((name) => [name, wordsOfHolding(viewer, name).title]),
    ]),
  }));
  return { ...page, items };
}
