import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { ExportDialog } from '../../components/ExportDialog.js';
import { useMay } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { PeriodPicker } from '../payslips/PeriodPicker.js';

function PayrollDialog({ query: { to, memberId, department }, onClose }) {
  const t = useT();
  const today = useToday();
  const [period, setPeriod] = useState((to < today ? to : today).slice(0, 7));
  return (
    <ExportDialog
      name={t('reports.files.payroll', { dates: period })}
      message={t(memberId || department ? 'reports.payrollFiltered' : 'reports.payrollMessage')}
      requestFor={(locale) => ({
        url: '/reports/attendance/payroll',
        params: { period, memberId, department, locale },
      })}
      onClose={onClose}
    >
      <PeriodPicker value={period} onChange={setPeriod} />
    </ExportDialog>
  );
}

export function Exports({ name, query }) {
  const t = useT();
  const may = useMay();
  const [open, setOpen] = useState(null);
  const onClose = () => setOpen(null);
  return (
    <>
      <Button look="outlined" icon="download" label={t('exports.title')} onPress={() => setOpen('chart')} />
      {name === 'attendance' && may('reports.oversee') && may('attendance.oversee') && (
        <Button
          look="outlined"
          icon="account-cash-outline"
          label={t('reports.payroll')}
          onPress={() => setOpen('payroll')}
        />
      )}
      {open === 'chart' && (
        <ExportDialog
          name={t(`reports.files.${name}`, { dates: `${query.from}-${query.to}` })}
          message={t('reports.exportMessage')}
          requestFor={(locale) => ({ url: `/reports/${name}`, params: { ...query, format: 'csv', locale } })}
          onClose={onClose}
        />
      )}
      {open === 'payroll' && <PayrollDialog query={query} onClose={onClose} />}
    </>
  );
}
