import { Dialog } from '../../../components/Dialog.js';
import { Text } from '../../../components/Text.js';
import { useT } from '../../../hooks/useT.js';
import { usePlatform } from '../../../platform/context.js';

/** Says that the camera or the microphone can't be used, and where to allow it. */
export function Denied({ title, onClose }) {
  const t = useT();
  const { openSettings } = usePlatform();
  const action = openSettings && {
    label: t('uploads.openSettings'),
    onPress: () => openSettings().finally(onClose),
  };
  return (
    <Dialog {...{ title, action, onClose }} closeLabel={t('uploads.close')}>
      <Text tone="grey" centred>
        {t(openSettings ? 'chat.allowInSettings' : 'chat.allowInBrowser')}
      </Text>
    </Dialog>
  );
}
