import { daysOf } from '@cadran/common/attendance/days.js';
import { placeEntry, totalHours } from '@cadran/common/attendance/entries.js';
import { ButtonPair, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Figures } from '../../components/Figures.js';
import { Later } from '../../components/Later.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Page } from '../../components/Page.js';
import { WeekBanner } from '../../components/WeekBanner.js';
import { useData, useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useNow } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { useWeek } from '../../hooks/useWeek.js';
import { approvalsApi } from '../../store/approvalsApi.js';
import { homeApi } from '../../store/homeApi.js';
import { DayList } from './DayList.js';
import { useWeekSheet } from './useSheet.js';

function WeekFigures({ days }) {
  const t = useT();
  const format = useFormat();
  const counted = (label, tone, test) => {
    const count = days.filter(test).length;
    return { label: t(label, { count }), value: count, tone };
  };
  const figures = [
    { label: t('attendance.totalHours'), value: format.hours(totalHours(days)), tone: 'blue' },
    counted('attendance.daysWorked', 'green', (day) => day.entries.length > 0 && day.state !== 'absent'),
    counted('attendance.lateArrivals', 'orange', (day) => day.lateMinutes > 0),
    counted('attendance.absences', 'red', (day) => day.state === 'absent'),
  ];
  return <Figures figures={figures} />;
}

function OwnActions({ navigation }) {
  const t = useT();
  const may = useMay();
  const count = useData(homeApi.home).data?.attendance?.missedCount;
  const open = (screen, label) => ({
    look: 'outlined',
    label,
    onPress: () => navigation.navigate(screen),
  });
  return (
    <>
      {may('attendance.edit') && (
        <ButtonPair
          secondary={open('ShiftChange', t('shiftChange.ask'))}
          primary={open('Correction', t('correction.askForgotten'))}
        />
      )}
      {may('attendance.approve') && (
        <Card rows>
          <LinkRow to="Missed" icon="clock-alert-outline" title={t('missed.title')} count={count} />
        </Card>
      )}
    </>
  );
}

/** One member's week: one's own, or that of the `memberId` in the address. */
export function AttendanceScreen({ navigation, route }) {
  const t = useT();
  const me = useMe();
  const may = useMay();
  const now = useNow();
  const week = useWeek();
  const memberId = route.params?.memberId ?? me.id;
  const own = memberId === me.id;
  const query = useWeekSheet(memberId, week);
  const pending = useList(approvalsApi.requests, { memberId, status: 'pending' }).items;

  const addEntry =
    query.data?.can?.addEntry && ((date) => navigation.navigate('NewEntry', { memberId, date }));
  const askFor = own && may('attendance.edit') && ((date) => navigation.navigate('Correction', { date }));

  return (
    <Page
      title={(!own && query.data?.member.name) || t('attendance.title')}
      query={query}
      header={<WeekBanner week={week} />}
      aside={addEntry && <IconButton icon="plus" tone="blue" label={t('entry.add')} onPress={addEntry} />}
    >
      {(sheet) => {
        const { timeZone } = me.workspace;
        const corrected = pending
          .filter(({ requestType }) => requestType === 'correction')
          .map(
            ({ clockIn, previousClockIn }) =>
              placeEntry(clockIn ?? previousClockIn, sheet.shifts, timeZone).date,
          );
        const days = daysOf(sheet, week, timeZone, now).map((day) => ({
          ...day,
          correctionAsked: corrected.includes(day.date),
        }));
        return (
          <>
            <WeekFigures days={days} />
            {own && <OwnActions navigation={navigation} />}
            <Later>
              <DayList days={days} onFill={addEntry || askFor || undefined} />
            </Later>
          </>
        );
      }}
    </Page>
  );
}
