import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH } from '../constants/themes.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export const chipLook = ({ colors, tones }, chosen) => [
  styles.chip,
  chosen
    ? { backgroundColor: tones.blue.tint, borderColor: tones.blue.color }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
];

/** Picks among `options`, each `{ value, label }`: one of them, or several if `value` is an array. */
export function Chips({ label, options, value, onChange }) {
  const theme = useTheme();
  const several = Array.isArray(value);
  const toggled = (option) =>
    value.includes(option) ? value.filter((each) => each !== option) : [...value, option];

  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const chosen = several ? value.includes(option.value) : value === option.value;
        return (
          <Touchable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            onPress={() => onChange(several ? toggled(option.value) : option.value)}
            style={chipLook(theme, chosen)}
          >
            {chosen && <Icon name="check" tone="blue" size={16} />}
            <Text variant="labelLarge" tone={chosen ? 'blue' : undefined} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  label: { flexShrink: 1, marginVertical: SPACE.xs },
  chip: {
    minWidth: TOUCH,
    maxWidth: '100%',
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 12,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
});
