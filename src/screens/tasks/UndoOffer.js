import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { showToast } from '../../components/Toasts.js';
import { useT } from '../../hooks/useT.js';
import { isUndoable, undoCompletion } from '../../store/taskTaps.js';
import { useTap } from './useTaps.js';

/** Offers Undo for the latest completion that is waiting, on whichever screen, for exactly as long as it waits. */
export function UndoOffer() {
  const t = useT();
  const tap = useTap();
  const item = useSelector((state) => state.outbox.findLast(isUndoable));
  const offer = useEffectEvent(() =>
    showToast(t('tasks.completed', item.about), 'success', {
      label: t('tasks.undo'),
      onPress: () => tap(undoCompletion, item),
    }),
  );
  const id = item?.id;
  useEffect(() => id && offer(), [id]);
  return null;
}
