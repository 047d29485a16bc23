import { glimpseOf } from '@cadran/common/chat/messages.js';
import { addDays, dateIn } from '@cadran/common/time.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { useT } from '../../hooks/useT.js';
import { Count } from './Count.js';
import { Tick } from './messages/Tick.js';
import { useTyping, wordsOf } from './words.js';
import { draftKeyOf } from './writing/writing.js';

export function ConversationAvatar({ conversation: { kind, name, open, avatarUrl }, size }) {
  const isChannel = kind === 'channel';
  return <Avatar {...{ name, size }} url={avatarUrl} icon={isChannel && (open ? 'pound' : 'lock-outline')} />;
}

/** The line under a conversation's name: its `text`, and maybe a `tone` and the `tick` of one's own message. */
function useLastLine(conversation, isOpen) {
  const t = useT();
  const me = useMe();
  const { id, kind, lastMessage, seenSeq } = conversation;
  const typing = useTyping(conversation);
  const draft = useSelector((state) => (isOpen ? undefined : state.drafts[draftKeyOf(id)]?.values));
  const unsent = useOutbox((item) => item.kind === 'message' && item.about.conversationId === id);
  const item = unsent.find(({ state }) => state === 'failed') ?? unsent.at(-1);

  if (typing) return { text: typing, tone: 'blue' };
  if (item) {
    const text = wordsOf(glimpseOf({ ...item.data, ...item.shown, fileKind: 'file' }), t);
    return { text, tick: item.state, tone: item.state === 'failed' ? 'red' : undefined };
  }
  if ((draft?.text.trim() || draft?.attachmentIds.length) && !conversation.unreadCount)
    return { text: t('chat.draft', { text: draft.text || t('chat.files.file') }), tone: 'orange' };
  if (!lastMessage) return { text: t('chat.noMessages') };
  const text = wordsOf(lastMessage, t);
  if (lastMessage.authorId === me.id) return { text, tick: seenSeq >= lastMessage.seq ? 'read' : 'sent' };
  return { text: kind === 'channel' ? t('chat.saidBy', { name: lastMessage.authorName, text }) : text };
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  today,
  inPane,
  chosen,
  onOpen,
}) {
  const t = useT();
  const me = useMe();
  const format = useFormat();
  const { tones } = useTheme();
  const { id, name, activeAt, unreadCount, mentioned, muted } = conversation;
  const { text, tone = 'grey', tick } = useLastLine(conversation, chosen);
  const day = dateIn(activeAt, me.workspace.timeZone);
  const earlier = day === addDays(today, -1) ? t('chat.yesterday') : format.date(day);

  return (
    <Touchable
      aria-current={chosen || undefined}
      accessibilityState={{ selected: chosen }}
      onPress={() => onOpen(id)}
      style={[styles.row, inPane && styles.inPane, chosen && tones.blue.wash]}
    >
      <ConversationAvatar conversation={conversation} size={inPane ? 40 : 48} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="bodyLarge" bold={unreadCount > 0} numberOfLines={1} style={styles.words}>
            {name}
          </Text>
          <Text variant="bodySmall" tone={unreadCount > 0 && !muted ? 'blue' : 'grey'}>
            {day >= today ? format.time(activeAt) : earlier}
          </Text>
        </View>
        <View style={styles.line}>
          {tick && <Tick state={tick} />}
          <Text tone={tone} numberOfLines={1} style={styles.words}>
            {text}
          </Text>
          {muted && (
            <View role="img" aria-label={t('chat.muted')}>
              <Icon name="bell-off-outline" size={16} />
            </View>
          )}
          {mentioned && (
            <View role="img" aria-label={t('chat.mentioned')}>
              <Icon name="at" tone="blue" size={18} />
            </View>
          )}
          {unreadCount > 0 && <Count count={unreadCount} tone={muted ? 'grey' : 'blue'} />}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  inPane: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.md },
  words: { flex: 1 },
  line: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
