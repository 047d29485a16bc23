import { DIGEST, TOGGLES } from '@cadran/common/schemas/notifications.js';
import { useState } from 'react';
import { Awaiting } from '../../components/Awaiting.js';
import { Card } from '../../components/Card.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useAction } from '../../hooks/useAction.js';
import { useData, useSend } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { notificationsApi } from '../../store/notificationsApi.js';

const TOGGLE_ICONS = {
  messages: 'chat-outline',
  mentions: 'at',
  assignments: 'account-arrow-left-outline',
  comments: 'comment-text-outline',
  due_dates: 'calendar-today',
  tickets: 'lifebuoy',
  meetings: 'calendar-account-outline',
  shares: 'folder-account-outline',
  assets: 'laptop',
  missed_clock_outs: 'clock-alert-outline',
  requests: 'send-clock-outline',
  decisions: 'check-decagram-outline',
  invoices: 'email-alert-outline',
  payslips: 'cash-lock',
  recurring_expenses: 'repeat',
  digest: 'email-outline',
};

/** It moves at once, and moves back if the server can't be told. */
function Toggle({ name, query }) {
  const t = useT();
  const send = useSend();
  const stored = query.data[name];
  const [chosen, setChosen] = useState(stored);
  const flip = useAction(async () => {
    setChosen(!stored);
    await send(notificationsApi.setNotificationToggles, { [name]: !stored });
    await query.refetch();
  });
  return (
    <SwitchRow
      icon={TOGGLE_ICONS[name]}
      title={t(`notifications.toggles.${name}`)}
      lines={[name === DIGEST && t('notifications.digestHint')]}
      value={flip.busy ? chosen : stored}
      onChange={() => flip.busy || flip.onPress()}
    />
  );
}

export function TogglesCard() {
  const t = useT();
  const query = useData(notificationsApi.notificationToggles);
  const offered = query.data && TOGGLES.filter((name) => name in query.data);
  if (offered?.length === 0) return null;
  return (
    <Card rows={Boolean(offered)} title={t('notifications.title')}>
      {offered?.map((name) => <Toggle key={name} name={name} query={query} />) ?? <Awaiting query={query} />}
    </Card>
  );
}
