// One account's chat: what joins its store to the socket, the outbox and the device's storage.
import { allows } from '@cadran/common/permissions.js';
import { SECOND } from '@cadran/common/time.js';
import { UNREACHABLE } from '../../services/http.js';
import { CHAT_CACHE } from '../../services/storage.js';
import { createListener } from './listener.js';
import { savedPartOf } from './saving.js';
import { chatActions } from './slice.js';
import { createSync } from './sync.js';

const SAVE_AFTER = SECOND;

// The writes that have a frame: its type, and the test of the one that answers it.
const FRAMES = {
  message: ['message.send', (sent, { type, data }) => type === 'message.new' && data.id === sent.id],
  reaction: ['react', (sent, { type, data }) => type === 'reaction' && data.messageId === sent.messageId],
  read: ['read', (sent, { type, data }) => type === 'receipt' && data.conversationId === sent.conversationId],
};

export function createChatLink({ client, shelf, memberId: myId, getState, ...store }) {
  let socket = null;
  let saveTimer = null;
  let closed = false;

  const hasChat = () => socket && !closed && allows(getState().session.me.permissions, 'chat.read');
  const request = (config) => (closed ? Promise.reject(UNREACHABLE) : client.request(config));

  async function save() {
    clearTimeout(saveTimer);
    saveTimer = null;
    if (socket && !closed) await shelf.write(CHAT_CACHE, savedPartOf(getState().chat));
  }

  // A slow reply must not reach whoever has signed in since.
  function dispatch(action) {
    if (!socket || closed) return;
    store.dispatch(action);
    if (!chatActions.typingHeard.match(action)) saveTimer ??= setTimeout(save, SAVE_AFTER);
  }

  /** Goes by the socket while it is open, and by the route otherwise. Both call the same service. */
  function write({ id, kind, about }, config) {
    if (!FRAMES[kind] || !socket?.isOpen()) return request(config);
    const [type, answers] = FRAMES[kind];
    const sent = { id, ...about, ...config.data, ...config.stamp?.() };
    const isMine = ({ data }) => (data.memberId ?? data.authorId) === myId;
    return socket.ask(type, sent, (frame) => answers(sent, frame) && isMine(frame));
  }

  const sendRead = (id, seq) =>
    write(
      { id, kind: 'read', about: { conversationId: id } },
      { method: 'post', url: `/conversations/${id}/read`, data: { seq } },
    );

  const sync = createSync({ dispatch, getState, request, sendRead });
  const onChange = (id) => hasChat() && (getState().chat.summaries[id] ? sync.poke() : sync.doubt(id));
  const listener = createListener({ dispatch, getState, myId, onChange });

  const catchUp = () => (hasChat() ? sync.catchUp() : dispatch(chatActions.chatRestored()));

  function doubtMember(memberId) {
    dispatch(chatActions.threadsOutdated(memberId));
    for (const { id, peerId } of Object.values(getState().chat.summaries))
      if (peerId === memberId) sync.doubt(id);
  }

  return {
    ...{ catchUp, save },
    fetchPage: sync.fetchPage,
    showTyping: (conversationId) => socket.send('typing', { conversationId }),

    start(opened) {
      socket = opened;
      catchUp();
    },

    hear(frame) {
      const { module, id } = frame.type === 'record.changed' ? frame.data : {};
      if (module === 'chat') sync.doubt(id);
      else if (module === 'directory') doubtMember(id);
      else listener.hear(frame);
    },

    /** For when the member's permissions have changed. */
    doubtAll() {
      dispatch(chatActions.threadsOutdated());
      catchUp();
    },

    /** Takes a conversation from a reply that may be out of turn. */
    learn(conversation) {
      dispatch(chatActions.conversationFetched(conversation));
      sync.doubt(conversation.id);
    },

    markRead(id, seq) {
      if (!(seq > getState().chat.summaries[id]?.readSeq)) return;
      dispatch(chatActions.readHere({ id, seq }));
      sync.poke();
    },

    /** Sends an item of the outbox. Its message is on the device before the item leaves. */
    async deliver(item, config) {
      const isEmptied = item.kind === 'message' && !config.data.body && !config.data.attachmentIds?.length;
      // Either can happen while it waits for its files.
      if (isEmptied || !getState().outbox.some(({ id }) => id === item.id)) return;
      const isGone = (error) => item.kind === 'deletion' && error.status === 404;
      const answer = await write(item, config).catch((error) =>
        isGone(error) ? null : Promise.reject(error),
      );
      if (answer) listener.take([answer.message ?? answer]);
      await save();
    },

    close() {
      closed = true;
      clearTimeout(saveTimer);
      sync.close();
      listener.close();
    },
  };
}
