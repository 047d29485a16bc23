import { taskCreate } from '@cadran/common/schemas/work.js';
import { Card } from '../../components/Card.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { Form } from '../../components/form/Form.js';
import { MomentField } from '../../components/form/MomentField.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { Page } from '../../components/Page.js';
import { optionsOf } from '../../constants/statuses.js';
import { useData } from '../../hooks/useData.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useT } from '../../hooks/useT.js';
import { workApi } from '../../store/workApi.js';
import { PROJECTS, UNFINISHED, useAssignees } from './choices.js';
import { useTask } from './useTask.js';

const toInput = ({ assigneeId, projectId, dueDate, ...typed }) => ({
  ...typed,
  assigneeId: assigneeId[0].id,
  projectId: projectId[0]?.id ?? null,
  dueDate: dueDate || null,
});

function TaskForm({ task }) {
  const t = useT();
  const may = useMay();
  const goBack = useGoBack();
  const assignees = useAssignees();
  const { id, title, description, priority, projectId } = task;

  const form = useRecordForm({
    id,
    draft: `task ${id ?? `in ${projectId}`}`,
    schema: taskCreate,
    defaults: {
      ...{ title, description, priority },
      dueDate: task.dueDate ?? '',
      assigneeId: [{ id: task.assigneeId, name: task.assigneeName }],
      projectId: projectId ? [{ id: projectId, name: task.projectName }] : [],
    },
    toInput,
    endpoint: id ? workApi.changeTask : workApi.addTask,
    onSaved: () => goBack(t(id ? 'tasks.saved' : 'tasks.added')),
  });
  const choosesProject = may('projects.read') && !task.parentId && (!projectId || Boolean(task.projectName));

  return (
    <Form form={form} label={id ? undefined : t('tasks.add')}>
      <Card>
        <TextField form={form} name="title" label={t('tasks.titleField')} autoFocus={!id} last />
        <TextField form={form} name="description" kind="long" label={t('tasks.description')} />
      </Card>
      <Card title={t('tasks.details')}>
        {may('tasks.oversee') && (
          <PickField form={form} name="assigneeId" label={t('tasks.assignee')} required {...assignees} />
        )}
        <MomentField form={form} name="dueDate" mode="date" label={t('tasks.dueDate')} optional />
        <ChipsField
          form={form}
          name="priority"
          label={t('tasks.priority')}
          options={optionsOf('priority', t)}
        />
        {choosesProject && (
          <PickField
            form={form}
            name="projectId"
            label={t('tasks.project')}
            filter={{ status: UNFINISHED }}
            {...PROJECTS}
          />
        )}
      </Card>
    </Form>
  );
}

export function NewTaskScreen({ route }) {
  const t = useT();
  const me = useMe();
  const projectId = route.params?.projectId;
  const project = useData(workApi.project, { id: projectId }, { skip: !projectId });
  const blank = { title: '', description: '', priority: 'medium', assigneeId: me.id, assigneeName: me.name };
  return (
    <Page title={t('tasks.new')}>
      <TaskForm task={{ ...blank, projectId, projectName: project.data?.name }} />
    </Page>
  );
}

export function EditTaskScreen({ route }) {
  const t = useT();
  return (
    <Page title={t('tasks.edit')} query={useTask(route.params.id)}>
      {(task) => <TaskForm task={task} />}
    </Page>
  );
}
