import { daysLapsing } from '@cadran/common/leave/balances.js';
import { costOf } from '@cadran/common/leave/days.js';
import { daysBetween } from '@cadran/common/time.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { STATUSES } from '../../constants/statuses.js';
import { RADIUS, SPACE } from '../../constants/themes.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';
import { AdjustDialog } from './AdjustDialog.js';
import { useLeaveWords } from './useLeaveWords.js';

const WARNING_DAYS = 90;

function Balance({ balance, onAdjust }) {
  const t = useT();
  const format = useFormat();
  const { tones } = useTheme();
  const { daysTotal, daysUsed, daysPending, daysLeft } = balance;
  const { icon, label } = STATUSES.leave[balance.type];
  const figures = [
    [t('leave.balances.total'), daysTotal],
    [t('leave.balances.used'), daysUsed, 'blue'],
    [t('status.pending'), daysPending, 'orange'],
    [t('leave.balances.left'), daysLeft, daysLeft > 0 ? 'green' : 'red'],
  ];
  const share = (days, tone) => ({
    width: `${Math.min(100, (100 * days) / daysTotal || 0)}%`,
    backgroundColor: tones[tone].color,
  });

  return (
    <View role="group" aria-label={t(label)} style={styles.balance}>
      <View style={styles.line}>
        <Icon name={icon} tone="blue" size={20} />
        <Text variant="titleSmall" bold style={styles.fill}>
          {t(label)}
        </Text>
        {onAdjust && (
          <IconButton
            icon="pencil-outline"
            tone="blue"
            label={dotted(t('leave.balances.adjust'), t(label))}
            onPress={onAdjust}
          />
        )}
      </View>
      <View aria-hidden style={[styles.bar, { backgroundColor: tones.grey.tint }]}>
        <View style={share(daysUsed, 'blue')} />
        <View style={share(daysPending, 'orange')} />
      </View>
      <View style={styles.figures}>
        {figures.map(([name, days, tone]) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${name} ${format.number(days)}`}
            style={styles.figure}
          >
            <Text variant="titleMedium" tone={tone} bold centred>
              {format.number(days)}
            </Text>
            <Text variant="labelSmall" tone="grey" centred>
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Lapsing({ balance, leave, holidays }) {
  const t = useT();
  const format = useFormat();
  const words = useLeaveWords();
  const today = useToday();
  const approved = leave
    .filter(({ status, type }) => status === 'approved' && type === balance.type)
    .flatMap((each) => costOf(each, holidays));
  const days = daysLapsing(balance, balance.renewsOn, approved, useMe().workspace);
  if (days <= 0 || daysBetween(today, balance.renewsOn) > WARNING_DAYS) return null;
  return (
    <Notice
      tone="orange"
      message={t('leave.balances.lapsing', { days: words.days(days), date: format.date(balance.renewsOn) })}
    />
  );
}

export function Balances({ overview: { member, balances, leave, holidays, can } }) {
  const t = useT();
  const format = useFormat();
  const words = useLeaveWords();
  const { carryOverCap } = useMe().workspace;
  const [adjusting, setAdjusting] = useState(null);
  const annual = balances.find(({ type }) => type === 'annual');
  const { renewsOn, daysCarried } = annual;
  const remarks = [
    daysCarried > 0 && t('leave.balances.carried', { days: words.days(daysCarried) }),
    !renewsOn && t('leave.balances.atLeaving'),
    renewsOn &&
      t(
        carryOverCap === null
          ? 'leave.balances.carriesAll'
          : carryOverCap > 0
            ? 'leave.balances.carriesSome'
            : 'leave.balances.carriesNone',
        {
          date: format.date(renewsOn),
          days: words.days(carryOverCap ?? 0),
        },
      ),
  ];

  return (
    <Card style={styles.card}>
      {renewsOn && <Lapsing balance={annual} leave={leave} holidays={holidays} />}
      {balances.map((balance) => (
        <Balance
          key={balance.type}
          balance={balance}
          onAdjust={can.adjust && (() => setAdjusting(balance.type))}
        />
      ))}
      <Text variant="bodySmall" tone="grey">
        {remarks.filter(Boolean).join(' ')}
      </Text>
      {adjusting && (
        <AdjustDialog
          member={member}
          balance={balances.find(({ type }) => type === adjusting)}
          onClose={() => setAdjusting(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  balance: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, minWidth: '18%' },
  fill: { flex: 1 },
  bar: { height: SPACE.sm, flexDirection: 'row', borderRadius: RADIUS.round, overflow: 'hidden' },
});
