import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/themes.js';
import { initialsOf } from '../utils/text.js';
import { Text } from './Text.js';

export function Avatar({ name, small }) {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, small && styles.small, { backgroundColor: tones.blue.tint }]}>
      <Text variant={small ? 'labelSmall' : 'labelLarge'} tone="blue" bold allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: 28, height: 28 },
});
