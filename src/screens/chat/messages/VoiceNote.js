import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/Button.js';
import { Meter } from '../../../components/Meter.js';
import { showToast } from '../../../components/Toasts.js';
import { SPACE } from '../../../constants/themes.js';
import { useT } from '../../../hooks/useT.js';
import { minutesAndSeconds } from '../words.js';

// Otherwise an iPhone that is set to silent plays nothing, and music plays on over a note.
export const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' };
const SKIP = 10;

const PlayerContext = createContext(null);

export const usePlayback = () => use(PlayerContext);

/** One player for all of a conversation's notes. So only one plays, and it goes on when scrolled out of view. */
export function VoicePlayer({ isOnScreen, children }) {
  const t = useT();
  const server = useSelector((state) => state.session.server);
  const player = useRef(null);
  const [note, setNote] = useState(null);
  const [progress, setProgress] = useState({});

  useEffect(() => {
    if (!note) return undefined;
    const made = (player.current = createAudioPlayer(server + note.url, { updateInterval: 200 }));
    const listening = made.addListener(
      'playbackStatusUpdate',
      ({ currentTime, playing, didJustFinish, error }) => {
        if (error) showToast(t('chat.notPlayed'), 'error');
        if (error || didJustFinish) setNote(null);
        else setProgress({ currentTime, playing });
      },
    );
    setAudioModeAsync(AUDIO_MODE).then(() => player.current === made && made.play());
    return () => {
      player.current = null;
      listening.remove();
      made.pause();
      made.remove();
      made.release();
    };
  }, [note, server, t]);

  useEffect(() => void (isOnScreen || player.current?.pause()), [isOnScreen]);

  const playback = useMemo(() => {
    function toggle(tapped) {
      if (tapped.id === note?.id) return progress.playing ? player.current.pause() : player.current.play();
      setProgress({ currentTime: 0, playing: true });
      return setNote(tapped);
    }
    return {
      ...progress,
      id: note?.id,
      toggle,
      pause: () => player.current?.pause(),
      skip: (seconds) => player.current.seekTo(Math.max(0, progress.currentTime + seconds)),
    };
  }, [note, progress]);

  return <PlayerContext value={playback}>{children}</PlayerContext>;
}

export function VoiceNote({ note }) {
  const t = useT();
  const { id, toggle, skip, ...progress } = usePlayback();
  const { playing = false, currentTime = 0 } = id === note.id ? progress : {};
  const whole = minutesAndSeconds(Math.max(1, note.durationSec));
  return (
    <View style={styles.note}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        tone="blue"
        label={t(playing ? 'chat.pause' : 'chat.play')}
        onPress={() => toggle(note)}
      />
      <View style={styles.meter}>
        <Meter
          tone="blue"
          track={useTheme().colors.surface}
          label={t('chat.files.voice')}
          figure={id === note.id ? `${minutesAndSeconds(currentTime)} / ${whole}` : whole}
          percent={Math.min(100, Math.round((100 * currentTime) / note.durationSec))}
        />
        {id === note.id && note.durationSec > SKIP && (
          <View style={styles.skips}>
            <IconButton
              icon="rewind-10"
              label={t('chat.rewind', { seconds: SKIP })}
              onPress={() => skip(-SKIP)}
            />
            <IconButton
              icon="fast-forward-10"
              label={t('chat.skip', { seconds: SKIP })}
              onPress={() => skip(SKIP)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACE.sm },
  meter: { flex: 1 },
  skips: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
