import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../components/Dialog.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { useList } from '../../hooks/useData.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { approvalsApi } from '../../store/approvalsApi.js';
import { RequestCard } from './RequestCard.js';
import { REQUEST_TYPES } from './requestTypes.js';

export function MyRequestsScreen({ navigation }) {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  const add = { label: t('requests.new'), onPress: () => setChoosing(true) };

  function open(screen) {
    setChoosing(false);
    navigation.navigate(screen);
  }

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
        <Dialog title={t('requests.new')} onClose={() => setChoosing(false)}>
          <View>
            {Object.values(REQUEST_TYPES).map(({ icon, screen, askLabel }) => (
              <Row key={screen} icon={icon} tone="blue" title={t(askLabel)} onPress={() => open(screen)} />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
