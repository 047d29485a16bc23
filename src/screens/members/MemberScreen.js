import { memberUpdate } from '@cadran/common/schemas/members.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Form } from '../../components/form/Form.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { useAction } from '../../hooks/useAction.js';
import { useData, useSend } from '../../hooks/useData.js';
import { changesIn, useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { membersApi } from '../../store/membersApi.js';
import { NotSignedIn } from './Awaited.js';
import { MemberFields, memberForm } from './MemberFields.js';

function EditForm({ member }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const me = useMe();
  const shape = memberForm(member);
  const isFirst = !member.hasPassword && !member.hasSignedIn;

  const form = useForm({
    ...shape,
    draft: `member ${member.id}`,
    schema: memberUpdate,
    editing: true,
    // Only what changed is sent, so two administrators who edit different fields both keep their change.
    async submit(input, { original }) {
      const changes = changesIn(input, shape.toInput(original));
      const { proposedEmail: email } = await send(membersApi.changeMember, { ...changes, id: member.id });
      goBack(changes.email && email ? t('members.proposalSaved') : t('members.saved'));
    },
  });

  return (
    <Form form={form}>
      <MemberFields
        form={form}
        emailHint={
          me.workspace.sendsMail && member.hasSignedIn && member.id !== me.id && t('members.emailHint')
        }
        passwordLabel={t(isFirst ? 'members.firstPassword' : 'members.replacementPassword')}
        passwordHint={
          member.can.setPassword && t(isFirst ? 'members.passwordNeeded' : 'members.passwordReplaces')
        }
      />
    </Form>
  );
}

function Reactivation({ member }) {
  const t = useT();
  const send = useSend();
  const reactivate = useAction(() => send(membersApi.reactivateMember, { id: member.id }));
  return (
    <Notice tone="orange" message={t('members.isDeactivated')}>
      <Button tone="orange" label={t('members.reactivate')} {...reactivate} />
    </Notice>
  );
}

function ProposedAddress({ member: { id, email, proposedEmail } }) {
  const t = useT();
  const send = useSend();
  const withdraw = useAction(() => send(membersApi.changeMember, { id, email }));
  return (
    <Notice message={t('members.proposed', { email: proposedEmail })}>
      <Button look="outlined" label={t('members.withdrawProposal')} {...withdraw} />
    </Notice>
  );
}

export function MemberScreen({ route }) {
  const t = useT();
  const may = useMay();
  const { id } = route.params;
  const query = useData(membersApi.member, { id });

  return (
    <Page title={query.data?.name ?? t('members.title')} query={query}>
      {(member) => (
        <>
          {member.can.reactivate && <Reactivation member={member} />}
          {member.active && !member.hasSignedIn && <NotSignedIn member={member} />}
          {Boolean(member.proposedEmail) && <ProposedAddress member={member} />}
          <EditForm member={member} />
          <Card rows>
            <LinkRow to="MemberShifts" params={{ memberId: id }} icon="timetable" title={t('shifts.title')} />
            {may('attendance.oversee') && (
              <LinkRow
                to="Attendance"
                params={{ memberId: id }}
                icon="calendar-clock-outline"
                title={t('attendance.title')}
              />
            )}
            <LinkRow to="MemberLeave" params={{ memberId: id }} icon="beach" title={t('leave.title')} />
            {member.can.deactivate && (
              <LinkRow
                to="Deactivate"
                params={{ id }}
                icon="account-off-outline"
                tone="red"
                title={t('members.deactivate')}
              />
            )}
            {!member.active && (
              <LinkRow
                to="Deactivate"
                params={{ id }}
                icon="account-arrow-right-outline"
                title={t('members.handOverRest')}
              />
            )}
          </Card>
        </>
      )}
    </Page>
  );
}
