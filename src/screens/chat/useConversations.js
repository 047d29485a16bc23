import { holdsWords } from '@cadran/common/text.js';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { UNREACHABLE } from '../../services/http.js';
import { byActivity } from '../../store/chat/summaries.js';
import { catchUpOnChat } from '../../store/chat/taps.js';
import { draftKeyOf } from './writing/writing.js';

// A colleague who opened a conversation and wrote nothing has not started one.
const started = ({ chat, drafts, outbox }, openId) =>
  Object.values(chat.summaries).filter(
    ({ id, kind, lastSeq }) =>
      id === openId ||
      kind === 'channel' ||
      lastSeq > 0 ||
      drafts[draftKeyOf(id)] ||
      outbox.some(({ about }) => about?.conversationId === id),
  );

/** The member's conversations as a list, the latest first. */
export function useConversations(q, openId) {
  const dispatch = useDispatch();
  const summaries = useSelector((state) => started(state, openId), shallowEqual);
  return {
    items: byActivity(summaries).filter(({ name }) => !q || holdsWords(name, q)),
    data: useSelector((state) => state.chat.listed),
    error: useSelector((state) => (state.status.online ? state.chat.failure : UNREACHABLE)),
    refetch: async () => dispatch(catchUpOnChat()),
  };
}
