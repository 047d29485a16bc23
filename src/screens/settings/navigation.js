import { PasswordScreen } from './PasswordScreen.js';
import { SettingsScreen } from './SettingsScreen.js';

export const screens = [
  {
    name: 'Settings',
    path: 'settings',
    getComponent: () => SettingsScreen,
    menu: { group: 'account', icon: 'cog-outline', label: 'settings.title' },
  },
  { name: 'Password', path: 'settings/password', getComponent: () => PasswordScreen },
];
