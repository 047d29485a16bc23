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

// The largest text at which seven weekdays fit across a small phone.
const SEVEN_ABREAST = 1.3;

/** Seven `days`, each `{ date, state, lateMinutes, leave }`, as one button. */
export function WeekStrip({ days, today, onPress }) {
  const t = useT();
  const format = useFormat();
  const { colors, tones } = useTheme();
  const todayLook = { backgroundColor: tones.blue.tint, borderColor: tones.blue.color };
  return (
    <Touchable onPress={onPress} style={styles.strip}>
      {days.map(({ date, state, lateMinutes, leave }) => {
        const halfOff = leave?.half && !['leave', 'holiday'].includes(state);
        const { icon, tone, label } = STATUSES.day[state === 'worked' && lateMinutes > 0 ? 'late' : state];
        return (
          <View
            key={date}
            role="img"
            aria-label={dotted(format.longDay(date), t(label), halfOff && t('leave.halfDayOff'))}
            style={[styles.cell, { backgroundColor: colors.surface }, date === today && todayLook]}
          >
            <Text variant="labelSmall" tone="grey" maxFontSizeMultiplier={SEVEN_ABREAST}>
              {format.weekday(weekdayOf(date))}
            </Text>
            <Text variant="labelLarge" bold>
              {Number(date.slice(8))}
            </Text>
            <View style={styles.icons}>
              <Icon name={icon} tone={tone} size={18} />
              {halfOff && <Icon name={STATUSES.day.leave.icon} tone={STATUSES.day.leave.tone} size={14} />}
            </View>
          </View>
        );
      })}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  icons: { flexDirection: 'row', alignItems: 'center' },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
