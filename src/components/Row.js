import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH } from '../constants/themes.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { Beside } from './Wrapping.js';

/**
 * A title over muted `lines`, between an `icon` or `leading` and a `trailing`, by default a chevron.
 * A `button` stands beside what is tapped. A `flush` row leaves the padding to the card that it heads.
 */
export function Row({
  icon,
  tone,
  leading,
  title,
  titleLines,
  lines = [],
  trailing,
  button,
  flush,
  style,
  onPress,
  children,
  ...props
}) {
  const words = (
    <>
      <Text variant="bodyLarge" numberOfLines={titleLines}>
        {title}
      </Text>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} tone="grey">
          {line}
        </Text>
      ))}
      {children}
    </>
  );
  const row = (
    <Touchable
      onPress={onPress}
      style={[styles.row, flush && styles.flush, button && styles.words, style]}
      {...props}
    >
      {icon ? <Icon name={icon} tone={tone} /> : leading}
      {trailing ? (
        <Beside aside={trailing} style={styles.words}>
          {words}
        </Beside>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {trailing === undefined && onPress && !button && <Icon name="chevron-right" />}
    </Touchable>
  );
  return button ? (
    <View style={styles.beside}>
      {row}
      {button}
    </View>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACE.sm },
  flush: { minHeight: TOUCH, paddingVertical: 0 },
  beside: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
