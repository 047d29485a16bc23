import { daysLeftIn } from '@cadran/common/leave/balances.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { leaveApi } from '../../store/leaveApi.js';
import { dotted } from '../../utils/text.js';
import { useSeen } from '../notifications/useSeen.js';
import { useLeaveWords } from './useLeaveWords.js';

function Change({ change, open }) {
  const t = useT();
  const format = useFormat();
  const words = useLeaveWords();
  const { days, requestId: id } = change;
  const figures = (
    <View style={styles.figures}>
      <Text variant="titleMedium" tone={days > 0 ? 'green' : undefined} bold>
        {`${days > 0 ? '+' : ''}${format.number(days)}`}
      </Text>
      <Text variant="bodySmall" tone="grey">
        {t('leave.history.left', { days: format.number(daysLeftIn(change)) })}
      </Text>
    </View>
  );
  return (
    <Card rows>
      <Row
        title={t(`leave.history.kinds.${change.kind}`)}
        lines={[dotted(words.typeOf(change), id && words.dates(change)), change.reason]}
        trailing={figures}
        onPress={id ? () => open('Request', { requestType: 'leave', id }) : undefined}
      >
        <Text variant="bodySmall" tone="grey">
          {dotted(format.moment(change.at), change.authorName)}
        </Text>
      </Row>
    </Card>
  );
}

export function LeaveHistoryScreen({ navigation, route }) {
  const t = useT();
  const words = useLeaveWords();
  const [type, setType] = useState('');
  const { memberId, id } = route.params ?? {};
  useSeen(id);
  const options = [{ value: '', label: t('leave.history.all') }, ...words.typeOptions()];
  return (
    <ListPage
      title={t('leave.history.title')}
      list={useList(leaveApi.leaveChanges, { memberId, type })}
      filtered
      header={<Chips label={t('leave.type')} options={options} value={type} onChange={setType} />}
      renderItem={(change) => <Change change={change} open={navigation.navigate} />}
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
