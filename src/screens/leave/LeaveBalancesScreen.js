import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { Text } from '../../components/Text.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { leaveApi } from '../../store/leaveApi.js';
import { dotted } from '../../utils/text.js';
import { useLeaveWords } from './useLeaveWords.js';

export function LeaveBalancesScreen({ navigation }) {
  const t = useT();
  const format = useFormat();
  const types = useLeaveWords().typeOptions();
  const { q, unsearch, searching } = useSearch();

  const renderMember = ({ id, name, daysLeft }) => (
    <Card rows>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        onPress={() => navigation.navigate('MemberLeave', { memberId: id })}
      >
        <Text variant="bodySmall" tone="grey">
          {dotted(...types.map(({ value, label }) => `${label}\u00a0${format.number(daysLeft[value])}`))}
        </Text>
      </Row>
    </Card>
  );

  return (
    <ListPage
      title={t('leave.balances.title')}
      list={useList(leaveApi.leaveMembers, { q })}
      filtered
      unfilter={unsearch}
      renderItem={renderMember}
      header={
        <>
          <SearchField label={t('common.searchPeople')} {...searching} />
          <Text tone="grey">{t('leave.balances.explanation')}</Text>
        </>
      }
    />
  );
}
