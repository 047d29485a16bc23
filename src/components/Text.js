import { Text as NativeText, StyleSheet } from 'react-native';
import { DefaultTheme, useTheme } from 'react-native-paper';

/** Text of Paper's type scale, in one of the theme's tones if asked. Muted text is `tone="grey"`. */
export function Text({ variant = 'bodyMedium', tone, bold, centred, style, ...props }) {
  const theme = useTheme();
  const { ink } = tone ? theme.tones[tone] : theme;
  const looks = [styles.text, variants[variant], ink, bold && styles.bold, centred && styles.centred, style];
  return <NativeText style={looks} {...props} />;
}

const variants = StyleSheet.create({ ...DefaultTheme.fonts });

const styles = StyleSheet.create({
  // In a browser a long word would otherwise push its neighbours off the screen.
  text: { minWidth: 0, textAlign: 'left', writingDirection: 'ltr' },
  bold: { fontWeight: '700' },
  centred: { textAlign: 'center' },
});
