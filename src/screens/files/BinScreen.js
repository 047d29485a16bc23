import { LIMITS } from '@cadran/common/limits.js';
import { addDays, dateIn } from '@cadran/common/time.js';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { ListPage } from '../../components/Page.js';
import { showToast } from '../../components/Toasts.js';
import { SPACE } from '../../constants/themes.js';
import { useAction } from '../../hooks/useAction.js';
import { useList, useSend } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { filesApi } from '../../store/filesApi.js';
import { FileRow } from './FileRow.js';

function Binned({ item }) {
  const t = useT();
  const send = useSend();
  const format = useFormat();
  const { id, deletedAt, can } = item;
  const until = addDays(dateIn(deletedAt, useMe().workspace.timeZone), LIMITS.binDays);
  const restore = useAction(async () => {
    const { parentName } = await send(filesApi.restoreFile, { id });
    showToast(t('bin.restored', { name: parentName ?? t('files.title') }));
  });

  return (
    <Card rows>
      <FileRow item={item} note={t('bin.keptUntil', { date: format.date(until) })} />
      <View style={styles.actions}>
        {can.erase && (
          <DeleteButton
            id={id}
            endpoint={filesApi.eraseFile}
            label={t('bin.erase')}
            message={t('bin.eraseMessage', item)}
            done={t('bin.erased')}
            stays
          />
        )}
        {can.restore && <Button look="outlined" icon="restore" label={t('bin.restore')} {...restore} />}
      </View>
    </Card>
  );
}

export function BinScreen({ navigation }) {
  const t = useT();
  return (
    <ListPage
      title={t('bin.title')}
      list={useList(filesApi.bin)}
      renderItem={(item) => <Binned item={item} />}
      empty={{
        icon: 'delete-empty-outline',
        title: t('bin.emptyTitle'),
        message: t('bin.emptyMessage', { count: LIMITS.binDays }),
        action: { label: t('bin.backToFiles'), onPress: () => navigation.popTo('Files') },
      }}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
});
