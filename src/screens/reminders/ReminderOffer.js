import { ButtonPair } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useAction } from '../../hooks/useAction.js';
import { useT } from '../../hooks/useT.js';
import { useReminders } from './useReminders.js';

/** The system's prompt only ever follows a tap of its own, so it never meets a punch or the location prompt. */
export function ReminderOffer({ sheet }) {
  const t = useT();
  const { available, on, permission, choose, allow } = useReminders();
  // After a first refusal Android would let Cadran ask again, and the offer would stay.
  const accept = useAction(async () => choose((await allow()) !== 'askable'));
  const hasUse = sheet.shifts.length > 0 || sheet.entries.length > 0;
  if (!available || !on || !hasUse || permission !== 'askable') return null;

  return (
    <Notice title={t('reminders.title')} message={t('reminders.offer')}>
      <ButtonPair
        secondary={{ label: t('reminders.decline'), onPress: () => choose(false) }}
        primary={{ label: t('reminders.accept'), ...accept }}
      />
    </Notice>
  );
}
