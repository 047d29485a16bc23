import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { Page } from '../../components/Page.js';
import { Text } from '../../components/Text.js';
import { SPACE } from '../../constants/themes.js';
import { useCopy } from '../../hooks/useCopy.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { articlesApi } from '../../store/articlesApi.js';
import { Prose } from './Prose.js';
import { useArticle } from './useArticles.js';

export function ArticleScreen({ navigation, route }) {
  const t = useT();
  const copy = useCopy();
  const format = useFormat();
  const server = useSelector((state) => state.session.server);
  const { id } = route.params;
  const query = useArticle(id);
  const aside = query.data?.can.edit && (
    <IconButton
      icon="pencil-outline"
      tone="blue"
      label={t('articles.edit')}
      onPress={() => navigation.navigate('EditArticle', { id })}
    />
  );

  return (
    <Page title={t('articles.article')} subject={query.data?.title} query={query} aside={aside}>
      {({ title, category, body, updatedAt, updatedByName, can }) => (
        <>
          <View style={styles.head}>
            <Text variant="labelLarge" tone="blue">
              {category}
            </Text>
            <Text selectable role="heading" aria-level={2} variant="headlineSmall" bold>
              {title}
            </Text>
            <Text variant="bodySmall" tone="grey">
              {t('articles.updated', { name: updatedByName, moment: format.moment(updatedAt) })}
            </Text>
          </View>
          <Prose body={body} />
          <Button
            look="outlined"
            icon="link-variant"
            label={t('articles.copyLink')}
            onPress={() => copy(`${server}/app/articles/${id}`)}
          />
          {can.edit && (
            <DeleteButton
              id={id}
              endpoint={articlesApi.deleteArticle}
              label={t('articles.delete')}
              message={t('articles.deleteMessage')}
              done={t('articles.deleted')}
            />
          )}
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ head: { gap: SPACE.xs } });
