import { Avatar } from '../../components/Avatar.js';
import { Marks } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { attendanceApi } from '../../store/attendanceApi.js';
import { dotted } from '../../utils/text.js';
import { ReviewButtons } from '../attendance/ReviewButtons.js';

export function MissedScreen({ navigation }) {
  const t = useT();
  const format = useFormat();

  const renderEntry = (entry) => (
    <Card>
      <Row
        flush
        leading={<Avatar name={entry.memberName} />}
        title={entry.memberName}
        lines={[
          dotted(format.day(entry.date), t('team.inAt', { time: format.time(entry.clockIn) })),
          entry.scheduledStart &&
            t('attendance.shift', { shift: format.span(entry.scheduledStart, entry.scheduledEnd) }),
          entry.suggestedClockOut &&
            t('entry.suggestion', { moment: format.moment(entry.suggestedClockOut) }),
        ]}
        onPress={() => navigation.navigate('Entry', { id: entry.id })}
      >
        <Marks on={entry} />
      </Row>
      <ReviewButtons entry={entry} />
    </Card>
  );

  return (
    <ListPage
      title={t('missed.title')}
      list={useList(attendanceApi.missed)}
      renderItem={renderEntry}
      empty={{
        icon: 'clock-check-outline',
        title: t('missed.emptyTitle'),
        message: t('missed.emptyMessage'),
        action: { label: t('team.seeWeek'), onPress: () => navigation.navigate('TeamWeek') },
      }}
    />
  );
}
