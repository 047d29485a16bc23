import { useState } from 'react';
import { Avatar } from '../../components/Avatar.js';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { LinkRow } from '../../components/LinkRow.js';
import { ListPage, Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../hooks/useAction.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { chatApi } from '../../store/chatApi.js';
import { Portrait } from '../directory/Portrait.js';
import { AccessDialog, AddDialog, LeaveDialog, RemoveDialog, RenameDialog } from './ChannelDialogs.js';
import { ConversationAvatar } from './ConversationRow.js';
import { OpenSwitch } from './NewChannelScreen.js';
import { useChangeConversation, useConversation } from './useConversation.js';
import { useMembers } from './useMembers.js';

function Choices({ conversation: { id, kind, open, muted, peerId, can }, ask }) {
  const t = useT();
  const may = useMay();
  const change = useChangeConversation();
  const mute = useAction(() => change(chatApi.muteConversation, { id, muted: !muted }));
  const asking = (Dialog) => () => ask({ Dialog });
  return (
    <Card rows>
      <SwitchRow
        icon="bell-off-outline"
        title={t('chat.mute')}
        lines={[kind === 'channel' && t('chat.muteHint')]}
        value={muted}
        onChange={() => mute.busy || mute.onPress()}
      />
      {peerId && may('directory.read') && (
        <LinkRow icon="account-outline" title={t('directory.profile')} to="Profile" params={{ id: peerId }} />
      )}
      {can.manage && <OpenSwitch value={open} onChange={asking(AccessDialog)} />}
      {can.manage && <Row icon="pencil-outline" title={t('chat.rename')} onPress={asking(RenameDialog)} />}
      {can.add && may('directory.read') && (
        <Row icon="account-plus-outline" title={t('chat.addMembers')} onPress={asking(AddDialog)} />
      )}
      {kind === 'channel' && (
        <Row icon="logout" tone="red" title={t('chat.leave')} onPress={asking(LeaveDialog)} />
      )}
    </Card>
  );
}

function Details({ conversation, navigate }) {
  const t = useT();
  const me = useMe();
  const may = useMay();
  const members = useMembers(conversation.id);
  const [{ Dialog, ...asked }, ask] = useState({});
  const { kind, name, open, createdById, can } = conversation;
  const sort = open ? 'chat.openChannel' : 'chat.privateChannel';

  const renderMember = (member) => (
    <Card rows>
      <Row
        leading={<Avatar name={member.name} url={member.avatarUrl} />}
        title={member.name}
        lines={[kind === 'channel' && member.id === createdById && t('chat.creator')]}
        onPress={may('directory.read') ? () => navigate('Profile', { id: member.id }) : undefined}
        button={
          can.manage &&
          member.id !== me.id && (
            <IconButton
              icon="account-minus-outline"
              label={t('chat.removeNamed', { name: member.name })}
              onPress={() => ask({ Dialog: RemoveDialog, member })}
            />
          )
        }
      />
    </Card>
  );

  const header = (
    <>
      <Portrait name={name} line={t(kind === 'direct' ? 'chat.direct' : sort)}>
        <ConversationAvatar conversation={conversation} size={96} />
      </Portrait>
      <Choices {...{ conversation, ask }} />
      <Text role="heading" aria-level={2} variant="titleMedium" bold>
        {t('chat.members')}
      </Text>
    </>
  );

  return (
    <>
      <ListPage title={t('chat.details')} list={members} header={header} renderItem={renderMember} />
      {Dialog && <Dialog {...asked} channel={conversation} members={members.items} onClose={() => ask({})} />}
    </>
  );
}

export function ConversationDetailsScreen({ route, navigation: { navigate } }) {
  const t = useT();
  const query = useConversation(route.params.id);
  return query.data ? (
    <Details conversation={query.data} navigate={navigate} />
  ) : (
    <Page title={t('chat.details')} query={query} />
  );
}
