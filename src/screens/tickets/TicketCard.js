import { dateIn } from '@cadran/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Facts } from '../../components/Facts.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { STATUSES } from '../../constants/statuses.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';

export function TicketCard({ ticket }) {
  const t = useT();
  const me = useMe();
  const format = useFormat();
  const navigation = useNavigation();
  const priority = STATUSES.priority[ticket.priority];
  const date = format.date(dateIn(ticket.createdAt, me.workspace.timeZone));
  const facts = [
    ticket.priority !== 'medium' && { ...priority, text: t(priority.label) },
    ticket.reporterId !== me.id && { icon: 'account-voice', text: ticket.reporterName },
    { icon: 'account-arrow-right-outline', text: ticket.assigneeName },
  ];
  return (
    <Touchable onPress={() => navigation.navigate('Ticket', { id: ticket.id })}>
      <Card edge={priority.tone} style={styles.card}>
        <View style={styles.head}>
          <Text variant="labelLarge" tone="grey">
            {dotted(t('tickets.number', ticket), date)}
          </Text>
          <StatusBadge of="ticket" status={ticket.status} />
        </View>
        <Text variant="bodyLarge" numberOfLines={3}>
          {ticket.title}
        </Text>
        <Facts facts={facts} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
