import { ENTRY_STEPS } from '../screens/auth/navigation.js';
import { SCREENS } from './areas.js';
import { TABS } from './Tabs.js';

const parsersOf = (params = {}) =>
  Object.fromEntries(
    Object.entries(params).map(([name, isValid]) => [name, (text) => (isValid(text) ? text : undefined)]),
  );

const addressesOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path, params }) => [name, { path, parse: parsersOf(params) }]));

/** Every screen's address. Whichever one is opened, the tabs lie beneath it. */
export const linkingFor = ({ prefixes, path }) => ({
  prefixes,
  config: {
    path,
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: addressesOf(TABS) }, ...addressesOf([...ENTRY_STEPS, ...SCREENS]) },
  },
});
