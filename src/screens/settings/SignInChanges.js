import { Notice } from '../../components/Notice.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';

/** Who has lately set the member's password or address. */
export function SignInChanges({ changes }) {
  const t = useT();
  const format = useFormat();
  const lines = changes.map(({ changed, byName, createdAt }) =>
    t(`payslips.signInChanges.${changed}`, { name: byName, when: format.moment(createdAt) }),
  );
  const message = [...lines, t('payslips.signInAdvice')].join('\n');
  return <Notice tone="orange" title={t('payslips.signInChanged')} message={message} />;
}
