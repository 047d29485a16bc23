import { fileKindOf } from '@cadran/common/chat/messages.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../../components/Icon.js';
import { Picture } from '../../../components/Picture.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADIUS, SPACE } from '../../../constants/themes.js';
import { AttachmentRow } from '../../uploads/AttachmentRow.js';
import { UploadRows } from '../../uploads/Uploads.js';
import { VoiceNote } from './VoiceNote.js';

const WIDTH = 240;

// Its room is known before it loads, so nothing moves when it does.
function Photo({ photo: { id, name, width, height, thumbnailUrl }, isAlone, onLongPress }) {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const room = isAlone
    ? { width: '100%', aspectRatio: Math.min(2.5, Math.max(0.75, width / height)) }
    : styles.half;
  return (
    <Touchable
      aria-label={name}
      onPress={() => navigate('Viewer', { id })}
      onLongPress={onLongPress}
      style={[styles.photo, room, { backgroundColor: colors.surface }]}
    >
      <Picture url={thumbnailUrl}>
        <Icon name="image-outline" size={32} />
      </Picture>
    </Touchable>
  );
}

/** A message's files or, until it is sent, its uploads. */
export function Attachments({ message: { attachments, attachmentIds }, onLongPress }) {
  const ofKind = (...kinds) => attachments.filter((attachment) => kinds.includes(fileKindOf(attachment)));
  const photos = ofKind('photo');
  return (
    <View style={styles.files}>
      <View style={styles.photos}>
        {photos.map((photo) => (
          <Photo key={photo.id} {...{ photo, onLongPress }} isAlone={photos.length === 1} />
        ))}
      </View>
      {ofKind('voice').map((note) => (
        <VoiceNote key={note.id} note={note} />
      ))}
      {ofKind('video', 'file').map((file) => (
        <AttachmentRow key={file.id} attachment={file} />
      ))}
      <UploadRows ids={attachmentIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  files: { width: WIDTH, maxWidth: '100%', paddingTop: SPACE.xs },
  photos: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.xs },
  photo: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm, overflow: 'hidden' },
  half: { width: '49%', aspectRatio: 1 },
});
