import { Children, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

export function Pager({ index, onIndex, children }) {
  const pager = useRef(null);
  const [first] = useState(index);
  const shown = useRef(index);
  // The pager also reports the pages that it is sent to, by when `index` may have moved on.
  const onItsWay = useRef(false);

  useEffect(() => {
    if (index === shown.current) return;
    shown.current = index;
    onItsWay.current = true;
    pager.current.setPage(index);
  }, [index]);

  function arrive({ nativeEvent: { position } }) {
    if (position === shown.current) onItsWay.current = false;
    else if (!onItsWay.current) onIndex((shown.current = position));
  }

  function yieldToFinger({ nativeEvent }) {
    if (nativeEvent.pageScrollState === 'dragging') onItsWay.current = false;
  }

  return (
    <PagerView
      ref={pager}
      initialPage={first}
      onPageSelected={arrive}
      onPageScrollStateChanged={yieldToFinger}
      style={styles.fill}
    >
      {Children.toArray(children).map((page) => (
        <View key={page.key}>{page}</View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
