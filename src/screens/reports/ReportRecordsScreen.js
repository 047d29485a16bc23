import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar.js';
import { Marks, StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { STATUSES } from '../../constants/statuses.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { attendanceApi } from '../../store/attendanceApi.js';
import { withMoves } from '../../store/taskTaps.js';
import { ticketsApi } from '../../store/ticketsApi.js';
import { workApi } from '../../store/workApi.js';
import { dotted } from '../../utils/text.js';
import { TaskCard } from '../tasks/TaskRow.js';
import { useTapsSince } from '../tasks/useTaps.js';
import { TicketCard } from '../tickets/TicketCard.js';
import { nameOfPeriod } from './periodWords.js';
import { useReported } from './useReported.js';

function Task({ record, asOf }) {
  return <TaskCard task={withMoves(record, useTapsSince(asOf))} today={useToday()} />;
}

const Ticket = ({ record }) => <TicketCard ticket={record} />;

function Entry({ record: entry }) {
  const format = useFormat();
  const navigation = useNavigation();
  const hours = (
    <Text tone="blue" bold>
      {format.hours(entry.hours)}
    </Text>
  );
  return (
    <Card rows>
      <Row
        leading={<Avatar name={entry.memberName} />}
        title={entry.memberName}
        lines={[format.day(entry.date), format.span(entry.clockIn, entry.clockOut)]}
        trailing={entry.status === 'closed' ? hours : <StatusBadge of="entry" status={entry.status} />}
        onPress={() => navigation.navigate('Entry', { id: entry.id })}
      >
        <Marks on={entry} />
      </Row>
    </Card>
  );
}

// Each module's own list, what it calls the member filter, and the words for the figure that was tapped.
const SOURCES = {
  tasks: {
    ...{ endpoint: workApi.tasks, Item: Task, member: 'assigneeId' },
    figureOf: ({ status }, t) => status in STATUSES.task && t(`tasks.columns.${status}`),
  },
  tickets: {
    ...{ endpoint: ticketsApi.tickets, Item: Ticket, member: 'memberId' },
    figureOf: ({ event }, t) => t(event === 'closed' ? 'reports.tickets.closed' : 'reports.tickets.opened'),
  },
  attendance: {
    ...{ endpoint: attendanceApi.entries, Item: Entry, member: 'memberId' },
    figureOf: ({ status }, t) => t(status === 'missed' ? 'missed.title' : 'reports.attendance.worked'),
  },
};

/** The records behind a report's figure. */
export function ReportRecordsScreen({ navigation, route }) {
  const t = useT();
  const format = useFormat();
  const { name = 'tasks', period } = useReported();
  const { scope, memberId, department, projectId, status, event } = route.params ?? {};
  const { endpoint, Item, member, figureOf } = SOURCES[name];
  const query = { ...period, scope, [member]: memberId, department, projectId, status, event };
  const list = useList(endpoint, query);

  return (
    <ListPage
      title={t(`reports.names.${name}`)}
      list={list}
      renderItem={(record) => <Item record={record} asOf={list.data.asOf} />}
      header={
        <Text variant="titleSmall" tone="blue" bold centred>
          {dotted(figureOf(query, t), nameOfPeriod(period, format))}
        </Text>
      }
      empty={{
        icon: 'chart-bar',
        title: t('reports.emptyTitle'),
        action: { label: t('common.back'), onPress: navigation.goBack },
      }}
    />
  );
}
