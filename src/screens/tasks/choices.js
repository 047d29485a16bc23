// What the filters and forms of tasks choose from.
import { DUE_FILTERS } from '@cadran/common/work/tasks.js';
import { optionsOf, STATUSES } from '../../constants/statuses.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { workApi } from '../../store/workApi.js';

export const useAssignees = () => ({ endpoint: workApi.assignees, first: useMe() });

export const PROJECTS = {
  endpoint: workApi.projects,
  kind: {
    icon: 'briefcase-outline',
    search: 'projects.search',
    row: ({ status }, t) => ({ icon: 'briefcase-outline', lines: [t(STATUSES.project[status].label)] }),
  },
};

export const UNFINISHED = 'planned,active,on_hold';

export function useTaskFilters() {
  const t = useT();
  const may = useMay();
  const dates = Object.keys(DUE_FILTERS).map((value) => ({ value, label: t(`tasks.dueFilters.${value}`) }));
  return [
    { name: 'assigneeId', label: t('tasks.assignee'), source: useAssignees() },
    { name: 'due', label: t('tasks.dueDate'), options: dates },
    { name: 'priority', label: t('tasks.priority'), options: optionsOf('priority', t), several: true },
    may('projects.read') && { name: 'projectId', label: t('tasks.project'), source: PROJECTS },
    { name: 'status', label: t('tasks.status'), options: optionsOf('task', t), several: true },
  ].filter(Boolean);
}
