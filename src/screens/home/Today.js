import { currentDay } from '@cadran/common/attendance/days.js';
import { openEntryAt } from '@cadran/common/attendance/entries.js';
import { dateIn } from '@cadran/common/time.js';
import { StyleSheet, View } from 'react-native';
import { Badge, Marks } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Stopwatch } from '../../components/Stopwatch.js';
import { Text } from '../../components/Text.js';
import { STATUSES } from '../../constants/statuses.js';
import { SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';
import { useLeaveWords } from '../leave/useLeaveWords.js';
import { ClockButton } from './ClockButton.js';

function RunningHours({ day, openEntry }) {
  const t = useT();
  const format = useFormat();
  const hours = format.hours(day.hours);
  const excused = ['leave', 'holiday'].includes(day.state);
  const caption = openEntry
    ? dotted(
        t('home.since', { time: format.time(openEntry.clockIn) }),
        day.hours > 0 && t('home.earlier', { hours }),
      )
    : t(day.entries.length > 0 ? 'home.workedToday' : excused ? 'home.noNeedToClockIn' : 'home.notClockedIn');

  return (
    <View style={styles.centred}>
      <Text variant="headlineMedium" bold style={styles.digits}>
        {openEntry ? <Stopwatch since={openEntry.clockIn} /> : hours}
      </Text>
      <Text tone="grey" centred>
        {caption}
      </Text>
      <Marks on={day.entries.at(-1) ?? {}} />
    </View>
  );
}

/** The date and shift, the clock button and the running hours. */
export function Today({ sheet }) {
  const t = useT();
  const format = useFormat();
  const may = useMay();
  const { timeZone } = useMe().workspace;
  const now = useNow();
  const today = dateIn(now, timeZone);
  const day = currentDay(sheet, timeZone, now);
  const openEntry = openEntryAt(sheet.entries, now);
  const timeOff = useLeaveWords().timeOff(day);

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.fact}>
          <Text variant="labelLarge">{format.longDay(today)}</Text>
          <Text variant="titleLarge" tone="blue" bold>
            {format.time(now)}
          </Text>
        </View>
        <View>
          <Text variant="labelLarge">
            {day.date === today ? t('home.shift') : t('home.shiftOf', { date: format.date(day.date) })}
          </Text>
          <Text variant="titleLarge" tone={day.shift ? 'blue' : 'grey'} bold>
            {day.shift ? format.shift(day.shift) : t(timeOff ? 'home.dayOff' : 'status.off')}
          </Text>
        </View>
        {Boolean(timeOff) && (
          <View style={styles.timeOff}>
            <Badge {...STATUSES.day[day.holiday ? 'holiday' : 'leave']} text={timeOff} />
          </View>
        )}
      </Card>
      <View style={[styles.centred, styles.clock]}>
        {may('attendance.edit') && <ClockButton openEntry={openEntry} />}
        <RunningHours day={day} openEntry={openEntry} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  fact: { flexGrow: 1 },
  timeOff: { width: '100%', alignItems: 'flex-start' },
  centred: { alignItems: 'center' },
  clock: { gap: SPACE.md, paddingTop: SPACE.sm },
  digits: { fontVariant: ['tabular-nums'] },
});
