import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { AssigneeDetail, Detail, PriorityDetail } from '../../components/Detail.js';
import { Folded } from '../../components/Folded.js';
import { Page } from '../../components/Page.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useAction } from '../../hooks/useAction.js';
import { useData, useSend } from '../../hooks/useData.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useResting } from '../../hooks/useResting.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { isDenial } from '../../store/saved.js';
import { ticketsApi } from '../../store/ticketsApi.js';
import { Comments } from '../comments/Comments.js';
import { useSeen } from '../notifications/useSeen.js';
import { TicketFiles } from './TicketFiles.js';
import { Timeline } from './Timeline.js';

function Move({ id, status, look, resting }) {
  const t = useT();
  const send = useSend();
  const move = useAction(() => send(ticketsApi.changeTicket, { id, status }));
  return (
    <Button
      look={look}
      label={t(`tickets.moves.${status}`)}
      {...move}
      disabled={resting || move.busy}
      style={styles.move}
    />
  );
}

function Summary({ ticket: { id, title, description, status, can } }) {
  const resting = useResting(status);
  // Its reporter isn't urged to close a ticket that nobody has resolved, nor anyone to reopen one.
  const urged = status !== 'closed' && (can.assign || status === 'resolved') && can.moveTo[0];
  return (
    <Card>
      <View style={styles.line}>
        <StatusBadge of="ticket" status={status} />
      </View>
      <Text selectable variant="titleLarge" bold>
        {title}
      </Text>
      {Boolean(description) && <Folded text={description} />}
      <View style={styles.line}>
        {can.moveTo.map((next) => (
          <Move
            key={next}
            id={id}

            status={next}
            resting={resting}
            look={next === urged ? 'filled' : 'outlined'}
          />
        ))}
      </View>
    </Card>
  );
}

export function TicketScreen({ navigation, route }) {
  const t = useT();
  const me = useMe();
  const goBack = useGoBack();
  const { id } = route.params;
  const query = useData(ticketsApi.ticket, { id });
  const edit = query.data?.can.edit ? () => navigation.navigate('EditTicket', { id }) : undefined;
  useSeen(id);

  return (
    <Page
      title={query.data ? t('tickets.numbered', query.data) : t('tickets.title')}
      query={query}
      atEnd={route.params.show === 'comments'}
      aside={
        edit && <IconButton icon="pencil-outline" tone="blue" label={t('tickets.edit')} onPress={edit} />
      }
    >
      {(ticket) => (
        <>
          <RefusedItems recordId={id} />
          <Summary ticket={ticket} />
          <Card rows>
            <Detail icon="account-voice" label={t('tickets.reporter')} value={ticket.reporterName} />
            <AssigneeDetail
              record={ticket}
              label={t('tickets.assignee')}
              people={{ endpoint: directoryApi.directory, first: me }}
              endpoint={ticket.can.assign && ticketsApi.changeTicket}
              onAssigned={async () => isDenial((await query.refetch()).error) && goBack()}
            />
            <PriorityDetail priority={ticket.priority} onPress={edit} />
          </Card>
          <TicketFiles ticket={ticket} />
          <Timeline steps={ticket.timeline} />
          <Comments target={{ id, title: ticket.title, module: 'tickets' }} open={ticket.can.edit} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  move: { flexGrow: 1 },
});
