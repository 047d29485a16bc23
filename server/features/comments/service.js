// A comment is visible exactly when its target is. A type of target is `{ name, policy, notification }`.
import { tappedAt } from '@cadran/common/time.js';
import { may } from '../../core/access/policy.js';
import { transact } from '../../core/database/connection.js';
import { allOf, findPage, matching } from '../../core/database/lists.js';
import { createOnce, insert, pick, update } from '../../core/database/records.js';
import { forbidden, notFound } from '../../core/errors.js';
import { namesIn } from '../members/people.js';
import { notify, retract } from '../notifications/service.js';
import { Comment } from './models.js';

const FIELDS = ['id', 'targetType', 'targetId', 'body', 'createdAt', 'writtenAt', 'offline', 'editedAt'];
const EXCERPT_LENGTH = 140;

export const targetTypes = new Map();

const mayEdit = (viewer, { createdById, targetType }) =>
  createdById === viewer.id && may(viewer, `${targetTypes.get(targetType).policy.module}.edit`);

async function present(viewer, rows) {
  const nameOf = await namesIn(viewer, rows, ['createdById']);
  return rows.map((comment) => ({
    ...pick(comment, FIELDS),
    authorId: comment.createdById,
    authorName: nameOf(comment.createdById),
    can: { edit: mayEdit(viewer, comment) },
  }));
}

export async function listComments(viewer, { name, policy }, targetId, query) {
  await policy.find(viewer, targetId, { attributes: ['id'] });
  const page = await findPage(Comment, query, {
    where: allOf({ targetType: name, targetId }, matching(query.q, ['body'])),
    order: ['createdAt', query.newestFirst ? 'DESC' : 'ASC'],
  });
  return { ...page, items: await present(viewer, page.items) };
}

function excerptOf(body) {
  const characters = [...body.replace(/\s+/g, ' ')];
  return characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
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
  const params = { title: target.title, excerpt: excerptOf(comment.body) };
  await notify(viewer, { type: notification, record: target, to, params, once: comment.id }, transaction);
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
  return (await present(viewer, [comment]))[0];
}

/** Words that their author takes back leave the notifications too. */
const takeBack = (viewer, id, write) =>
  transact(async (transaction) => {
    const comment = await Comment.findByPk(id, { transaction });
    if (!comment) throw notFound();
    const { policy } = targetTypes.get(comment.targetType);
    const target = await policy.find(viewer, comment.targetId, { transaction });
    if (!mayEdit(viewer, comment)) throw forbidden();
    await retract([target.id], transaction, id);
    policy.announce(target, transaction);
    return write(comment, transaction);
  });

export async function updateComment(viewer, id, { body }) {
  const comment = await takeBack(viewer, id, (before, transaction) =>
    update(Comment, before, { body, editedAt: new Date() }, transaction),
  );
  if (!comment) throw notFound();
  return (await present(viewer, [comment]))[0];
}

export const deleteComment = (viewer, id) =>
  takeBack(viewer, id, (comment, transaction) => Comment.destroy({ where: { id }, transaction }));

export const deleteCommentsOn = (targetType, targetId, transaction) =>
  Comment.destroy({ where: { targetType, targetId }, transaction });
