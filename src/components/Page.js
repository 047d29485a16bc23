import { useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/themes.js';
import { useT } from '../hooks/useT.js';
import { Awaiting } from './Awaiting.js';
import { EmptyState } from './EmptyState.js';
import { OutOfDateBanner } from './OfflineBanner.js';
import { PageFrame, useScrolling } from './PageFrame.js';

const FILLS_WITHIN_MS = 2000;

/** Keeps a page at its end while its parts arrive. */
function useScrollToEnd(wanted) {
  const ref = useRef();
  const [openedAt] = useState(() => performance.now());
  const follow = () =>
    performance.now() - openedAt < FILLS_WITHIN_MS && ref.current.scrollToEnd({ animated: false });
  return wanted && { ref, onContentSizeChange: follow };
}

/** A scrolling screen. With a `query`, its children are a function of the data, and `header` shows meanwhile. */
export function Page({ query, header, atEnd, children, ...frame }) {
  const toEnd = useScrollToEnd(atEnd);
  const scrolling = useScrolling({ query, ...frame });
  return (
    <PageFrame {...frame}>
      <OutOfDateBanner query={query} />
      <ScrollView {...scrolling} {...toEnd}>
        <View style={styles.stack}>
          {header}
          {!query && children}
          {query && (query.data ? children(query.data) : <Awaiting query={query} />)}
        </View>
      </ScrollView>
    </PageFrame>
  );
}

/** The rows of a `useList`, virtualised. While `filtered`, no rows means no match, with `unfilter` as its action. */
export function PagedList({ list, renderItem, empty, filtered, unfilter, ...props }) {
  const t = useT();
  const noMatch = {
    icon: 'magnify',
    title: t('common.noMatch'),
    message: t('common.noMatchHint'),
    action: unfilter && { look: 'outlined', ...unfilter },
  };
  // What others fill, its reader can only look for again. Nobody fills a `settled` list.
  const checkAgain = !empty?.settled && {
    look: 'outlined',
    label: t('common.checkAgain'),
    onPress: list.refetch,
  };
  return (
    <FlatList
      data={list.items}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      onEndReached={list.loadMore}
      ListEmptyComponent={
        list.data ? (
          <EmptyState {...(filtered ? noMatch : { ...empty, action: empty?.action || checkAgain })} />
        ) : (
          <Awaiting query={list} />
        )
      }
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const Gap = () => <View style={styles.gap} />;

/** A `PagedList` of cards that fills a page, and scrolls clear of its `add` button. Lists side by side are `tight`. */
export function CardList({ add, tight, ...props }) {
  return (
    <>
      <OutOfDateBanner query={props.list} />
      <PagedList
        {...props}
        {...useScrolling({ query: props.list, add, tight })}
        ItemSeparatorComponent={Gap}
      />
    </>
  );
}

export function ListPage({ title, root, aside, header, ...props }) {
  return (
    <PageFrame {...{ title, root, aside }} add={props.add}>
      <CardList
        {...props}
        ListHeaderComponent={header && <View style={[styles.stack, styles.header]}>{header}</View>}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  header: { marginBottom: SPACE.md },
  gap: { height: SPACE.sm },
});
