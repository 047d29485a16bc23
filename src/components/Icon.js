import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

const { font, getFontFamily, glyphMap, loadFont } = MaterialCommunityIcons;

// A browser counts a font as loaded once it has been asked for, and draws it when it comes.
loadFont().catch(() => null);

/** Whether icons can be drawn yet, or never will be. */
export const useIconsSettled = () => useFonts(font).some(Boolean);

const boxes = {};
const boxOf = (size) =>
  (boxes[size] ??= StyleSheet.create({
    box: { width: size, height: size, fontSize: size, lineHeight: size },
  }).box);

export function Icon({ name, size = 24, tone = 'grey', color }) {
  const { ink } = useTheme().tones[tone];
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, boxOf(size), color ? { color } : ink]}>
      {String.fromCodePoint(glyphMap[name] ?? glyphMap.help)}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: getFontFamily(), flexShrink: 0, userSelect: 'none' },
});
