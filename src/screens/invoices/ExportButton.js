import { monthOf } from '@cadran/common/time.js';
import { useState } from 'react';
import { IconButton } from '../../components/Button.js';
import { ExportDialog } from '../../components/ExportDialog.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { PeriodPicker } from '../payslips/PeriodPicker.js';

export function ExportButton() {
  const t = useT();
  const [open, setOpen] = useState(false);
  const [period, setPeriod] = useState(useToday().slice(0, 7));
  return (
    <>
      <IconButton
        icon="tray-arrow-down"
        tone="blue"
        label={t('exports.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ExportDialog
          name={t('invoices.exportFile', { period })}
          message={t('invoices.exportMessage')}
          requestFor={(locale) => ({
            url: '/invoices/export',
            params: { ...monthOf(`${period}-01`), locale },
          })}
          onClose={() => setOpen(false)}
        >
          <PeriodPicker value={period} onChange={setPeriod} />
        </ExportDialog>
      )}
    </>
  );
}
