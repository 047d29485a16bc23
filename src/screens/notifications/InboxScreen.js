import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListPage } from '../../components/Page.js';
import { Text } from '../../components/Text.js';
import { RADIUS } from '../../constants/themes.js';
import { useAction } from '../../hooks/useAction.js';
import { useList, useSend } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { notificationsApi } from '../../store/notificationsApi.js';
import { dotted } from '../../utils/text.js';
import { NotificationRow } from './NotificationRow.js';

function Item({ notification, open }) {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const unread = !notification.readAt;
  const dot = <View style={[styles.dot, unread && { backgroundColor: colors.primary }]} />;
  return (
    <Card style={styles.card}>
      <NotificationRow notification={notification} open={open} trailing={dot}>
        <Text variant="bodySmall" tone={unread ? 'blue' : 'grey'}>
          {dotted(unread && t('notifications.unread'), format.moment(notification.createdAt))}
        </Text>
      </NotificationRow>
    </Card>
  );
}

export function InboxScreen({ navigation }) {
  const t = useT();
  const send = useSend();
  const list = useList(notificationsApi.inbox);
  const readAll = useAction(() => send(notificationsApi.readNotifications));

  return (
    <ListPage
      title={t('notifications.title')}
      aside={
        list.data?.unreadCount > 0 && (
          <IconButton icon="check-all" tone="blue" label={t('notifications.readAll')} {...readAll} />
        )
      }
      list={list}
      renderItem={(notification) => <Item notification={notification} open={navigation.navigate} />}
      empty={{
        icon: 'bell-check-outline',
        title: t('notifications.emptyTitle'),
        message: t('notifications.emptyMessage'),
        action: { label: t('notifications.choose'), onPress: () => navigation.navigate('Settings') },
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
});
