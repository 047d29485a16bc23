import { folded } from '@cadran/common/text.js';
import { timeIn } from '@cadran/common/time.js';
import { zonesInUse } from '@cadran/common/zones.js';
import { ListField } from '../../components/form/ListField.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';

const byCity = (city) =>
  zonesInUse()
    .map((id) => [folded(city(id)), id])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, id]) => id);

// Someone who doesn't know which city names their zone knows what time it is.
const zonesFrom = (first, t, city) =>
  [...new Set([first, ...byCity(city)])].map((id) => {
    const time = timeIn(Date.now(), id);
    return { id, words: `${city(id)} ${time}`, line: t('workspaceSettings.timeThere', { time }) };
  });

export function TimeZoneField(props) {
  const t = useT();
  const { city } = useFormat();
  return (
    <ListField
      {...props}
      icon="earth"
      searchLabel={t('workspaceSettings.searchZones')}
      titleOf={city}
      listOptions={(zone) => zonesFrom(zone, t, city)}
    />
  );
}
