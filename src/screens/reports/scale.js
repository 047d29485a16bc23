const MOST_STEPS = 4;

/** The values to mark on an axis that reaches `highest`: round, whole numbers from 0. */
export function ticksUpTo(highest) {
  const least = Math.max(1, highest / MOST_STEPS);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = [1, 2, 5, 10].map((factor) => factor * power).find((each) => each >= least);
  return Array.from({ length: Math.max(1, Math.ceil(highest / step)) + 1 }, (_, index) => index * step);
}
