import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../components/Toasts.js';
import { useData } from '../../hooks/useData.js';
import { useMe } from '../../hooks/useMe.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { useT } from '../../hooks/useT.js';
import { homeApi } from '../../store/homeApi.js';
import { moveTask, tapsSince, undoCompletion, withTimerTaps } from '../../store/taskTaps.js';
import { describeError } from '../../utils/errors.js';

export function useTapsSince(asOf = 0) {
  const items = useOutbox(({ module }) => module === 'tasks');
  return useMemo(() => tapsSince(items, asOf), [items, asOf]);
}

/** Gives `tap(action, …)`, which queues one of store/taskTaps.js and says so if the device can't keep it. */
export function useTap() {
  const t = useT();
  const dispatch = useDispatch();
  return (action, ...args) =>
    dispatch(action(randomUUID(), ...args)).catch((error) => showToast(describeError(error, t), 'error'));
}

/** Gives `move(task, status)`. Moving a task whose completion is still waiting takes that back first. */
export function useMove() {
  const tap = useTap();
  return async (task, status) => {
    if (task.completing && status === 'done') return;
    if (task.completing) await tap(undoCompletion, task.completing);
    if (status !== task.status) await tap(moveTask, task, status);
  };
}

/** The member's running timer, if any. */
export function useTimer() {
  const me = useMe();
  const { data: home } = useData(homeApi.home);
  const known = home?.work?.timer ? [{ ...home.work.timer, memberId: me.id }] : [];
  return withTimerTaps(known, useTapsSince(home?.asOf), me).find(({ end }) => !end);
}
