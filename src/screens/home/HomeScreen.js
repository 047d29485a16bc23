import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Columns } from '../../components/Columns.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Later } from '../../components/Later.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Page } from '../../components/Page.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { SetupOffer } from '../administration/SetupOffer.js';
import { RefusedPunches } from '../attendance/RefusedPunches.js';
import { useOwnSheet } from '../attendance/useSheet.js';
import { Bell } from '../notifications/Bell.js';
import { badgeText } from '../notifications/useUnread.js';
import { ReminderOffer } from '../reminders/ReminderOffer.js';
import { useReminderTaps } from '../reminders/useReminderTaps.js';
import { AddressOffer } from '../settings/AddressOffer.js';
import { PasswordReminder } from '../settings/PasswordReminder.js';
import { SignInChanges } from '../settings/SignInChanges.js';
import { Appear } from './Appear.js';
import { MeetingsToday } from './MeetingsToday.js';
import { TimeOff } from './TimeOff.js';
import { Today } from './Today.js';
import { WeekCard } from './WeekCard.js';
import { WorkToday } from './WorkToday.js';

function ToReview({ home }) {
  const t = useT();
  const may = useMay();
  const links = [
    may('requests.approve') && {
      to: 'Approvals',
      icon: 'check-decagram-outline',
      title: t('home.approvals'),
      count: home.pendingApprovals,
    },
    may('attendance.approve') && {
      to: 'Missed',
      icon: 'clock-alert-outline',
      title: t('missed.title'),
      count: home.attendance?.missedCount,
    },
    home.toReimburse > 0 && {
      to: 'Reimbursements',
      icon: 'cash-refund',
      title: t('home.toReimburse'),
      count: badgeText(home.toReimburse),
    },
    home.overdueInvoices > 0 && {
      to: 'Invoices',
      params: { status: 'overdue' },
      icon: 'file-alert-outline',
      title: t('home.overdueInvoices'),
      count: badgeText(home.overdueInvoices),
    },
  ].filter(Boolean);
  if (links.length === 0) return null;
  return (
    <Card rows>
      {links.map((link) => (
        <LinkRow key={link.to} {...link} lines={[!link.count && t('home.nothingWaiting')]} />
      ))}
    </Card>
  );
}

export function HomeScreen({ navigation }) {
  const t = useT();
  const me = useMe();
  const { home, sheet } = useOwnSheet();
  const { isWide, isDesk } = useLayout();
  useReminderTaps(navigation);
  const week = sheet && <WeekCard sheet={sheet} />;

  return (
    <Page
      root
      title={t('home.greeting', { name: me.name.split(' ')[0] })}
      lead={
        !isDesk && (
          <IconButton
            icon="magnify"
            label={t('search.everything')}
            onPress={() => navigation.navigate('Search')}
          />
        )
      }
      aside={!isDesk && <Bell />}
      query={home}
    >
      {(data) => (
        <Columns>
          <>
            {sheet ? (
              <Today sheet={sheet} />
            ) : (
              <EmptyState icon="home-outline" title={me.workspace.name} message={t('home.noClock')} />
            )}
            {isWide && week}
          </>
          <Later>
            <Appear>
              {data.signInChanges?.length > 0 && <SignInChanges changes={data.signInChanges} />}
              {me.mayBeShared && <PasswordReminder message={t('password.mayBeShared')} />}
              {Boolean(me.proposedEmail) && <AddressOffer me={me} />}
              <SetupOffer />
              <RefusedPunches entries={sheet?.entries} />
              {sheet && <ReminderOffer sheet={sheet} />}
              <RefusedItems />
              <ToReview home={data} />
              {data.work && <WorkToday work={data.work} asOf={data.asOf} />}
              {data.meetings && <MeetingsToday meetings={data.meetings} />}
              {!isWide && week}
              <TimeOff sheet={sheet} />
              {me.mustChangePassword && <PasswordReminder message={t('password.stillFirst')} />}
            </Appear>
          </Later>
        </Columns>
      )}
    </Page>
  );
}
