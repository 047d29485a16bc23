import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Dialog } from '../../components/Dialog.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Row.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';
import { FileTile } from '../uploads/FileTile.js';
import { Preview } from '../viewer/Preview.js';

function ReceiptDialog({ receipt, server, onClose }) {
  const t = useT();
  const { navigate } = useNavigation();
  // A refetch may bring another link, and following it would start the file again.
  const [address] = useState(server + receipt.previewUrl);
  const [failure, setFailure] = useState(null);

  function openInFull() {
    onClose();
    navigate('Viewer', { id: receipt.id });
  }

  return (
    <Dialog
      tall
      title={t('expenses.receipt')}
      closeLabel={t('uploads.close')}
      action={{ label: t('expenses.fullScreen'), onPress: openInFull }}
      onClose={onClose}
    >
      <View style={styles.preview}>
        {failure ? (
          <EmptyState
            icon="file-alert-outline"
            title={t('viewer.notShown')}
            message={failure.message || t('viewer.interrupted')}
          />
        ) : (
          <Preview address={address} title={receipt.name} onFailure={setFailure} />
        )}
      </View>
    </Dialog>
  );
}

/** A photo shows in place. Tapping it, or a PDF, opens it over the screen. */
export function Receipt({ receipt, height = 200 }) {
  const t = useT();
  const format = useFormat();
  const { tones } = useTheme();
  const server = useSelector((state) => state.session.server);
  const [open, setOpen] = useState(false);
  const [broken, setBroken] = useState(null);
  const { thumbnailUrl, name, size } = receipt;
  const show = () => setOpen(true);
  const magnifier = <Icon name="magnify-plus-outline" />;

  return (
    <>
      {thumbnailUrl && thumbnailUrl !== broken ? (
        <Touchable
          aria-label={t('expenses.showReceipt')}
          onPress={show}
          style={[styles.photo, { height, backgroundColor: tones.grey.tint }]}
        >
          <Image
            accessibilityLabel=""
            source={server + thumbnailUrl}
            contentFit="contain"
            cachePolicy="memory"
            onError={() => setBroken(thumbnailUrl)}
            style={StyleSheet.absoluteFill}
          />
          {magnifier}
        </Touchable>
      ) : (
        <Row
          aria-label={dotted(t('expenses.showReceipt'), name, format.bytes(size))}
          onPress={show}
          flush
          leading={<FileTile file={receipt} />}
          title={name}
          lines={[format.bytes(size)]}
          trailing={magnifier}
        />
      )}
      {open && <ReceiptDialog {...{ receipt, server }} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACE.sm,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  preview: { flex: 1, marginHorizontal: -SPACE.md },
});
