import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_WIDTH, SPACE } from '../constants/themes.js';

/** Stays in view beneath whatever scrolls. */
export function FootBar({ children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: bottom };
  return (
    <View style={[styles.bar, look]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  content: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
