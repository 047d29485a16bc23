import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { RADIUS, SPACE, TOUCH } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';
import { useLeaveWords } from './useLeaveWords.js';

function OthersAway({ date, outlook: { othersAway, othersAwayCount } }) {
  const t = useT();
  const words = useLeaveWords();
  const navigation = useNavigation();
  const more = othersAwayCount - othersAway.length;
  const tone = othersAwayCount > 0 ? 'orange' : 'green';
  return (
    <Touchable onPress={() => navigation.navigate('LeaveCalendar', { date })} style={styles.others}>
      <View style={styles.fill}>
        <Text variant="labelLarge" tone={tone}>
          {t(othersAwayCount > 0 ? 'leave.request.alsoAway' : 'leave.request.nobodyElse')}
        </Text>
        {othersAway.map((other) => (
          <View key={other.id}>
            <Text>{other.memberName}</Text>
            <Text variant="bodySmall" tone="grey">
              {dotted(words.dates(other), other.status === 'pending' && t('status.pending'))}
            </Text>
          </View>
        ))}
        {more > 0 && <Text variant="bodySmall">{t('leave.request.more', { count: more })}</Text>}
      </View>
      <Icon name="calendar-month-outline" tone="blue" size={20} />
    </Touchable>
  );
}

/** The dates and their cost, and for an approver the balance and the rest of the team. */
export function LeaveDetails({ request }) {
  const t = useT();
  const format = useFormat();
  const words = useLeaveWords();
  const { outlook } = request;
  return (
    <View style={[styles.body, { backgroundColor: useTheme().colors.surface }]}>
      <View style={styles.summary}>
        <Text variant="labelLarge">{words.dates(request)}</Text>
        <Text variant="bodyLarge" tone="blue" bold>
          {words.days(request.days)}
        </Text>
      </View>
      {request.recorded && (
        <Text tone="grey">{t('leave.request.recordedBy', { name: request.decidedByName })}</Text>
      )}
      {outlook && (
        <>
          <Text tone={outlook.affordable ? 'grey' : 'red'}>
            {t(outlook.affordable ? 'leave.request.balance' : 'leave.form.overBalance', {
              days: words.days(outlook.daysLeft),
              after: format.number(outlook.daysLeftAfter),
            })}
          </Text>
          <OthersAway date={request.start} outlook={outlook} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 12, paddingVertical: SPACE.sm, gap: SPACE.xs, borderRadius: RADIUS.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  others: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1, gap: 2 },
});
