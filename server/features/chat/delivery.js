// Takes what happens in a conversation to its members' sockets. The server that stored it tells its own at once,
// and the others read it when they hear of it. News is `{ type, … }`, of one of these shapes:
//
// - `{ from, to, toldIds? }`: the messages of these `seq`s are new.
// - `{ from, to, data? }`: one has changed. With `data`, it is a reaction.
// - `{ data, memberIds?, exceptId? }`: a frame that needs no reading.
import sql from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { indexBy } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { defineRelay } from '../../core/events/frames.js';
import { encode, socketsFor, tell } from '../../core/events/outlets.js';
import { passingNotices } from './notices.js';
import { ROOM } from './policy.js';
import { completed, isSameForAll, MESSAGE, present } from './presenting.js';

function framesOfMessages(room, { type, data, toldIds }, messages) {
  const frameOf = (message) => encode(type, data ? { ...data, message } : message);
  const noticeFor = type === 'message.new' && passingNotices(room, messages, toldIds);
  const common = [];
  return (viewer) => {
    const frames = messages.map((message, index) =>
      isSameForAll(viewer, message)
        ? (common[index] ??= frameOf(present(viewer, message)))
        : frameOf(present(viewer, message)),
    );
    const notice = noticeFor && noticeFor(viewer);
    if (notice) frames.push(notice);
    return frames;
  };
}

function tellHere(room, news, messages) {
  const plain = !messages && [encode(news.type, news.data)];
  const framesFor = messages ? framesOfMessages(room, news, messages) : () => plain;
  const memberIds = news.memberIds?.filter((id) => room.memberIds.includes(id)) ?? room.memberIds;
  tell(memberIds, (viewer) =>
    viewer.id !== news.exceptId && may(viewer, 'chat.read') ? framesFor(viewer) : [],
  );
}

function messagesIn(spans) {
  const column = (name) => spans.map((span) => span[name]);
  return rowsOf(sql`SELECT spanned.* FROM unnest(${column('roomId')}::uuid[], ${column('from')}::int[], ${column('to')}::int[])
      WITH ORDINALITY AS span (room, first, last, place),
    LATERAL (SELECT ${MESSAGE} FROM messages WHERE "conversationId" = room AND seq BETWEEN first AND last) AS spanned
    ORDER BY place, seq`);
}

/** However much news has come, it takes the same few queries. */
async function tellWorkspace(workspaceId, heard, roomOf) {
  const spans = heard.filter((news) => news.from);
  const messages = spans.length > 0 ? await completed({ workspaceId }, await messagesIn(spans)) : [];
  for (const news of heard) {
    tellHere(roomOf(news.roomId)[0], news, news.from && messages.splice(0, news.to - news.from + 1));
  }
}

const relay = defineRelay('chat', async (heard) => {
  const ids = [...new Set(heard.map(({ roomId }) => roomId))];
  const rooms = (await rowsOf(sql`SELECT ${ROOM} FROM conversations WHERE id = ANY(${ids})`)).filter(
    ({ memberIds }) => socketsFor(memberIds).length > 0,
  );
  const roomOf = indexBy(rooms, 'id');
  for (const id of new Set(rooms.map(({ workspaceId }) => workspaceId))) {
    const theirs = heard.filter(({ roomId }) => roomOf(roomId)[0]?.workspaceId === id);
    await tellWorkspace(id, theirs, roomOf);
  }
});

/** Call it after the commit. `messages` are as `completed` gives them, and follow each other. */
export function deliver(room, given, messages) {
  const news = { ...given, roomId: room.id, from: messages?.[0].seq, to: messages?.at(-1).seq };
  tellHere(room, news, messages);
  relay(news);
}
