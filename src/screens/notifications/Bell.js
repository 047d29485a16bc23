import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconButton } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { RADIUS, SPACE } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';
import { badgeText, useUnread } from './useUnread.js';

export function Bell() {
  const t = useT();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { unreadCount: count } = useUnread();
  const number = badgeText(count);
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('notifications.bell', { count, number }) : t('notifications.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.error }]}>
          <Text variant="labelSmall" bold centred allowFontScaling={false} style={{ color: colors.onError }}>
            {number}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});
