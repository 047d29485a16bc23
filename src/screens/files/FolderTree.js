import { useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '../../constants/themes.js';
import { useData, useList } from '../../hooks/useData.js';
import { useT } from '../../hooks/useT.js';
import { filesApi } from '../../store/filesApi.js';
import { sharingOf } from './FileRow.js';
import { TreeRow } from './TreeRow.js';
import { useReveal } from './useReveal.js';

/** The folders in `parentId`, which are fetched once it is unfolded. `trail` leads from here to the chosen one. */
function Branches({ parentId, depth, trail: [step, ...rest], tree }) {
  const t = useT();
  const list = useList(filesApi.files, { parentId, kind: 'folder' });
  // The chosen folder shows even if it lies beyond the pages so far.
  const isUnlisted = step && (!list.data || list.hasMore) && !list.items.some(({ id }) => id === step.id);
  const folders = isUnlisted ? [...list.items, { ...step, hasFolders: rest.length > 0 }] : list.items;

  return (
    <>
      {folders
        .filter(({ id }) => id !== tree.except)
        .map((folder) => (
          <Branch key={folder.id} {...{ folder, depth, tree }} trail={folder.id === step?.id ? rest : []} />
        ))}
      {list.hasMore && (
        <TreeRow icon="dots-horizontal" name={t('files.moreFolders')} depth={depth} onPress={list.loadMore} />
      )}
      {!list.data &&
        (list.error ? (
          <TreeRow icon="cloud-alert-outline" name={t('common.retry')} depth={depth} onPress={list.refetch} />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} style={styles.loading} />
        ))}
    </>
  );
}

function Branch({ folder, depth, trail, tree }) {
  const t = useT();
  const { id, name, hasFolders } = folder;
  const chosen = id === tree.chosenId;
  const expanded = hasFolders && Boolean(tree.unfolded[id]);
  return (
    <>
      <TreeRow
        {...{ name, depth, expanded, chosen }}
        icon={sharingOf(folder, t).icon}
        ref={chosen ? tree.chosenRow : undefined}
        onToggle={hasFolders && (() => tree.toggle(id))}
        onPress={() => tree.choose(id)}
      />
      {expanded && <Branches parentId={id} depth={depth + 1} {...{ trail, tree }} />}
    </>
  );
}

/** Every folder but `except`, unfolded down to the one with this `id`. `onChoose` gets an id, or none for the top. */
export function FolderTree({ id, except, onChoose, style }) {
  const t = useT();
  const { data: folder } = useData(filesApi.file, { id }, { skip: !id });
  const { scrolling, chosenRow, stay } = useReveal();
  const trail = folder ? [...folder.path, folder] : [];
  const [unfolded, setUnfolded] = useState({});
  const unfold = (changes) => setUnfolded({ ...unfolded, ...changes });

  const ids = trail.map((step) => step.id);
  const [followed, setFollowed] = useState('');
  if (followed !== ids.join()) {
    setFollowed(ids.join());
    unfold(Object.fromEntries(ids.map((each) => [each, true])));
  }

  const tree = {
    ...{ chosenId: id, chosenRow, except, unfolded },
    toggle(toggledId) {
      stay();
      unfold({ [toggledId]: !unfolded[toggledId] });
    },
    choose(chosenId) {
      stay();
      onChoose(chosenId);
    },
  };

  return (
    <ScrollView horizontal contentContainerStyle={styles.wide}>
      <ScrollView {...scrolling} contentContainerStyle={style}>
        <TreeRow
          icon="folder-multiple-outline"
          name={t('files.all')}
          chosen={!id}
          onPress={() => tree.choose()}
        />
        <Branches depth={0} {...{ trail, tree }} />
      </ScrollView>
    </ScrollView>
  );
}

export function FoldersPane({ id, open }) {
  return (
    <FolderTree
      id={id}
      onChoose={(chosen) => open(chosen ? 'Folder' : 'Files', chosen)}
      style={styles.pane}
    />
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1 },
  loading: { height: TOUCH },
  pane: { padding: SPACE.sm },
});
