import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button.js';
import { Filters } from '../../components/Filters.js';
import { Notice } from '../../components/Notice.js';
import { CardList } from '../../components/Page.js';
import { PageFrame } from '../../components/PageFrame.js';
import { RefusedItems } from '../../components/RefusedItems.js';
import { SearchField } from '../../components/SearchField.js';
import { BOARD_WIDTH, PAGE_WIDTH, SPACE } from '../../constants/themes.js';
import { useMay } from '../../hooks/useMe.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useT } from '../../hooks/useT.js';
import { changeTaskView, NO_FILTERS, selectTaskView } from '../../store/taskView.js';
import { queryOf } from '../../utils/filters.js';
import { Board } from './Board.js';
import { useTaskFilters } from './choices.js';
import { useBoard } from './useBoard.js';
import { useSections } from './useSections.js';

const OTHER_LAYOUT = {
  list: { layout: 'board', icon: 'view-column-outline', label: 'tasks.showBoard' },
  board: { layout: 'list', icon: 'format-list-bulleted', label: 'tasks.showList' },
};

export function TasksScreen({ navigation }) {
  const t = useT();
  const may = useMay();
  const dispatch = useDispatch();
  const view = useSelector(selectTaskView);
  const { q, unsearch, searching } = useSearch();
  const [column, setColumn] = useState();
  const board = useBoard(useMemo(() => ({ ...queryOf(view), q }), [view, q]));
  const sections = useSections(board);

  const change = (changes) => dispatch(changeTaskView(changes));
  const { layout, icon, label } = OTHER_LAYOUT[view.layout];
  const isBoard = view.layout === 'board';
  const add = may('tasks.edit') && { label: t('tasks.new'), onPress: () => navigation.navigate('NewTask') };
  const unfilter = Object.keys(queryOf(view)).length > 0 && {
    label: t('tasks.clearFilters'),
    onPress: () => change(NO_FILTERS),
  };

  return (
    <PageFrame
      root
      broad={isBoard}
      title={t('tasks.title')}
      add={add}
      aside={<IconButton icon={icon} label={t(label)} onPress={() => change({ layout })} />}
    >
      <View style={[styles.controls, isBoard && styles.broad]}>
        <View style={styles.spaced}>
          <SearchField label={t('tasks.search')} {...searching} />
          {board.data?.partial && <Notice message={t('tasks.savedOnly')} />}
        </View>
        <Filters filters={useTaskFilters()} view={view} onChange={change} />
      </View>
      {isBoard && sections.list.items.length > 0 ? (
        <Board board={board} add={add} status={column} onStatus={setColumn} />
      ) : (
        <CardList
          {...sections}
          add={add}
          filtered={q || unfilter}
          unfilter={unfilter || unsearch}
          ListHeaderComponent={<RefusedItems module="tasks" spaced />}
          empty={{
            icon: 'checkbox-marked-circle-outline',
            title: t('tasks.emptyTitle'),
            message: t('tasks.emptyMessage'),
            action: add,
          }}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
  },
  broad: { maxWidth: BOARD_WIDTH },
  spaced: { gap: SPACE.sm },
});
