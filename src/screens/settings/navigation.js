export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Settings',
    path: 'settings',
    menu: { group: 'account', icon: 'cog-outline', label: 'settings.title' },
  },
  { name: 'Password', path: 'settings/password' },
];
