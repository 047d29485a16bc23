import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

// The bundler resolves this choice, so neither side's modules reach the other's bundle.
const loadAdapters = () =>
  Platform.OS === 'web' ? import('./browser/index.js') : import('./phone/index.js');

function register(Component) {
  // Not through Suspense, which would hold the app back for 300 ms.
  registerRootComponent(function Root() {
    const [adapters, setAdapters] = useState();
    // A browser fetches them. If they never come, the notice in public/index.html stays.
    useEffect(() => void loadAdapters().then(setAdapters), []);
    return adapters && <Component platform={adapters.platform} />;
  });
}

/** Starts the app with `Component`, which gets this device's adapters as `platform`. */
export function launch(Component) {
  // React makes errors as it loads. With the whole script on their stack, Chromium would parse it all again.
  if (Platform.OS === 'web') queueMicrotask(() => register(Component));
  else register(Component);
}
