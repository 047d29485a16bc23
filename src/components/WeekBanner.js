import { addDays } from '@cadran/common/time.js';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH } from '../constants/themes.js';
import { useFormat } from '../hooks/useFormat.js';
import { useT } from '../hooks/useT.js';
import { IconButton } from './Button.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Shows and changes the `week` of `useWeek`. */
export function WeekBanner({ week }) {
  const t = useT();
  const format = useFormat();
  const { tones } = useTheme();
  const move = (days) => () => week.show(addDays(week.from, days));
  return (
    <View style={[styles.banner, { backgroundColor: tones.blue.tint }]}>
      <IconButton icon="chevron-left" tone="blue" label={t('common.previousWeek')} onPress={move(-7)} />
      <Touchable onPress={week.isCurrent ? undefined : week.show} style={styles.period}>
        <Text variant="titleMedium" tone="blue" bold centred>
          {format.dates(week.from, week.to)}
        </Text>
        <Text variant="labelMedium" tone="blue" centred>
          {t(week.isCurrent ? 'common.thisWeek' : 'common.backToThisWeek')}
        </Text>
      </Touchable>
      <IconButton icon="chevron-right" tone="blue" label={t('common.nextWeek')} onPress={move(7)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, borderRadius: RADIUS.md },
  period: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
});
