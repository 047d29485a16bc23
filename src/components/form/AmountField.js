import { amountsIn } from '@cadran/common/typedAmounts.js';
import { useWatch } from 'react-hook-form';
import { useLanguage, useT } from '../../hooks/useT.js';
import { typeAmount } from '../../utils/typedAmount.js';
import { TextField } from './TextField.js';

/** Why a typed text isn't one amount, if it isn't. */
export function useAmountProblem(typed) {
  const t = useT();
  const language = useLanguage();
  const [first, second] = amountsIn(typed).map((amount) => typeAmount(amount, language));
  return second ? t('invalid.twoAmounts', { first, second }) : !first && t('invalid.typedAmount');
}

/** An amount as people type it, in either language. The form sends `readAmount` of its value. */
export function AmountField({ form, name, ...props }) {
  const problem = useAmountProblem(useWatch({ control: form.control, name }));
  return <TextField {...{ form, name, problem }} kind="amount" {...props} />;
}
