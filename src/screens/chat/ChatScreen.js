import { holdsWords } from '@cadran/common/text.js';
import { useCallback, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { MenuDialog } from '../../components/MenuDialog.js';
import { ListPage } from '../../components/Page.js';
import { PickDialog } from '../../components/PickDialog.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { SearchField } from '../../components/SearchField.js';
import { useMay } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { UNREACHABLE } from '../../services/http.js';
import { byActivity } from '../../store/chat/summaries.js';
import { catchUpOnChat } from '../../store/chat/taps.js';
import { directoryApi } from '../../store/directoryApi.js';
import { ConversationRow } from './ConversationRow.js';
import { useMessageMember } from './useConversation.js';
import { draftKeyOf } from './writing/writing.js';

// A colleague who opened a conversation and wrote nothing has not started one.
const started = ({ chat, drafts, outbox }) =>
  Object.values(chat.summaries).filter(
    ({ id, kind, lastSeq }) =>
      kind === 'channel' ||
      lastSeq > 0 ||
      drafts[draftKeyOf(id)] ||
      outbox.some(({ about }) => about?.conversationId === id),
  );

function useConversations(q) {
  const dispatch = useDispatch();
  const summaries = useSelector(started, shallowEqual);
  return {
    items: byActivity(summaries).filter(({ name }) => !q || holdsWords(name, q)),
    data: useSelector((state) => state.chat.listed),
    error: useSelector((state) => !state.status.online && UNREACHABLE),
    refetch: async () => dispatch(catchUpOnChat()),
  };
}

export function ChatScreen({ navigation: { navigate } }) {
  const t = useT();
  const may = useMay();
  const today = useToday();
  const { q, unsearch, searching } = useSearch();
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
        list={useConversations(q)}
        filtered={q}
        unfilter={unsearch}
        add={add}
        header={
          <>
            <SearchField label={t('chat.search')} {...searching} />
            <RefusedItems module="chat" />
          </>
        }
        renderItem={(conversation) => <ConversationRow {...{ conversation, today }} onOpen={open} />}
        empty={{
          icon: 'chat-outline',
          title: t('chat.emptyTitle'),
          message: t('chat.emptyMessage'),
          action: add,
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
