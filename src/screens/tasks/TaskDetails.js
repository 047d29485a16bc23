import { isDue } from '@cadran/common/work/tasks.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { AssigneeDetail, Detail, PriorityDetail } from '../../components/Detail.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { workApi } from '../../store/workApi.js';
import { useAssignees } from './choices.js';

export function TaskDetails({ task, onEdit }) {
  const t = useT();
  const may = useMay();
  const format = useFormat();
  const navigation = useNavigation();
  const overdue = isDue(task, 'overdue', useToday());
  const date = task.dueDate ? format.day(task.dueDate) : t('tasks.dueFilters.none');
  const opening = (screen, id) => () => navigation.navigate(screen, { id }, { pop: true });

  return (
    <Card rows>
      <AssigneeDetail
        record={task}
        label={t('tasks.assignee')}
        people={useAssignees()}
        endpoint={task.can.edit && may('tasks.oversee') && workApi.changeTask}
      />
      <Detail
        icon={overdue ? 'calendar-alert' : 'calendar-outline'}
        tone={overdue ? 'red' : undefined}
        label={t('tasks.dueDate')}
        value={overdue ? t('tasks.overdueSince', { date }) : date}
        onPress={onEdit}
      />
      <PriorityDetail priority={task.priority} onPress={onEdit} />
      {task.projectName !== null && (
        <Detail
          icon="briefcase-outline"
          label={t('tasks.project')}
          value={task.projectName}
          onPress={opening('Project', task.projectId)}
        />
      )}
      {task.parentTitle !== null && (
        <Detail
          icon="subdirectory-arrow-right"
          label={t('tasks.parent')}
          value={task.parentTitle}
          onPress={opening('Task', task.parentId)}
        />
      )}
    </Card>
  );
}
