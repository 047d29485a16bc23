import { MissingPart } from '../../components/Awaiting.js';
import { StatusBadge } from '../../components/Badge.js';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { heldBy, useData, useList } from '../../hooks/useData.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { leaveApi } from '../../store/leaveApi.js';
import { dotted } from '../../utils/text.js';
import { QueueLink } from '../approvals/QueueLink.js';
import { Balances } from './Balances.js';
import { useLeaveWords } from './useLeaveWords.js';

/** Balances and requests: one's own, or those of the `memberId` in the address. */
export function LeaveScreen({ navigation, route }) {
  const t = useT();
  const me = useMe();
  const words = useLeaveWords();
  const { memberId } = route.params ?? {};
  const query = useData(leaveApi.leaveOverview, { memberId });
  const { data: overview, error, refetch } = query;
  const may = useMay();
  const skip = !may('leave.read');
  const list = heldBy(query, useList(leaveApi.leaveRequests, { memberId: memberId ?? me.id }, { skip }));

  const ask = { label: t('leave.ask'), onPress: () => navigation.navigate('NewLeave') };
  const record = {
    label: t('leave.record'),
    onPress: () => navigation.navigate('RecordLeave', { memberId }),
  };
  const add = overview?.can.ask ? ask : overview?.can.record ? record : undefined;

  const renderRequest = (request) => (
    <Card rows>
      <Row
        title={words.dates(request)}
        lines={[dotted(words.typeOf(request), words.days(request.days))]}
        trailing={<StatusBadge of="request" status={request.status} />}
        onPress={() => navigation.navigate('Request', { requestType: 'leave', id: request.id })}
      />
    </Card>
  );

  return (
    <ListPage
      title={(memberId && overview?.member.name) || t('leave.title')}
      aside={
        <IconButton
          icon="history"
          tone="blue"
          label={t('leave.history.title')}
          onPress={() => navigation.navigate('LeaveHistory', { memberId })}
        />
      }
      list={{
        ...list,
        ...(skip && { data: overview, error }),
        refetch: () => Promise.all([refetch(), list.refetch()]),
      }}
      add={add}
      header={
        overview ? (
          <>
            {!memberId && <QueueLink module="leave" requestType="leave" />}
            <Balances overview={overview} />
          </>
        ) : (
          list.data && <MissingPart query={query} message={t('leave.balancesNotLoaded')} />
        )
      }
      renderItem={renderRequest}
      empty={
        overview?.can.read === false
          ? { icon: 'eye-off-outline', title: t('leave.outOfScope') }
          : { icon: 'beach', title: t('leave.emptyTitle'), message: t('leave.emptyMessage'), action: add }
      }
    />
  );
}
