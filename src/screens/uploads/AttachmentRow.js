import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';
import { FileTile } from './FileTile.js';

/** A file that opens in the viewer. `trailing` stands beside what is tapped, so it can be a button. */
export function AttachmentRow({ attachment, title = attachment.name, lines, trailing }) {
  const format = useFormat();
  const { navigate } = useNavigation();
  return (
    <View style={styles.line}>
      <View style={styles.fill}>
        <Row
          leading={<FileTile file={attachment} />}
          title={title}
          lines={lines ?? [format.bytes(attachment.size)]}
          trailing={trailing ? false : undefined}
          onPress={() => navigate('Viewer', { id: attachment.id })}
        />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
