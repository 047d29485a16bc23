import { taskCreate } from '@cadran/common/schemas/work.js';
import { useDispatch, useSelector } from 'react-redux';
import { Form } from '../../components/form/Form.js';
import { Locked } from '../../components/Locked.js';
import { Page } from '../../components/Page.js';
import { useData } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useT } from '../../hooks/useT.js';
import { isDenial } from '../../store/saved.js';
import { addTask } from '../../store/taskTaps.js';
import { NO_FILTERS, selectTaskView } from '../../store/taskView.js';
import { workApi } from '../../store/workApi.js';
import { TaskFields, toInput, valuesOf } from './TaskFields.js';

/** Where a new task starts: in the project that it is added from, or else such that the list's filters show it. */
function useBlankTask(projectId) {
  const me = useMe();
  const today = useToday();
  const view = useSelector((state) => (projectId ? NO_FILTERS : selectTaskView(state)));
  const [[assignee = me], [filtered], [priority], [due]] = [
    view.assigneeId,
    view.projectId,
    view.priority,
    view.due,
  ];
  const id = projectId ?? filtered?.id;
  const { data, error } = useData(workApi.project, { id }, { skip: !id });
  // The filters are kept on the device, and may outlive a project.
  const project = isDenial(error) ? null : (filtered ?? data);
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
  const { projectId, status = 'todo' } = route.params ?? {};
  const task = useBlankTask(projectId);
  const form = useForm({
    draft: `task in ${projectId ?? 'no project'}`,
    schema: taskCreate,
    defaults: valuesOf(task),
    toInput,
    async submit(input, { id, values }) {
      const names = { assigneeName: values.assigneeId[0].name, projectName: values.projectId[0]?.name };
      await dispatch(addTask(id, { ...input, status }, names));
      goBack(t('tasks.added'));
    },
  });
  return (
    <Page title={t('tasks.new')}>
      <Form form={form} label={t('tasks.add')}>
        <TaskFields form={form} task={task} />
      </Form>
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
  return (
    <Form form={form}>
      <TaskFields form={form} task={task} />
    </Form>
  );
}

export function EditTaskScreen({ route }) {
  const t = useT();
  return (
    <Page title={t('tasks.edit')} query={useData(workApi.task, { id: route.params.id })}>
      {(task) => (task.can.edit ? <EditForm task={task} /> : <Locked />)}
    </Page>
  );
}
