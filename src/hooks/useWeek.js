import { weekOf } from '@cadran/common/time.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMe } from './useMe.js';
import { useToday } from './useNow.js';

/** The week that a screen shows, which is the `date` of its address, or else this one. */
export function useWeek() {
  const navigation = useNavigation();
  const { firstWeekday } = useMe().workspace;
  const today = useToday();
  const week = weekOf(useRoute().params?.date ?? today, firstWeekday);
  return {
    ...week,
    isCurrent: week.from <= today && today <= week.to,
    isPast: week.to < today,
    show: (date) => navigation.setParams({ date }),
  };
}
