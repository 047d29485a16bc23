import { useState } from 'react';
import { showToast } from '../components/Toasts.js';
import { describeError } from '../utils/errors.js';
import { useT } from './useT.js';

/** Makes a button's props out of something that takes time and may fail. By default a failure is a toast. */
export function useAction(act, showFailure = (message) => showToast(message, 'error')) {
  const t = useT();
  const [busy, setBusy] = useState(false);

  async function onPress(input) {
    setBusy(true);
    try {
      await act(input);
    } catch (error) {
      showFailure(describeError(error, t));
    } finally {
      setBusy(false);
    }
  }

  return { busy, onPress };
}
