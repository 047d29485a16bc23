import { LIMITS } from '@cadran/common/limits.js';
import { REQUEST_STATUSES } from '@cadran/common/schemas/requests.js';
import { useState } from 'react';
import { Chips } from '../../components/Chips.js';
import { ListPage } from '../../components/Page.js';
import { useList } from '../../hooks/useData.js';
import { useResting } from '../../hooks/useResting.js';
import { useT } from '../../hooks/useT.js';
import { approvalsApi } from '../../store/approvalsApi.js';
import { RequestCard } from './RequestCard.js';

export function ApprovalsScreen() {
  const t = useT();
  const [status, setStatus] = useState('pending');
  const list = useList(approvalsApi.approvals, { status, limit: LIMITS.shortPage });
  const resting = useResting(list.items.map(({ id }) => id).join(), (ids, before) => !ids.startsWith(before));
  const options = REQUEST_STATUSES.map((value) => ({ value, label: t(`approvals.filters.${value}`) }));
  const [words, other] = status === 'pending' ? ['pending', 'approved'] : ['decided', 'pending'];

  return (
    <ListPage
      title={t('approvals.title')}
      list={list}
      header={<Chips label={t('approvals.show')} options={options} value={status} onChange={setStatus} />}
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
