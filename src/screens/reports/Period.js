import { PERIOD_OF } from '@cadran/common/reports/periods.js';
import { date, inOrder } from '@cadran/common/schemas/fields.js';
import { addDays, daysBetween, isDate } from '@cadran/common/time.js';
import { useState } from 'react';
import * as z from 'zod';
import { Chips } from '../../components/Chips.js';
import { FormDialog } from '../../components/form/Form.js';
import { MomentField } from '../../components/form/MomentField.js';
import { PeriodBanner } from '../../components/WeekBanner.js';
import { useForm } from '../../hooks/useForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { nameOfPeriod, unitOf } from './periodWords.js';

const REPORT_PERIODS = ['week', 'month', 'year'];

const schema = inOrder(z.object({ from: date, to: date }));

function PeriodDialog({ period, onChange, onClose }) {
  const t = useT();
  const today = useToday();
  const { firstWeekday } = useMe().workspace;

  function submit(chosen) {
    onChange(chosen);
    onClose();
  }

  const form = useForm({ schema, defaults: period, submit });
  return (
    <FormDialog
      form={form}
      title={t('reports.period')}
      action={{ label: t('reports.show') }}
      onClose={onClose}
    >
      <Chips
        label={t('common.shortcuts')}
        options={REPORT_PERIODS.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
        value={period.from <= today && today <= period.to && unitOf(period, firstWeekday)}
        onChange={(unit) => submit(PERIOD_OF[unit](today, firstWeekday))}
      />
      <MomentField form={form} name="from" mode="date" label={t('reports.firstDay')} />
      <MomentField form={form} name="to" mode="date" label={t('reports.lastDay')} />
    </FormDialog>
  );
}

/** Its arrows move by a month or a year where the period is one, and otherwise by its length. */
export function Period({ period, onChange }) {
  const { from, to } = period;
  const t = useT();
  const format = useFormat();
  const { firstWeekday } = useMe().workspace;
  const [choosing, setChoosing] = useState(false);

  function move(sign) {
    const whole = PERIOD_OF[unitOf(period, firstWeekday)];
    const days = sign * (daysBetween(from, to) + 1);
    const next = whole
      ? whole(addDays(sign > 0 ? to : from, sign), firstWeekday)
      : { from: addDays(from, days), to: addDays(to, days) };
    if (isDate(next.from) && isDate(next.to)) onChange(next);
  }

  return (
    <>
      <PeriodBanner
        title={nameOfPeriod(period, format)}
        caption={t('reports.changePeriod')}
        onPress={() => setChoosing(true)}
        previous={{ label: t('reports.previous'), onPress: () => move(-1) }}
        next={{ label: t('reports.next'), onPress: () => move(1) }}
      />
      {choosing && <PeriodDialog {...{ period, onChange }} onClose={() => setChoosing(false)} />}
    </>
  );
}
