import { glimpseOf } from '@cadran/common/chat/messages.js';
import { useDispatch, useSelector } from 'react-redux';
import { draftDropped, draftKept } from '../../../store/drafts.js';

/** The glimpse of the message being replied to, and its setter. It is part of the conversation's draft. */
export function useReplyTo(conversationId) {
  const dispatch = useDispatch();
  const key = `chat reply ${conversationId}`;
  const kept = useSelector((state) => state.drafts[key]?.values);
  const original = useSelector(
    (state) => kept && state.chat.threads[conversationId]?.messages.find(({ id }) => id === kept.id),
  );

  function setReplyTo(glimpse) {
    // Without its words, which must not outlast their deletion, or the member's removal.
    if (glimpse) dispatch(draftKept({ key, draft: { values: { ...glimpse, body: '…' } } }));
    else if (kept) dispatch(draftDropped(key));
  }

  return [original ? glimpseOf(original) : kept, setReplyTo];
}
