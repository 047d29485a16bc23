import { statusAt } from '@cadran/common/attendance/entries.js';
import { Marks, StatusBadge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { attendanceApi } from '../../store/attendanceApi.js';
import { useSeen } from '../notifications/useSeen.js';
import { ReviewButtons } from './ReviewButtons.js';
import { useEntry } from './useSheet.js';

function Facts({ entry }) {
  const t = useT();
  const format = useFormat();

  const punchLines = (punch) => [
    entry[punch] ? format.moment(entry[punch]) : t('entry.noPunch'),
    entry[`${punch}Offline`] &&
      t('entry.offlineTrace', {
        made: format.moment(entry[`${punch}DeviceTime`]),
        received: format.moment(entry[`${punch}ReceivedAt`]),
      }),
  ];
  const suggestion =
    !entry.clockOut &&
    entry.suggestedClockOut &&
    t('entry.suggestion', { moment: format.moment(entry.suggestedClockOut) });
  const place = Number.isFinite(entry.lat)
    ? `${entry.lat.toFixed(4)}, ${entry.lng.toFixed(4)}`
    : t('entry.noLocation');

  return (
    <Card rows>
      <Row icon="login" title={t('entry.clockIn')} lines={punchLines('clockIn')} />
      <Row
        icon="logout"
        title={t('entry.clockOut')}
        lines={suggestion ? [suggestion] : punchLines('clockOut')}
      />
      <Row icon="timer-outline" title={t('entry.hours')} lines={[format.hours(entry.hours)]} />
      <Row
        icon="calendar-clock-outline"
        title={t('entry.shift')}
        lines={[
          entry.scheduledStart ? format.span(entry.scheduledStart, entry.scheduledEnd) : t('status.off'),
        ]}
      />
      {!entry.waiting && <Row icon="map-marker-outline" title={t('entry.location')} lines={[place]} />}
      {entry.reviewedAt && (
        <Row
          icon="account-check-outline"
          title={t('entry.reviewedBy', { name: entry.reviewedByName })}
          lines={[format.moment(entry.reviewedAt), entry.reason]}
        />
      )}
    </Card>
  );
}

export function EntryScreen({ navigation, route }) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  useSeen(route.params.id);

  return (
    <Page title={t('entry.title')} query={useEntry(route.params.id)}>
      {(entry) => (
        <>
          <Card rows>
            <Row
              title={format.longDay(entry.date)}
              lines={[entry.memberName]}
              trailing={<StatusBadge of="entry" status={statusAt(entry, now)} />}
            >
              <Marks on={entry} />
            </Row>
          </Card>
          {statusAt(entry, now) === 'missed' && (
            <Notice tone="orange" message={t('entry.missedExplanation')} />
          )}
          {entry.clockSkewed && <Notice tone="orange" message={t('entry.skewExplanation')} />}
          <Facts entry={entry} />
          {entry.can.setHours && <ReviewButtons entry={entry} />}
          {entry.can.setHours && (
            <DeleteButton
              id={entry.id}
              endpoint={attendanceApi.deleteEntry}
              label={t('entry.delete')}
              message={t('entry.deleteMessage')}
              done={t('entry.deleted')}
            />
          )}
          {entry.can.correct && !entry.can.setHours && (
            <Button
              icon="clock-edit-outline"
              label={t('correction.ask')}
              onPress={() => navigation.navigate('Correction', { entryId: entry.id })}
            />
          )}
        </>
      )}
    </Page>
  );
}
