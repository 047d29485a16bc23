import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState !== 'background';

/** Whether this screen is the one on top, with the app in front. */
export function useWatched() {
  const focused = useIsFocused();
  return useSyncExternalStore(onAppState, isInFront) && focused;
}
