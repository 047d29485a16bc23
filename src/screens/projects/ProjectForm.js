import { projectCreate } from '@cadran/common/schemas/work.js';
import { Form } from '../../components/form/Form.js';
import { Locked } from '../../components/Locked.js';
import { Page } from '../../components/Page.js';
import { showToast } from '../../components/Toasts.js';
import { useData } from '../../hooks/useData.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useLanguage, useT } from '../../hooks/useT.js';
import { workApi } from '../../store/workApi.js';
import { ProjectFields, toInput, valuesOf } from './ProjectFields.js';

// Only who was ticked or unticked, so that what a colleague has done to the others meanwhile stands.
const memberChanges = (before, after) => ({
  addMemberIds: after.filter((id) => !before.includes(id)),
  removeMemberIds: before.filter((id) => !after.includes(id)),
});

function ProjectForm({ project, onSaved }) {
  const { id } = project;
  const t = useT();
  const form = useRecordForm({
    id,
    draft: `project ${id ?? 'new'}`,
    schema: projectCreate,
    defaults: valuesOf(project, useLanguage()),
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
      <ProjectFields form={form} project={project} />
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
      {(project) =>
        project.can.edit ? (
          <ProjectForm project={project} onSaved={() => goBack(t('projects.saved'))} />
        ) : (
          <Locked />
        )
      }
    </Page>
  );
}
