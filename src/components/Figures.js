import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SHADOW, SPACE } from '../constants/themes.js';
import { useLayout } from '../hooks/useLayout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { Halves } from './Wrapping.js';

const LONG = 11;

/** Tiles two by two, each `{ label, value, tone }`, with `{ onPress, chosen }` for a filter or `onOpen` for a link. */
export function Figures({ figures }) {
  const { colors, tones } = useTheme();
  const { isWide } = useLayout();
  return (
    <Halves packed={isWide}>
      {figures.map(({ label, value, tone, chosen, onPress, onOpen }) => (
        <Touchable
          key={label}
          onPress={onPress ?? onOpen}
          {...(onPress && { role: 'checkbox', 'aria-checked': chosen })}
          style={[
            styles.tile,
            { backgroundColor: colors.surfaceVariant },
            chosen && { backgroundColor: tones[tone].tint, borderColor: tones[tone].color },
          ]}
        >
          <Text variant={String(value).length > LONG ? 'titleSmall' : 'titleLarge'} tone={tone} bold>
            {value}
          </Text>
          <Text variant="labelMedium" centred>
            {label}
          </Text>
        </Touchable>
      ))}
    </Halves>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: 'transparent',
    boxShadow: SHADOW.low,
  },
});
