import { useEffect } from 'react';
import { usePlatform } from '../../platform/context.js';

/** A tap on a reminder leads to the clock button, wherever the app was left. A closed app starts there. */
export function useReminderTaps(navigation) {
  const { reminders } = usePlatform();
  useEffect(
    () => reminders?.onTap(() => navigation.popTo('Tabs', { screen: 'Home' })),
    [reminders, navigation],
  );
}
