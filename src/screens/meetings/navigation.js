export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Meetings',
    path: 'meetings',
    need: 'meetings.read',
    menu: { group: 'mine', icon: 'calendar-account-outline', label: 'meetings.title' },
  },
  { name: 'NewMeeting', path: 'meetings/new', need: 'meetings.edit' },
  { name: 'Meeting', path: 'meetings/:id', need: 'meetings.read' },
  { name: 'EditMeeting', path: 'meetings/:id/edit', need: 'meetings.edit' },
];
