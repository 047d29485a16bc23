import { EmptyState } from '../components/EmptyState.js';
import { Page } from '../components/Page.js';
import { useT } from '../hooks/useT.js';

function NotFoundScreen({ navigation }) {
  const t = useT();
  return (
    <Page title={t('common.appName')}>
      <EmptyState
        icon="link-variant-off"
        title={t('errors.notFound')}
        message={t('errors.notFoundHint')}
        action={{ label: t('errors.toHome'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
      />
    </Page>
  );
}

export const NOT_FOUND = { name: 'NotFound', path: 'not-found', component: NotFoundScreen };
