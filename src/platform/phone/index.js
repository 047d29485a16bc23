import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { Appearance, AppState, Linking } from 'react-native';
import { isPrivateLine } from '../../services/address.js';
import { MomentInput } from './MomentInput.js';
import { Pager } from './Pager.js';
import { reminders } from './reminders.js';
import { Scroller } from './Scroller.js';
import { uploads } from './uploads.js';
import { viewer } from './viewer.js';

// Left on, NetInfo tests the connection against an outside host.
NetInfo.configure({ reachabilityShouldRun: () => false });

const keyOf = (memberId) => `cadran.1.credential.${memberId}`;
// Readable while the screen is locked, so that a punch made just before pocketing the phone still leaves.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const platform = {
  server: { address: null, changeable: true, accepts: isPrivateLine },
  links: { prefixes: ['cadran://'] },
  openSettings: () => Linking.openSettings(),
  followTheme: (choice) => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
  MomentInput,
  Pager,
  Scroller,
  reminders,
  uploads,
  viewer,

  credentials: {
    inCookie: false,
    read: async (memberId) => JSON.parse(await SecureStore.getItemAsync(keyOf(memberId), KEYCHAIN)),
    write: (memberId, credential) =>
      SecureStore.setItemAsync(keyOf(memberId), JSON.stringify(credential), KEYCHAIN),
    remove: (memberId) => SecureStore.deleteItemAsync(keyOf(memberId), KEYCHAIN),
  },

  onSleep(listener) {
    const appState = AppState.addEventListener('change', (state) => state === 'background' && listener());
    return () => appState.remove();
  },

  onWake(listener) {
    let network;
    // NetInfo reports at once on subscribing, and again on every change of signal strength.
    const stopWatchingNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
      const before = network;
      network = `${type} ${isConnected}`;
      if (before && before !== network) listener();
    });
    const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => {
      stopWatchingNetwork();
      appState.remove();
    };
  },
};
