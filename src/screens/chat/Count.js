import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Text } from '../../components/Text.js';
import { RADIUS } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';
import { badgeText } from '../notifications/useUnread.js';

/** How many messages are unread. */
export function Count({ count, tone = 'blue', style }) {
  const t = useT();
  const { color, onFill } = useTheme().tones[tone];
  return (
    <View
      role="img"
      aria-label={t('chat.unread', { count })}
      style={[styles.count, { backgroundColor: color }, style]}
    >
      <Text variant="labelMedium" bold style={{ color: onFill }}>
        {badgeText(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
  },
});
