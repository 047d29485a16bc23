import { glimpseOf } from '@cadran/common/chat/messages.js';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/Button.js';
import { Page } from '../../components/Page.js';
import { PageFrame } from '../../components/PageFrame.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { Text } from '../../components/Text.js';
import { PAGE_WIDTH, SPACE } from '../../constants/themes.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { useWatched } from '../../hooks/useWatched.js';
import { recordWatched } from '../../store/banners.js';
import { useAskAssistant } from '../assistant/useAskAssistant.js';
import { MessageList } from './messages/MessageList.js';
import { MessageMenu } from './messages/MessageMenu.js';
import { VoicePlayer } from './messages/VoiceNote.js';
import { useConversation } from './useConversation.js';
import { useThread } from './useThread.js';
import { useTyping } from './words.js';
import { Bar } from './writing/Bar.js';
import { MessageComposer } from './writing/MessageComposer.js';
import { useEditing } from './writing/useEditing.js';
import { useReplyTo } from './writing/useReplyTo.js';

function Typing({ conversation }) {
  return (
    <Text variant="bodySmall" tone="grey" numberOfLines={1} style={styles.typing}>
      {useTyping(conversation)}
    </Text>
  );
}

function Conversation({ conversation, params, navigate }) {
  const t = useT();
  const may = useMay();
  const dispatch = useDispatch();
  const ask = useAskAssistant();
  const { id, name, can } = conversation;
  const isOnScreen = useWatched();
  const thread = useThread(conversation, params, isOnScreen);
  const [chosenId, choose] = useState(null);
  const [editing, setEditing] = useEditing(id, thread.messages);
  const [replyTo, setReplyTo] = useReplyTo(id);
  const chosen = chosenId && thread.messages?.find((message) => message.id === chosenId);

  useLayoutEffect(() => {
    dispatch(recordWatched({ id, isOnScreen }));
    return () => void dispatch(recordWatched({ id, isOnScreen: false }));
  }, [dispatch, id, isOnScreen]);

  function reply() {
    setEditing(null);
    setReplyTo(glimpseOf(chosen));
  }

  const aside = (
    <>
      {ask && conversation.lastSeq > 0 && (
        <IconButton
          icon="creation-outline"
          label={t('assistant.summarise')}
          onPress={() => ask({ prompt: t('assistant.summaries.conversation'), conversationId: id })}
        />
      )}
      <IconButton
        icon="information-outline"
        label={t('chat.details')}
        onPress={() => navigate('ConversationDetails', { id })}
      />
    </>
  );
  return (
    <PageFrame title={name} aside={aside} pinned>
      <VoicePlayer isOnScreen={isOnScreen}>
        <View style={styles.column}>
          <MessageList key={thread.place.key} {...{ conversation, thread, isOnScreen }} onChoose={choose} />
          <Typing conversation={conversation} />
          <View style={styles.refused}>
            <RefusedItems module="chat" recordId={id} spaced />
          </View>
          <Bar>
            {can.post ? (
              <MessageComposer
                key={editing?.id}
                {...{ conversationId: id, editing, replyTo }}
                onDone={editing ? () => setEditing(null) : () => setReplyTo(null)}
                onSent={thread.goToLatest}
              />
            ) : (
              <Text tone="grey" centred style={styles.closed}>
                {may('chat.edit') ? t('chat.peerLeft', { name }) : t('chat.readOnly')}
              </Text>
            )}
          </Bar>
        </View>
      </VoicePlayer>
      {chosen && !chosen.deletedAt && (
        <MessageMenu
          message={chosen}
          mayPost={can.post}
          onReply={reply}
          onEdit={() => setEditing(chosen)}
          onClose={() => choose(null)}
        />
      )}
    </PageFrame>
  );
}

export function ConversationScreen({ route: { params }, navigation: { navigate } }) {
  const t = useT();
  const query = useConversation(params.id);
  return query.data ? (
    <Conversation conversation={query.data} {...{ params, navigate }} />
  ) : (
    <Page title={t('chat.title')} query={query} />
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  typing: { minHeight: 18, paddingHorizontal: SPACE.md },
  refused: { paddingHorizontal: SPACE.sm },
  closed: { padding: 12 },
});
