import { daysOf } from '@cadran/common/attendance/days.js';
import { totalHours } from '@cadran/common/attendance/entries.js';
import { weekOf } from '@cadran/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { WeekStrip } from '../../components/WeekStrip.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useNow, useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';

export function WeekCard({ sheet }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { timeZone, firstWeekday } = useMe().workspace;
  const today = useToday();
  const days = daysOf(sheet, weekOf(today, firstWeekday), timeZone, useNow());
  const total = (
    <Text variant="titleMedium" tone="blue" bold>
      {format.hours(totalHours(days))}
    </Text>
  );
  return (
    <Card title={t('common.thisWeek')} aside={total}>
      <WeekStrip days={days} today={today} onPress={() => navigation.navigate('Attendance')} />
    </Card>
  );
}
