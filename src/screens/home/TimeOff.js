import { addDays } from '@cadran/common/time.js';
import { Card } from '../../components/Card.js';
import { LinkRow } from '../../components/LinkRow.js';
import { STATUSES } from '../../constants/statuses.js';
import { useData } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { leaveApi } from '../../store/leaveApi.js';
import { useLeaveWords } from '../leave/useLeaveWords.js';

const HOLIDAY_DAYS_AHEAD = 30;

/** The member's next approved leave, and a holiday that is near. A role that doesn't clock in has no `sheet`. */
export function TimeOff({ sheet }) {
  const t = useT();
  const format = useFormat();
  const words = useLeaveWords();
  const today = useToday();
  const may = useMay();
  const hasLeave = may('leave.read');
  const { data: overview } = useData(leaveApi.leaveOverview, {}, { skip: Boolean(sheet) || !hasLeave });
  const { leave = [], holidays = [] } = sheet ?? overview ?? {};

  const coming = leave.filter(({ end, status }) => hasLeave && end >= today && status !== 'pending');
  // The two halves of a date are two requests.
  const next = coming.filter(({ start }) => start === coming[0].start);
  const holiday = holidays.find(({ date }) => date >= today && date <= addDays(today, HOLIDAY_DAYS_AHEAD));
  if (next.length === 0 && !holiday) return null;
  return (
    <Card rows title={t('leave.timeOff')}>
      {next.map((each) => (
        <LinkRow
          key={each.half}
          to="Leave"
          icon={STATUSES.day.leave.icon}
          title={words.typeOf(each)}
          lines={[words.dates(each)]}
        />
      ))}
      {holiday && (
        <LinkRow
          to="Holidays"
          icon={STATUSES.day.holiday.icon}
          title={holiday.name}
          lines={[format.longDay(holiday.date)]}
        />
      )}
    </Card>
  );
}
