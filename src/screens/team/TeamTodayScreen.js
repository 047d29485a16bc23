import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar.js';
import { Marks, StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Figures } from '../../components/Figures.js';
import { Notice } from '../../components/Notice.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { attendanceApi } from '../../store/attendanceApi.js';
import { useLeaveWords } from '../leave/useLeaveWords.js';

const GROUP_TONES = { in: 'blue', late: 'orange', absent: 'red', leave: 'green', out: 'grey' };

export function TeamTodayScreen({ navigation }) {
  const t = useT();
  const format = useFormat();
  const words = useLeaveWords();
  const offline = useSelector((state) => !state.status.online);
  const { q, unsearch, searching } = useSearch();
  const [group, setGroup] = useState();
  const list = useList(attendanceApi.presence, { q, group });
  // The tiles stay in place while a filter loads.
  const counts = (useList(attendanceApi.presence).data ?? list.data)?.counts;

  const figures = Object.entries(GROUP_TONES).map(([name, tone]) => ({
    label: t(`team.groups.${name}`),
    value: counts?.[name] ?? '–',
    tone,
    chosen: name === group,
    onPress: () => setGroup(name === group ? undefined : name),
  }));

  const renderMember = ({ id, name, day }) => (
    <Card rows>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        lines={[
          words.timeOff(day),
          day.shift && format.shift(day.shift),
          day.clockOut
            ? t('team.outAt', { time: format.time(day.clockOut) })
            : day.clockIn && t('team.inAt', { time: format.time(day.clockIn) }),
          day.lateMinutes > 0 && t('attendance.lateBy', { time: format.minutes(day.lateMinutes) }),
        ]}
        trailing={<StatusBadge of="day" status={day.state} />}
        onPress={() => navigation.navigate('Attendance', { memberId: id })}
      >
        <Marks on={day} />
      </Row>
    </Card>
  );

  return (
    <ListPage
      title={t('team.todayTitle')}
      list={list}
      filtered
      unfilter={unsearch}
      renderItem={renderMember}
      header={
        <>
          {offline && list.data && (
            <Notice tone="orange" message={t('team.asOf', { moment: format.moment(list.data.asOf) })} />
          )}
          <Figures figures={figures} />
          <SearchField label={t('common.searchPeople')} {...searching} />
        </>
      }
    />
  );
}
