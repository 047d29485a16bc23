import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { useData } from '../../hooks/useData.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { SCREENS } from '../../navigation/areas.js';
import { homeApi } from '../../store/homeApi.js';
import { dotted } from '../../utils/text.js';

const GROUPS = ['administration', 'mine', 'company', 'team', 'finance', 'account'];

export function MoreScreen({ navigation }) {
  const t = useT();
  const me = useMe();
  const may = useMay();
  const { data: home } = useData(homeApi.home);
  const groups = GROUPS.map((group) => [
    group,
    SCREENS.filter(({ menu, need }) => menu?.group === group && may(need)),
  ]);

  return (
    <Page root title={t('more.title')}>
      <Card rows>
        <Row
          leading={<Avatar name={me.name} url={me.avatarUrl} />}
          onPress={may('directory.read') ? () => navigation.navigate('Profile', { id: me.id }) : undefined}
          title={me.name}
          lines={[dotted(t(`roles.${me.role}`), me.workspace.name)]}
        />
      </Card>
      {groups
        .filter(([, screens]) => screens.length > 0)
        .map(([group, screens]) =>
          group === 'administration' ? (
            <Card key={group} rows>
              <LinkRow
                to="Administration"
                icon="shield-crown-outline"
                title={t('more.groups.administration')}
              />
            </Card>
          ) : (
            <Card key={group} rows title={t(`more.groups.${group}`)}>
              {screens.map(({ name, menu }) => (
                <LinkRow
                  key={name}
                  to={name}
                  icon={menu.icon}
                  title={t(menu.label)}
                  count={home && menu.count?.(home)}
                />
              ))}
            </Card>
          ),
        )}
    </Page>
  );
}
