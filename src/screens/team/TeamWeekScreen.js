import { Avatar } from '../../components/Avatar.js';
import { Marks } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { Text } from '../../components/Text.js';
import { WeekBanner } from '../../components/WeekBanner.js';
import { WeekStrip } from '../../components/WeekStrip.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { useWeek } from '../../hooks/useWeek.js';
import { attendanceApi } from '../../store/attendanceApi.js';

const CARDS_A_PAGE = 20;

export function TeamWeekScreen({ navigation }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const week = useWeek();
  const { q, unsearch, searching } = useSearch();

  function renderMember({ id, name, department, days, totalHours }) {
    const open = () => navigation.navigate('Attendance', { memberId: id, date: week.from });
    const total = (
      <Text variant="titleMedium" tone="blue" bold>
        {format.hours(totalHours)}
      </Text>
    );
    return (
      <Card>
        <Row
          flush
          leading={<Avatar name={name} />}
          title={name}
          lines={[department]}
          trailing={total}
          onPress={open}
        >
          <Marks
            on={{
              offline: days.some((day) => day.offline),
              clockSkewed: days.some((day) => day.clockSkewed),
            }}
          />
        </Row>
        <WeekStrip days={days} today={today} onPress={open} />
      </Card>
    );
  }

  return (
    <ListPage
      title={t('team.weekTitle')}
      list={useList(attendanceApi.teamWeeks, { date: week.from, q, limit: CARDS_A_PAGE })}
      filtered
      unfilter={unsearch}
      renderItem={renderMember}
      header={
        <>
          <WeekBanner week={week} />
          <SearchField label={t('common.searchPeople')} {...searching} />
        </>
      }
    />
  );
}
