import { useState } from 'react';
import { MenuDialog } from '../../components/MenuDialog.js';
import { ListPage } from '../../components/Page.js';
import { REQUESTS } from '../../constants/requests.js';
import { useList } from '../../hooks/useData.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { approvalsApi } from '../../store/approvalsApi.js';
import { RequestCard } from './RequestCard.js';
import { REQUEST_TYPES } from './requestTypes.js';

export function MyRequestsScreen({ navigation }) {
  const t = useT();
  const may = useMay();
  const [choosing, setChoosing] = useState(false);
  const add = { label: t('requests.new'), onPress: () => setChoosing(true) };

  const choices = Object.entries(REQUEST_TYPES)
    .filter(([, { module }]) => may(`${module}.edit`))
    .map(([name, { screen, askLabel }]) => ({
      icon: REQUESTS[name].icon,
      label: t(askLabel),
      onPress: () => navigation.navigate(screen),
    }));

  return (
    <>
      <ListPage
        title={t('requests.title')}
        list={useList(approvalsApi.requests, { memberId: useMe().id })}
        add={add}
        renderItem={(request) => <RequestCard own request={request} />}
        empty={{
          icon: 'send-clock-outline',
          title: t('requests.emptyTitle'),
          message: t('requests.emptyMessage'),
          action: add,
        }}
      />
      {choosing && (
        <MenuDialog title={t('requests.new')} choices={choices} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
