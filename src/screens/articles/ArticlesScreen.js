import { dateIn } from '@cadran/common/time.js';
import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { Facts } from '../../components/Facts.js';
import { FoundRow } from '../../components/Found.js';
import { ListPage } from '../../components/Page.js';
import { SearchField } from '../../components/SearchField.js';
import { Strip } from '../../components/Strip.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { useArticles, useCategories } from './useArticles.js';

function ArticleCard({ article, onPress }) {
  const format = useFormat();
  const { timeZone } = useMe().workspace;
  const facts = [
    { icon: 'tag-outline', tone: 'blue', text: article.category },
    { icon: 'update', text: format.date(dateIn(article.updatedAt, timeZone)) },
  ];
  return (
    <Card rows>
      <FoundRow found={article} onPress={onPress}>
        <Facts facts={facts} />
      </FoundRow>
    </Card>
  );
}

export function ArticlesScreen({ navigation: { navigate } }) {
  const t = useT();
  const may = useMay();
  const categories = useCategories();
  const { q, unsearch, searching } = useSearch();
  const [chosen, choose] = useState();
  const category = categories.find((name) => name === chosen);
  const add = may('articles.edit') && {
    label: t('articles.new'),
    onPress: () => navigate('NewArticle', { category }),
  };
  const options = [
    { value: '', label: t('articles.all') },
    ...categories.map((name) => ({ value: name, label: name })),
  ];

  return (
    <ListPage
      title={t('articles.title')}
      list={useArticles({ q, category })}
      add={add}
      filtered={q || category}
      unfilter={category ? { label: t('articles.searchAll'), onPress: () => choose() } : unsearch}
      renderItem={(article) => (
        <ArticleCard article={article} onPress={() => navigate('Article', { id: article.id })} />
      )}
      empty={{
        icon: 'book-open-page-variant-outline',
        title: t('articles.emptyTitle'),
        message: t(add ? 'articles.emptyForWriter' : 'articles.emptyMessage'),
        action: add,
      }}
      header={
        <>
          <SearchField label={t('articles.search')} {...searching} />
          {(categories.length > 1 || Boolean(category)) && (
            <Strip>
              <Chips
                label={t('articles.category')}
                options={options}
                value={category ?? ''}
                onChange={choose}
              />
            </Strip>
          )}
        </>
      }
    />
  );
}
