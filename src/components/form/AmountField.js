import { useWatch } from 'react-hook-form';
import { useLanguage, useT } from '../../hooks/useT.js';
import { amountsTyped, typeAmount } from '../../utils/typedAmount.js';
import { TextField } from './TextField.js';

/** Why a typed text isn't one amount, if it isn't. */
export function useAmountProblem(typed, isSigned) {
  const t = useT();
  const language = useLanguage();
  const [first, second] = amountsTyped(typed, isSigned).map((amount) => typeAmount(amount, language));
  return second ? t('invalid.twoAmounts', { first, second }) : !first && t('invalid.typedAmount');
}

/** An amount as people type it, in either language. The form sends `readAmount` of its value. */
export function AmountField({ form, name, isSigned, ...props }) {
  const problem = useAmountProblem(useWatch({ control: form.control, name }), isSigned);
  return <TextField {...{ form, name, problem }} kind={isSigned ? 'signedAmount' : 'amount'} {...props} />;
}
