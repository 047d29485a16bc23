import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADIUS, SHADOW, SPACE } from '../constants/themes.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const ABOVE_TAB_BAR = 84;

export function showToast(message, type = 'success') {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6000 : 3000 });
  AccessibilityInfo.announceForAccessibility(message);
}

function Snackbar({ type, text1, isVisible }) {
  const { colors } = useTheme();
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
    >
      <Icon
        name={type === 'error' ? 'alert-circle-outline' : 'check'}
        size={20}
        color={colors.inverseOnSurface}
      />
      <Text style={[styles.words, { color: colors.inverseOnSurface }]}>{text1}</Text>
    </View>
  );
}

const render = (toast) => (toast.text1 ? <Snackbar {...toast} /> : null);
const LOOKS = { success: render, error: render };

export function Toasts() {
  return <Toast config={LOOKS} position="bottom" bottomOffset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR} />;
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderRadius: RADIUS.sm,
    boxShadow: SHADOW.raised,
  },
  words: { flexShrink: 1 },
});
