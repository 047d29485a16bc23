import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { Columns } from '../../components/Columns.js';
import { LinkRow } from '../../components/LinkRow.js';
import { Page } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { useMay, useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { useMenu } from '../../navigation/useMenu.js';
import { dotted } from '../../utils/text.js';

const GROUPS = ['administration', 'mine', 'company', 'team', 'finance', 'account'];

function Group({ name, links }) {
  const t = useT();
  if (links.length === 0) return null;
  return (
    <Card rows title={name !== 'administration' && t(`more.groups.${name}`)}>
      {links.map(({ group, ...link }) => (
        <LinkRow key={link.to} {...link} />
      ))}
    </Card>
  );
}

export function MoreScreen({ navigation }) {
  const t = useT();
  const me = useMe();
  const may = useMay();
  const menu = useMenu();
  const [administration, mine, ...others] = GROUPS.map((name) => (
    <Group key={name} name={name} links={menu.filter(({ group }) => group === name)} />
  ));

  return (
    <Page root title={t('more.title')}>
      <Columns>
        <>
          <Card rows>
            <Row
              leading={<Avatar name={me.name} url={me.avatarUrl} />}
              onPress={
                may('directory.read') ? () => navigation.navigate('Profile', { id: me.id }) : undefined
              }
              title={me.name}
              lines={[dotted(t(`roles.${me.role}`), me.workspace.name)]}
            />
          </Card>
          {administration}
          {mine}
        </>
        <>{others}</>
      </Columns>
    </Page>
  );
}
