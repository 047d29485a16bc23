import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Shell } from './src/navigation/Shell.js';
import { PlatformContext } from './src/platform/context.js';
import { closeAccount, followOtherTab, restore } from './src/store/account.js';
import { createStore } from './src/store/index.js';

SplashScreen.preventAutoHideAsync();

/**
 * An entry hands in the `platform` adapters and, if it has its own, a `WebSocket`, an axios `adapter` and
 * `openPushChannel` (see src/services/pushChannel.js).
 */
export function App({ platform, WebSocket = globalThis.WebSocket, adapter, openPushChannel }) {
  const [store] = useState(() =>
    createStore({
      platform,
      WebSocket,
      adapter,
      openPushChannel,
      storage: AsyncStorage,
      deviceLanguages: getLocales().map((locale) => locale.languageCode),
    }),
  );

  useEffect(() => {
    store.dispatch(restore());
    return () => store.dispatch(closeAccount());
  }, [store]);

  useEffect(
    () => platform.onOtherTab?.((key, value) => store.dispatch(followOtherTab(key, value))),
    [platform, store],
  );

  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <SafeAreaProvider>
          <Shell />
        </SafeAreaProvider>
      </Provider>
    </PlatformContext>
  );
}
