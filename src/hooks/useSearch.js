import { useRef, useState } from 'react';
import { useT } from './useT.js';

/** A list's search: its words `q`, the action that clears them, and the props of its `SearchField`. */
export function useSearch() {
  const t = useT();
  const ref = useRef();
  const [q, onSearch] = useState();
  const unsearch = q && { label: t('common.clearSearch'), onPress: () => ref.current.clear() };
  return { q, unsearch, searching: { ref, onSearch } };
}
