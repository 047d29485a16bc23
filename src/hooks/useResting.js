import { useEffect, useState } from 'react';

const REST_MS = 700;

/**
 * True for a moment after `value` changes, so that a double tap doesn't press the button that has taken the
 * place of the first. `displaces(now, before)` says which changes do that.
 */
export function useResting(value, displaces = () => true) {
  const [settled, setSettled] = useState(value);
  if (value !== settled && !displaces(value, settled)) setSettled(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), REST_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value !== settled;
}
