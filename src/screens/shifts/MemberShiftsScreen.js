import { useState } from 'react';
import { ButtonPair } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { heldBy, useData, useList, useSend } from '../../hooks/useData.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { membersApi } from '../../store/membersApi.js';
import { shiftsApi } from '../../store/shiftsApi.js';
import { useShiftWords } from './useShiftWords.js';

function ShiftCard({ shift }) {
  const t = useT();
  const send = useSend();
  const today = useToday();
  const { pattern, period } = useShiftWords()(shift);
  const [asking, setAsking] = useState(null);
  const { id, validFrom, validTo } = shift;
  const isOver = Boolean(validTo) && validTo < today;
  const goesOn = validFrom <= today && (!validTo || validTo > today);

  const actions = {
    remove: () => send(shiftsApi.deleteShift, { id }),
    end: () => send(shiftsApi.changeShift, { id, validTo: today }),
  };
  const button = (action, tone) => ({
    look: 'outlined',
    tone,
    label: t(`shifts.actions.${action}`),
    onPress: () => setAsking(action),
  });

  return (
    <Card>
      <Row
        flush
        icon={isOver ? 'history' : 'timetable'}
        tone={isOver ? 'grey' : 'blue'}
        title={pattern}
        lines={[period]}
      />
      {shift.can.edit && <ButtonPair secondary={button('remove', 'red')} primary={goesOn && button('end')} />}
      {asking && (
        <ConfirmDialog
          title={pattern}
          message={t(`shifts.warnings.${asking}`)}
          confirmLabel={t(`shifts.actions.${asking}`)}
          onConfirm={actions[asking]}
          onClose={() => setAsking(null)}
        />
      )}
    </Card>
  );
}

export function MemberShiftsScreen({ navigation, route }) {
  const t = useT();
  const { memberId } = route.params;
  const member = useData(membersApi.member, { id: memberId });
  const add = member.data && {
    label: t('shifts.set'),
    onPress: () => navigation.navigate('SetShift', { memberId }),
  };

  return (
    <ListPage
      title={member.data?.name ?? t('shifts.title')}
      list={heldBy(member, useList(shiftsApi.shifts, { memberId }))}
      add={add}
      renderItem={(shift) => <ShiftCard shift={shift} />}
      empty={{
        icon: 'timetable',
        title: t('shifts.emptyTitle'),
        message: t('shifts.emptyMessage'),
        action: add,
      }}
    />
  );
}
