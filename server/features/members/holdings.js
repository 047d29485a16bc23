import { runtime } from '../../core/runtime.js';

export const holdings = [];

/**
 * Adds something that a member holds to what is shown, and settled, when they are deactivated. It is only ever
 * counted, so the administrator learns nothing private. A `leaver` is a member's row.
 *
 * - `count(leaver, transaction)`: how many they hold. The transaction may be missing.
 * - `handOver(viewer, leaver, heir, transaction)`: gives them to the chosen colleague, who has an `id`, a `role` and
 *   `permissions`. It runs only when there are some, and a colleague was chosen.
 * - `need`: the permission without which a colleague can't be chosen for them.
 * - `end(viewer, leaver, transaction)`: what is done when they aren't handed over. Without it they stay as they are.
 *
 * Its feature's messages give `holdings.<name>`: a `title`, and a sentence for what is `left` when they aren't
 * handed over.
 */
export const defineHolding = (holding) => holdings.push(holding);

export function wordsOfHolding({ locale }, name) {
  const t = runtime.translators[locale];
  return { title: t(`holdings.${name}.title`), left: t(`holdings.${name}.left`) };
}
