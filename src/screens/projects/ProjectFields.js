import { Card } from '../../components/Card.js';
import { AmountField } from '../../components/form/AmountField.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { optionsOf } from '../../constants/statuses.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { readAmount, typeAmount } from '../../utils/typedAmount.js';

export const toInput = ({ memberIds, budget, spent, ...typed }) => ({
  ...typed,
  memberIds: memberIds.map(({ id }) => id),
  budget: readAmount(budget),
  spent: readAmount(spent) ?? '0',
});

export function valuesOf({ name, description, status, members, budget, spentEntered }, language) {
  const typed = (amount) => (amount ? typeAmount(amount, language) : '');
  return {
    ...{ name, description, status, memberIds: members, pickedFrom: null },
    ...{ budget: typed(budget), spent: typed(spentEntered) },
  };
}

export function ProjectFields({ form, project }) {
  const t = useT();
  const format = useFormat();
  const { workspace } = useMe();
  const { name, spentOnExpenses, currency = workspace.currency } = project;
  return (
    <>
      <Card>
        <TextField form={form} name="name" label={t('projects.name')} autoFocus={!name} />
        <TextField form={form} name="description" kind="long" label={t('tasks.description')} />
        <ChipsField form={form} name="status" label={t('tasks.status')} options={optionsOf('project', t)} />
        <PickField
          form={form}
          name="memberIds"
          label={t('projects.members')}
          endpoint={directoryApi.directory}
          several
          onChanging={(before) =>
            form.setValue('pickedFrom', form.getValues('pickedFrom') ?? before.map((member) => member.id))
          }
        />
      </Card>
      <Card title={t('projects.money', { currency })}>
        <AmountField form={form} name="budget" label={t('projects.budget')} />
        <AmountField
          form={form}
          name="spent"
          label={t('projects.spent')}
          hint={
            spentOnExpenses > 0
              ? t('projects.plusExpenses', { amount: format.money(spentOnExpenses, currency) })
              : t('projects.spentHint')
          }
          last
        />
      </Card>
    </>
  );
}
