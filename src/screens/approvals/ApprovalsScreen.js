import { LIMITS } from '@cadran/common/limits.js';
import { REQUEST_STATUSES } from '@cadran/common/schemas/requests.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Chips } from '../../components/Chips.js';
import { Filters } from '../../components/Filters.js';
import { ListPage } from '../../components/Page.js';
import { useList } from '../../hooks/useData.js';
import { useMay } from '../../hooks/useMe.js';
import { useResting } from '../../hooks/useResting.js';
import { useT } from '../../hooks/useT.js';
import { approvalsApi } from '../../store/approvalsApi.js';
import { queryOf } from '../../utils/filters.js';
import { RequestCard } from './RequestCard.js';
import { REQUEST_TYPES } from './requestTypes.js';

const EVERY_TYPE = { requestType: [] };

export function ApprovalsScreen({ route }) {
  const t = useT();
  const may = useMay();
  const { requestType } = route.params ?? {};
  const [view, setView] = useState(requestType ? { requestType: [requestType] } : EVERY_TYPE);
  const [status, setStatus] = useState('pending');
  const list = useList(approvalsApi.approvals, { status, ...queryOf(view), limit: LIMITS.shortPage });
  const resting = useResting(list.items.map(({ id }) => id).join(), (ids, before) => !ids.startsWith(before));
  const options = REQUEST_STATUSES.map((value) => ({ value, label: t(`approvals.filters.${value}`) }));
  const [words, other] = status === 'pending' ? ['pending', 'approved'] : ['decided', 'pending'];
  const types = Object.entries(REQUEST_TYPES)
    .filter(([name, { module }]) => may(`${module}.approve`) || view.requestType.includes(name))
    .map(([value]) => ({ value, label: t(`approvals.types.${value}`) }));
  const filters = [{ name: 'requestType', label: t('approvals.type'), options: types }];
  const unfilter = view.requestType.length > 0 && {
    label: t('tasks.clearFilters'),
    onPress: () => setView(EVERY_TYPE),
  };

  return (
    <ListPage
      title={t('approvals.title')}
      list={list}
      filtered={unfilter}
      unfilter={unfilter}
      header={
        <View>
          <Chips label={t('approvals.show')} options={options} value={status} onChange={setStatus} />
          <Filters filters={filters} view={view} onChange={setView} />
        </View>
      }
      renderItem={(request) => <RequestCard request={request} resting={resting} />}
      empty={{
        icon: 'check-decagram-outline',
        title: t(`approvals.emptyTitle.${words}`),
        message: t(`approvals.emptyMessage.${words}`),
        action: { label: t(`approvals.emptyAction.${words}`), onPress: () => setStatus(other) },
      }}
    />
  );
}
