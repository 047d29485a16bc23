import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// The bundler resolves this choice, so neither side's modules reach the other's bundle.
const loadAdapters = () =>
  Platform.OS === 'web' ? import('./browser/index.js') : import('./phone/index.js');

/** A root component that gives `Component` this device's adapters, as `platform`. */
export function withPlatform(Component) {
  const Loaded = lazy(async () => {
    const { platform } = await loadAdapters();
    return { default: () => <Component platform={platform} /> };
  });
  return function Root() {
    return (
      <Suspense>
        <Loaded />
      </Suspense>
    );
  };
}
