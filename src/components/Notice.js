import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/themes.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const ICONS = { blue: 'information-outline', orange: 'alert-outline', red: 'alert-circle-outline' };

/** A tinted message, with any buttons beneath it. */
export function Notice({ tone = 'blue', title, message, children }) {
  const { tones } = useTheme();
  const alert = tone === 'red' && (title ?? message);
  // A browser reads out an alert by its role. A phone has to be asked.
  useEffect(() => void (alert && AccessibilityInfo.announceForAccessibility(alert)), [alert]);
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <View style={styles.message}>
        <Icon name={ICONS[tone]} tone={tone} size={20} />
        <View style={styles.words}>
          {Boolean(title) && (
            <Text tone={tone} bold>
              {title}
            </Text>
          )}
          <Text tone={tone}>{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, gap: 12, borderRadius: RADIUS.md },
  message: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
});
