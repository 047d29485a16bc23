import { addDays } from '@cadran/common/time.js';
import { Card } from '../../components/Card.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { MomentField } from '../../components/form/MomentField.js';
import { PickField } from '../../components/form/PickField.js';
import { TextField } from '../../components/form/TextField.js';
import { optionsOf } from '../../constants/statuses.js';
import { useMay } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { PROJECTS, UNFINISHED, useAssignees } from './choices.js';

const SOON = { 0: 'tasks.today', 1: 'tasks.tomorrow', 7: 'tasks.inAWeek' };

export const toInput = ({ assigneeId, projectId, dueDate, ...typed }) => ({
  ...typed,
  assigneeId: assigneeId[0].id,
  projectId: projectId[0]?.id ?? null,
  dueDate: dueDate || null,
});

export function valuesOf({ title = '', description = '', priority = 'medium', dueDate, projectId, ...task }) {
  return {
    ...{ title, description, priority, dueDate: dueDate ?? '' },
    assigneeId: [{ id: task.assigneeId, name: task.assigneeName }],
    projectId: projectId ? [{ id: projectId, name: task.projectName }] : [],
  };
}

export function TaskFields({ form, task: { title, projectId, projectName, parentId } }) {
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
    <>
      <Card>
        <TextField form={form} name="title" label={t('tasks.titleField')} autoFocus={!title} last />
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
    </>
  );
}
