import { mentionsIn } from '@cadran/common/chat/messages.js';
import { LIMITS } from '@cadran/common/limits.js';
import { reaches } from '../../core/access/policy.js';
import { ApiError, invalid } from '../../core/errors.js';
import { namesIn } from '../members/people.js';

export const mentionsOf = ({ body, mentions = [] }) => [...new Set([...mentionsIn(body), ...mentions])];

/** One can mention those `known` to a conversation, and those whom the directory shows. Gives their names by id. */
export async function demandMentionable(viewer, ids, known, transaction) {
  if (ids.length > LIMITS.mentions)
    throw new ApiError(422, 'invalid', {
      fields: { mentions: ['invalid.mentions', { limit: LIMITS.mentions }] },
    });
  const people = ids.map((id) => ({ id }));
  const nameOf = await namesIn(viewer, people, ['id'], transaction);
  if (!ids.every((id) => nameOf(id) && (known.includes(id) || reaches(viewer, 'directory', id))))
    throw invalid('mentions', 'invalid.member');
  return Object.fromEntries(ids.map((id) => [id, nameOf(id)]));
}
