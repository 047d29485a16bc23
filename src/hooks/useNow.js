import { dateIn, MINUTE } from '@cadran/common/time.js';
import { useCallback, useSyncExternalStore } from 'react';
import { useMe } from './useMe.js';

/** The time, rounded down to `step`. It is looked at twice a second, so it is right soon after a sleep. */
export function useNow(step = MINUTE) {
  const subscribe = useCallback((look) => {
    const timer = setInterval(look, 500);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / step) * step);
}

export const useToday = () => dateIn(useNow(), useMe().workspace.timeZone);
