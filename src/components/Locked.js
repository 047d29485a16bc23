import { useGoBack } from '../hooks/useGoBack.js';
import { useT } from '../hooks/useT.js';
import { EmptyState } from './EmptyState.js';

/** In place of a form, for a record that its viewer may read but not change. */
export function Locked() {
  const t = useT();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="lock-outline"
      title={t('errors.locked')}
      message={t('errors.lockedHint')}
      action={{ label: t('common.back'), onPress: () => goBack() }}
    />
  );
}
