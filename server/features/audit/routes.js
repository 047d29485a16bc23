import { auditList } from '@cadran/common/schemas/workspace.js';
import * as z from 'zod';
import { id, instant, pageOf, shape, string } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { listAudit } from './service.js';

const event = shape({
  id,
  action: string(),
  actorId: id,
  memberId: id.nullable(),
  recordId: id.nullable(),
  details: z.looseObject({}),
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
