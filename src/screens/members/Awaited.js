import { LIMITS } from '@cadran/common/limits.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { AWAITED, everyMember, membersApi } from '../../store/membersApi.js';

function useInvite() {
  const t = useT();
  const send = useSend();
  return async (people) => {
    const ids = people.map(({ id }) => id);
    let count = 0;
    while (ids.length > 0)
      count += (await send(membersApi.inviteMembers, { memberIds: ids.splice(0, LIMITS.membersAtOnce) }))
        .count;
    showToast(t('members.invitationsSent', { count }));
  };
}

/** The ways in for all who have never signed in. */
export function WaysIn() {
  const t = useT();
  const dispatch = useDispatch();
  const invite = useInvite();
  const { sendsMail } = useMe().workspace;
  const [asking, setAsking] = useState(false);
  return (
    <Card rows>
      {sendsMail && (
        <Row
          icon="email-sync-outline"
          tone="blue"
          title={t('members.inviteAll')}
          onPress={() => setAsking(true)}
        />
      )}
      <LinkRow
        to="FirstPasswords"
        icon="key-outline"
        title={t('firstPasswords.title')}
        lines={[!sendsMail && t('firstPasswords.onlyWay')]}
      />
      {asking && (
        <ConfirmDialog
          title={t('members.inviteAll')}
          message={t('members.inviteAllMessage')}
          tone="blue"
          confirmLabel={t('members.send')}
          onConfirm={async () => invite(await dispatch(everyMember(AWAITED)))}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

export function NotSignedIn({ member }) {
  const t = useT();
  const invite = useInvite();
  const resend = useAction(() => invite([member]));
  return (
    <Notice
      message={t(member.can.invite || member.hasPassword ? 'members.neverSignedIn' : 'members.needsPassword')}
    >
      {member.can.invite && <Button look="outlined" label={t('members.inviteAgain')} {...resend} />}
    </Notice>
  );
}
