import { StyleSheet } from 'react-native';
import { Text as PaperText, useTheme } from 'react-native-paper';

/** Paper's text, in one of the theme's tones if asked. Muted text is `tone="grey"`. */
export function Text({ variant = 'bodyMedium', tone, bold, centred, style, ...props }) {
  const { tones } = useTheme();
  const looks = [
    styles.text,
    tone && { color: tones[tone].color },
    bold && styles.bold,
    centred && styles.centred,
    style,
  ];
  return <PaperText variant={variant} style={looks} {...props} />;
}

const styles = StyleSheet.create({
  // In a browser a long word would otherwise push its neighbours off the screen.
  text: { minWidth: 0 },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
});
