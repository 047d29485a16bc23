import { addEndpoints } from './api.js';

// Each is fetched again only for what it counts, and for a change of department.
const reportOn = (module, ...tags) =>
  addEndpoints([module, ...tags, 'members', 'directory'], ({ read }) => ({
    [`${module}Report`]: read(`/reports/${module}`),
  }))[`${module}Report`];

export const reportEndpoints = {
  tasks: reportOn('tasks'),
  tickets: reportOn('tickets'),
  attendance: reportOn('attendance', 'punches'),
};

export const reportsApi = addEndpoints(['members', 'directory'], ({ read, list }) => ({
  reportedMembers: list('/reports/members'),
  reportedDepartments: read('/reports/departments'),
}));
