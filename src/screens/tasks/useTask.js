import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useData } from '../../hooks/useData.js';
import { isDenial } from '../../store/saved.js';
import { findSavedTask } from '../../store/savedTasks.js';
import { withMoves } from '../../store/taskTaps.js';
import { workApi } from '../../store/workApi.js';
import { useTapsSince } from './useTaps.js';

/** The query for one task. Until the server answers, a list's copy stands in, if it is the later one. */
export function useTask(id) {
  const query = useData(workApi.task, { id });
  const saved = useSelector((state) => state.saved);
  const listed = useMemo(() => findSavedTask(saved, id), [saved, id]);
  const isLater = listed && !isDenial(query.error) && listed.asOf > (query.data?.asOf ?? 0);
  const task = isLater
    ? { ...query.data, ...listed, description: (query.data ?? listed).description }
    : query.data;
  const taps = useTapsSince(task?.asOf);
  return { ...query, data: task && withMoves(task, taps) };
}
