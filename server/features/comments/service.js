// A comment is visible exactly when its target is. A type of target is `{ name, policy, notification }`.
import { tappedAt } from '@cadran/common/time.js';
import { may } from '../../core/access/policy.js';
import { transact } from '../../core/database/connection.js';
import { allOf, findPage, matching } from '../../core/database/lists.js';
import { createOnce, insert, pick, update } from '../../core/database/records.js';
import { forbidden, notFound } from '../../core/errors.js';
import { namesIn } from '../members/people.js';
import { notify, retract, reword } from '../notifications/service.js';
import { Comment } from './models.js';

const FIELDS = ['id', 'targetType', 'targetId', 'body', 'createdAt', 'writtenAt', 'offline', 'editedAt'];
const EXCERPT_LENGTH = 140;

const mayEdit = (viewer, { policy }, comment) =>
  comment.createdById === viewer.id && may(viewer, `${policy.module}.edit`);

async function present(viewer, type, rows) {
  const nameOf = await namesIn(viewer, rows, ['createdById']);
  return rows.map((comment) => ({
    ...pick(comment, FIELDS),
    authorId: comment.createdById,
    authorName: nameOf(comment.createdById),
    can: { edit: mayEdit(viewer, type, comment) },
  }));
}

export async function listComments(viewer, type, targetId, query) {
  await type.policy.find(viewer, targetId, { attributes: ['id'] });
  const page = await findPage(Comment, query, {
    where: allOf({ targetType: type.name, targetId }, matching(query.q, ['body'])),
    order: ['createdAt', query.newestFirst ? 'DESC' : 'ASC'],
  });
  return { ...page, items: await present(viewer, type, page.items) };
}

function newsOf({ id, body }, target) {
  const characters = [...body.replace(/\s+/g, ' ')];
  const excerpt =
    characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
  return { record: target, once: id, params: { title: target.title, excerpt } };
}

/** Tells the target's own people, and all who have commented on it. */
async function tellOf(viewer, comment, { policy, notification }, target, transaction) {
  const authors = await Comment.findAll({
    attributes: ['createdById'],
    where: pick(comment, ['targetType', 'targetId']),
    group: 'createdById',
    transaction,
  });
  const to = [...policy.ownersOf(target), ...authors.map((author) => author.createdById)];
  await notify(viewer, { ...newsOf(comment, target), type: notification, to }, transaction);
}

export async function addComment(viewer, type, targetId, { id, body, ...tap }) {
  const written = { body, writtenAt: tappedAt(tap), offline: Boolean(tap.offline) };
  const comment = await createOnce(Comment, viewer, id, async (record, transaction) => {
    const target = await type.policy.find(viewer, targetId, { transaction });
    const added = await insert(
      Comment,
      { ...record, ...written, targetType: type.name, targetId },
      { transaction },
    );
    await tellOf(viewer, added, type, target, transaction);
    type.policy.announce(target, transaction);
    return added;
  });
  return (await present(viewer, type, [comment]))[0];
}

/** Runs `write(comment, target, transaction)` on one of the viewer's own comments. */
const withOwn = (viewer, type, id, write) =>
  transact(async (transaction) => {
    const comment = await Comment.findOne({ where: { id, targetType: type.name }, transaction });
    if (!comment) throw notFound();
    const target = await type.policy.find(viewer, comment.targetId, { transaction });
    if (!mayEdit(viewer, type, comment)) throw forbidden();
    type.policy.announce(target, transaction);
    return write(comment, target, transaction);
  });

// Words that their author changes or takes back leave the notifications too.
export async function updateComment(viewer, type, id, { body }) {
  const comment = await withOwn(viewer, type, id, async (before, target, transaction) => {
    await reword(type.policy, newsOf({ id, body }, target), transaction);
    return update(Comment, before, body === before.body ? {} : { body, editedAt: new Date() }, transaction);
  });
  if (!comment) throw notFound();
  return (await present(viewer, type, [comment]))[0];
}

export const deleteComment = (viewer, type, id) =>
  withOwn(viewer, type, id, async (comment, target, transaction) => {
    await retract(type.policy, [target.id], transaction, id);
    await Comment.destroy({ where: { id }, transaction });
  });

export const deleteCommentsOn = (targetType, targetId, transaction) =>
  Comment.destroy({ where: { targetType, targetId }, transaction });

/** Those of these ids that have not been deleted. Whether their target is seen is for the caller to ask. */
export async function standingComments({ workspaceId }, ids) {
  const found = await Comment.findAll({ attributes: ['id'], where: { id: ids, workspaceId } });
  return found.map(({ id }) => id);
}
