import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar.js';
import { Facts } from '../../components/Facts.js';
import { FoundRow } from '../../components/Found.js';
import { STATUSES } from '../../constants/statuses.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { PLACES } from './places.js';

function lookOf({ kind, title, avatarUrl, attachmentId }) {
  if (kind === 'person') return { leading: <Avatar name={title} url={avatarUrl} /> };
  return { icon: kind === 'file' && !attachmentId ? 'folder-outline' : PLACES[kind].icon, tone: 'blue' };
}

export function HitRow({ hit }) {
  const t = useT();
  const format = useFormat();
  const { navigate } = useNavigation();
  const status = hit.status && STATUSES[hit.kind][hit.status];
  const facts = [
    status && { ...status, text: t(status.label) },
    hit.authorName && { icon: 'account-outline', text: hit.authorName },
    hit.authorName && { icon: 'clock-outline', text: format.moment(hit.createdAt) },
  ];
  return (
    <FoundRow found={hit} {...lookOf(hit)} onPress={() => navigate(...PLACES[hit.kind].to(hit))}>
      <Facts facts={facts} />
    </FoundRow>
  );
}
