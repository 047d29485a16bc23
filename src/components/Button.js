import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH } from '../constants/themes.js';
import { useLayout } from '../hooks/useLayout.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { Halves } from './Wrapping.js';

/**
 * A pill, `filled`, `outlined` or `plain`. Paper's cuts a long label short; this one wraps it.
 * Unless a `style` places it, it fills a phone's width, and takes only what it needs of a wider page.
 */
export function Button({ label, icon, look = 'filled', tone = 'blue', busy, style, ...props }) {
  const { colors, tones } = useTheme();
  const { color, onFill } = tones[tone];
  const ink = look === 'filled' ? onFill : color;
  const surface = { filled: { backgroundColor: color }, outlined: { borderColor: colors.outline } }[look];
  const usual = useLayout().isWide && [styles.apart, surface && styles.roomy];
  return (
    <Touchable disabled={busy} aria-busy={busy} style={[styles.pill, surface, style ?? usual]} {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={ink} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="labelLarge" centred style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

/** An outlined and a filled button of equal width. Either may be left out. A wide page centres them, or puts them `atEnd`. */
export function ButtonPair({ secondary, primary, atEnd }) {
  const { isWide } = useLayout();
  return (
    <View style={isWide && [styles.bounded, atEnd ? styles.atEnd : styles.apart]}>
      <Halves>
        {secondary && <Button look="outlined" {...secondary} style={styles.half} />}
        {primary && <Button {...primary} style={styles.half} />}
      </Halves>
    </View>
  );
}

export function IconButton({ icon, label, tone, once, onPress }) {
  return (
    <Touchable once={once} aria-label={label} onPress={onPress} style={styles.icon}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderRadius: TOUCH / 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  apart: { alignSelf: 'center' },
  atEnd: { alignSelf: 'flex-end' },
  half: { alignSelf: 'stretch' },
  roomy: { paddingHorizontal: SPACE.lg },
  bounded: { width: '100%', maxWidth: 440 },
  label: { flexShrink: 1 },
  icon: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
