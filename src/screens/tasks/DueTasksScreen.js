import { useMemo } from 'react';
import { ListPage } from '../../components/Page.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { useBoard } from './useBoard.js';
import { useSections } from './useSections.js';

/** All of what Home shows the start of. */
export function DueTasksScreen({ navigation }) {
  const t = useT();
  const { id } = useMe();
  const board = useBoard(useMemo(() => ({ assigneeId: id, due: 'by_today' }), [id]));
  const action = { label: t('common.back'), onPress: navigation.goBack };
  return (
    <ListPage
      title={t('home.dueToday')}
      {...useSections(board)}
      empty={{ icon: 'check-all', title: t('home.nothingDue'), action }}
    />
  );
}
