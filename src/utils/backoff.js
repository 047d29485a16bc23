import { SECOND } from '@cadran/common/time.js';

const LONGEST = 30 * SECOND;

/** How long to wait after this many failures in a row. The chance in it keeps an office from retrying in step. */
export const backoff = (failures) =>
  Math.min(SECOND * 2 ** (failures - 1), LONGEST) * (0.5 + Math.random() / 2);
