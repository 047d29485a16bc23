import { ms, SECOND } from '@cadran/common/time.js';
import { useFormat } from '../hooks/useFormat.js';
import { useNow } from '../hooks/useNow.js';

/** The time gone by since an instant. It goes inside a `Text`. */
export function Stopwatch({ since }) {
  const format = useFormat();
  return format.stopwatch(Math.max(0, useNow(SECOND) - ms(since)));
}
