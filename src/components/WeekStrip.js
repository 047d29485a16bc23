import { weekdayOf } from '@cadran/common/time.js';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { STATUSES } from '../constants/statuses.js';
import { RADIUS } from '../constants/themes.js';
import { useFormat } from '../hooks/useFormat.js';
import { useT } from '../hooks/useT.js';
import { dotted } from '../utils/text.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Seven `days`, each `{ date, state, lateMinutes, leave }`. */
export function WeekStrip({ days, today, onPress }) {
  const t = useT();
  const format = useFormat();
  const { colors, tones } = useTheme();
  const todayLook = { backgroundColor: tones.blue.tint, borderColor: tones.blue.color };
  return (
    <View style={styles.strip}>
      {days.map(({ date, state, lateMinutes, leave }) => {
        const halfOff = leave?.half && !['leave', 'holiday'].includes(state);
        const { icon, tone, label } = STATUSES.day[state === 'worked' && lateMinutes > 0 ? 'late' : state];
        return (
          <Touchable
            key={date}
            aria-label={dotted(format.longDay(date), t(label), halfOff && t('leave.halfDayOff'))}
            onPress={() => onPress(date)}
            style={[styles.cell, { backgroundColor: colors.surface }, date === today && todayLook]}
          >
            <Text variant="labelSmall" tone="grey" maxFontSizeMultiplier={1.3}>
              {format.weekday(weekdayOf(date))}
            </Text>
            <Text variant="labelLarge" bold maxFontSizeMultiplier={1.5}>
              {Number(date.slice(8))}
            </Text>
            <View style={styles.icons}>
              <Icon name={icon} tone={tone} size={18} />
              {halfOff && <Icon name={STATUSES.day.leave.icon} tone={STATUSES.day.leave.tone} size={14} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3 },
  icons: { flexDirection: 'row', alignItems: 'center' },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
