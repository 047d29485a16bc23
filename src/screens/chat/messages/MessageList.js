import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Awaiting } from '../../../components/Awaiting.js';
import { IconButton } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { RADIUS, SHADOW, SPACE } from '../../../constants/themes.js';
import { useT } from '../../../hooks/useT.js';
import { usePlatform } from '../../../platform/context.js';
import { markRead } from '../../../store/chat/taps.js';
import { Count } from '../Count.js';
import { MessageRow } from './MessageRow.js';
import { useRows } from './useRows.js';

const IN_HISTORY = { startRenderingFromBottom: true };
const AT_LATEST = { ...IN_HISTORY, autoscrollToBottomThreshold: 0.2, animateAutoScrollToBottom: false };
const VIEWABLE = { minimumViewTime: 100 };

const isAtEnd = ({ contentOffset, layoutMeasurement, contentSize }) =>
  contentSize.height - contentOffset.y - layoutMeasurement.height < SPACE.xl;
const keyOf = ({ message }) => message.id;
const indexOf = (rows, seq) => rows.findIndex(({ message }) => message.seq >= seq);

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

function Messages({ conversation, thread, isOnScreen, onChoose }) {
  const dispatch = useDispatch();
  const { id, unreadCount } = conversation;
  const { place, isLatest, jumpTo, loadOlder, loadNewer } = thread;
  const rows = useRows(conversation, thread);
  const online = useSelector((state) => state.status.online);
  const list = useRef();
  const [opening] = useState({ place, index: indexOf(rows, place.seq) });
  const [inView, setInView] = useState([]);

  useEffect(() => {
    if (place === opening.place) return;
    const index = indexOf(list.current.props.data, place.seq);
    if (index < 0) list.current.scrollToEnd({ animated: false });
    else list.current.scrollToIndex({ index, viewPosition: place.marked ? 0.3 : 0 });
  }, [place, opening]);

  // The keyboard and a growing field take their room from the top of the list.
  const restsAtEnd = useRef(opening.index < 0);
  const keepAtEnd = () =>
    restsAtEnd.current && isLatest && list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });

  // What has been in view is read.
  const furthest = Math.max(0, ...inView.map(({ seq = 0 }) => seq));
  const isReading = isOnScreen && unreadCount > 0 && !place.isPassing;
  useEffect(() => void (isReading && dispatch(markRead(id, furthest))), [dispatch, id, furthest, isReading]);

  const shows = (row) => inView.some((message) => message.id === row?.message.id);
  const [atStart, atEnd] = [shows(rows[0]), rows.slice(-2).some(shows)];
  // The list tells only once of reaching an end, and the network may have been gone then.
  useEffect(() => {
    if (online && atStart) loadOlder();
    if (online && atEnd) loadNewer();
  });

  return (
    <View style={styles.fill} onLayout={keepAtEnd}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        CellRendererComponent={usePlatform().ListCell}
        onScroll={({ nativeEvent }) => void (restsAtEnd.current = isAtEnd(nativeEvent))}
        style={styles.list}
        renderItem={useCallback(
          ({ item }) => (
            <MessageRow {...item} onChoose={onChoose} onJump={jumpTo} />
          ),
          [onChoose, jumpTo],
        )}
        initialScrollIndex={opening.index < 0 ? undefined : opening.index}
        maintainVisibleContentPosition={isLatest ? AT_LATEST : IN_HISTORY}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onEndReached={loadNewer}
        viewabilityConfig={VIEWABLE}
        onViewableItemsChanged={useCallback(
          ({ viewableItems }) => setInView(viewableItems.map(({ item }) => item?.message ?? {})),
          [],
        )}
        keyboardShouldPersistTaps="handled"
      />
      {(!isLatest || (inView.length > 0 && !atEnd)) && (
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
  // The list keeps its own place. A browser would shift it a second time.
  list: { overflowAnchor: 'none' },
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
