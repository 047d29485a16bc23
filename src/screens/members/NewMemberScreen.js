import { memberCreate } from '@cadran/common/schemas/members.js';
import { useRef } from 'react';
import { Form } from '../../components/form/Form.js';
import { Page } from '../../components/Page.js';
import { useSend } from '../../hooks/useData.js';
import { changesIn, useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { membersApi } from '../../store/membersApi.js';
import { MemberFields, memberForm } from './MemberFields.js';

/**
 * An attempt that got no answer may have added the member, so what is typed next corrects them. Unlike with
 * `useRecordForm`, that ends with the screen: no password is stored, and an old draft rewrites nobody's account.
 */
function useAddMember() {
  const send = useSend();
  const unanswered = useRef([]);
  return async (input, newId) => {
    const earlier = unanswered.current;
    const attempt = { ...input, id: earlier[0]?.id ?? newId };
    unanswered.current = [...earlier, attempt];
    const member = await send(membersApi.addMember, attempt).catch((error) => {
      if (error.status >= 400 && error.status < 500) unanswered.current = earlier;
      throw error;
    });
    const changes = Object.assign({}, ...earlier.map((sent) => changesIn(attempt, sent)));
    return Object.keys(changes).length > 0
      ? send(membersApi.changeMember, { ...changes, id: member.id })
      : member;
  };
}

export function NewMemberScreen() {
  const t = useT();
  const addMember = useAddMember();
  const goBack = useGoBack();
  const { sendsMail } = useMe().workspace;

  const form = useForm({
    ...memberForm(),
    draft: 'new member',
    schema: sendsMail ? memberCreate : memberCreate.required({ password: true }),
    async submit(input, { id }) {
      const { name, hasPassword } = await addMember(input, id);
      goBack(t(hasPassword ? 'members.added' : 'members.invited', { name }));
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
