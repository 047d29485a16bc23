import { balanceUpdate } from '@cadran/common/schemas/leave.js';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../components/form/TextField.js';
import { useT } from '../../hooks/useT.js';
import { readAmount, typeAmount } from '../../utils/typedAmount.js';

export const typeDays = (days, language) => typeAmount(String(Number(days)), language);

/** A number of days, typed in either language. The form sends `readAmount` of its value. */
export function DaysField({ form, name, ...props }) {
  const t = useT();
  const { success } = balanceUpdate.shape.daysTotal.safeParse(
    readAmount(useWatch({ control: form.control, name })),
  );
  return (
    <TextField {...{ form, name }} kind="amount" problem={!success && t('invalid.typedDays')} {...props} />
  );
}
