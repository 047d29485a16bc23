import { spelt } from '@cadran/common/chat/messages.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../../components/Dialog.js';
import { linksIn, linkToMessage } from '../../../components/LinkedText.js';
import { MenuDialog } from '../../../components/MenuDialog.js';
import { useQueuedItem } from '../../../components/RefusedItems.js';
import { useCopy } from '../../../hooks/useCopy.js';
import { useT } from '../../../hooks/useT.js';
import { deleteMessage, recallMessage } from '../../../store/chat/taps.js';
import { EmojiPicker } from './EmojiPicker.js';
import { ReactorsDialog, ReadersDialog } from './PeopleDialogs.js';

const LINKS_OFFERED = 5;

const shortened = (address) => address.replace(/^\w+:\/\//, '').replace(/^(.{40}).+/u, '$1…');

export function MessageMenu({ message, mayPost, onReply, onEdit, onClose }) {
  const t = useT();
  const copy = useCopy();
  const dispatch = useDispatch();
  const server = useSelector((state) => state.session.server);
  const [step, setStep] = useState('menu');
  const { id, seq, reactions, attachmentIds, can } = message;
  const { forget } = useQueuedItem(id, attachmentIds);

  if (step === 'reactors') return <ReactorsDialog {...{ id, onClose }} />;
  if (step === 'readers') return <ReadersDialog {...{ id, onClose }} />;
  if (step === 'delete') {
    return (
      <ConfirmDialog
        title={t('chat.deleteTitle')}
        message={t('chat.deleteWarning')}
        confirmLabel={t('common.delete')}
        onConfirm={() => dispatch(deleteMessage(randomUUID(), message))}
        onClose={onClose}
      />
    );
  }

  async function unsend() {
    await forget.onPress();
    if (message.state === 'pending') await dispatch(recallMessage(randomUUID(), message));
  }

  const text = spelt(message.body, message.mentionNames);
  const leadingTo = (next) => ({ stays: true, onPress: () => setStep(next) });
  const copies = [
    text && { icon: 'content-copy', label: t('chat.copyText'), onPress: () => copy(text) },
    ...linksIn(text)
      .slice(0, LINKS_OFFERED)
      .map((link) => ({
        icon: 'web',
        label: t('chat.copyAddress', { address: shortened(link) }),
        onPress: () => copy(link),
      })),
  ];
  const ofSent = [
    mayPost && { icon: 'reply-outline', label: t('chat.reply'), onPress: onReply },
    ...copies,
    { icon: 'link-variant', label: t('chat.copyLink'), onPress: () => copy(linkToMessage(server, message)) },
    reactions.length > 0 && {
      icon: 'emoticon-outline',
      label: t('chat.reactions'),
      ...leadingTo('reactors'),
    },
    { icon: 'check-all', label: t('chat.readBy'), ...leadingTo('readers') },
    can.edit && mayPost && { icon: 'pencil-outline', label: t('chat.edit'), onPress: onEdit },
    can.edit && { icon: 'delete-outline', tone: 'red', label: t('common.delete'), ...leadingTo('delete') },
  ];

  return (
    <MenuDialog
      title={t('chat.message')}
      choices={
        seq
          ? ofSent
          : [...copies, { icon: 'delete-outline', tone: 'red', label: forget.label, onPress: unsend }]
      }
      onClose={onClose}
    >
      {seq && mayPost && <EmojiPicker message={message} onPicked={onClose} />}
    </MenuDialog>
  );
}
