import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SHADOW, SPACE } from '../constants/themes.js';
import { Text } from './Text.js';

/**
 * `aside` sits opposite the title, and `edge` is the tone of a line down its left.
 * A card of `rows` packs them, as they bring their own padding.
 */
export function Card({ title, aside, rows, edge, style, children }) {
  const { card, tones } = useTheme();
  const edged = edge && { borderLeftWidth: SPACE.xs, borderLeftColor: tones[edge].color };
  return (
    <View style={[styles.card, rows && styles.rows, card, edged, style]}>
      {Boolean(title) && (
        <View style={[styles.head, rows && styles.headOfRows]}>
          <Text
            role="heading"
            aria-level={2}
            variant="titleMedium"
            bold
            style={[styles.title, aside && styles.beforeAside]}
          >
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: 12, borderRadius: RADIUS.md, boxShadow: SHADOW.low },
  rows: { gap: 0, paddingVertical: SPACE.xs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  headOfRows: { paddingTop: 12, paddingBottom: SPACE.xs },
  title: { flexShrink: 1 },
  // A count stays beside a long title, and anything wider goes beneath it.
  beforeAside: { maxWidth: '82%' },
});
