import { statusAt } from '@cadran/common/attendance/entries.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Marks, StatusBadge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { Beside } from '../../components/Wrapping.js';
import { SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow, useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';
import { useLeaveWords } from '../leave/useLeaveWords.js';

function EntryRow({ entry }) {
  const format = useFormat();
  const navigation = useNavigation();
  const status = statusAt(entry, useNow());
  return (
    <Row
      title={dotted(
        format.span(entry.clockIn, entry.clockOut),
        status === 'closed' && format.hours(entry.hours),
      )}
      trailing={<StatusBadge of="entry" status={status} />}
      onPress={() => navigation.navigate('Entry', { id: entry.id })}
    >
      <Marks on={entry} />
    </Row>
  );
}

function Day({ day, onFill }) {
  const t = useT();
  const format = useFormat();
  const timeOff = useLeaveWords().timeOff(day);
  const blank = day.entries.length === 0;
  // Hours that were worked outside the shift may leave it unworked.
  const isMissing =
    ['absent', 'late'].includes(day.state) && day.entries.every(({ status }) => status === 'closed');
  const fill = onFill && isMissing && !day.correctionAsked ? () => onFill(day.date) : undefined;
  return (
    <View>
      <Touchable onPress={fill} style={[styles.head, blank && styles.alone]}>
        <Beside aside={(blank || isMissing) && <StatusBadge of="day" status={day.state} />}>
          <Text variant="titleSmall" bold>
            {format.longDay(day.date)}
          </Text>
          <Text variant="bodySmall" tone="grey">
            {dotted(
              timeOff,
              day.shift
                ? t('attendance.shift', { shift: format.shift(day.shift) })
                : !timeOff && t('status.off'),
              day.lateMinutes > 0 && t('attendance.lateBy', { time: format.minutes(day.lateMinutes) }),
              day.entries.length > 1 && t('attendance.dayTotal', { hours: format.hours(day.hours) }),
            )}
          </Text>
          <Marks on={day} />
          {fill && (
            <Text variant="labelMedium" tone="blue">
              {t('attendance.fillIn')}
            </Text>
          )}
        </Beside>
      </Touchable>
      {day.entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

function Days({ title, days, onFill }) {
  if (days.length === 0) return null;
  return (
    <Card rows title={title}>
      {days.map((day, index) => (
        <View key={day.date}>
          {index > 0 && <Divider />}
          <Day day={day} onFill={onFill} />
        </View>
      ))}
    </Card>
  );
}

/** The days so far, latest first, then those to come. `onFill(date)` supplies the hours of an absence. */
export function DayList({ days, onFill }) {
  const t = useT();
  const today = useToday();
  const listed = days.filter((day) => day.state !== 'off');
  const coming = listed.filter(
    (day) => day.state === 'expected' || (day.date > today && day.entries.length === 0),
  );
  const begun = listed.filter((day) => !coming.includes(day)).reverse();
  if (begun.length + coming.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('attendance.emptyTitle')}
        message={t('attendance.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Days days={begun} onFill={onFill} />
      <Days title={t('attendance.coming')} days={coming} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: 12, marginBottom: -SPACE.xs },
  alone: { paddingBottom: SPACE.md },
});
