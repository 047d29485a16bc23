import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Dialog } from '../../components/Dialog.js';
import { MenuDialog } from '../../components/MenuDialog.js';
import { ListPage } from '../../components/Page.js';
import { SearchField } from '../../components/SearchField.js';
import { SPACE } from '../../constants/themes.js';
import { heldBy, useData, useList } from '../../hooks/useData.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useMay } from '../../hooks/useMe.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { filesApi, uploadInto } from '../../store/filesApi.js';
import { useSeen } from '../notifications/useSeen.js';
import { Uploads } from '../uploads/Uploads.js';
import { choicesOf, useUploader } from '../uploads/useUploader.js';
import { Breadcrumbs } from './Breadcrumbs.js';
import { FileRow } from './FileRow.js';
import { FolderNotice } from './FolderNotice.js';
import { FolderTree } from './FolderTree.js';
import { NameDialog } from './NameDialog.js';
import { useItemMenu } from './useItemMenu.js';

/** The top of the drive or, with an `id`, a folder. */
export function FilesScreen({ navigation, route }) {
  const t = useT();
  const may = useMay();
  const id = route.params?.id;
  const { q, unsearch, searching } = useSearch();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const { isDesk } = useLayout();
  const query = useData(filesApi.file, { id }, { skip: !id });
  const folder = query.data;
  const list = heldBy(query, useList(filesApi.files, { parentId: id, q }));
  const menu = useItemMenu();
  const { group, record } = uploadInto(id);
  const mayAdd = id ? folder?.can.add : may('files.edit');
  const uploader = useUploader({ group, record, takesDrops: useIsFocused() && mayAdd });
  const isFilling = useSelector(({ uploads }) => uploads.some((upload) => upload.group === group));
  useSeen(id);

  function open(folderId) {
    close();
    navigation.navigate(folderId ? 'Folder' : 'Files', folderId && { id: folderId }, { pop: true });
  }

  const add = mayAdd && {
    label: t('files.add'),
    onPress: () => setDialog('menu'),
  };
  const choices = [
    ...Object.values(choicesOf(uploader, close)),
    { icon: 'folder-plus-outline', label: t('files.newFolder'), onPress: () => setDialog('folder') },
  ];
  const aside = id
    ? folder?.can.share && {
        icon: 'account-plus-outline',
        label: t('sharing.share'),
        onPress: () => navigation.navigate('Sharing', { id }),
      }
    : may('files.edit') && {
        icon: 'delete-outline',
        label: t('bin.title'),
        onPress: () => navigation.navigate('Bin'),
      };

  const renderItem = (item) => (
    <Card rows style={item.can.change && styles.withMenu}>
      <FileRow
        item={item}
        note={q && item.parentName && t('files.inFolder', { name: item.parentName })}
        onOpen={() => open(item.id)}
        trailing={
          item.can.change ? (
            <IconButton
              icon="dots-vertical"
              label={t('files.actions', item)}
              onPress={() => menu.open(item)}
            />
          ) : undefined
        }
      />
    </Card>
  );

  return (
    <>
      <ListPage
        {...{ list, add, renderItem }}
        title={folder?.name ?? t('files.title')}
        aside={aside && <IconButton {...aside} />}
        filtered={q}
        unfilter={unsearch}
        {...(isFilling && list.data && { ListEmptyComponent: null })}
        empty={{
          icon: 'folder-open-outline',
          title: t(id ? 'files.emptyFolder' : 'files.emptyTitle'),
          message: t(add ? 'files.emptyToAdd' : 'files.emptyToWait'),
          action: add,
        }}
        header={
          <>
            {folder && <Breadcrumbs folder={folder} onOpen={open} />}
            <View style={styles.finding}>
              <View style={styles.fill}>
                <SearchField label={t(id ? 'files.searchHere' : 'files.search')} {...searching} />
              </View>
              {!isDesk && (
                <IconButton
                  icon="file-tree-outline"
                  tone="blue"
                  label={t('files.folders')}
                  onPress={() => setDialog('tree')}
                />
              )}
            </View>
            {folder && <FolderNotice folder={folder} />}
            <Uploads group={group} />
          </>
        }
      />
      {dialog === 'menu' && (
        <MenuDialog title={t('files.add')} choices={choices} note={t('files.compressed')} onClose={close} />
      )}
      {dialog === 'folder' && <NameDialog parentId={id} onClose={close} />}
      {dialog === 'tree' && (
        <Dialog tall title={t('files.folders')} onClose={close}>
          <FolderTree id={id} onChoose={open} />
        </Dialog>
      )}
      {menu.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  withMenu: { paddingRight: SPACE.xs },
  finding: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fill: { flex: 1 },
});
