import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';
import { FileTile } from './FileTile.js';

/** A file that opens in the viewer. `trailing` stands beside what is tapped, so it can be a button. */
export function AttachmentRow({ attachment, title = attachment.name, lines, trailing }) {
  const format = useFormat();
  const { navigate } = useNavigation();
  return (
    <Row
      leading={<FileTile file={attachment} />}
      title={title}
      titleLines={3}
      lines={lines ?? [format.bytes(attachment.size)]}
      button={trailing}
      onPress={() => navigate('Viewer', { id: attachment.id })}
    />
  );
}
