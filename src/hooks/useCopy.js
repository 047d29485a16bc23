import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../components/Toasts.js';
import { useT } from './useT.js';

export function useCopy() {
  const t = useT();
  return async (text) =>
    (await setStringAsync(text)) ? showToast(t('common.copied')) : showToast(t('common.notCopied'), 'error');
}
