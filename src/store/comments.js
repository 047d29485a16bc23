// A target is the record that takes the comments: `{ id, title, module }`. Its routes are under its module's name.
import { addEndpoints } from './api.js';
import { aheadOf, queue } from './outbox.js';

const endpointsOf = (module) => {
  const comment = (id) => `/${module}/comments/${id}`;
  const added = addEndpoints([module], ({ list, write }) => ({
    [`list_${module}_comments`]: list((id) => `/${module}/${id}/comments`),
    [`change_${module}_comment`]: write('patch', comment),
    [`delete_${module}_comment`]: write('delete', comment),
  }));
  return {
    list: added[`list_${module}_comments`],
    change: added[`change_${module}_comment`],
    delete: added[`delete_${module}_comment`],
  };
};

export const commentsApi = { tasks: endpointsOf('tasks'), tickets: endpointsOf('tickets') };

const laneOf = (target) => `comments ${target.id}`;

export const sendComment = (id, { module, ...about }, body) =>
  queue({
    ...{ id, kind: 'comment', lane: laneOf(about), module, about },
    ...{ method: 'post', url: `/${module}/${about.id}/comments`, data: { id, body } },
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
