import { leaveCancel } from '@cadran/common/schemas/leave.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../../components/Button.js';
import { Folded } from '../../components/Folded.js';
import { FormDialog } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { Touchable } from '../../components/Touchable.js';
import { STATUSES } from '../../constants/statuses.js';
import { RADIUS, SPACE, TOUCH } from '../../constants/themes.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { leaveApi } from '../../store/leaveApi.js';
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
          <Text key={other.id} variant="bodySmall">
            {dotted(other.memberName, words.dates(other), other.status === 'pending' && t('status.pending'))}
          </Text>
        ))}
        {more > 0 && <Text variant="bodySmall">{t('leave.request.more', { count: more })}</Text>}
      </View>
      <Icon name="calendar-month-outline" tone="blue" size={20} />
    </Touchable>
  );
}

function Body({ request }) {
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

function CancelDialog({ request: { id, status }, label, onClose }) {
  const t = useT();
  const send = useSend();
  const form = useForm({
    draft: `leave cancellation ${id}`,
    schema: leaveCancel,
    defaults: { note: '' },
    async submit(input) {
      await send(leaveApi.cancelLeave, { ...input, id });
      showToast(t('leave.request.cancelled'));
      onClose();
    },
  });
  return (
    <FormDialog
      {...{ form, onClose }}
      title={label}
      closeLabel={t('leave.request.keep')}
      action={{ label, tone: 'red' }}
    >
      <Text tone="grey" centred>
        {t(status === 'approved' ? 'leave.request.daysComeBack' : 'leave.request.noDecision')}
      </Text>
      <TextField form={form} name="note" kind="long" label={t('common.optionalNote')} />
    </FormDialog>
  );
}

function Actions({ request }) {
  const t = useT();
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const { status, cancelledAt, cancelledByName: name, cancelNote, can } = request;
  const label = t(status === 'pending' ? 'leave.request.cancelRequest' : 'leave.request.cancel');

  if (cancelledAt) {
    return (
      <View>
        {Boolean(cancelNote) && <Folded text={cancelNote} />}
        <Text variant="bodySmall" tone="grey">
          {t('leave.request.cancelledBy', { name, moment: format.moment(cancelledAt) })}
        </Text>
      </View>
    );
  }
  return (
    can.cancel && (
      <>
        <Button look="outlined" tone="red" label={label} onPress={() => setAsking(true)} />
        {asking && <CancelDialog request={request} label={label} onClose={() => setAsking(false)} />}
      </>
    )
  );
}

export const leave = {
  module: 'leave',
  screen: 'NewLeave',
  askLabel: 'leave.ask',
  describe: ({ type }, t) => ({ title: t(STATUSES.leave[type].label) }),
  Body,
  Actions,
};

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
