import { memberUpdate } from '@cadran/common/schemas/members.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { Form } from '../../components/form/Form.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { useAction } from '../../hooks/useAction.js';
import { useData, useSend } from '../../hooks/useData.js';
import { changesIn, useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { membersApi } from '../../store/membersApi.js';
import { MemberFields, memberForm } from './MemberFields.js';

function EditForm({ member }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const shape = memberForm(member);

  const form = useForm({
    ...shape,
    draft: `member ${member.id}`,
    schema: memberUpdate,
    editing: true,
    // Only what changed is sent, so two administrators who edit different fields both keep their change.
    async submit(input, { original }) {
      await send(membersApi.changeMember, { ...changesIn(input, shape.toInput(original)), id: member.id });
      goBack(t('members.saved'));
    },
  });

  return (
    <Form form={form}>
      <MemberFields
        form={form}
        passwordLabel={t('members.replacementPassword')}
        passwordHint={member.can.setPassword && t('members.passwordReplaces')}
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

function Deactivation({ member: { id, name } }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);

  async function deactivate() {
    await send(membersApi.deactivateMember, { id });
    goBack(t('members.wasDeactivated', { name }));
  }

  return (
    <>
      <Row
        icon="account-off-outline"
        tone="red"
        title={t('members.deactivate')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t('members.deactivateTitle', { name })}
          message={t('members.deactivateMessage')}
          confirmLabel={t('members.deactivate')}
          onConfirm={deactivate}
          onClose={() => setAsking(false)}
        />
      )}
    </>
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
            {member.can.deactivate && <Deactivation member={member} />}
          </Card>
        </>
      )}
    </Page>
  );
}
