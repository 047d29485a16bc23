import { decision } from '@cadran/common/schemas/requests.js';
import { useState } from 'react';
import { Button, ButtonPair } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/Dialog.js';
import { FormDialog } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { requestEndpoint } from '../../store/approvalsApi.js';

/** Gives a function that does `verb` to the request, and says so. */
function useVerb(verb, { id, requestType, askedAt }) {
  const t = useT();
  const send = useSend();
  return async (input) => {
    await send(requestEndpoint(verb, requestType), { ...input, id, askedAt });
    showToast(t(`requests.done.${verb}`));
  };
}

const VERDICTS = {
  approve: { draft: 'approval', title: 'approvals.approveTitle', label: 'approvals.approve', tone: 'blue' },
  reject: { draft: 'rejection', title: 'approvals.rejectTitle', label: 'approvals.reject', tone: 'red' },
};

function NoteDialog({ verb, request, onClose }) {
  const t = useT();
  const { draft, title, label, tone } = VERDICTS[verb];
  const decide = useVerb(verb, request);
  const form = useForm({
    draft: `${draft} ${request.id}`,
    schema: decision,
    defaults: { note: '' },
    submit: (input) => decide(input).then(onClose),
  });
  return (
    <FormDialog form={form} title={t(title)} onClose={onClose} action={{ label: t(label), tone }}>
      <TextField
        form={form}
        name="note"
        kind="long"
        label={t('common.optionalNote')}
        hint={t('approvals.noteHint', { name: request.memberName })}
      />
    </FormDialog>
  );
}

export function Decision({ request, resting }) {
  const t = useT();
  const approve = useAction(useVerb('approve', request));
  const [verb, setVerb] = useState(null);
  return (
    <>
      <ButtonPair
        secondary={{ label: t('approvals.reject'), tone: 'red', onPress: () => setVerb('reject') }}
        primary={{ label: t('approvals.approve'), ...approve, disabled: resting || approve.busy }}
      />
      <Button look="plain" label={t('approvals.withNote')} onPress={() => setVerb('approve')} />
      {verb && <NoteDialog {...{ verb, request }} onClose={() => setVerb(null)} />}
    </>
  );
}

export function Withdrawal({ request, onWithdrawn }) {
  const t = useT();
  const withdraw = useVerb('withdraw', request);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="outlined" label={t('requests.withdraw')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('requests.withdrawTitle')}
          message={t('requests.withdrawMessage')}
          confirmLabel={t('requests.withdraw')}
          onConfirm={() => withdraw().then(onWithdrawn)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
