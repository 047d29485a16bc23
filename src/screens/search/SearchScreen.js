import { useCallback, useEffect, useRef, useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { SearchField } from '../../components/SearchField.js';
import { Text } from '../../components/Text.js';
import { useList } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { searchApi } from '../../store/searchApi.js';
import { useAskAssistant } from '../assistant/useAskAssistant.js';
import { HitRow } from './HitRow.js';

const [OF_EACH_KIND, OF_ONE_KIND] = [3, 100];
const NOTHING_ASKED = { data: {}, items: [] };

function Group({ group: { id: kind, hits }, onMore }) {
  const t = useT();
  const title = t(`search.kinds.${kind}`);
  const more = onMore && (
    <Button
      look="plain"
      label={t('search.seeAll')}
      aria-label={t('search.seeAllOf', { kind: title })}
      onPress={onMore}
    />
  );
  return (
    <Card rows title={title}>
      {hits.map((hit) => (
        <HitRow key={hit.id} hit={hit} />
      ))}
      {more}
    </Card>
  );
}

const grouped = (hits) =>
  [...new Set(hits.map(({ kind }) => kind))].map((id) => ({
    id,
    hits: hits.filter(({ kind }) => kind === id),
  }));

export function SearchScreen({ route, navigation }) {
  const t = useT();
  const ask = useAskAssistant();
  const field = useRef();
  const unsearch = { look: 'outlined', label: t('common.clearSearch'), onPress: () => field.current.clear() };
  const initial = route.params?.q;
  const [{ q, kind }, setView] = useState({ q: initial });
  const onSearch = useCallback((words) => setView((view) => ({ q: words, kind: words && view.kind })), []);
  // In the address, the words outlast a reload.
  useEffect(() => void (q !== initial && navigation.setParams({ q })), [navigation, q, initial]);
  const found = useList(
    searchApi.search,
    { q, kind, limit: kind ? OF_ONE_KIND : OF_EACH_KIND },
    { skip: !q, afresh: true },
  );
  const hasMore = (each) => found.data?.moreOf.includes(each);
  const items = kind ? found.items.filter((hit) => hit.kind === kind) : grouped(found.items);

  const renderItem = (item) =>
    kind ? (
      <Card rows>
        <HitRow hit={item} />
      </Card>
    ) : (
      <Group group={item} onMore={hasMore(item.id) && (() => setView({ q, kind: item.id }))} />
    );

  const header = (
    <>
      <SearchField
        ref={field}
        autoFocus
        initial={initial}
        label={t('search.everything')}
        onSearch={onSearch}
      />
      {kind && (
        <Row
          flush
          title={t(`search.kinds.${kind}`)}
          button={<Button look="plain" label={t('search.allKinds')} onPress={() => setView({ q })} />}
        />
      )}
      {hasMore(kind) && items.length === OF_ONE_KIND && (
        <Text tone="grey">{t('search.onlyBest', { count: OF_ONE_KIND })}</Text>
      )}
      {ask && !kind && q?.includes(' ') && (
        <Card rows>
          <Row
            icon="creation-outline"
            tone="blue"
            title={t('search.ask')}
            onPress={() => ask({ prompt: q })}
          />
        </Card>
      )}
    </>
  );

  return (
    <ListPage
      {...{ header, renderItem }}
      title={t('search.title')}
      list={{ ...found, ...(q ? { items } : NOTHING_ASKED) }}
      empty={
        q
          ? { icon: 'magnify', title: t('common.noMatch'), message: t('search.noMatch'), action: unsearch }
          : {
              icon: 'text-search',
              title: t('search.emptyTitle'),
              message: t('search.emptyMessage'),
              settled: true,
            }
      }
    />
  );
}
