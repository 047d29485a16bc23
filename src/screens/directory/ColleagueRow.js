import { useNavigation } from '@react-navigation/native';
import { PEOPLE } from '../../components/PickDialog.js';
import { Row } from '../../components/Row.js';
import { useT } from '../../hooks/useT.js';

export function ColleagueRow({ colleague }) {
  const t = useT();
  const { navigate } = useNavigation();
  return (
    <Row
      title={colleague.name}
      {...PEOPLE.row(colleague, t)}
      onPress={() => navigate('Profile', { id: colleague.id })}
    />
  );
}
