import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../constants/themes.js';
import { useFormat } from '../hooks/useFormat.js';
import { Text } from './Text.js';

/** Those of `parts` that there are, over a line and their `total`. Each is `{ label, amount }`. */
export function Sums({ parts, total, currency }) {
  const format = useFormat();
  const { colors } = useTheme();
  return (
    <View style={styles.sums}>
      {parts.filter(Boolean).map(({ label, amount }) => (
        <View key={label} style={styles.line}>
          <Text tone="grey">{label}</Text>
          <Text variant="bodyLarge" style={styles.amount}>
            {format.money(amount, currency)}
          </Text>
        </View>
      ))}
      <View aria-live="polite" style={[styles.line, styles.total, { borderColor: colors.outlineVariant }]}>
        <Text variant="titleMedium" bold>
          {total.label}
        </Text>
        <Text variant="titleLarge" bold style={styles.amount}>
          {format.money(total.amount, currency)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sums: { gap: SPACE.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  total: { paddingTop: SPACE.sm, borderTopWidth: 1 },
  amount: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
