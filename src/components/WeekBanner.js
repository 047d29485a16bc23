import { addDays } from '@cadran/common/time.js';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH } from '../constants/themes.js';
import { useFormat } from '../hooks/useFormat.js';
import { useT } from '../hooks/useT.js';
import { IconButton } from './Button.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A period between two arrows. `previous` and `next` are each `{ label, onPress }`. */
export function PeriodBanner({ title, caption, onPress, previous, next }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.banner, !caption && styles.slim, { backgroundColor: tones.blue.tint }]}>
      <IconButton icon="chevron-left" tone="blue" {...previous} />
      <Touchable onPress={onPress} style={styles.period}>
        <Text variant="titleMedium" tone="blue" bold centred>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="labelMedium" tone="blue" centred>
            {caption}
          </Text>
        )}
      </Touchable>
      <IconButton icon="chevron-right" tone="blue" {...next} />
    </View>
  );
}

/** Shows and changes the `week` of `useWeek`. */
export function WeekBanner({ week }) {
  const t = useT();
  const format = useFormat();
  const move = (days) => () => week.show(addDays(week.from, days));
  return (
    <PeriodBanner
      title={format.dates(week.from, week.to)}
      caption={t(week.isCurrent ? 'common.thisWeek' : 'common.backToThisWeek')}
      onPress={week.isCurrent ? undefined : week.show}
      previous={{ label: t('common.previousWeek'), onPress: move(-7) }}
      next={{ label: t('common.nextWeek'), onPress: move(7) }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, borderRadius: RADIUS.md },
  slim: { padding: 0 },
  period: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
});
