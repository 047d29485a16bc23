import { taskCreate } from '@cadran/common/schemas/work.js';
import { addDays } from '@cadran/common/time.js';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { Form } from '../../components/form/Form.js';
import { MomentField } from '../../components/form/MomentField.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { Page } from '../../components/Page.js';
import { optionsOf } from '../../constants/statuses.js';
import { useData } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useT } from '../../hooks/useT.js';
import { addTask } from '../../store/taskTaps.js';
import { NO_FILTERS, selectTaskView } from '../../store/taskView.js';
import { workApi } from '../../store/workApi.js';
import { PROJECTS, UNFINISHED, useAssignees } from './choices.js';

const SOON = { 0: 'tasks.today', 1: 'tasks.tomorrow', 7: 'tasks.inAWeek' };

const toInput = ({ assigneeId, projectId, dueDate, ...typed }) => ({
  ...typed,
  assigneeId: assigneeId[0].id,
  projectId: projectId[0]?.id ?? null,
  dueDate: dueDate || null,
});

function valuesOf({ title = '', description = '', priority = 'medium', dueDate, projectId, ...task }) {
  return {
    ...{ title, description, priority, dueDate: dueDate ?? '' },
    assigneeId: [{ id: task.assigneeId, name: task.assigneeName }],
    projectId: projectId ? [{ id: projectId, name: task.projectName }] : [],
  };
}

function TaskFields({ form, task: { id, projectId, projectName, parentId } }) {
  const t = useT();
  const may = useMay();
  const today = useToday();
  const assignees = useAssignees();
  const choosesProject = may('projects.read') && !parentId && (!projectId || Boolean(projectName));
  const soon = Object.entries(SOON).map(([days, label]) => ({
    value: addDays(today, Number(days)),
    label: t(label),
  }));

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
        <MomentField
          form={form}
          name="dueDate"
          mode="date"
          label={t('tasks.dueDate')}
          optional
          shortcuts={soon}
        />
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

/** Where a new task starts: in the project that it is added from, or else such that the list's filters show it. */
function useBlankTask(projectId) {
  const me = useMe();
  const today = useToday();
  const { data: opened } = useData(workApi.project, { id: projectId }, { skip: !projectId });
  const view = useSelector((state) => (projectId ? NO_FILTERS : selectTaskView(state)));
  const [[assignee = me], [project = opened], [priority], [due]] = [
    view.assigneeId,
    view.projectId,
    view.priority,
    view.due,
  ];
  return {
    ...{ priority, assigneeId: assignee.id, assigneeName: assignee.name },
    ...{ projectId: projectId ?? project?.id, projectName: project?.name },
    dueDate: due && due !== 'none' ? today : null,
  };
}

export function NewTaskScreen({ route }) {
  const t = useT();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const task = useBlankTask(route.params?.projectId);
  const form = useForm({
    draft: `task in ${route.params?.projectId ?? 'no project'}`,
    schema: taskCreate,
    defaults: valuesOf(task),
    toInput,
    async submit(input, { id, values }) {
      const names = { assigneeName: values.assigneeId[0].name, projectName: values.projectId[0]?.name };
      await dispatch(addTask(id, input, names));
      goBack(t('tasks.added'));
    },
  });
  return (
    <Page title={t('tasks.new')}>
      <TaskFields form={form} task={task} />
    </Page>
  );
}

function EditForm({ task }) {
  const t = useT();
  const goBack = useGoBack();
  const form = useRecordForm({
    id: task.id,
    draft: `task ${task.id}`,
    schema: taskCreate,
    defaults: valuesOf(task),
    toInput,
    endpoint: workApi.changeTask,
    onSaved: () => goBack(t('tasks.saved')),
  });
  return <TaskFields form={form} task={task} />;
}

export function EditTaskScreen({ route }) {
  const t = useT();
  return (
    <Page title={t('tasks.edit')} query={useData(workApi.task, { id: route.params.id })}>
      {(task) => <EditForm task={task} />}
    </Page>
  );
}
