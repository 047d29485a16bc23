import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { RADIUS, SPACE } from '../constants/themes.js';
import { useT } from '../hooks/useT.js';
import { api, TAGS } from '../store/api.js';
import { isDenial } from '../store/saved.js';
import { describeError } from '../utils/errors.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { EmptyState } from './EmptyState.js';
import { Text } from './Text.js';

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

/** The button for a failed query. A screen's other queries have most likely failed with it, so they go again too. */
function useRetry({ refetch }) {
  const t = useT();
  const dispatch = useDispatch();
  function onPress() {
    dispatch(api.util.invalidateTags(TAGS));
    return refetch();
  }
  return { label: t('common.retry'), onPress };
}

/** What stands in for a query that has no data: a skeleton, or why it failed. */
export function Awaiting({ query }) {
  const t = useT();
  const retry = useRetry(query);
  const { error } = query;
  if (!error) return <Skeleton />;
  if (isDenial(error))
    return <EmptyState icon="eye-off-outline" title={t('errors.unavailable')} message={error.message} />;
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('errors.notLoaded')}
      message={describeError(error, t)}
      action={retry}
    />
  );
}

/** For a part of a screen that has its own query. If that failed, it says so, lest the part pass for empty. */
export function MissingPart({ query, message }) {
  const retry = useRetry(query);
  if (query.data || !query.error || isDenial(query.error)) return null;
  return (
    <View style={styles.part}>
      <Text tone="grey" style={styles.words}>
        {message}
      </Text>
      <Button look="plain" {...retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACE.md },
  part: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  words: { flexGrow: 1, flexBasis: 140 },
  bar: { height: 14, borderRadius: RADIUS.sm },
});
