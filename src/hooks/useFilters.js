import { useState } from 'react';
import { queryOf } from '../utils/filters.js';
import { useT } from './useT.js';

/** What a list's `filters` are set to: its `query`, the action that clears them, and the props of `Filters`. */
export function useFilters(filters) {
  const t = useT();
  const cleared = Object.fromEntries(filters.map(({ name }) => [name, []]));
  const [view, setView] = useState(cleared);
  const query = queryOf(view);
  const unfilter = Object.keys(query).length > 0 && {
    label: t('tasks.clearFilters'),
    onPress: () => setView(cleared),
  };
  return {
    query,
    unfilter,
    controls: { filters, view, onChange: (changes) => setView({ ...view, ...changes }) },
  };
}
