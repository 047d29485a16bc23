import { dateIn } from '@cadran/common/time.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Facts } from '../../components/Facts.js';
import { Filters } from '../../components/Filters.js';
import { ListPage } from '../../components/Page.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { SearchField } from '../../components/SearchField.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { optionsOf, STATUSES } from '../../constants/statuses.js';
import { SPACE } from '../../constants/themes.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { ticketsApi } from '../../store/ticketsApi.js';
import { queryOf } from '../../utils/filters.js';
import { dotted } from '../../utils/text.js';
import { QueuedTickets } from './QueuedTickets.js';

const NO_FILTERS = { status: [], priority: [], assigneeId: [], reporterId: [] };

function TicketCard({ ticket, onPress }) {
  const t = useT();
  const me = useMe();
  const format = useFormat();
  const priority = STATUSES.priority[ticket.priority];
  const date = format.date(dateIn(ticket.createdAt, me.workspace.timeZone));
  const facts = [
    ticket.priority !== 'medium' && { ...priority, text: t(priority.label) },
    ticket.reporterId !== me.id && { icon: 'account-voice', text: ticket.reporterName },
    { icon: 'account-arrow-right-outline', text: ticket.assigneeName },
  ];
  return (
    <Touchable onPress={onPress}>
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

export function TicketsScreen({ navigation }) {
  const t = useT();
  const may = useMay();
  const [q, setQ] = useState();
  const [view, setView] = useState(NO_FILTERS);
  const query = queryOf(view);
  const people = { endpoint: directoryApi.directory, first: useMe() };
  const filters = [
    { name: 'status', label: t('tasks.status'), options: optionsOf('ticket', t), several: true },
    { name: 'priority', label: t('tasks.priority'), options: optionsOf('priority', t), several: true },
    { name: 'assigneeId', label: t('tickets.assignee'), source: people },
    { name: 'reporterId', label: t('tickets.reporter'), source: people },
  ];
  const add = may('tickets.edit') && {
    label: t('tickets.new'),
    onPress: () => navigation.navigate('NewTicket'),
  };
  const unfilter = Object.keys(query).length > 0 && {
    label: t('tasks.clearFilters'),
    onPress: () => setView(NO_FILTERS),
  };

  return (
    <ListPage
      {...{ add, unfilter }}
      title={t('tickets.title')}
      list={useList(ticketsApi.tickets, { ...query, q })}
      filtered={q || unfilter}
      renderItem={(ticket) => (
        <TicketCard ticket={ticket} onPress={() => navigation.navigate('Ticket', { id: ticket.id })} />
      )}
      empty={{
        icon: 'lifebuoy',
        title: t('tickets.emptyTitle'),
        message: t('tickets.emptyMessage'),
        action: add,
      }}
      header={
        <>
          <View style={styles.controls}>
            <SearchField label={t('tickets.search')} onSearch={setQ} />
            <Filters filters={filters} view={view} onChange={(changes) => setView({ ...view, ...changes })} />
          </View>
          <RefusedItems module="tickets" />
          <QueuedTickets />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { marginBottom: -SPACE.xs },
  card: { gap: 2, paddingVertical: 10 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
