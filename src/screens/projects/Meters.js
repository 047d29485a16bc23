import { Meter } from '../../components/Meter.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';

/** A project's progress, and its budget use if it has a budget. */
export function Meters({ project }) {
  const { progress, taskCount, tasksDone, budget, spent, budgetUse, currency, otherCurrencies } = project;
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Meter
        label={
          taskCount > 0
            ? t('projects.tasksDone', { done: tasksDone, total: taskCount })
            : t('projects.progress')
        }
        percent={progress}
        tone={progress === 100 ? 'green' : 'blue'}
      />
      {budgetUse !== null && (
        <Meter
          label={t(budgetUse > 100 ? 'projects.overBudget' : 'projects.budgetUse', {
            spent: format.money(spent, currency),
            budget: format.money(budget, currency),
          })}
          percent={budgetUse}
          tone={budgetUse > 100 ? 'red' : 'grey'}
        />
      )}
      {otherCurrencies.length > 0 && (
        <Text variant="bodySmall" tone="grey">
          {t('projects.otherCurrencies', {
            amounts: dotted(...otherCurrencies.map((other) => format.money(other.amount, other.currency))),
          })}
        </Text>
      )}
    </>
  );
}
