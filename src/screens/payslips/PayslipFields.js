import { netOf, PAY_FIGURES, PAYSLIP_FILE } from '@cadran/common/payslips.js';
import { useController, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { AmountField } from '../../components/form/AmountField.js';
import { Labelled, Pair } from '../../components/form/Labelled.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { readAmount } from '../../utils/typedAmount.js';
import { UploadRow } from '../uploads/UploadRow.js';
import { useUploader, useUploads } from '../uploads/useUploader.js';

const GROUP = 'payslips';

export const BLANK_CONTENTS = { gross: '', deductions: '', tax: '', net: '', attachmentId: null };

export const readFigures = (values) =>
  Object.fromEntries(
    PAY_FIGURES.map((figure) => [figure, readAmount(values[figure], { isSigned: figure === 'tax' })]),
  );

function FileField({ form }) {
  const t = useT();
  const { field, fieldState } = useController({ control: form.control, name: 'attachmentId' });
  const upload = useUploads(GROUP).find(({ id }) => id === field.value);

  function admit([file]) {
    field.onChange(file?.id ?? null);
    return [file];
  }

  const { pick } = useUploader({ group: GROUP, accepts: PAYSLIP_FILE, single: true, admit });
  return (
    <Labelled label={t('payslips.file')} error={fieldState.error}>
      {upload ? (
        <UploadRow upload={upload} onCancel={() => field.onChange(null)} />
      ) : (
        <Button
          look="outlined"
          icon="file-upload-outline"
          label={t('payslips.chooseFile')}
          onPress={() => pick('files')}
        />
      )}
    </Labelled>
  );
}

function ExpectedNet({ form, currency }) {
  const t = useT();
  const format = useFormat();
  const { net, ...parts } = readFigures(useWatch({ control: form.control }));
  if (!Object.values(parts).every((amount) => /\d/.test(amount))) return null;
  return (
    <Text tone="grey">{t('payslips.expectedNet', { amount: format.money(netOf(parts), currency) })}</Text>
  );
}

export function PayslipFields({ form, currency }) {
  const t = useT();
  return (
    <Card title={t('payslips.figures', { currency })}>
      <Pair>
        <AmountField form={form} name="gross" label={t('payslips.gross')} />
        <AmountField form={form} name="deductions" label={t('payslips.deductions')} />
      </Pair>
      <Pair>
        <AmountField form={form} name="tax" isSigned label={t('payslips.tax')} />
        <AmountField form={form} name="net" label={t('payslips.net')} />
      </Pair>
      <ExpectedNet form={form} currency={currency} />
      <FileField form={form} />
    </Card>
  );
}
