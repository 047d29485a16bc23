import { articleCreate } from '@cadran/common/schemas/articles.js';
import { holdsWords } from '@cadran/common/text.js';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { ButtonPair } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chips } from '../../components/Chips.js';
import { Form } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Locked } from '../../components/Locked.js';
import { Notice } from '../../components/Notice.js';
import { Page } from '../../components/Page.js';
import { showToast } from '../../components/Toasts.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useT } from '../../hooks/useT.js';
import { articlesApi } from '../../store/articlesApi.js';
import { BodyField } from './BodyField.js';
import { useArticle, useCategories } from './useArticles.js';

const SUGGESTED = 6;

function CategoryField({ form }) {
  const t = useT();
  const typed = useWatch({ control: form.control, name: 'category' });
  const categories = useCategories();
  const options = categories
    .filter((name) => categories.includes(typed) || holdsWords(name, typed))
    .slice(0, SUGGESTED)
    .map((name) => ({ value: name, label: name }));
  const choose = (name) => form.setValue('category', name, { shouldValidate: true });
  return (
    <>
      <TextField form={form} name="category" label={t('articles.category')} />
      {options.length > 0 && (
        <Chips label={t('articles.categories')} options={options} value={typed} onChange={choose} />
      )}
    </>
  );
}

/** Someone else has changed the text since this one was `basedOn` it. The server refuses it until one is chosen. */
function Clash({ form, article: { id, revision, updatedByName } }) {
  const t = useT();
  const navigation = useNavigation();
  const basedOn = useWatch({ control: form.control, name: 'basedOn' });
  if (!basedOn || basedOn === revision || form.busy) return null;
  return (
    <Notice tone="orange" message={t('articles.clash', { name: updatedByName })}>
      <ButtonPair
        secondary={{
          tone: 'orange',
          label: t('articles.readTheirs'),
          onPress: () => navigation.popTo('Article', { id }),
        }}
        primary={{
          tone: 'orange',
          label: t('articles.keepMine'),
          onPress: () => form.setValue('basedOn', revision),
        }}
      />
    </Notice>
  );
}

function ArticleForm({ article, onSaved }) {
  const t = useT();
  const { id, title, category, body, revision = null } = article;
  const form = useRecordForm({
    id,
    draft: `article ${id ?? 'new'}`,
    schema: articleCreate,
    defaults: { title, category, body, basedOn: null },
    toChanges: (changes, { basedOn }) => ({ ...changes, revision: basedOn ?? revision }),
    endpoint: articlesApi.changeArticle,
    adding: articlesApi.addArticle,
    onSaved(saved) {
      form.setValue('basedOn', null);
      onSaved(saved);
    },
  });

  return (
    <Form form={form} label={id ? undefined : t('articles.publish')}>
      <Card>
        <TextField form={form} name="title" label={t('tasks.titleField')} autoFocus={!id} />
        <CategoryField form={form} />
      </Card>
      <Card>
        <BodyField
          form={form}
          onChanging={() => form.getValues('body') === body && form.setValue('basedOn', revision)}
        />
      </Card>
      <Clash form={form} article={article} />
    </Form>
  );
}

export function NewArticleScreen({ navigation, route }) {
  const t = useT();

  function open({ id }) {
    showToast(t('articles.published'));
    if (navigation.isFocused()) navigation.replace('Article', { id });
  }

  return (
    <Page title={t('articles.new')}>
      <ArticleForm article={{ title: '', category: route.params?.category ?? '', body: '' }} onSaved={open} />
    </Page>
  );
}

export function EditArticleScreen({ route }) {
  const t = useT();
  const goBack = useGoBack();
  return (
    <Page title={t('articles.edit')} query={useArticle(route.params.id)}>
      {(article) =>
        article.can.edit ? (
          <ArticleForm article={article} onSaved={() => goBack(t('articles.saved'))} />
        ) : (
          <Locked />
        )
      }
    </Page>
  );
}
