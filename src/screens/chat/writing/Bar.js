import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../../constants/themes.js';
import { useKeyboardHeight } from '../../../hooks/useKeyboardHeight.js';
import { useLayout } from '../../../hooks/useLayout.js';

/** The foot of a conversation. It stays clear of the home bar, unless the keyboard covers that. */
export function Bar({ children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = (useKeyboardHeight() ? 0 : bottom) + SPACE.sm;
  // On a wide screen it would be a band that stops short of the edges.
  const look = useLayout().isWide
    ? styles.bare
    : { backgroundColor: colors.surface, borderTopColor: colors.outlineVariant };
  return <View style={[styles.bar, look, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bare: { borderTopWidth: 0 },
  bar: {
    gap: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
