import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button.js';
import { MenuDialog } from '../../../components/MenuDialog.js';
import { Text } from '../../../components/Text.js';
import { SPACE } from '../../../constants/themes.js';
import { useT } from '../../../hooks/useT.js';
import { UploadRow } from '../../uploads/UploadRow.js';
import { choicesOf, useUploader, useUploads } from '../../uploads/useUploader.js';
import { Quote } from '../messages/Quote.js';
import { Camera } from './Camera.js';
import { Mentions, useMentions } from './Mentions.js';
import { MessageField } from './MessageField.js';
import { Recorder } from './Recorder.js';
import { useWriting } from './useWriting.js';
import { withPick } from './writing.js';

function Tray({ group, ids, onRemoved }) {
  const uploads = useUploads(group).filter(({ id }) => ids.includes(id));
  return (
    <ScrollView style={styles.tray} keyboardShouldPersistTaps="handled">
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} onCancel={() => onRemoved(upload.id)} />
      ))}
    </ScrollView>
  );
}

/** Writes a message, maybe as a `replyTo` another, or changes the one being `editing`. `onDone` ends either. */
export function MessageComposer(props) {
  const t = useT();
  const { conversationId, editing, replyTo } = props;
  const { writing, failure, group, change, type, admit, send, sendFile, keepFile, cancel } =
    useWriting(props);
  const isInFront = useIsFocused();
  const uploader = useUploader({ group, admit, takesDrops: isInFront && !editing });
  const mentions = useMentions(conversationId, writing);
  const field = useRef();
  const [tool, setTool] = useState(null);
  const [selection, setSelection] = useState({ start: writing.text.length, end: writing.text.length });
  if (!isInFront && tool) setTool(null);
  const closeTool = () => setTool(null);

  const aboutId = (editing ?? replyTo)?.id;
  // A dialog that is closing gives the focus back to what opened it.
  useEffect(() => {
    const timer = aboutId && setTimeout(() => field.current?.focus());
    return () => clearTimeout(timer);
  }, [aboutId]);

  function pick(person) {
    const picked = withPick(writing, person);
    change(() => picked);
    setSelection({ start: picked.caret, end: picked.caret });
    field.current.focus();
  }

  function onChangeText(typed) {
    setSelection(undefined);
    type(typed);
  }

  // In a browser the button takes the focus, which would close a phone's keyboard.
  function sendByButton() {
    if (writing.text) field.current.focus();
    send();
  }

  const pickCurrent = () => pick(mentions.offered[mentions.place]);
  const remove = (id) =>
    change((before) => ({ ...before, attachmentIds: before.attachmentIds.filter((other) => other !== id) }));
  const { photos, files } = choicesOf(uploader, closeTool);
  const isBlank = !editing && !writing.text.trim() && writing.attachmentIds.length === 0;
  const keys =
    mentions.offered.length > 0
      ? { ...mentions.keys, Enter: pickCurrent, Tab: pickCurrent }
      : { Enter: send, Escape: cancel };

  return (
    <>
      <Mentions {...mentions} onPick={pick} />
      {aboutId && (
        <View style={styles.about}>
          {editing ? (
            <Text variant="labelLarge" tone="blue" style={styles.fill}>
              {t('chat.editing')}
            </Text>
          ) : (
            <Quote
              glimpse={replyTo}
              title={t('chat.replyingTo', { name: replyTo.authorName })}
              style={styles.fill}
            />
          )}
          <IconButton
            icon="close"
            label={t(editing ? 'chat.cancelEdit' : 'chat.cancelReply')}
            onPress={cancel}
          />
        </View>
      )}
      {writing.attachmentIds.length > 0 && (
        <Tray group={group} ids={writing.attachmentIds} onRemoved={remove} />
      )}
      {failure && (
        <Text role="alert" variant="bodySmall" tone="red" style={styles.about}>
          {failure}
        </Text>
      )}
      {tool === 'microphone' ? (
        <Recorder onSend={sendFile} onKeep={keepFile} onClose={closeTool} />
      ) : (
        <View style={styles.line}>
          {!editing && (
            <IconButton icon="paperclip" label={t('chat.attach')} onPress={() => setTool('files')} />
          )}
          <MessageField
            ref={field}
            value={writing.text}
            {...{ onChangeText, selection }}
            onSelectionChange={() => setSelection(undefined)}
            keys={keys}
            style={editing && styles.alone}
          />
          {isBlank && (
            <IconButton
              icon="camera-outline"
              label={t('uploads.fromCamera')}
              onPress={() => setTool('camera')}
            />
          )}
          {isBlank ? (
            <IconButton
              once
              icon="microphone-outline"
              label={t('chat.record')}
              onPress={() => setTool('microphone')}
            />
          ) : (
            <IconButton
              icon={editing ? 'check' : 'send'}
              tone="blue"
              label={t(editing ? 'common.save' : 'chat.send')}
              onPress={sendByButton}
            />
          )}
        </View>
      )}
      {tool === 'files' && (
        <MenuDialog title={t('chat.attach')} choices={[photos, files]} onClose={closeTool} />
      )}
      {tool === 'camera' && <Camera onSend={sendFile} onClose={closeTool} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  alone: { marginLeft: SPACE.sm },
  about: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  tray: { flexGrow: 0, maxHeight: 150, paddingLeft: 12 },
});
