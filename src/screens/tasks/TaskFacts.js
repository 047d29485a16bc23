import { daysBetween } from '@cadran/common/time.js';
import { isDue } from '@cadran/common/work/tasks.js';
import { Facts } from '../../components/Facts.js';
import { STATUSES } from '../../constants/statuses.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';

const NEAR_DAYS = { 0: 'tasks.today', 1: 'tasks.tomorrow' };

function dueFact(task, today, t, format) {
  const date = format.date(task.dueDate);
  if (isDue(task, 'overdue', today))
    return { icon: 'calendar-alert', tone: 'red', text: t('tasks.overdueSince', { date }) };
  const near = NEAR_DAYS[daysBetween(today, task.dueDate)];
  const tone = isDue(task, 'by_today', today) ? 'orange' : 'grey';
  return { icon: 'calendar-outline', tone, text: near ? t(near) : date };
}

/** The small print of a task's row. It leaves out what goes without saying `within` a project or a parent. */
export function TaskFacts({ task, today, within }) {
  const t = useT();
  const me = useMe();
  const format = useFormat();
  const priority = STATUSES.priority[task.priority];
  const facts = [
    task.waiting && { ...STATUSES.mark.waiting, text: t('status.waiting') },
    task.dueDate && dueFact(task, today, t, format),
    task.priority !== 'medium' && task.status !== 'done' && { ...priority, text: t(priority.label) },
    task.assigneeId !== (within?.assigneeId ?? me.id) && { icon: 'account-outline', text: task.assigneeName },
    task.subtaskCount > 0 && {
      icon: 'format-list-checks',
      text: `${task.subtasksDone}/${task.subtaskCount}`,
    },
    within?.id !== task.parentId &&
      task.parentTitle && { icon: 'subdirectory-arrow-right', text: task.parentTitle },
    !within && !task.parentTitle && task.projectName && { icon: 'briefcase-outline', text: task.projectName },
  ];
  return <Facts facts={facts} />;
}
