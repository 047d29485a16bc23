// The app as it ships, pointed at the development server, which speaks plain http.
import Constants from 'expo-constants';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { App } from '../App.js';
import { launch } from '../src/platform/index.js';
import { localPushChannel } from './pushChannel.js';

const openPushChannel = localPushChannel(Platform.OS);

function forDevelopment(platform) {
  const loadedFrom = platform.server.address ?? `http://${Constants.expoConfig.hostUri}`;
  const address = `http://${new URL(loadedFrom).hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
  return {
    ...platform,
    server: { ...platform.server, address, accepts: () => true },
    links: { prefixes: [`exp://${Constants.expoConfig.hostUri}/--/`] },
    keepForOffline: undefined,
  };
}

function DevApp({ platform }) {
  return (
    <App platform={useMemo(() => forDevelopment(platform), [platform])} openPushChannel={openPushChannel} />
  );
}

launch(DevApp);
