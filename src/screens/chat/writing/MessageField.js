import { Platform, StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH } from '../../../constants/themes.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useT } from '../../../hooks/useT.js';
import { usePlatform } from '../../../platform/context.js';

// A browser starts with two lines. To a phone this would mean never more than one.
const ROWS = Platform.OS === 'web' ? 1 : undefined;

/** A field that grows with its text. At a desk, each of `keys` does its action, unless Shift is held. */
export function MessageField({ keys, style, ...props }) {
  const t = useT();
  const { colors, fonts } = useTheme();
  const { atDesk } = usePlatform();
  const { isWide } = useLayout();

  function onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (!keys[key] || shiftKey || isComposing) return;
    event.preventDefault();
    keys[key]();
  }

  return (
    <TextInput
      multiline
      autoFocus={atDesk && isWide}
      rows={ROWS}
      aria-label={t('chat.message')}
      placeholder={t('chat.message')}
      placeholderTextColor={colors.onSurfaceVariant}
      onKeyPress={atDesk ? onKeyPress : undefined}
      style={[
        fonts.bodyLarge,
        styles.field,
        { color: colors.onSurface, borderColor: colors.outline, outlineColor: colors.primary },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: TOUCH,
    maxHeight: 132,
    fieldSizing: 'content',
    lineHeight: 22,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderRadius: TOUCH / 2,
  },
});
