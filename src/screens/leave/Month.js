import { addDays, datesBetween, isDate, monthOf, weekOf } from '@cadran/common/time.js';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { PeriodBanner } from '../../components/WeekBanner.js';
import { RADIUS, SPACE, TOUCH } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';

const WEEK_WIDTH = 7 * TOUCH;

/** The card around a `Month`. On a small phone it takes the page's margins, so that a thumb can hit one day. */
export const MonthCard = (props) => <Card style={styles.card} {...props} />;

function Cell({ date, today, says, chosen, tinted, muted, mark, onPress }) {
  const format = useFormat();
  const { blue } = useTheme().tones;
  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(chosen || tinted)}
      aria-label={dotted(format.longDay(date), says)}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        (chosen || tinted) && { backgroundColor: blue.tint },
        chosen ? { borderColor: blue.color } : tinted && styles.within,
      ]}
    >
      <Text
        tone={muted ? 'grey' : chosen || tinted || today ? 'blue' : undefined}
        bold={!muted}
        style={today && styles.today}
      >
        {Number(date.slice(8))}
      </Text>
      <View style={styles.mark}>{mark}</View>
    </Touchable>
  );
}

/**
 * The month of the date `shown`, in weeks. `describe(date)` gives a day's `mark`, what that `says`, and whether
 * the day is `chosen`, `tinted` or `muted`.
 */
export function Month({ shown, onShow, describe, onPress }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { firstWeekday } = useMe().workspace;
  const { from, to } = monthOf(shown);
  const weekStarts = datesBetween(weekOf(from, firstWeekday).from, to).filter(
    (date, index) => index % 7 === 0,
  );
  const show = (date) => () => isDate(date) && onShow(date);

  const cellFor = (date) =>
    date < from || date > to ? (
      <View key={date} style={styles.cell} />
    ) : (
      <Cell key={date} {...{ date, onPress }} today={date === today} {...describe(date)} />
    );

  return (
    <View>
      <PeriodBanner
        title={format.monthOfYear(from)}
        previous={{ label: t('leave.previousMonth'), onPress: show(addDays(from, -1)) }}
        next={{ label: t('leave.nextMonth'), onPress: show(addDays(to, 1)) }}
      />
      <View aria-hidden style={styles.week}>
        {format.weekOrder.map((weekday) => (
          <Text
            key={weekday}
            variant="labelSmall"
            tone="grey"
            centred
            // Any larger, and it is wider than its day.
            maxFontSizeMultiplier={1.7}
            style={styles.weekday}
          >
            {format.weekday(weekday)}
          </Text>
        ))}
      </View>
      {weekStarts.map((first) => (
        <View key={first} style={styles.week}>
          {datesBetween(first, addDays(first, 6)).map(cellFor)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', minWidth: WEEK_WIDTH + SPACE.xs, alignSelf: 'center' },
  week: { width: '100%', minWidth: WEEK_WIDTH, alignSelf: 'center', flexDirection: 'row', marginTop: 2 },
  weekday: { flex: 1, paddingVertical: 6 },
  cell: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  within: { borderRadius: 0 },
  today: { textDecorationLine: 'underline' },
  mark: {
    minHeight: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
