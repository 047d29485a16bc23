import { Children, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

// Of a page. Widths are rounded, so a page at rest can read as a little off.
const AT_REST = 0.02;

export function Pager({ index, onIndex, children }) {
  const pages = Children.toArray(children);
  const scroller = useRef(null);
  const shown = useRef({ index: null, width: 0 });

  // A jump passes no page on its way.
  function jumpTo(page) {
    const width = scroller.current.offsetWidth;
    shown.current = { index: page, width };
    scroller.current.scrollTo({ x: page * width, animated: false });
  }

  useLayoutEffect(() => {
    if (index !== shown.current.index) jumpTo(index);
  }, [index]);

  function follow({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const { width } = shown.current;
    // Being resized or hidden scrolls too, before `onLayout` puts the page back.
    if (width === 0 || layoutMeasurement.width !== width) return;
    const position = contentOffset.x / width;
    const page = Math.round(position);
    if (page !== shown.current.index && Math.abs(position - page) < AT_REST)
      onIndex((shown.current.index = page));
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={follow}
      onLayout={() => scroller.current && jumpTo(shown.current.index)}
      style={styles.scroller}
      contentContainerStyle={{ width: `${pages.length * 100}%` }}
    >
      {pages.map((page, at) => (
        <View key={page.key} inert={at !== index} aria-hidden={at !== index} style={styles.page}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Uncontained, a swipe past the first page is the browser's Back.
  scroller: { flex: 1, scrollSnapType: 'x mandatory', overscrollBehaviorX: 'contain' },
  page: { flex: 1, scrollSnapAlign: 'start', scrollSnapStop: 'always' },
});
