import { getStateFromPath } from '@react-navigation/native';
import { ENTRY_STEPS } from '../screens/auth/navigation.js';
import { SCREENS } from './areas.js';
import { TABS } from './Tabs.js';

const parsersOf = (params = {}) =>
  Object.fromEntries(
    Object.entries(params).map(([name, isValid]) => [name, (text) => (isValid(text) ? text : undefined)]),
  );

const addressesOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path, params }) => [name, { path, parse: parsersOf(params) }]));

const AT_HOME = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Home' }] } }] };

/** Every screen's address. Whichever one is opened, the tabs lie beneath it. */
export const linkingFor = ({ prefixes, path }) => ({
  prefixes,
  // Most starts are at Home, and need not wait for a pattern to be made of every address.
  getStateFromPath: (address, config) =>
    address.replaceAll('/', '') === path ? AT_HOME : getStateFromPath(address, config),
  config: {
    path,
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: addressesOf(TABS) }, ...addressesOf([...ENTRY_STEPS, ...SCREENS]) },
  },
});
