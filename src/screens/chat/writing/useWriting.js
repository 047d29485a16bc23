import { check } from '@cadran/common/i18n/fieldErrors.js';
import { LIMITS } from '@cadran/common/limits.js';
import { text } from '@cadran/common/schemas/fields.js';
import { SECOND } from '@cadran/common/time.js';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDraft } from '../../../hooks/useDraft.js';
import { useT } from '../../../hooks/useT.js';
import { editMessage, sendMessage, showTyping } from '../../../store/chat/taps.js';
import { addUpload } from '../../../store/uploads.js';
import { describeError } from '../../../utils/errors.js';
import { useDemandUploads } from '../../uploads/AttachmentsField.js';
import { BLANK, draftKeyOf, messageOf, retyped, writingOf } from './writing.js';

const TYPING_SHOWN_EVERY = 3 * SECOND;

/** A new message, kept as the conversation's draft, or the new text of one that the member is `editing`. */
export function useWriting({ conversationId, editing, replyTo, onDone, onSent }) {
  const t = useT();
  const dispatch = useDispatch();
  const demandUploads = useDemandUploads();
  const group = draftKeyOf(conversationId);
  const draft = useDraft(editing ? `chat edit ${editing.id}` : group);
  const [writing, setWriting] = useState(draft.restored ?? (editing ? writingOf(editing) : BLANK));
  const [failure, setFailure] = useState(null);
  // Two taps, or a tap and a key, can come between two renders.
  const latest = useRef(writing);
  const shownTypingAt = useRef(-Infinity);

  const show = (next) => setWriting((latest.current = next));
  const keep = ({ caret, ...kept }) =>
    kept.text.trim() || kept.attachmentIds.length > 0 ? draft.keep(kept) : draft.drop();

  function change(changed) {
    show(changed(latest.current));
    keep(latest.current);
    setFailure(null);
  }

  function type(typed) {
    change((before) => retyped(before, typed));
    if (editing || !typed || performance.now() - shownTypingAt.current < TYPING_SHOWN_EVERY) return;
    shownTypingAt.current = performance.now();
    dispatch(showTyping(conversationId));
  }

  function admit(files) {
    const admitted = files.slice(0, LIMITS.attachments - latest.current.attachmentIds.length);
    change((before) => ({
      ...before,
      attachmentIds: [...before.attachmentIds, ...admitted.map(({ id }) => id)],
    }));
    if (admitted.length < files.length) setFailure(t('invalid.tooManyFiles', { limit: LIMITS.attachments }));
    return admitted;
  }

  async function queue(message) {
    await dispatch(sendMessage(randomUUID(), conversationId, { ...message, replyTo }));
    shownTypingAt.current = -Infinity;
    onDone();
    onSent();
  }

  async function saveEdit(message) {
    if (!message.body && !editing.fileKind) return setFailure(t('chat.emptyEdit'));
    if (message.body !== editing.body) await dispatch(editMessage(randomUUID(), editing, message));
    draft.drop();
    return onDone();
  }

  async function submit() {
    const sent = latest.current;
    const { attachmentIds } = sent;
    const message = messageOf(sent);
    const { fields } = check(text, message.body);
    if (fields) return setFailure(t(...fields.body));
    if (editing) return saveEdit(message);
    if (!message.body && attachmentIds.length === 0) return undefined;
    demandUploads(attachmentIds);
    // The field is free at once. The draft stays on the device until the outbox has the message.
    show(BLANK);
    await queue({ ...message, ...(attachmentIds.length > 0 && { attachmentIds }) }).catch((error) => {
      show(retyped(sent, sent.text + latest.current.text));
      throw error;
    });
    return keep(latest.current);
  }

  const explain = (error) => setFailure(describeError(error, t));

  return {
    ...{ writing, failure, group, change, type, admit },
    send: () => submit().catch(explain),

    /** Sends a voice note or a photo by itself, leaving the draft as it is. */
    sendFile(file, id = randomUUID()) {
      return dispatch(addUpload({ ...file, id }, { group }))
        .then(() => queue({ body: '', attachmentIds: [id] }))
        .catch(explain);
    },

    cancel() {
      if (editing) draft.drop();
      onDone();
    },
  };
}
