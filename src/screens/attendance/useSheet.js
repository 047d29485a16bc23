import { useMemo } from 'react';
import { useData } from '../../hooks/useData.js';
import { useMe } from '../../hooks/useMe.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { attendanceApi } from '../../store/attendanceApi.js';
import { homeApi } from '../../store/homeApi.js';
import { isPunch, withPunches } from '../../store/punches.js';

function usePunched(sheet, asOf) {
  const items = useOutbox(isPunch);
  const { timeZone } = useMe().workspace;
  return useMemo(
    () => sheet && withPunches({ ...sheet, asOf }, items, timeZone),
    [sheet, asOf, items, timeZone],
  );
}

/** Home's query, and the member's `sheet` from this week on, with the punches that are still on their way. */
export function useOwnSheet() {
  const home = useData(homeApi.home);
  return { home, sheet: usePunched(home.data?.attendance, home.data?.asOf) };
}

/** A query for a member's week. Home's sheet stands in for one's own, so this week always opens offline. */
export function useWeekSheet(memberId, { from, to, isPast }) {
  const own = memberId === useMe().id;
  const query = useData(attendanceApi.timesheet, { memberId, from, to });
  const punched = usePunched(query.data, query.data?.asOf);
  const { sheet } = useOwnSheet();
  if (!own) return query;
  const homeIsFresher = !isPast && sheet && !(punched?.asOf > sheet.asOf);
  return { ...query, data: homeIsFresher ? { ...query.data, ...sheet } : punched };
}

/** A query for an entry, which may so far exist only on this device. */
export function useEntry(id) {
  const known = useOwnSheet().sheet?.entries.find((entry) => entry.id === id);
  const query = useData(attendanceApi.entry, { id }, { skip: !id || known?.waiting });
  return { ...query, data: known ?? query.data };
}
