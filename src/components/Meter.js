import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Bar from 'react-native-progress/Bar';
import { SPACE } from '../constants/themes.js';
import { useFormat } from '../hooks/useFormat.js';
import { Text } from './Text.js';

/** A bar under its label and its percentage, which may pass 100, or another `figure`. `track` is the colour behind it. */
export function Meter({ label, percent, figure, tone, track }) {
  const format = useFormat();
  const { tones } = useTheme();
  return (
    <View style={styles.meter}>
      <View style={styles.words}>
        <Text tone="grey" style={styles.label}>
          {label}
        </Text>
        <Text tone={tone} bold>
          {figure ?? format.percent(percent)}
        </Text>
      </View>
      <Bar
        aria-hidden
        animated={false}
        progress={percent / 100}
        width={null}
        height={SPACE.sm}
        borderWidth={0}
        color={tones[tone].color}
        unfilledColor={track ?? tones.grey.tint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACE.xs },
  words: { flexDirection: 'row', gap: SPACE.sm },
  label: { flex: 1 },
});
