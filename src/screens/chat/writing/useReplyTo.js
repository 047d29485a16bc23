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
  return [
    original ? glimpseOf(original) : kept,
    (values) =>
      (values || kept) && dispatch(values ? draftKept({ key, draft: { values } }) : draftDropped(key)),
  ];
}
