import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { RADIUS, SHADOW, SPACE } from '../../constants/themes.js';
import { useAction } from '../../hooks/useAction.js';
import { useT } from '../../hooks/useT.js';
import { locate } from '../../services/location.js';
import { clockIn, clockOut } from '../../store/punches.js';

const SIZE = 140;
// The button rests for this long after a punch, or a double tap would clock in and straight out again.
const REST_MS = 700;

const FACES = {
  in: { tone: 'green', icon: 'login', label: 'home.clockIn' },
  out: { tone: 'orange', icon: 'logout', label: 'home.clockOut' },
};

export function ClockButton({ openEntry }) {
  const t = useT();
  const dispatch = useDispatch();
  const face = openEntry ? FACES.out : FACES.in;
  const { color, light, onFill } = useTheme().tones[face.tone];

  const { busy, onPress } = useAction(async () => {
    await dispatch(openEntry ? clockOut(randomUUID(), openEntry.id) : clockIn(randomUUID(), locate));
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    await new Promise((rested) => setTimeout(rested, REST_MS));
  });

  return (
    <Pressable
      role="button"
      disabled={busy}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <LinearGradient
        colors={[light, color]}
        locations={[0, 0.5]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={styles.face}
      >
        <Icon name={face.icon} size={36} color={onFill} />
        <Text
          variant="titleMedium"
          bold
          centred
          // The most that the circle holds.
          maxFontSizeMultiplier={1.5}
          style={[styles.label, { color: onFill }]}
        >
          {t(face.label)}
        </Text>
      </LinearGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, borderRadius: RADIUS.round, boxShadow: SHADOW.raised },
  pressed: { transform: [{ scale: 0.95 }] },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: SIZE / 2,
  },
  label: { lineHeight: 20 },
});
