import { useWatch } from 'react-hook-form';
import { useLanguage, useT } from '../../hooks/useT.js';
import { amountsIn, typeAmount } from '../../utils/typedAmount.js';
import { TextField } from './TextField.js';

/** An amount as people type it, in either language. The form sends `readAmount` of its value. */
export function AmountField({ form, name, ...props }) {
  const t = useT();
  const language = useLanguage();
  const [first, second] = amountsIn(useWatch({ control: form.control, name })).map((amount) =>
    typeAmount(amount, language),
  );
  const problem = second ? t('invalid.twoAmounts', { first, second }) : !first && t('invalid.typedAmount');
  return <TextField {...{ form, name, problem }} kind="amount" {...props} />;
}
