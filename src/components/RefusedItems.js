import { spelt } from '@cadran/common/chat/messages.js';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { SPACE } from '../constants/themes.js';
import { useAction } from '../hooks/useAction.js';
import { useFormat } from '../hooks/useFormat.js';
import { useT } from '../hooks/useT.js';
import { UploadRows } from '../screens/uploads/Uploads.js';
import { discard, retry } from '../store/outbox.js';
import { cancelUpload } from '../store/uploads.js';
import { describeError } from '../utils/errors.js';
import { dotted } from '../utils/text.js';
import { ButtonPair } from './Button.js';
import { Folded } from './Folded.js';
import { Notice } from './Notice.js';

const TITLES = {
  add: 'tasks.refused.add',
  move: 'tasks.refused.move',
  ticket: 'tickets.refused',
  expense: 'expenses.refused',
  comment: 'tasks.refused.comment',
  message: 'chat.refused.message',
  edit: 'chat.refused.edit',
  deletion: 'chat.refused.deletion',
  reaction: 'chat.refused.reaction',
  'timer-start': 'tasks.refused.start',
  'timer-stop': 'tasks.refused.stop',
};

/** The buttons that `forget` an item of the outbox, with its uploads, and that send it `again`. */
export function useQueuedItem(id, attachmentIds) {
  const t = useT();
  const dispatch = useDispatch();
  const forget = useAction(async () => {
    await dispatch(discard(id));
    attachmentIds?.forEach((upload) => dispatch(cancelUpload(upload)));
  });
  const again = useAction(() => dispatch(retry(id)));
  return { forget: { ...forget, label: t('common.discard') }, again: { ...again, label: t('common.retry') } };
}

function Refused({ id, kind, about, data, shown, deviceTime, error }) {
  const t = useT();
  const format = useFormat();
  const { forget, again } = useQueuedItem(id, data.attachmentIds);
  const written = data.body ?? data.description;
  const message = `${dotted(about.title, format.moment(deviceTime))}\n${describeError(error, t)}`;
  return (
    <Notice tone="red" title={t(TITLES[kind])} message={message}>
      {Boolean(written) && <Folded text={spelt(written, shown?.mentionNames ?? {})} />}
      <UploadRows ids={data.attachmentIds} />
      <ButtonPair secondary={{ tone: 'red', ...forget }} primary={{ tone: 'red', ...again }} />
    </Notice>
  );
}

/** Items of the outbox that were refused: all, or a module's, or a record's. They stay until discarded. */
export function RefusedItems({ module, recordId, spaced }) {
  // A refused message shows in its conversation, for as long as the member has that.
  const showsElsewhere = ({ kind, about }, { chat }) =>
    kind === 'message' && chat.summaries[about.conversationId];
  const refused = useSelector(
    (state) =>
      state.outbox.filter(
        (item) => item.state === 'failed' && TITLES[item.kind] && !showsElsewhere(item, state),
      ),
    shallowEqual,
  ).filter(
    (item) =>
      (!module || item.module === module) && (!recordId || Object.values(item.about).includes(recordId)),
  );
  if (refused.length === 0) return null;
  return (
    <View style={[styles.stack, spaced && styles.spaced]}>
      {refused.map((item) => (
        <Refused key={item.id} {...item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm }, spaced: { marginBottom: SPACE.sm } });
