import { useCallback, useState } from 'react';
import { MenuDialog } from '../../components/MenuDialog.js';
import { ListPage } from '../../components/Page.js';
import { PickDialog } from '../../components/PickDialog.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { SearchField } from '../../components/SearchField.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useMay } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { ConversationRow } from './ConversationRow.js';
import { useMessageMember } from './useConversation.js';
import { useConversations } from './useConversations.js';

export function ChatScreen({ navigation: { navigate } }) {
  const t = useT();
  const may = useMay();
  const today = useToday();
  const { q, unsearch, searching } = useSearch();
  // At a desk the list is in the pane.
  const { isDesk } = useLayout();
  const list = useConversations(!isDesk && q);
  const [dialog, setDialog] = useState(null);
  const message = useMessageMember();
  const close = () => setDialog(null);
  const open = useCallback((id) => navigate('Conversation', { id }), [navigate]);

  const add = { label: t('chat.start'), onPress: () => setDialog('menu') };
  const choices = [
    may('chat.edit') &&
      may('directory.read') && {
        icon: 'account-outline',
        label: t('chat.newMessage'),
        onPress: () => setDialog('people'),
      },
    may('chat.edit') && { icon: 'pound', label: t('chat.newChannel'), onPress: () => navigate('NewChannel') },
    { icon: 'compass-outline', label: t('chat.browse'), onPress: () => navigate('Channels') },
  ];

  function write([{ id }]) {
    close();
    message.onPress(id);
  }

  return (
    <>
      <ListPage
        root
        title={t('chat.title')}
        list={isDesk ? { ...list, items: [] } : list}
        filtered={!isDesk && q}
        unfilter={unsearch}
        add={add}
        header={
          <>
            {!isDesk && <SearchField label={t('chat.search')} {...searching} />}
            <RefusedItems module="chat" />
          </>
        }
        renderItem={(conversation) => <ConversationRow {...{ conversation, today }} onOpen={open} />}
        empty={{
          icon: 'chat-outline',
          title: t(list.items.length > 0 ? 'chat.choose' : 'chat.emptyTitle'),
          message: t('chat.emptyMessage'),
          action: list.items.length === 0 && add,
        }}
      />
      {dialog === 'menu' && <MenuDialog title={add.label} choices={choices} onClose={close} />}
      {dialog === 'people' && (
        <PickDialog
          title={t('chat.newMessage')}
          endpoint={directoryApi.directory}
          value={[]}
          onPick={write}
          onClose={close}
        />
      )}
    </>
  );
}
