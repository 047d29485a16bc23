import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useT } from '../../hooks/useT.js';
import { Button, ButtonPair } from '../Button.js';
import { ConfirmDialog, Dialog } from '../Dialog.js';
import { Notice } from '../Notice.js';

/** Why the last try failed, over the button that saves and an optional other one. */
export function Submit({ form, label, secondary }) {
  return (
    <>
      {form.failure && <Notice tone="red" message={form.failure} />}
      <ButtonPair atEnd secondary={secondary} primary={{ label, busy: form.busy, onPress: form.save }} />
    </>
  );
}

function RestoredDraft({ form }) {
  const t = useT();
  if (!form.restored) return null;
  return (
    <Notice tone="orange" message={t('common.draftRestored')}>
      <Button look="outlined" tone="orange" label={t('common.startOver')} onPress={form.discard} />
    </Notice>
  );
}

/** A short form in a dialog. Closing it keeps the draft. `action` changes the button that saves. */
export function FormDialog({ form, action, children, ...dialog }) {
  const t = useT();
  return (
    <Dialog {...dialog} action={{ label: t('common.save'), ...action, busy: form.busy, onPress: form.save }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <RestoredDraft form={form} />
        {children}
      </ScrollView>
      {form.failure && <Notice tone="red" message={form.failure} />}
    </Dialog>
  );
}

/** A form screen's cards, and its buttons. Going back keeps the draft; Cancel asks, then throws it away. */
export function Form({ form, label, children }) {
  const t = useT();
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);
  const cancel = {
    label: t('common.cancel'),
    onPress: () => (form.isChanged() ? setAsking(true) : goBack()),
  };

  function discard() {
    form.discard();
    goBack();
  }

  return (
    <>
      <RestoredDraft form={form} />
      {children}
      {form.hasErrors && <Notice tone="red" message={t('common.fixAbove')} />}
      <Submit form={form} label={label ?? t('common.save')} secondary={cancel} />
      {asking && (
        <ConfirmDialog
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          closeLabel={t('common.keepEditing')}
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: 12 } });
