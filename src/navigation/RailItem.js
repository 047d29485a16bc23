import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { RADIUS, SPACE, TOUCH } from '../constants/themes.js';
import { useLayout } from '../hooks/useLayout.js';
import { dotted } from '../utils/text.js';

/** A row at a desk, and an icon over its word on a tablet. */
export function RailItem({ icon, title, count, label, chosen, onPress }) {
  const { colors, tones } = useTheme();
  const { isDesk } = useLayout();
  return (
    <Pressable
      role="button"
      aria-label={label ?? dotted(title, count)}
      aria-current={chosen ? 'page' : undefined}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={({ hovered, pressed }) => [
        styles.item,
        isDesk ? styles.row : styles.tile,
        (hovered || pressed) && tones.grey.wash,
        chosen && tones.blue.wash,
      ]}
    >
      <Icon name={icon} tone={chosen ? 'blue' : 'grey'} />
      <Text
        variant={isDesk ? 'labelLarge' : 'labelMedium'}
        tone={chosen ? 'blue' : undefined}
        bold={chosen}
        centred={!isDesk}
        style={isDesk ? styles.beside : styles.beneath}
      >
        {title}
      </Text>
      {Boolean(count) && (
        <View style={[styles.count, !isDesk && styles.corner, { backgroundColor: colors.error }]}>
          <Text variant="labelSmall" bold centred allowFontScaling={false} style={{ color: colors.onError }}>
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: TOUCH, alignItems: 'center', borderRadius: RADIUS.md },
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 12, paddingVertical: SPACE.xs },
  tile: { gap: SPACE.xs, paddingVertical: 10 },
  beside: { flex: 1 },
  beneath: { maxWidth: '100%' },
  count: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, borderRadius: RADIUS.round },
  corner: { position: 'absolute', top: SPACE.xs, left: '56%' },
});
