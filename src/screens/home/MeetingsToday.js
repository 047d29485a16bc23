import { dateIn, ms } from '@cadran/common/time.js';
import { Card } from '../../components/Card.js';
import { LinkRow } from '../../components/LinkRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useNow, useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';

/** What is left of the member's meetings today. */
export function MeetingsToday({ meetings }) {
  const t = useT();
  const now = useNow();
  const today = useToday();
  const format = useFormat();
  const { timeZone } = useMe().workspace;
  const left = meetings.filter(({ start, end }) => ms(end) > now && dateIn(start, timeZone) <= today);
  if (left.length === 0) return null;
  return (
    <Card rows title={t('meetings.atHome')}>
      {left.map(({ id, title, place, link, start, end }) => (
        <LinkRow
          key={id}
          to="Meeting"
          params={{ id }}
          icon={link ? 'video-outline' : 'calendar-account-outline'}
          title={title}
          titleLines={2}
          lines={[dotted(format.span(start, end), place || (link && t('meetings.online')))]}
        />
      ))}
    </Card>
  );
}
