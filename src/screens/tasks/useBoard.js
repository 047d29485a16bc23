import { byRank } from '@cadran/common/work/tasks.js';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useData, useList } from '../../hooks/useData.js';
import { useToday } from '../../hooks/useNow.js';
import { narrowed, passes, selectOwnOpenTasks, selectSavedBoard } from '../../store/savedTasks.js';
import { addedTo, withMoves } from '../../store/taskTaps.js';
import { workApi } from '../../store/workApi.js';
import { useTapsSince } from './useTaps.js';

const LONG_PAGE = 100;

/** A status's own list, which takes over from the board's first page once more is asked for. */
function useLongList(query, status) {
  const key = JSON.stringify(query);
  const [askedFor, setAskedFor] = useState();
  const skip = askedFor !== key;
  const list = useList(workApi.tasks, { ...query, status, limit: LONG_PAGE }, { skip });
  return { items: !skip && list.data && list.items, loadMore: skip ? () => setAskedFor(key) : list.loadMore };
}

/**
 * The query for a board, with its `columns` as they stand after the member's taps: each has its `status`,
 * `count`, `items` so far and `loadMore`.
 */
export function useBoard(query) {
  const today = useToday();
  const fetched = useData(workApi.board, query);
  const saved = useSelector((state) => !fetched.data && !state.status.online && selectSavedBoard(state));
  const own = useSelector((state) => saved && selectOwnOpenTasks(state));
  const data = useMemo(
    () => (saved ? narrowed(saved, own, query, today) : fetched.data),
    [saved, own, query, today, fetched.data],
  );
  const taps = useTapsSince(data?.asOf);
  const lists = {
    todo: useLongList(query, 'todo'),
    in_progress: useLongList(query, 'in_progress'),
    done: useLongList(query, 'done'),
  };

  const loaded = data?.columns.flatMap(({ status, items }) => lists[status].items || items) ?? [];
  // Lists are fetched apart, so a task that has just moved can be in two of them.
  const before = [...new Map(loaded.map((task) => [task.id, task])).values()];
  const added = addedTo(before, taps).filter((task) => passes(task, query, today));
  const after = [...before, ...added].map((task) => withMoves(task, taps));

  const columns = (data?.columns ?? []).map(({ status, count, nextCursor }) => {
    const inColumn = (task) => task?.status === status;
    const items = after.filter(inColumn);
    const hasArrivals = after.some((task, index) => inColumn(task) && !inColumn(before[index]));
    return {
      status,
      items: hasArrivals ? items.sort(byRank) : items,
      count: count + items.length - before.filter(inColumn).length,
      loadMore: () => nextCursor && lists[status].loadMore(),
    };
  });
  return { ...fetched, data, columns };
}
