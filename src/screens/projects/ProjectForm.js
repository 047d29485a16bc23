import { projectCreate } from '@cadran/common/schemas/work.js';
import { Card } from '../../components/Card.js';
import { AmountField } from '../../components/form/AmountField.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { Form } from '../../components/form/Form.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { Page } from '../../components/Page.js';
import { showToast } from '../../components/Toasts.js';
import { optionsOf } from '../../constants/statuses.js';
import { useData } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { directoryApi } from '../../store/directoryApi.js';
import { workApi } from '../../store/workApi.js';
import { readAmount, typeAmount } from '../../utils/typedAmount.js';

const toInput = ({ memberIds, budget, spent, ...typed }) => ({
  ...typed,
  memberIds: memberIds.map(({ id }) => id),
  budget: readAmount(budget),
  spent: readAmount(spent) ?? '0',
});

// Only who was ticked or unticked, so that what a colleague has done to the others meanwhile stands.
const memberChanges = (before, after) => ({
  addMemberIds: after.filter((id) => !before.includes(id)),
  removeMemberIds: before.filter((id) => !after.includes(id)),
});

function ProjectForm({ project, onSaved }) {
  const { id, name, description, status, members, budget, spentEntered, spentOnExpenses } = project;
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { workspace } = useMe();
  const { currency = workspace.currency } = project;
  const typed = (amount) => (amount ? typeAmount(amount, language) : '');
  const form = useRecordForm({
    id,
    draft: `project ${id ?? 'new'}`,
    schema: projectCreate,
    defaults: {
      name,
      description,
      status,
      memberIds: members,
      pickedFrom: null,
      budget: typed(budget),
      spent: typed(spentEntered),
    },
    toInput,
    toChanges: ({ memberIds, ...changes }, { pickedFrom }) => ({
      ...changes,
      ...(memberIds && memberChanges(pickedFrom, memberIds)),
    }),
    endpoint: workApi.changeProject,
    adding: workApi.addProject,
    onSaved,
  });

  return (
    <Form form={form} label={id ? undefined : t('projects.add')}>
      <Card>
        <TextField form={form} name="name" label={t('projects.name')} autoFocus={!id} />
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
    </Form>
  );
}

export function NewProjectScreen({ navigation }) {
  const t = useT();
  const { id, name } = useMe();

  function open(project) {
    showToast(t('projects.added'));
    if (navigation.isFocused()) navigation.replace('Project', { id: project.id });
  }

  return (
    <Page title={t('projects.new')}>
      <ProjectForm
        project={{ name: '', description: '', status: 'active', members: [{ id, name }] }}
        onSaved={open}
      />
    </Page>
  );
}

export function EditProjectScreen({ route }) {
  const t = useT();
  const goBack = useGoBack();
  return (
    <Page title={t('projects.edit')} query={useData(workApi.project, { id: route.params.id })}>
      {(project) => <ProjectForm project={project} onSaved={() => goBack(t('projects.saved'))} />}
    </Page>
  );
}
