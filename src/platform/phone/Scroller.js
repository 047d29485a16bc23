import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const FROM_THE_END = { startRenderingFromBottom: true };
const VIEWABLE = { minimumViewTime: 100 };
const NEAR_THE_END = 32;

// The list's own way of following its end would cancel a jump that starts there.
export function Scroller({
  rows,
  keyOf,
  renderRow,
  target,
  indexOf,
  view,
  isLatest,
  isOnScreen,
  onViewed,
  ...ends
}) {
  const list = useRef();
  const [opening] = useState({ target, index: indexOf(target) });
  const now = useRef({ offset: 0, height: 0, content: 0, isSteered: true });

  function note(changes) {
    const { offset, height, content, isSteered } = Object.assign(now.current, changes);
    if (!isSteered && isLatest && content - offset - height < NEAR_THE_END)
      view.update({ isFollowing: true });
  }

  function steer() {
    view.update({ isFollowing: false });
    note({ isSteered: true });
  }

  const release = () => note({ isSteered: false });

  function resize(changes) {
    if (view.isFollowing && isOnScreen) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    note(changes);
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize } }) {
    if (contentOffset.y < now.current.offset && Math.abs(contentSize.height - now.current.content) < 1)
      view.update({ isFollowing: false });
    note({ offset: contentOffset.y, content: contentSize.height });
  }

  const goToTarget = useEffectEvent(async () => {
    const index = indexOf(target);
    steer();
    view.update({ isFollowing: index < 0 && isLatest });
    if (target === opening.target) return;
    if (index < 0) await list.current.scrollToEnd({ animated: false });
    else await list.current.scrollToIndex({ index, viewPosition: target.marked ? 0.3 : 0 });
    release();
  });
  useEffect(() => void goToTarget(), [target]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => resize({ height: nativeEvent.layout.height })}
    >
      <FlashList
        {...ends}
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderRow(item)}
        initialScrollIndex={opening.index < 0 ? undefined : opening.index}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReachedThreshold={1}
        viewabilityConfig={VIEWABLE}
        onViewableItemsChanged={({ viewableItems }) =>
          onViewed(viewableItems.flatMap(({ item }) => item ?? []))
        }
        onLoad={release}
        onScroll={onScroll}
        onScrollBeginDrag={steer}
        onScrollEndDrag={release}
        onContentSizeChange={(width, content) => resize({ content })}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
