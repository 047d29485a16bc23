import { check } from '@cadran/common/i18n/fieldErrors.js';
import { LIMITS } from '@cadran/common/limits.js';
import { text } from '@cadran/common/schemas/fields.js';
import { SECOND } from '@cadran/common/time.js';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useT } from '../../../hooks/useT.js';
import { editMessage, sendMessage, showTyping } from '../../../store/chat/taps.js';
import { draftDropped, draftKept } from '../../../store/drafts.js';
import { addUpload } from '../../../store/uploads.js';
import { describeError } from '../../../utils/errors.js';
import { useDemandUploads } from '../../uploads/AttachmentsField.js';
import { BLANK, draftKeyOf, editKeyOf, messageOf, retyped } from './writing.js';

const TYPING_SHOWN_EVERY = 3 * SECOND;

/** A new message, kept as the conversation's draft, or the new text of one that the member is `editing`. */
export function useWriting({ conversationId, editing, replyTo, onDone, onSent }) {
  const t = useT();
  const dispatch = useDispatch();
  const store = useStore();
  const demandUploads = useDemandUploads();
  const group = draftKeyOf(conversationId);
  const key = editing ? editKeyOf(conversationId) : group;
  const [failure, setFailure] = useState(null);
  const shownTypingAt = useRef(-Infinity);

  // The store's draft is the one copy, so tabs agree. One that is `leaving` for the outbox no longer shows.
  const [leaving, setLeaving] = useState([]);
  const shown = (values) => (values && !leaving.includes(values) ? values : BLANK);
  const writing = shown(useSelector((state) => state.drafts[key]?.values));
  const stored = () => store.getState().drafts[key]?.values;
  const drop = () => dispatch(draftDropped(key));

  function change(changed) {
    const values = changed(shown(stored()));
    if (editing || values.text || values.attachmentIds.length > 0)
      dispatch(draftKept({ key, draft: { values } }));
    else drop();
    setFailure(null);
  }

  function type(typed) {
    change((before) => retyped(before, typed));
    if (editing || !typed || performance.now() - shownTypingAt.current < TYPING_SHOWN_EVERY) return;
    shownTypingAt.current = performance.now();
    dispatch(showTyping(conversationId));
  }

  function admit(files) {
    const admitted = files.slice(0, LIMITS.attachments - shown(stored()).attachmentIds.length);
    change((before) => ({
      ...before,
      attachmentIds: [...before.attachmentIds, ...admitted.map(({ id }) => id)],
    }));
    if (admitted.length < files.length) setFailure(t('invalid.tooManyFiles', { limit: LIMITS.attachments }));
    return admitted;
  }

  async function queue(message) {
    shownTypingAt.current = -Infinity;
    onDone();
    await dispatch(sendMessage(randomUUID(), conversationId, { ...message, replyTo }));
    onSent();
  }

  async function saveEdit(message) {
    if (!message.body && !editing.fileKind) return setFailure(t('chat.emptyEdit'));
    if (message.body !== editing.body) await dispatch(editMessage(randomUUID(), editing, message));
    drop();
    return onDone();
  }

  async function submit() {
    const sent = shown(stored());
    const { attachmentIds } = sent;
    const message = messageOf(sent);
    const { fields } = check(text, message.body);
    if (fields) return setFailure(t(...fields.body));
    if (editing) return saveEdit(message);
    if (!message.body && attachmentIds.length === 0) return undefined;
    demandUploads(attachmentIds);
    setLeaving((others) => [...others, sent]);
    return queue({ ...message, ...(attachmentIds.length > 0 && { attachmentIds }) })
      .then(() => stored() === sent && drop())
      .finally(() => setLeaving((all) => all.filter((each) => each !== sent)));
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

    /** Adds a file to the draft, even once the composer has gone. */
    keepFile(file) {
      for (const each of admit([{ ...file, id: randomUUID() }]))
        dispatch(addUpload(each, { group }))?.catch(explain);
    },

    cancel() {
      if (editing) drop();
      onDone();
    },
  };
}
