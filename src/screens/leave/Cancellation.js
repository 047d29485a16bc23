import { leaveCancel } from '@cadran/common/schemas/leave.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Folded } from '../../components/Folded.js';
import { FormDialog } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Text } from '../../components/Text.js';
import { showToast } from '../../components/Toasts.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { leaveApi } from '../../store/leaveApi.js';

function CancelDialog({ request: { id, status }, label, onClose }) {
  const t = useT();
  const may = useMay();
  const send = useSend();
  const form = useForm({
    draft: `leave cancellation ${id}`,
    schema: leaveCancel,
    defaults: { note: '' },
    async submit(input) {
      await send(may('leave.edit') ? leaveApi.cancelLeave : leaveApi.cancelAsApprover, { ...input, id });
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

/** The way to cancel leave, or who did. */
export function Cancellation({ request }) {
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
