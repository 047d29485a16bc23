import { commentCreate, commentList, commentUpdate } from '@cadran/common/schemas/comments.js';
import { abilities, boolean, id, instant, pageOf, shape, string } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { addComment, deleteComment, listComments, updateComment } from './service.js';

const comment = shape({
  id,
  targetType: string(),
  targetId: id,
  authorId: id,
  authorName: string(),
  body: string(),
  createdAt: instant,
  writtenAt: instant.describe('Before `createdAt` when it waited on a device.'),
  offline: boolean(),
  editedAt: instant.nullable(),
  can: abilities('edit'),
});

/** Lets the records of a `policy`, which are under `path`, take comments. Each sends a `notification`. */
export function commentRoutes({ path, ...type }) {
  return [
    route(`GET ${path}/:id/comments`, {
      summary: `The comments on a ${type.name}, oldest first`,
      need: `${type.policy.module}.read`,
      query: commentList,
      reply: pageOf(comment),
      handle: ({ viewer, params, query }) => listComments(viewer, type, params.id, query),
    }),
    route(`POST ${path}/:id/comments`, {
      summary: `Comment on a ${type.name}`,
      need: `${type.policy.module}.edit`,
      body: commentCreate,
      status: 201,
      reply: comment,
      handle: ({ viewer, params, body }) => addComment(viewer, type, params.id, body),
    }),
    route(`PATCH ${path}/comments/:id`, {
      summary: `Change one's own comment on a ${type.name}`,
      need: `${type.policy.module}.edit`,
      body: commentUpdate,
      reply: comment,
      handle: ({ viewer, params, body }) => updateComment(viewer, type, params.id, body),
    }),
    route(`DELETE ${path}/comments/:id`, {
      summary: `Delete one's own comment on a ${type.name}`,
      need: `${type.policy.module}.edit`,
      handle: ({ viewer, params }) => deleteComment(viewer, type, params.id),
    }),
  ];
}
