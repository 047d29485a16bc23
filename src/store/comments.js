// A target is the record that takes the comments: `{ id, title, module, url }`.
import { addEndpoints } from './api.js';
import { aheadOf, queue } from './outbox.js';

const comment = (id) => `/comments/${id}`;

export const commentsApi = addEndpoints(['tasks'], ({ write }) => ({
  changeComment: write('patch', comment),
  deleteComment: write('delete', comment),
}));

const laneOf = (target) => `comments ${target.id}`;

export const sendComment = (id, { module, url, ...about }, body) =>
  queue({
    ...{ id, kind: 'comment', lane: laneOf(about), module, about },
    ...{ method: 'post', url: `${url}/comments`, data: { id, body } },
  });

/** A target's comments, oldest first, followed by the member's own that the server had not seen `asOf` then. */
export function withQueuedComments({ comments, asOf }, target, items, me) {
  const queued = aheadOf(items, { asOf })
    .filter(({ id, lane }) => lane === laneOf(target) && !comments.some((known) => known.id === id))
    .map(
      ({ result, data, deviceTime }) =>
        result ?? { ...data, authorName: me.name, writtenAt: deviceTime, waiting: true, can: {} },
    );
  return [...comments, ...queued];
}
