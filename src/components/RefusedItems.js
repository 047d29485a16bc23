import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACE } from '../constants/themes.js';
import { useAction } from '../hooks/useAction.js';
import { useFormat } from '../hooks/useFormat.js';
import { useOutbox } from '../hooks/useOutbox.js';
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
  'timer-start': 'tasks.refused.start',
  'timer-stop': 'tasks.refused.stop',
};

function Refused({ id, kind, about, data, deviceTime, error }) {
  const t = useT();
  const format = useFormat();
  const dispatch = useDispatch();
  const forget = useAction(async () => {
    await dispatch(discard(id));
    data.attachmentIds?.forEach((upload) => dispatch(cancelUpload(upload)));
  });
  const again = useAction(() => dispatch(retry(id)));
  const written = data.body ?? data.description;
  const message = `${dotted(about.title, format.moment(deviceTime))}\n${describeError(error, t)}`;
  return (
    <Notice tone="red" title={t(TITLES[kind])} message={message}>
      {Boolean(written) && <Folded text={written} />}
      <UploadRows ids={data.attachmentIds} />
      <ButtonPair
        secondary={{ tone: 'red', label: t('common.discard'), ...forget }}
        primary={{ tone: 'red', label: t('common.retry'), ...again }}
      />
    </Notice>
  );
}

/** Items of the outbox that were refused: all, or a module's, or a record's. They stay until discarded. */
export function RefusedItems({ module, recordId, spaced }) {
  const refused = useOutbox(({ state, kind }) => state === 'failed' && TITLES[kind]).filter(
    (item) => (!module || item.module === module) && (!recordId || item.about.id === recordId),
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
