import { monthOf } from '@cadran/common/time.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Avatar } from '../../components/Avatar.js';
import { MissingPart } from '../../components/Awaiting.js';
import { StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ListPage } from '../../components/Page.js';
import { PickDialog } from '../../components/PickDialog.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { STATUSES } from '../../constants/statuses.js';
import { RADIUS, SPACE } from '../../constants/themes.js';
import { useData, useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { leaveApi } from '../../store/leaveApi.js';
import { dotted } from '../../utils/text.js';
import { Month, MonthCard } from './Month.js';
import { useLeaveWords } from './useLeaveWords.js';

/** Filled for those who are away, and hollow for those who have only asked. */
function Count({ count, hollow }) {
  const { blue, orange } = useTheme().tones;
  const look = hollow
    ? { color: orange.color, borderColor: orange.color }
    : { color: blue.onFill, borderColor: blue.color, backgroundColor: blue.color };
  return (
    <Text variant="labelSmall" bold centred style={[styles.count, look]}>
      {count}
    </Text>
  );
}

const Flag = () => <Icon name={STATUSES.day.holiday.icon} tone={STATUSES.day.holiday.tone} size={14} />;

function Legend() {
  const t = useT();
  const entry = (mark, name) => (
    <View style={styles.entry}>
      {mark}
      <Text variant="bodySmall" tone="grey">
        {name}
      </Text>
    </View>
  );
  return (
    <View aria-hidden style={styles.legend}>
      {entry(<Count />, t('leave.onLeave'))}
      {entry(<Count hollow />, t('status.pending'))}
      {entry(<Flag />, t('holidays.single'))}
    </View>
  );
}

export function LeaveCalendarScreen({ navigation, route }) {
  const t = useT();
  const me = useMe();
  const may = useMay();
  const format = useFormat();
  const words = useLeaveWords();
  const today = useToday();
  const [tapped, setTapped] = useState(null);
  const [picking, setPicking] = useState(false);
  const month = monthOf(route.params?.date ?? today);
  const day = tapped >= month.from && tapped <= month.to ? tapped : null;
  const calendar = useData(leaveApi.leaveCalendar, { date: month.from });
  const list = useList(leaveApi.leaveAbsences, day ? { from: day, to: day } : month);
  const add = may('leave.approve')
    ? { label: t('leave.record'), onPress: () => setPicking(true) }
    : undefined;

  const holidayOn = (date) => calendar.data?.holidays.find((each) => each.date === date)?.name;

  function describe(date) {
    const counts = calendar.data?.days.find((each) => each.date === date);
    const { away = 0, pending = 0 } = counts ?? {};
    return {
      chosen: date === day,
      muted: !counts,
      says: dotted(
        holidayOn(date),
        away > 0 && t('leave.calendar.away', { count: away }),
        pending > 0 && t('leave.calendar.pending', { count: pending }),
      ),
      mark: (
        <>
          {Boolean(holidayOn(date)) && <Flag />}
          {away > 0 && <Count count={away} />}
          {pending > 0 && <Count hollow count={pending} />}
        </>
      ),
    };
  }

  function record([{ id }]) {
    setPicking(false);
    navigation.navigate('RecordLeave', { memberId: id });
  }

  const renderAbsence = (leave) => (
    <Card rows>
      <Row
        leading={<Avatar name={leave.memberName} />}
        title={leave.memberName}
        lines={[words.dates(leave)]}
        onPress={() => navigation.navigate('Request', { requestType: 'leave', id: leave.id })}
      >
        <View style={styles.badges}>
          <StatusBadge of="leave" status={leave.type} />
          {leave.status === 'pending' && <StatusBadge of="request" status="pending" />}
        </View>
      </Row>
    </Card>
  );

  return (
    <>
      <ListPage
        title={t('leave.calendar.title')}
        list={{ ...list, refetch: () => Promise.all([calendar.refetch(), list.refetch()]) }}
        add={add}
        renderItem={renderAbsence}
        empty={{ icon: 'account-check-outline', title: t('leave.calendar.nobody'), action: add }}
        header={
          <>
            <MonthCard>
              <Month
                shown={month.from}
                onShow={(date) => navigation.setParams({ date })}
                describe={describe}
                onPress={(date) => setTapped(date === day ? null : date)}
              />
              <Legend />
              {list.data && <MissingPart query={calendar} message={t('common.totalsNotLoaded')} />}
            </MonthCard>
            <Text role="heading" aria-level={2} variant="titleMedium" bold>
              {day ? dotted(format.longDay(day), holidayOn(day)) : t('leave.calendar.wholeMonth')}
            </Text>
          </>
        }
      />
      {picking && (
        <PickDialog
          title={t('leave.calendar.recordFor')}
          endpoint={leaveApi.leaveMembers}
          except={[me.id]}
          value={[]}
          onPick={record}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: 16,
    minHeight: 16,
    lineHeight: 14,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs },
});
