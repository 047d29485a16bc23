import { useData } from '../hooks/useData.js';
import { useMay } from '../hooks/useMe.js';
import { useT } from '../hooks/useT.js';
import { homeApi } from '../store/homeApi.js';
import { SCREENS } from './areas.js';

/** Every link `{ to, group, icon, title, count }` that the member's role has. The administration's are one. */
export function useMenu() {
  const t = useT();
  const may = useMay();
  const { data: home } = useData(homeApi.home);
  const links = SCREENS.filter(({ menu, need }) => menu && may(need)).map(({ name, menu }) => ({
    to: name,
    group: menu.group,
    icon: menu.icon,
    title: t(menu.label),
    count: home && menu.count?.(home),
  }));
  const own = links.filter(({ group }) => group !== 'administration');
  const administration = {
    to: 'Administration',
    group: 'administration',
    icon: 'shield-crown-outline',
    title: t('more.groups.administration'),
  };
  return own.length < links.length ? [administration, ...own] : own;
}
