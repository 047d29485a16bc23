// Turns the socket's frames into changes of the store.
import { SECOND } from '@cadran/common/time.js';
import { chatActions } from './slice.js';

const { messagesHeard, receiptHeard, typingHeard } = chatActions;

// With several servers a frame can overtake the one before it. Only a gap that lasts is worth a request.
const GAP_LASTS_MS = 300;
const TYPING_LASTS = 5 * SECOND;

/** `onChange(conversationId)` is called after each change. */
export function createListener({ dispatch, getState, myId, onChange }) {
  const arrived = new Map();
  const timers = new Map();

  function after(delay, key, act) {
    clearTimeout(timers.get(key));
    timers.set(
      key,
      setTimeout(() => timers.delete(key) && act(), delay),
    );
  }

  function take(messages) {
    dispatch(messagesHeard({ messages, myId, watchedId: getState().banners.watchedId }));
    onChange(messages[0].conversationId);
  }

  function flush(id, { despiteGaps } = {}) {
    const waiting = arrived.get(id).sort((a, b) => a.version - b.version);
    let reached = getState().chat.summaries[id]?.heard ?? Infinity;
    const gap = waiting.findIndex(
      ({ version }) => version > reached + 1 || void (reached = Math.max(reached, version)),
    );
    const ready = waiting.splice(0, gap < 0 || despiteGaps ? waiting.length : gap);
    if (ready.length > 0) take(ready);
    if (waiting.length > 0 && (ready.length > 0 || !timers.has(`gap ${id}`)))
      after(GAP_LASTS_MS, `gap ${id}`, () => flush(id, { despiteGaps: true }));
  }

  // A burst is drawn once.
  function gather(message) {
    const id = message.conversationId;
    if (!arrived.has(id)) arrived.set(id, []);
    arrived.get(id).push(message);
    if (!timers.has(id)) after(0, id, () => flush(id));
  }

  const typingKey = (conversationId, memberId) => `typing ${conversationId} ${memberId}`;
  const endTyping = (delay, { conversationId, memberId }) =>
    after(delay, typingKey(conversationId, memberId), () =>
      dispatch(typingHeard({ conversationId, memberId })),
    );

  const HANDLERS = {
    'message.new'(message) {
      const { conversationId, authorId: memberId } = message;
      if (timers.has(typingKey(conversationId, memberId))) endTyping(0, { conversationId, memberId });
      gather(message);
    },
    'message.changed': gather,
    reaction: ({ message }) => gather(message),
    receipt(receipt) {
      dispatch(receiptHeard({ ...receipt, myId }));
      onChange(receipt.conversationId);
    },
    typing(typing) {
      dispatch(typingHeard(typing));
      endTyping(TYPING_LASTS, typing);
    },
  };

  return {
    take,
    hear: ({ type, data }) => HANDLERS[type]?.(data),
    close: () => timers.forEach((timer) => clearTimeout(timer)),
  };
}
