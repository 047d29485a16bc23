import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MenuDialog } from '../../components/MenuDialog.js';
import { showToast } from '../../components/Toasts.js';
import { useAction } from '../../hooks/useAction.js';
import { useSend } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { filesApi } from '../../store/filesApi.js';
import { MoveDialog } from './MoveDialog.js';
import { NameDialog } from './NameDialog.js';

/** What can be done with a file or a folder. Gives `open(item)`, and the `dialog` to render. */
export function useItemMenu() {
  const t = useT();
  const send = useSend();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState(null);
  const onClose = () => setDialog(null);
  const bin = useAction(async ({ id }) => {
    await send(filesApi.binFile, { id });
    showToast(t('files.binned'));
  });

  function open(item) {
    const showing = (Step) => () => setDialog(<Step item={item} onClose={onClose} />);
    const choices = [
      item.can.share && {
        icon: 'account-plus-outline',
        label: t('sharing.share'),
        onPress: () => navigation.navigate('Sharing', { id: item.id }),
      },
      { icon: 'pencil-outline', label: t('files.rename'), onPress: showing(NameDialog) },
      { icon: 'folder-move-outline', label: t('files.move'), onPress: showing(MoveDialog) },
      { icon: 'delete-outline', tone: 'red', label: t('files.toBin'), onPress: () => bin.onPress(item) },
    ];
    setDialog(<MenuDialog title={item.name} choices={choices} onClose={onClose} />);
  }

  return { open, dialog };
}
