// Chat is kept apart from the other replies, because frames change it message by message.
import { createSlice, current, isDraft } from '@reduxjs/toolkit';
import { signedOut } from '../session.js';
import { readUpTo, withChange, withFetched } from './summaries.js';
import { threadFrom, trimmed, withMessages } from './threads.js';

// All by conversation. `reads` has how far the member has read where the server has yet to be told.
// `failure` is the server's answer if it could not list them.
const initialState = { listed: false, summaries: {}, threads: {}, reads: {}, typing: {} };

// Going through a draft would wrap each of a long thread's messages.
const plain = (value) => (isDraft(value) ? current(value) : value);

function change(table, id, changed) {
  if (table[id]) table[id] = changed(plain(table[id]));
}

function forget(state, ids) {
  for (const id of ids) for (const table of [state.summaries, state.threads, state.reads]) delete table[id];
}

const learn = (state, fetched) =>
  void (state.summaries[fetched.id] = withFetched(plain(state.summaries[fetched.id]), fetched));

const nextVersion = (version, message) => (message.version === version + 1 ? message.version : version);

export const chat = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    chatRestored: (state, { payload }) => ({ ...initialState, ...payload }),
    conversationsLost: (state, { payload }) => forget(state, payload),
    conversationFetched: (state, { payload }) => learn(state, payload),

    conversationsListed(state, { payload }) {
      for (const fetched of payload) learn(state, fetched);
      state.listed = true;
      delete state.failure;
    },

    listFailed: (state, { payload }) => void (state.failure = payload),
    listAsked: (state) => void delete state.failure,

    latestFetched(state, { payload: { id, ...page } }) {
      if (state.summaries[id]) state.threads[id] = threadFrom(page, plain(state.threads[id]));
    },

    pageFetched: (state, { payload: { id, items, version } }) =>
      change(state.threads, id, (thread) => ({
        ...withMessages(thread, items),
        version: Math.min(thread.version, version),
      })),

    changesFetched: (state, { payload: { id, items, after, version, heard } }) =>
      change(state.threads, id, (thread) => ({
        ...withMessages(thread, items),
        // Frames that were only on their way have come by now.
        refills: thread.refills + Number(thread.version < heard),
        version: thread.version < after ? thread.version : Math.max(thread.version, version),
      })),

    /** Marks those that name a member, or with none all, to be fetched again when they are next shown. */
    threadsOutdated(state, { payload: memberId }) {
      const names = ({ authorId, mentions }) =>
        !memberId || authorId === memberId || mentions.includes(memberId);
      for (const id of Object.keys(state.threads))
        change(state.threads, id, (thread) =>
          thread.messages.some(names) ? { ...thread, fetchedAt: 0 } : thread,
        );
    },

    /** Takes one conversation's `messages`, in the order of their versions. */
    messagesHeard(state, { payload: { messages, myId, watchedId } }) {
      const id = messages[0].conversationId;
      change(state.summaries, id, (held) =>
        messages.reduce((summary, each) => withChange(summary, each, myId), held),
      );
      change(state.threads, id, (thread) => ({
        ...withMessages(id === watchedId ? thread : trimmed(thread), messages),
        version: messages.reduce(nextVersion, thread.version),
      }));
    },

    receiptHeard: (state, { payload: { conversationId, memberId, seq, myId } }) =>
      change(state.summaries, conversationId, (summary) =>
        memberId === myId ? readUpTo(summary, seq) : { ...summary, seenSeq: Math.max(summary.seenSeq, seq) },
      ),

    readHere(state, { payload: { id, seq } }) {
      change(state.summaries, id, (summary) => readUpTo(summary, seq));
      state.reads[id] = seq;
    },

    readSent: (state, { payload: { id, seq } }) => void (state.reads[id] <= seq && delete state.reads[id]),

    /** Without a `memberName`, they have stopped. */
    typingHeard(state, { payload: { conversationId, memberId, memberName } }) {
      state.typing[conversationId] ??= {};
      if (memberName) state.typing[conversationId][memberId] = memberName;
      else delete state.typing[conversationId][memberId];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const chatActions = chat.actions;

/** A muted conversation counts only when it mentions the member. */
export const countUnread = (state) =>
  Object.values(state.chat.summaries).reduce(
    (sum, { muted, mentioned, unreadCount }) => sum + (muted ? Number(mentioned) : unreadCount),
    0,
  );
