import { useMemo } from 'react';
import { formatsFor } from '../i18n/formats.js';
import { useMe } from './useMe.js';
import { useLanguage } from './useT.js';

export function useFormat() {
  const language = useLanguage();
  const { timeZone, firstWeekday } = useMe().workspace;
  return useMemo(() => formatsFor(language, { timeZone, firstWeekday }), [language, timeZone, firstWeekday]);
}
