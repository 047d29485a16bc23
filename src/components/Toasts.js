import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADIUS, SHADOW, SPACE, TOUCH } from '../constants/themes.js';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight.js';
import { useLayout } from '../hooks/useLayout.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ABOVE_ADD_BUTTON = 140;
const ABOVE_FOOT_BAR = 76;

let offer = null;
let waiting = null;

function show(toast) {
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(toast.text1);
}

function showWaiting() {
  if (offer || !waiting) return;
  show(waiting);
  waiting = null;
}

/**
 * An `action`, `{ label, onPress }`, is a button on it. Such a toast stays, and others wait behind it, until the
 * function that this gives is called.
 */
export function showToast(message, type = 'success', action) {
  const visibilityTime = type === 'error' ? 6000 : 3000;
  const toast = { type, text1: message, props: { action }, autoHide: !action, visibilityTime };
  if (action) offer = toast;
  if (action || !offer) show(toast);
  else if (waiting?.type !== 'error') waiting = toast;

  return () => {
    if (offer !== toast) return;
    offer = null;
    Toast.hide();
    // The next offer may follow at once.
    queueMicrotask(showWaiting);
  };
}

function Snackbar({ type, text1, isVisible, props: { action } }) {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      style={[styles.bar, isWide && styles.bounded, { backgroundColor: colors.inverseSurface }]}
    >
      <Icon
        name={type === 'error' ? 'alert-circle-outline' : 'check'}
        size={20}
        color={colors.inverseOnSurface}
      />
      <Text numberOfLines={action && 2} style={[styles.words, { color: colors.inverseOnSurface }]}>
        {text1}
      </Text>
      {action && isVisible && (
        <Touchable once onPress={action.onPress} style={styles.action}>
          <Text variant="labelLarge" bold style={{ color: colors.inversePrimary }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const render = (toast) => (toast.text1 ? <Snackbar {...toast} /> : null);
const LOOKS = { success: render, error: render };

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  const usual = useLayout().isWide ? ABOVE_FOOT_BAR : ABOVE_ADD_BUTTON;
  // The library keeps clear of the keyboard only on iOS, and Android no longer shrinks the app for it.
  const above = Math.max(usual, useKeyboardHeight() + SPACE.md);
  return <Toast config={LOOKS} position="bottom" avoidKeyboard={false} bottomOffset={bottom + above} />;
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
    boxShadow: SHADOW.raised,
  },
  bounded: { maxWidth: 560 },
  words: { flexShrink: 1, marginVertical: 12 },
  action: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: SPACE.md, marginRight: -SPACE.md },
});
