// Where a `PickDialog` finds assignees and projects.
import { STATUSES } from '../../constants/statuses.js';
import { useMe } from '../../hooks/useMe.js';
import { workApi } from '../../store/workApi.js';

export function useAssignees() {
  const { id, name, department } = useMe();
  return { endpoint: workApi.assignees, first: { id, name, department } };
}

export const PROJECTS = {
  endpoint: workApi.projects,
  kind: {
    icon: 'folder-outline',
    search: 'projects.search',
    row: ({ status }, t) => ({ icon: 'folder-outline', lines: [t(STATUSES.project[status].label)] }),
  },
};

export const UNFINISHED = 'planned,active,on_hold';
