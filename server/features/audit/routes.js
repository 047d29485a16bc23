import { auditList } from '@cadran/common/schemas/workspace.js';
import * as z from 'zod';
import { id, instant, pageOf, shape, string } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { listAudit } from './reading.js';

const event = shape({
  id,
  action: string(),
  actorId: id,
  actorName: string(),
  memberId: id.nullable(),
  memberName: string().nullable(),
  recordId: id.nullable(),
  details: z.looseObject({}),
  names: z.record(string(), string()).describe('What the members and holdings in `details` are called.'),
  createdAt: instant,
});

export const routes = [
  route('GET /audit', {
    summary: 'Who decided or changed what, newest first',
    need: 'audit.read',
    query: auditList,
    reply: pageOf(event),
    handle: ({ viewer, query }) => listAudit(viewer, query),
  }),
];
