import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useLanguage, useT } from '../hooks/useT.js';
import { saveExport } from '../store/exports.js';
import { Chips } from './Chips.js';
import { ConfirmDialog } from './Dialog.js';
import { Labelled } from './form/Labelled.js';

/** Saves the CSV that `requestFor(locale)` asks for. Someone's Excel may be in another language than their app. */
export function ExportDialog({ name, title, label, message, requestFor, onSaved, onClose, children }) {
  const t = useT();
  const dispatch = useDispatch();
  const [locale, setLocale] = useState(useLanguage());
  const options = [
    { value: 'en', label: t('exports.english') },
    { value: 'fr', label: t('exports.french') },
  ];
  return (
    <ConfirmDialog
      {...{ message, onClose }}
      title={title ?? t('exports.title')}
      tone="blue"
      confirmLabel={label ?? t('exports.export')}
      onConfirm={() => dispatch(saveExport(requestFor(locale), name)).then(onSaved)}
    >
      {children}
      <Labelled label={t('exports.openedIn')}>
        <Chips label={t('exports.openedIn')} options={options} value={locale} onChange={setLocale} />
      </Labelled>
    </ConfirmDialog>
  );
}
