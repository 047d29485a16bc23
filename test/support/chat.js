import { mentionOf } from '@cadran/common/chat/messages.js';
import { withQueued } from '../../src/store/chat/taps.js';
import { stretchAround } from '../../src/store/chat/threads.js';
import { everyItem } from './api.js';
import { DOT_PNG, upload } from './uploads.js';

const idsOf = (members) => members.map(({ id }) => id);

export const direct = ({ api }, colleague) =>
  api.post('/conversations', { kind: 'direct', memberIds: [colleague.id] });

export const channel = ({ api }, members, fields) =>
  api.post('/conversations', { kind: 'channel', name: 'Workshop', memberIds: idsOf(members), ...fields });

export const say = ({ api }, { id }, body, fields) =>
  api.post(`/conversations/${id}/messages`, { body, ...fields });
export const readTo = ({ api }, { conversationId, seq }) =>
  api.post(`/conversations/${conversationId}/read`, { seq });
export const summaryFor = ({ api }, { id }) => api.get(`/conversations/${id}`);

/** Every message, oldest first. */
export const historyFor = async ({ api }, { id }) =>
  (await everyItem(api, `/conversations/${id}/messages`, { limit: 200 })).items.reverse();

export const bodiesOf = (messages) => messages.map(({ body }) => body);

/** The messages that a device's screen would show. */
export function shownOn(device, { id }) {
  const { chat, outbox, session } = device.state();
  const items = outbox.filter(({ about }) => about?.conversationId === id);
  return chat.threads[id] ? withQueued(stretchAround(chat.threads[id]), items, session.me) : [];
}

/** Fills an empty conversation with `Message 1` and so on, of uneven lengths and all read. */
export async function fillHistory(server, { id, workspaceId }, conversation, count) {
  await server.sql(
    `WITH filled AS (
      INSERT INTO messages (id, "workspaceId", "createdById", "createdAt", "writtenAt", "conversationId", seq, version, body)
      SELECT gen_random_uuid(), $1, $2, at, at, $3, n, n, 'Message ' || n || '.' || repeat(' And so on.', n * 7 % 13)
      FROM generate_series(1, $4) AS n, LATERAL (SELECT now() - ($4 - n) * interval '1 minute' AS at) AS sent
    ), read AS (UPDATE read_receipts SET seq = $4 WHERE "conversationId" = $3)
    UPDATE conversations SET "lastSeq" = $4, version = $4 WHERE id = $3`,
    [workspaceId, id, conversation.id, count],
  );
}

/** Gives the administrator an open channel with a message of each kind in it. */
export async function giveChat({ admin, report }) {
  const talk = await channel(admin, [report], { open: true });
  const attachmentIds = idsOf([
    await upload(report, 'Lobby.png', DOT_PNG),
    await upload(report, 'Sizes.txt', '5 m'),
  ]);
  const first = await say(report, talk, `${mentionOf(admin.id)} see https://example.com/lobby`, {
    attachmentIds,
  });
  await say(admin, talk, 'Use `size`:\n```\nsize = 5\n```', { replyToId: first.id });
  await admin.api.post(`/messages/${first.id}/reactions`, { emoji: '👍' });
  return talk;
}
