import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

// The bundler resolves this choice, so neither side's modules reach the other's bundle.
const loadAdapters = () =>
  Platform.OS === 'web' ? import('./browser/index.js') : import('./phone/index.js');

/** A root component that gives `Component` this device's adapters, as `platform`. */
export function withPlatform(Component) {
  const loading = loadAdapters();
  // Not through Suspense, which would hold the app back for 300 ms.
  return function Root() {
    const [adapters, setAdapters] = useState();
    useEffect(() => void loading.then(setAdapters), []);
    return adapters && <Component platform={adapters.platform} />;
  };
}
