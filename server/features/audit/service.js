import { definePolicy } from '../../core/access/policy.js';
import { allOf, filtersOf, matching } from '../../core/database/lists.js';
import { insertAll, newRecord, pick } from '../../core/database/records.js';
import { AuditEvent } from './models.js';

const events = definePolicy({ model: AuditEvent, module: 'audit', owners: ['createdById'] });

/** Logs what the viewer did: one `{ action, recordId, memberId, details }`, or several. */
export const recordAudit = (viewer, happened, transaction) =>
  insertAll(
    AuditEvent,
    [happened].flat().map((event) => ({ ...newRecord(viewer), details: {}, ...event })),
    { transaction },
  );

/** The `details` of a change: those of `fields` that differ, as they were and as they are. */
export function difference(before, after, fields) {
  const changed = fields.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
  return { before: pick(before, changed), after: pick(after, changed) };
}

export async function listAudit(viewer, query) {
  const page = await events.page(viewer, query, {
    where: allOf(
      filtersOf(query, ['memberId', 'recordId', 'action']),
      query.actorId && { createdById: query.actorId },
      matching(query.q, ['action', 'details']),
    ),
    order: ['createdAt', 'DESC'],
  });
  const items = page.items.map((event) => ({
    ...pick(event, ['id', 'action', 'recordId', 'memberId', 'details', 'createdAt']),
    actorId: event.createdById,
  }));
  return { ...page, items };
}
