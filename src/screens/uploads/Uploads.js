import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { ButtonPair } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';
import { cancelUpload, retryUpload } from '../../store/uploads.js';
import { UploadRow } from './UploadRow.js';
import { useUploads } from './useUploader.js';

const SHOWN = 5;

/** The first of these uploads. Of a long list the rest are a count, with what can be done to them all. */
export function UploadList({ uploads }) {
  const t = useT();
  const dispatch = useDispatch();
  const toAll = (command, label) => ({
    label,
    onPress: () => uploads.forEach(({ id }) => dispatch(command(id))),
  });
  const canRetry = uploads.some(({ state, objection }) => state === 'failed' && !objection);
  return (
    <>
      {uploads.slice(0, SHOWN).map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {uploads.length > SHOWN && (
        <View style={styles.rest}>
          <Text tone="grey">{t('uploads.andMore', { count: uploads.length - SHOWN })}</Text>
          <ButtonPair
            secondary={{ ...toAll(cancelUpload, t('uploads.cancelAll')), tone: 'red' }}
            primary={canRetry && toAll(retryUpload, t('uploads.retryAll'))}
          />
        </View>
      )}
    </>
  );
}

/** A group's uploads, if it has any. They bring a card of their own unless they are `bare`. */
export function Uploads({ group, bare }) {
  const uploads = useUploads(group);
  const list = <UploadList uploads={uploads} />;
  return bare || uploads.length === 0 ? list : <Card rows>{list}</Card>;
}

/** The uploads with these ids, such as those of an item of the outbox. */
export function UploadRows({ ids = [] }) {
  const uploads = useSelector((state) => state.uploads.filter(({ id }) => ids.includes(id)), shallowEqual);
  return uploads.map((upload) => <UploadRow key={upload.id} upload={upload} />);
}

const styles = StyleSheet.create({ rest: { gap: SPACE.sm, paddingVertical: SPACE.sm } });
