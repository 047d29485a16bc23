import { memberCreate } from '@cadran/common/schemas/members.js';
import { Form } from '../../components/form/Form.js';
import { Page } from '../../components/Page.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { membersApi } from '../../store/membersApi.js';
import { MemberFields, memberForm } from './MemberFields.js';

export function NewMemberScreen() {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const { sendsMail } = useMe().workspace;

  const form = useForm({
    ...memberForm(),
    draft: 'new member',
    schema: sendsMail ? memberCreate : memberCreate.required({ password: true }),
    async submit(input, { id }) {
      const { name } = await send(membersApi.addMember, { ...input, id });
      goBack(t(input.password ? 'members.added' : 'members.invited', { name }));
    },
  });

  return (
    <Page title={t('members.add')}>
      <Form form={form}>
        <MemberFields
          form={form}
          passwordLabel={t('members.firstPassword')}
          passwordHint={t(sendsMail ? 'members.passwordOrInvite' : 'members.passwordNeeded')}
        />
      </Form>
    </Page>
  );
}
