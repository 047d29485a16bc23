import { LIMITS } from '@cadran/common/limits.js';
import { SECOND } from '@cadran/common/time.js';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button.js';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { SPACE } from '../../../constants/themes.js';
import { useT } from '../../../hooks/useT.js';
import { useWatched } from '../../../hooks/useWatched.js';
import { minutesAndSeconds } from '../words.js';
import { Denied } from './Denied.js';
import { useMadeFile } from './useMadeFile.js';

const MIME = 'audio/mp4';
const VOICE = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  web: { mimeType: MIME },
};
const LOOK_EVERY_MS = 200;
const LONGEST = LIMITS.voiceNoteSeconds;

// While recording is allowed, an iPhone plays through its earpiece.
const allowRecording = (allowsRecording) => setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** Records from the moment it is shown. At the limit, or when the screen is left, it stops and keeps the note. */
export function Recorder({ onSend, onClose }) {
  const t = useT();
  const recorder = useAudioRecorder(VOICE);
  const madeFile = useMadeFile();
  const isOnScreen = useWatched();
  const [stage, setStage] = useState('starting');
  const [seconds, setSeconds] = useState(0);
  const take = useRef({});

  const elapsed = () => Math.min(LONGEST, recorder.getStatus().durationMillis / SECOND);

  async function finish() {
    const durationSec = Math.max(elapsed(), seconds, 0.1);
    setStage('stopped');
    await recorder.stop().finally(() => allowRecording(false));
    return { ...(await madeFile(recorder.uri, MIME, t('chat.files.voice'))), durationSec };
  }

  const stop = () => (take.current.note ??= finish().catch(() => void setStage('failed')));
  const abandon = useEffectEvent(async () => take.current.isSent || (await stop())?.discard());

  const begin = useEffectEvent(async (run) => {
    if (!(await requestRecordingPermissionsAsync()).granted) return 'failed';
    if (run.isOver) return 'stopped';
    await allowRecording(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
    run.hasStarted = true;
    if (run.isOver) abandon();
    return 'recording';
  });

  // In a layout effect, to stop the recorder before its hook releases it.
  useLayoutEffect(() => {
    const run = {};
    begin(run).then(setStage, () => setStage('failed'));
    return () => {
      run.isOver = true;
      if (run.hasStarted) abandon();
    };
  }, []);

  const look = useEffectEvent(() => {
    setSeconds(elapsed());
    if (!isOnScreen || elapsed() === LONGEST) stop();
  });
  useEffect(() => {
    const timer = stage === 'recording' && setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [stage]);

  async function send() {
    if (stage === 'starting' || take.current.isSent) return;
    take.current.isSent = true;
    const note = await stop();
    if (!note) return;
    onClose();
    onSend(note);
  }

  return (
    <View style={styles.line}>
      <IconButton icon="delete-outline" tone="red" label={t('chat.cancelRecording')} onPress={onClose} />
      <Icon
        name={stage === 'recording' ? 'record-circle' : 'stop-circle-outline'}
        tone={stage === 'recording' ? 'red' : 'grey'}
        size={18}
      />
      <Text role="timer" variant="bodyLarge">
        {minutesAndSeconds(seconds)}
      </Text>
      <Text role="status" tone="grey" style={styles.words}>
        {stage === 'recording' && t('chat.recording')}
        {stage === 'stopped' && t(seconds === LONGEST ? 'chat.longestNote' : 'chat.recorded')}
      </Text>
      <IconButton once icon="send" tone="blue" label={t('chat.send')} onPress={send} />
      {stage === 'failed' && <Denied title={t('chat.noMicrophone')} onClose={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
