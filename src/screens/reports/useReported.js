import { REPORTS } from '@cadran/common/reports/kinds.js';
import { monthOf } from '@cadran/common/time.js';
import { useRoute } from '@react-navigation/native';
import { useMay } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';

/** The reports `offered` to the member, and the `name` and `period` that the screen's address asks for. */
export function useReported() {
  const may = useMay();
  const today = useToday();
  const { report, from, to } = useRoute().params ?? {};
  const offered = REPORTS.filter((name) => may(`${name}.read`));
  return {
    offered,
    name: offered.includes(report) ? report : offered[0],
    period: from <= to ? { from, to } : monthOf(today),
  };
}
