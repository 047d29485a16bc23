import { conversationCreate } from '@cadran/common/schemas/chat.js';
import { useController } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { Form } from '../../components/form/Form.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { Page } from '../../components/Page.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useForm } from '../../hooks/useForm.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { chatApi } from '../../store/chatApi.js';
import { directoryApi } from '../../store/directoryApi.js';
import { useChangeConversation } from './useConversation.js';

export function OpenSwitch({ value, onChange }) {
  const t = useT();
  return (
    <SwitchRow
      icon={value ? 'pound' : 'lock-outline'}
      title={t('chat.open')}
      lines={[t('chat.openHint')]}
      {...{ value, onChange }}
    />
  );
}

export function NewChannelScreen({ navigation }) {
  const t = useT();
  const me = useMe();
  const may = useMay();
  const change = useChangeConversation();
  const form = useForm({
    draft: 'new channel',
    schema: conversationCreate,
    defaults: { name: '', open: false, memberIds: [] },
    toInput: (values) => ({ ...values, kind: 'channel', memberIds: values.memberIds.map(({ id }) => id) }),
    async submit(input, { id }) {
      await change(chatApi.startConversation, { ...input, id });
      if (navigation.isFocused()) navigation.replace('Conversation', { id });
    },
  });
  const { value, onChange } = useController({ control: form.control, name: 'open' }).field;

  return (
    <Page title={t('chat.newChannel')}>
      <Form form={form} label={t('chat.create')}>
        <Card>
          <TextField form={form} name="name" label={t('chat.channelName')} autoFocus />
          {may('directory.read') && (
            <PickField
              several
              form={form}
              name="memberIds"
              label={t('chat.members')}
              endpoint={directoryApi.directory}
              except={[me.id]}
            />
          )}
          <OpenSwitch {...{ value, onChange }} />
        </Card>
      </Form>
    </Page>
  );
}
