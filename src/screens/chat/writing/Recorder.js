import { LIMITS } from '@cadran/common/limits.js';
import { SECOND } from '@cadran/common/time.js';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button.js';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { SPACE } from '../../../constants/themes.js';
import { useT } from '../../../hooks/useT.js';
import { useWatched } from '../../../hooks/useWatched.js';
import { AUDIO_MODE, usePlayback } from '../messages/VoiceNote.js';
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

const allowRecording = (allowsRecording) => setAudioModeAsync({ ...AUDIO_MODE, allowsRecording });

/**
 * Records from the moment it is shown, until the limit, and closes when out of sight. A note that is neither
 * sent nor discarded by the time it closes goes to `onKeep`.
 */
export function Recorder({ onSend, onKeep, onClose }) {
  const t = useT();
  const recorder = useAudioRecorder(VOICE);
  const madeFile = useMadeFile();
  const isOnScreen = useWatched();
  const [stage, setStage] = useState('starting');
  const [seconds, setSeconds] = useState(0);
  const take = useRef({});
  const { pause } = usePlayback();
  useKeepAwake('voice note', { suppressDeactivateWarnings: true });

  const elapsed = () => Math.min(LONGEST, recorder.getStatus().durationMillis / SECOND);

  async function finish() {
    const durationSec = Math.max(elapsed(), seconds, 0.1);
    setStage('stopped');
    await recorder.stop().finally(() => allowRecording(false));
    return { ...(await madeFile(recorder.uri, MIME, t('chat.files.voice'))), durationSec };
  }

  const stop = () => (take.current.note ??= finish().catch(() => void setStage('failed')));
  const leave = useEffectEvent(async () => {
    const note = take.current.fate !== 'sent' && (await stop());
    if (note && (take.current.fate === 'discarded' || note.durationSec < 1)) note.discard();
    else if (note) onKeep(note);
  });

  const begin = useEffectEvent(async (run) => {
    if (!(await requestRecordingPermissionsAsync()).granted) return 'failed';
    if (run.isOver) return 'stopped';
    pause();
    await allowRecording(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
    run.hasStarted = true;
    if (run.isOver) leave();
    return 'recording';
  });

  // In a layout effect, to stop the recorder before its hook releases it.
  useLayoutEffect(() => {
    const run = {};
    begin(run).then(setStage, () => setStage('failed'));
    return () => {
      run.isOver = true;
      if (run.hasStarted) leave();
    };
  }, []);

  const look = useEffectEvent(() => {
    setSeconds(elapsed());
    if (elapsed() === LONGEST) stop();
  });
  useEffect(() => {
    const timer = stage === 'recording' && setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [stage]);

  // Not left to the timer, which a phone suspends in the background.
  const closeUnseen = useEffectEvent(() => stage !== 'starting' && onClose());
  useEffect(() => void (isOnScreen || closeUnseen()), [isOnScreen]);

  function discard() {
    take.current.fate = 'discarded';
    onClose();
  }

  async function send() {
    if (stage === 'starting' || take.current.fate) return;
    take.current.fate = 'sent';
    const note = await stop();
    if (!note) return;
    onClose();
    onSend(note);
  }

  return (
    <View style={styles.line}>
      <IconButton icon="delete-outline" tone="red" label={t('chat.cancelRecording')} onPress={discard} />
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
