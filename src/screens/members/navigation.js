export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Members',
    path: 'members',
    need: 'members.read',
    menu: { group: 'administration', icon: 'account-multiple-outline', label: 'members.title' },
  },
  { name: 'NewMember', path: 'members/new', need: 'members.edit' },
  { name: 'FirstPasswords', path: 'members/first-passwords', need: 'members.edit' },
  { name: 'Member', path: 'members/:id', need: 'members.edit' },
  { name: 'Deactivate', path: 'members/:id/deactivate', need: 'members.edit' },
];
