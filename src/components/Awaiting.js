import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/themes.js';
import { useT } from '../hooks/useT.js';
import { isDenial } from '../store/saved.js';
import { describeError } from '../utils/errors.js';
import { Card } from './Card.js';
import { EmptyState } from './EmptyState.js';

function Skeleton() {
  const t = useT();
  const bar = [styles.bar, { backgroundColor: useTheme().tones.grey.tint }];
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {['70%', '45%', '60%'].map((width) => (
        <Card key={width}>
          <View style={[bar, { width }]} />
          <View style={bar} />
        </Card>
      ))}
    </View>
  );
}

/** What stands in for a query that has no data: a skeleton, or why it failed. */
export function Awaiting({ query: { error, refetch } }) {
  const t = useT();
  if (!error) return <Skeleton />;
  if (isDenial(error))
    return <EmptyState icon="eye-off-outline" title={t('errors.unavailable')} message={error.message} />;
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('errors.notLoaded')}
      message={describeError(error, t)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACE.md },
  bar: { height: 14, borderRadius: RADIUS.sm },
});
