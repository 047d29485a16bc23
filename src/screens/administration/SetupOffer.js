import { Card } from '../../components/Card.js';
import { LinkRow } from '../../components/LinkRow.js';
import { useT } from '../../hooks/useT.js';
import { useSetup } from './useSetup.js';

/** Home's way to the checklist, for as long as a step is left. */
export function SetupOffer() {
  const t = useT();
  const setup = useSetup();
  if (!setup || setup.done === setup.total) return null;
  return (
    <Card rows edge="blue">
      <LinkRow
        to="Administration"
        icon="rocket-launch-outline"
        title={t('setup.offer')}
        lines={[t('setup.progress', setup)]}
      />
    </Card>
  );
}
