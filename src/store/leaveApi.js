import { addEndpoints } from './api.js';

const holiday = (id) => `/holidays/${id}`;

export const leaveApi = {
  ...addEndpoints(['leave', 'members'], ({ read, list }) => ({
    leaveOverview: read('/leave/overview'),
    leaveCalendar: read('/leave/calendar'),
    leaveRequests: list('/leave/requests'),
    leaveAbsences: list('/leave/absences'),
    leaveChanges: list('/leave/changes'),
    leaveMembers: list('/leave/members'),
    holidays: list('/holidays'),
  })),
  ...addEndpoints(['leave', 'attendance'], ({ write }) => ({
    recordLeave: write('post', '/leave/records'),
    cancelLeave: write('post', (id) => `/leave/requests/${id}/cancel`),
    cancelAsApprover: write('post', (id) => `/leave/records/${id}/cancel`),
    adjustBalance: write('put', (id, { type }) => `/leave/balances/${id}/${type}`),
    changeLeaveSettings: write('patch', '/workspace'),
    addHoliday: write('post', '/holidays'),
    changeHoliday: write('patch', holiday),
    removeHoliday: write('delete', holiday),
  })),
};
