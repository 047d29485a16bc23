import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { shallowEqual, useDispatch } from 'react-redux';
import { Awaiting } from '../../../components/Awaiting.js';
import { Button, IconButton } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { RADIUS, SHADOW, SPACE } from '../../../constants/themes.js';
import { useT } from '../../../hooks/useT.js';
import { usePlatform } from '../../../platform/context.js';
import { markRead } from '../../../store/chat/taps.js';
import { Count } from '../Count.js';
import { MessageRow } from './MessageRow.js';
import { useRows } from './useRows.js';

const keyOf = ({ message }) => message.id;

function ToLatest({ count, onPress }) {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View style={[styles.toLatest, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton icon="chevron-double-down" label={t('chat.toLatest')} onPress={onPress} />
      {count > 0 && <Count count={count} style={styles.count} />}
    </View>
  );
}

function Paging({ pages: { isLoading, error, retry } }) {
  const t = useT();
  return (
    <View style={styles.paging}>
      {isLoading && <ActivityIndicator aria-label={t('common.loading')} />}
      {error && <Button icon="refresh" label={t('chat.notFetched')} onPress={retry} />}
    </View>
  );
}

function Messages({ conversation, thread, isOnScreen, onChoose }) {
  const dispatch = useDispatch();
  const { id, unreadCount } = conversation;
  const { place, view, isLatest, jumpTo, loadOlder, loadNewer } = thread;
  const rows = useRows(conversation, thread);
  const { Scroller } = usePlatform();
  const [inView, setInView] = useState([]);

  function onViewed(viewed) {
    const ids = viewed.map(keyOf);
    if (!place.isPassing) view.update({ top: !view.isFollowing && viewed[0]?.message.seq });
    setInView((before) => (shallowEqual(before, ids) ? before : ids));
  }

  // What has been in view is read.
  const shows = (row) => inView.includes(keyOf(row));
  const furthest = rows.findLast((row) => row.message.seq && shows(row))?.message.seq;
  const isReading = isOnScreen && unreadCount > 0 && !place.isPassing;
  useEffect(() => void (isReading && dispatch(markRead(id, furthest))), [dispatch, id, furthest, isReading]);

  const [atStart, atEnd] = [shows(rows[0]), rows.slice(-2).some(shows)];
  // A list tells once of reaching an end, and its page may not have been fetched then.
  useEffect(() => {
    if (atStart) loadOlder();
    if (atEnd) loadNewer();
  });

  const onUnfold = useCallback(() => view.update({ isFollowing: false }), [view]);

  return (
    <View style={styles.fill}>
      <Scroller
        {...{ rows, keyOf, view, isOnScreen, onViewed }}
        onStartReached={loadOlder}
        onEndReached={loadNewer}
        renderRow={(row) => <MessageRow {...row} {...{ onChoose, onUnfold }} onJump={jumpTo} />}
        target={place}
        indexOf={({ seq }) => rows.findIndex(({ message }) => message.seq >= seq)}
        isLatest={isLatest && !place.isPassing}
      />
      <Paging pages={thread.pages} />
      {(!isLatest || place.isPassing || (inView.length > 0 && !atEnd)) && (
        <ToLatest count={unreadCount} onPress={thread.goToLatest} />
      )}
    </View>
  );
}

export function MessageList(props) {
  const t = useT();
  const { messages, query } = props.thread;
  if (messages?.length > 0) return <Messages {...props} />;
  return (
    <View style={styles.waiting}>
      {messages ? (
        <EmptyState
          icon="chat-outline"
          title={t('chat.noMessages')}
          message={props.conversation.can.post && t('chat.noMessagesHint')}
        />
      ) : (
        <Awaiting query={query} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  paging: { position: 'absolute', top: SPACE.sm, alignSelf: 'center', maxWidth: '90%' },
  waiting: { flex: 1, justifyContent: 'center', padding: SPACE.md, overflow: 'hidden' },
  toLatest: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.sm,
    borderRadius: RADIUS.round,
    boxShadow: SHADOW.raised,
  },
  count: { position: 'absolute', top: -12, alignSelf: 'center', pointerEvents: 'none' },
});
