import { conversationUpdate } from '@cadran/common/schemas/chat.js';
import { useNavigation } from '@react-navigation/native';
import { ConfirmDialog } from '../../components/Dialog.js';
import { FormDialog } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { PickDialog } from '../../components/PickDialog.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { chatApi } from '../../store/chatApi.js';
import { directoryApi } from '../../store/directoryApi.js';
import { useChangeConversation } from './useConversation.js';

function useChange({ id }) {
  const change = useChangeConversation();
  return (changes) => change(chatApi.changeChannel, { ...changes, id });
}

export function RenameDialog({ channel, onClose }) {
  const t = useT();
  const change = useChange(channel);
  const form = useForm({
    schema: conversationUpdate,
    defaults: { name: channel.name },
    submit: (input) => change(input).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('chat.rename')} onClose={onClose}>
      <TextField form={form} name="name" label={t('chat.channelName')} autoFocus last />
    </FormDialog>
  );
}

export function AddDialog({ channel, members, onClose }) {
  const t = useT();
  const change = useChange(channel);
  const add = useAction((people) => change({ addMemberIds: people.map(({ id }) => id) }).finally(onClose));
  return (
    <PickDialog
      several
      title={t('chat.addMembers')}
      endpoint={directoryApi.directory}
      except={members.map(({ id }) => id)}
      value={[]}
      onPick={add.onPress}
      onClose={onClose}
    />
  );
}

export function RemoveDialog({ channel, member: { id, name }, onClose }) {
  const t = useT();
  const change = useChange(channel);
  return (
    <ConfirmDialog
      title={t('chat.removeNamed', { name })}
      message={t(channel.open ? 'chat.removeFromOpen' : 'chat.removeWarning')}
      confirmLabel={t('chat.remove')}
      onConfirm={() => change({ removeMemberIds: [id] })}
      onClose={onClose}
    />
  );
}

export function AccessDialog({ channel, onClose }) {
  const t = useT();
  const change = useChange(channel);
  const label = t(channel.open ? 'chat.makePrivate' : 'chat.makeOpen');
  return (
    <ConfirmDialog
      tone="blue"
      title={label}
      message={t(channel.open ? 'chat.privateHint' : 'chat.openHint')}
      confirmLabel={label}
      onConfirm={() => change({ open: !channel.open })}
      onClose={onClose}
    />
  );
}

export function LeaveDialog({ channel: { id, open, memberCount }, onClose }) {
  const t = useT();
  const send = useSend();
  const navigation = useNavigation();
  const privately = memberCount === 1 ? 'chat.leaveLast' : 'chat.leavePrivate';
  return (
    <ConfirmDialog
      title={t('chat.leave')}
      message={t(open ? 'chat.leaveOpen' : privately)}
      confirmLabel={t('chat.leaveNow')}
      onConfirm={() =>
        send(chatApi.leaveChannel, { id }).then(() => navigation.popTo('Tabs', { screen: 'Chat' }))
      }
      onClose={onClose}
    />
  );
}
