import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../../constants/themes.js';
import { useKeyboardHeight } from '../../../hooks/useKeyboardHeight.js';

/** The foot of a conversation. It stays clear of the home bar, unless the keyboard covers that. */
export function Bar({ children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = (useKeyboardHeight() ? 0 : bottom) + SPACE.sm;
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderTopColor: colors.outlineVariant },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
