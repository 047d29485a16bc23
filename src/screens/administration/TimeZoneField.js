import { timeIn } from '@cadran/common/time.js';
import { zonesInUse } from '@cadran/common/zones.js';
import { ListField } from '../../components/form/ListField.js';
import { useT } from '../../hooks/useT.js';
import { cityOf } from '../../utils/text.js';

const byCity = (a, b) => (cityOf(a) < cityOf(b) ? -1 : 1);

// Someone who doesn't know which city names their zone knows what time it is.
const zonesFrom = (first, t) =>
  [...new Set([first, ...zonesInUse().sort(byCity)])].map((id) => {
    const time = timeIn(Date.now(), id);
    return { id, words: time, line: t('workspaceSettings.timeThere', { time }) };
  });

export function TimeZoneField(props) {
  const t = useT();
  return (
    <ListField
      {...props}
      icon="earth"
      searchLabel={t('workspaceSettings.searchZones')}
      titleOf={cityOf}
      listOptions={(zone) => zonesFrom(zone, t)}
    />
  );
}
