import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useT } from '../../hooks/useT.js';

/** Asks for a new password, for the reason that `message` gives. */
export function PasswordReminder({ message }) {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Notice tone="orange" message={message}>
      <Button tone="orange" label={t('password.change')} onPress={() => navigation.navigate('Password')} />
    </Notice>
  );
}
