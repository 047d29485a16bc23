import { StyleSheet, View } from 'react-native';
import { Filters } from '../../components/Filters.js';
import { ListPage } from '../../components/Page.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { SearchField } from '../../components/SearchField.js';
import { optionsOf } from '../../constants/statuses.js';
import { SPACE } from '../../constants/themes.js';
import { useList } from '../../hooks/useData.js';
import { useFilters } from '../../hooks/useFilters.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { ticketsApi } from '../../store/ticketsApi.js';
import { QueuedTickets } from './QueuedTickets.js';
import { TicketCard } from './TicketCard.js';

export function TicketsScreen({ navigation }) {
  const t = useT();
  const may = useMay();
  const { q, unsearch, searching } = useSearch();
  const people = { endpoint: directoryApi.directory, first: useMe() };
  const { query, unfilter, controls } = useFilters([
    { name: 'status', label: t('tasks.status'), options: optionsOf('ticket', t), several: true },
    { name: 'priority', label: t('tasks.priority'), options: optionsOf('priority', t), several: true },
    { name: 'assigneeId', label: t('tickets.assignee'), source: people },
    { name: 'reporterId', label: t('tickets.reporter'), source: people },
  ]);
  const add = may('tickets.edit') && {
    label: t('tickets.new'),
    onPress: () => navigation.navigate('NewTicket'),
  };

  return (
    <ListPage
      add={add}
      title={t('tickets.title')}
      list={useList(ticketsApi.tickets, { ...query, q })}
      filtered={q || unfilter}
      unfilter={unfilter || unsearch}
      renderItem={(ticket) => <TicketCard ticket={ticket} />}
      empty={{
        icon: 'lifebuoy',
        title: t('tickets.emptyTitle'),
        message: t('tickets.emptyMessage'),
        action: add,
      }}
      header={
        <>
          <View style={styles.controls}>
            <SearchField label={t('tickets.search')} {...searching} />
            <Filters {...controls} />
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
});
