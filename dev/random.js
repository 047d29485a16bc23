import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Draws that are the same each time for one seed. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const between = (least, most) => uniformInt(generator, least, most);
  const fraction = () => uniformFloat64(generator);
  return {
    between,
    fraction,
    chance: (probability) => fraction() < probability,
    oneOf: (items) => items[between(0, items.length - 1)],
  };
}
