import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../components/Button.js';
import { Meter } from '../../components/Meter.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { uploadInto } from '../../store/filesApi.js';
import { cancelUpload, retryUpload } from '../../store/uploads.js';
import { describeError } from '../../utils/errors.js';
import { dotted } from '../../utils/text.js';
import { FileTile } from './FileTile.js';

function Standing({ upload: { id, state, size, offset = 0, masks, error, objection, record } }) {
  const t = useT();
  const may = useMay();
  const format = useFormat();
  const dispatch = useDispatch();

  if (state === 'sent') return <Text tone="grey">{dotted(format.bytes(size), t('uploads.sent'))}</Text>;
  if (state === 'failed') {
    return (
      <View style={styles.failure}>
        <Text role="alert" tone="red">
          {objection ? t(...objection) : describeError(error, t)}
        </Text>
        {!objection && (
          <Button
            look="outlined"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => dispatch(retryUpload(id))}
          />
        )}
        {record && error?.status < 500 && may('files.edit') && (
          <Button
            look="outlined"
            icon="folder-outline"
            label={t('uploads.keepInFiles')}
            onPress={() => dispatch(retryUpload(id, uploadInto()))}
          />
        )}
      </View>
    );
  }
  const going = masks
    ? t('uploads.progress', { sent: format.bytes(offset), size: format.bytes(size) })
    : t('uploads.preparing');
  return (
    <Meter
      label={error ? t('uploads.stalled') : going}
      percent={Math.floor((100 * offset) / (size || 1))}
      tone={error ? 'orange' : 'blue'}
    />
  );
}

export const UploadRow = memo(function UploadRow({ upload, onCancel }) {
  const t = useT();
  const dispatch = useDispatch();
  const { id, name, state } = upload;

  function cancel() {
    dispatch(cancelUpload(id));
    onCancel?.();
  }

  const label = t(state === 'pending' ? 'uploads.cancel' : 'uploads.remove', { name });
  return (
    <Row
      leading={<FileTile file={upload} />}
      title={name}
      trailing={<IconButton icon="close" label={label} onPress={cancel} />}
    >
      <Standing upload={upload} />
    </Row>
  );
});

const styles = StyleSheet.create({ failure: { alignItems: 'flex-start', gap: SPACE.sm } });
