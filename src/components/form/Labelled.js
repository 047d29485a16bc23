import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';

/** A field under its label, which wraps, and over its error or hint. `onClear` adds a way to empty it. */
export function Labelled({ label, hint, error, onClear, beneath, children }) {
  const t = useT();
  return (
    <View style={styles.labelled}>
      <Text aria-hidden variant="labelLarge" tone={error ? 'red' : 'grey'}>
        {label}
      </Text>
      <View style={styles.line}>
        <View style={styles.fill}>{children}</View>
        {onClear && <IconButton icon="close" label={t('common.clear')} onPress={onClear} />}
      </View>
      {beneath}
      {Boolean(error || hint) && (
        <Text variant="bodySmall" role={error ? 'alert' : undefined} tone={error ? 'red' : 'grey'}>
          {error?.message ?? hint}
        </Text>
      )}
    </View>
  );
}

/** The outlined box of a field whose value is picked, not typed. */
export function PickedValue({ icon, text, error }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: error ? colors.error : colors.outline },
      ]}
    >
      {icon && <Icon name={icon} size={20} />}
      <Text variant="bodyLarge" style={styles.fill}>
        {text}
      </Text>
      {!text && <Icon name="menu-down" />}
    </View>
  );
}

const LARGE_TEXT = 1.3;

/** Two short fields side by side, unless the phone's text is large. */
export function Pair({ children: [first, second] }) {
  if (useWindowDimensions().fontScale > LARGE_TEXT)
    return (
      <>
        {first}
        {second}
      </>
    );
  return (
    <View style={styles.pair}>
      <View style={styles.fill}>{first}</View>
      <View style={styles.fill}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  pair: { flexDirection: 'row', gap: SPACE.sm },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
});
