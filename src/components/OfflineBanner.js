import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { SPACE } from '../constants/themes.js';
import { useT } from '../hooks/useT.js';
import { countWaiting } from '../store/outbox.js';
import { dotted } from '../utils/text.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

function Banner({ icon, text }) {
  const { tones } = useTheme();
  return (
    <View role="status" style={[styles.banner, { backgroundColor: tones.grey.tint }]}>
      <Icon name={icon} size={16} />
      <Text variant="labelMedium" tone="grey" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

export function OfflineBanner() {
  const t = useT();
  const offline = useSelector((state) => Boolean(state.session.me) && !state.status.online);
  const count = useSelector(countWaiting);
  if (!offline) return null;
  const text = dotted(t('common.offline'), count > 0 && t('common.waiting', { count }));
  return <Banner icon="cloud-off-outline" text={text} />;
}

/** For a server that answers but fails, so that what was saved earlier doesn't pass for the present. */
export function OutOfDateBanner({ query }) {
  const t = useT();
  if (!(query?.data && query.error?.status >= 500)) return null;
  return <Banner icon="cloud-alert-outline" text={t('errors.outOfDate')} />;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: 6 },
  words: { flexShrink: 1 },
});
