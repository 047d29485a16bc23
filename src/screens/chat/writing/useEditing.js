import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { draftDropped, draftKept } from '../../../store/drafts.js';
import { editKeyOf, writingOf } from './writing.js';

/** The message being edited, and its setter. An edit that is left resumes, and goes with its message. */
export function useEditing(conversationId, messages) {
  const dispatch = useDispatch();
  const key = editKeyOf(conversationId);
  const messageId = useSelector((state) => state.drafts[key]?.values.messageId);
  const message = messageId && messages?.find(({ id }) => id === messageId);
  const isDeleted = Boolean(message?.deletedAt);
  useEffect(() => void (isDeleted && dispatch(draftDropped(key))), [dispatch, key, isDeleted]);

  const edit = (chosen) =>
    dispatch(
      chosen
        ? draftKept({ key, draft: { values: { ...writingOf(chosen), messageId: chosen.id } } })
        : draftDropped(key),
    );
  return [isDeleted ? undefined : message, edit];
}
