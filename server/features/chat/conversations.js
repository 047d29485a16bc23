import { literal } from 'sequelize';
import sql from 'sql-template-tag';
import { sequelize, takeTurn, transact } from '../../core/database/connection.js';
import { allOf, findPage, matching } from '../../core/database/lists.js';
import { createOnce, insert, insertAll, update } from '../../core/database/records.js';
import { conflict, forbidden, invalid, notFound } from '../../core/errors.js';
import { listFaces } from '../members/directory.js';
import { demandListed, demandReaders } from '../members/people.js';
import { Conversation, Receipt } from './models.js';
import { conversations, findRoom, manages } from './policy.js';
import { getConversation } from './summaries.js';

function without(ids, others) {
  const dropped = new Set(others);
  return [...new Set(ids)].filter((id) => !dropped.has(id));
}

/** Keeps one receipt for each member, and tells those who are or were in. */
async function follow(before, after, transaction) {
  const { id: conversationId, workspaceId, lastSeq: seq } = after;
  const [joined, left] = [
    without(after.memberIds, before.memberIds),
    without(before.memberIds, after.memberIds),
  ];
  const receipts = joined.map((memberId) => ({ memberId, conversationId, workspaceId, seq }));
  await insertAll(Receipt, receipts, { transaction });
  if (left.length > 0) await Receipt.destroy({ where: { conversationId, memberId: left }, transaction });
  conversations.announce(after, transaction, before);
  return after;
}

const change = async (before, changes, transaction) =>
  follow(before, await update(Conversation, before, changes, transaction), transaction);

async function findDirect(memberIds, transaction) {
  if (memberIds.length > 2) throw invalid('memberIds', 'invalid.oneColleague');
  await takeTurn(`direct ${memberIds}`, transaction);
  return Conversation.findOne({ where: { kind: 'direct', memberIds }, transaction });
}

export async function createConversation(viewer, { id, kind, name, open, memberIds: invited }) {
  const memberIds = [...new Set([viewer.id, ...invited])].sort();
  const conversation = await createOnce(Conversation, viewer, id, async (record, transaction) => {
    const existing = kind === 'direct' && (await findDirect(memberIds, transaction));
    if (existing) return existing;
    await demandListed(viewer, without(memberIds, [viewer.id]), 'memberIds', transaction);
    if (kind === 'direct') await demandReaders(viewer, memberIds, 'chat', 'memberIds', transaction);
    const described = kind === 'direct' ? { open: false } : { name, open };
    const row = { ...record, ...described, kind, memberIds, activeAt: record.createdAt };
    return follow({ memberIds: [] }, await insert(Conversation, row, { transaction }), transaction);
  });
  return getConversation(viewer, conversation.id);
}

async function findChannel(viewer, id, transaction) {
  const room = await findRoom(viewer, id, transaction);
  if (room.kind !== 'channel') throw conflict('not_a_channel');
  return room;
}

export async function updateChannel(viewer, id, { addMemberIds = [], removeMemberIds = [], ...described }) {
  await transact(async (transaction) => {
    const room = await findChannel(viewer, id, transaction);
    const onlyAdds = removeMemberIds.length === 0 && Object.keys(described).length === 0;
    if (!onlyAdds && !manages(viewer, room)) throw forbidden('managers_only');
    if (removeMemberIds.includes(viewer.id)) throw invalid('removeMemberIds', 'invalid.leaveInstead');
    await demandListed(viewer, without(addMemberIds, room.memberIds), 'addMemberIds', transaction);
    await demandListed(viewer, without(removeMemberIds, room.memberIds), 'removeMemberIds', transaction);
    const memberIds = without([...room.memberIds, ...addMemberIds], removeMemberIds);
    await change(room, { ...described, memberIds }, transaction);
  });
  return getConversation(viewer, id);
}

export const takeOut = (member, room, transaction) =>
  change(room, { memberIds: without(room.memberIds, [member.id]) }, transaction);

export const leaveChannel = (viewer, id) =>
  transact(async (transaction) => {
    await takeOut(viewer, await findChannel(viewer, id, transaction), transaction);
  });

export async function joinChannel(viewer, id) {
  await transact(async (transaction) => {
    const where = { id, workspaceId: viewer.workspaceId };
    const room = await Conversation.findOne({ where, transaction, lock: transaction.LOCK.NO_KEY_UPDATE });
    if (!room?.open && !room?.memberIds.includes(viewer.id)) throw notFound();
    await change(room, { memberIds: [...new Set([...room.memberIds, viewer.id])] }, transaction);
  });
  return getConversation(viewer, id);
}

/** Of a channel that one has not joined, this is all that shows. */
export async function listOpenChannels(viewer, query) {
  const page = await findPage(Conversation, query, {
    where: allOf({ workspaceId: viewer.workspaceId, open: true }, matching(query.q, ['name'])),
    attributes: [
      ...['id', 'name', 'sortName'],
      [literal('cardinality("memberIds")'), 'memberCount'],
      [literal(`${sequelize.escape(viewer.id)} = ANY("memberIds")`), 'joined'],
    ],
    order: ['sortName', 'ASC'],
  });
  return { ...page, items: page.items.map(({ sortName, ...channel }) => channel) };
}

export async function listMembers(viewer, id, query) {
  await findRoom(viewer, id, undefined, sql`id`);
  return listFaces(
    viewer,
    query,
    `SELECT unnest("memberIds") FROM conversations WHERE id = ${sequelize.escape(id)}`,
  );
}
