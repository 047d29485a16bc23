import { getStateFromPath } from '@react-navigation/native';
import { ENTRY_STEPS } from '../screens/auth/navigation.js';
import { INVITATION_LINK } from '../store/invitations.js';
import { SCREENS } from './areas.js';
import { NOT_FOUND } from './NotFound.js';
import { TABS } from './Tabs.js';

const parsersOf = (params = {}) =>
  Object.fromEntries(
    Object.entries(params).map(([name, isValid]) => [name, (text) => (isValid(text) ? text : undefined)]),
  );

const addressesOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path, params }) => [name, { path, parse: parsersOf(params) }]));

const AT_HOME = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Home' }] } }] };

function isDecodable(address) {
  try {
    decodeURIComponent(address.split('?')[0]);
    return true;
  } catch {
    return false;
  }
}

function stateAt(address, config) {
  // An invitation is no screen's address. `useInvitationLinks` follows it.
  if (INVITATION_LINK.test(address)) return undefined;
  const state = isDecodable(address) && getStateFromPath(address, config);
  return state || { index: 1, routes: [{ name: 'Tabs' }, { name: NOT_FOUND.name, path: address }] };
}

/** Every screen's address. Whichever one is opened, the tabs lie beneath it. */
export const linkingFor = ({ prefixes, path }) => ({
  prefixes,
  // Most starts are at Home, and need not wait for a pattern to be made of every address.
  getStateFromPath: (address, config) =>
    address.replaceAll('/', '') === path ? AT_HOME : stateAt(address, config),
  config: {
    path,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: addressesOf(TABS) },
      ...addressesOf([...ENTRY_STEPS, ...SCREENS, NOT_FOUND]),
    },
  },
});
