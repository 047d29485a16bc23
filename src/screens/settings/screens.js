export { PasswordScreen } from './PasswordScreen.js';
export { SettingsScreen } from './SettingsScreen.js';
