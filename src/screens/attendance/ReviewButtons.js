import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ButtonPair } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/Toasts.js';
import { useSend } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { hoursEndpointFor } from '../../store/attendanceApi.js';

/** An approver's two ways to settle an entry. */
export function ReviewButtons({ entry }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const send = useSend();
  const [asking, setAsking] = useState(false);

  async function markAbsent() {
    await send(hoursEndpointFor(entry), { id: entry.id, absent: true });
    showToast(t('entry.markedAbsent'));
  }

  return (
    <>
      {Boolean(entry.correctionId) && (
        <Notice message={t('entry.correctionWaits')}>
          <Button
            look="outlined"
            label={t('entry.seeCorrection')}
            onPress={() =>
              navigation.navigate('Request', { requestType: 'correction', id: entry.correctionId })
            }
          />
        </Notice>
      )}
      <ButtonPair
        secondary={
          entry.status !== 'absent' && {
            label: t('entry.markAbsent'),
            tone: 'red',
            onPress: () => setAsking(true),
          }
        }
        primary={{
          label: t(entry.clockOut ? 'entry.changeHours' : 'entry.setEnd'),
          onPress: () => navigation.navigate('EntryHours', { id: entry.id }),
        }}
      />
      {asking && (
        <ConfirmDialog
          title={t('entry.markAbsentTitle')}
          message={t('entry.markAbsentMessage', { name: entry.memberName, date: format.date(entry.date) })}
          confirmLabel={t('entry.markAbsent')}
          onConfirm={markAbsent}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
