import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/themes.js';
import { initialsOf } from '../utils/text.js';
import { Text } from './Text.js';

export function Avatar({ name }) {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: tones.blue.tint }]}>
      <Text variant="labelLarge" tone="blue" bold allowFontScaling={false}>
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
});
