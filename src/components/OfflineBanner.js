import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { SPACE } from '../constants/themes.js';
import { useT } from '../hooks/useT.js';
import { countWaiting } from '../store/outbox.js';
import { dotted } from '../utils/text.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function OfflineBanner() {
  const t = useT();
  const { tones } = useTheme();
  const offline = useSelector((state) => Boolean(state.session.me) && !state.status.online);
  const count = useSelector(countWaiting);
  if (!offline) return null;
  return (
    <View role="status" style={[styles.banner, { backgroundColor: tones.grey.tint }]}>
      <Icon name="cloud-off-outline" size={16} />
      <Text variant="labelMedium" tone="grey">
        {dotted(t('common.offline'), count > 0 && t('common.waiting', { count }))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: 6 },
});
