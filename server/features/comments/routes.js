import { commentCreate, commentList, commentUpdate } from '@cadran/common/schemas/comments.js';
import { abilities, boolean, id, instant, pageOf, shape, string } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { addComment, deleteComment, listComments, targetTypes, updateComment } from './service.js';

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
  targetTypes.set(type.name, type);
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
  ];
}

// Only tasks take comments. The service checks the right to edit each comment's own target too.
const need = 'tasks.edit';

export const routes = [
  route('PATCH /comments/:id', {
    summary: "Change one's own comment",
    need,
    body: commentUpdate,
    reply: comment,
    handle: ({ viewer, params, body }) => updateComment(viewer, params.id, body),
  }),
  route('DELETE /comments/:id', {
    summary: "Delete one's own comment",
    need,
    handle: ({ viewer, params }) => deleteComment(viewer, params.id),
  }),
];
