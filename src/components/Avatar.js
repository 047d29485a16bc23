import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/themes.js';
import { initialsOf } from '../utils/text.js';
import { Icon } from './Icon.js';
import { Picture } from './Picture.js';
import { Text } from './Text.js';

/** A circle with the photo at `url`, or else an `icon` or a name's initials. */
export function Avatar({ name, url, icon, small, size = small ? 28 : 40 }) {
  const { tones } = useTheme();
  const fontSize = Math.max(11, Math.round(size * 0.35));
  const letters = icon ? (
    <Icon name={icon} tone="blue" size={size / 2} />
  ) : (
    <Text tone="blue" bold allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
      {initialsOf(name)}
    </Text>
  );
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tones.blue.tint }]}
    >
      {url ? <Picture url={url}>{letters}</Picture> : letters}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
