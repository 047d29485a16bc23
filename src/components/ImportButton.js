import { useNavigation } from '@react-navigation/native';
import { useT } from '../hooks/useT.js';
import { IconButton } from './Button.js';

/** In the header of a list, it leads `to` the import of that `kind`. */
export function ImportButton({ kind, to, params }) {
  const t = useT();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="file-import-outline"
      tone="blue"
      label={t(`imports.titles.${kind}`)}
      onPress={() => navigation.navigate(to, params)}
    />
  );
}
