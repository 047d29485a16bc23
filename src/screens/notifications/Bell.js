import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CornerCount } from '../../components/Badge.js';
import { IconButton } from '../../components/Button.js';
import { useT } from '../../hooks/useT.js';
import { badgeText, useUnread } from './useUnread.js';

export function Bell() {
  const t = useT();
  const navigation = useNavigation();
  const { unreadCount: count } = useUnread();
  const number = badgeText(count);
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('notifications.bell', { count, number }) : t('notifications.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && <CornerCount text={number} style={styles.count} />}
    </View>
  );
}

const styles = StyleSheet.create({ count: { right: -2 } });
