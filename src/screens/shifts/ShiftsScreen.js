import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { useList } from '../../hooks/useData.js';
import { useToday } from '../../hooks/useNow.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { shiftsApi } from '../../store/shiftsApi.js';
import { dotted } from '../../utils/text.js';
import { useShiftWords } from './useShiftWords.js';

export function ShiftsScreen({ navigation }) {
  const t = useT();
  const today = useToday();
  const wordsFor = useShiftWords();
  const { q, unsearch, searching } = useSearch();

  function lineFor(shift) {
    const { pattern, period } = wordsFor(shift);
    return dotted(pattern, (shift.validTo || shift.validFrom > today) && period);
  }

  const renderMember = ({ id, name, shifts }) => (
    <Card rows>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        lines={shifts.length > 0 ? shifts.map(lineFor) : [t('status.off')]}
        onPress={() => navigation.navigate('MemberShifts', { memberId: id })}
      />
    </Card>
  );

  return (
    <ListPage
      title={t('shifts.title')}
      list={useList(shiftsApi.roster, { q })}
      filtered
      unfilter={unsearch}
      add={{ label: t('shifts.set'), onPress: () => navigation.navigate('SetShift') }}
      header={<SearchField label={t('common.searchPeople')} {...searching} />}
      renderItem={renderMember}
    />
  );
}
