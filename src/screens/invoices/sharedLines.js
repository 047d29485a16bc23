// Lines are saved all together. So once they are touched, a form holds the `{ revision, lines }` that they started from.

export const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** Whether someone else has changed the lines since. */
export const isOvertaken = (linesFrom, stored) =>
  linesFrom?.revision < stored?.revision && !isSame(linesFrom.lines, stored.lines);

/** Each of `others` takes away one line that is like it. */
function without(lines, others) {
  const left = others.map((line) => JSON.stringify(line));
  return lines.filter((line) => {
    const at = left.indexOf(JSON.stringify(line));
    if (at >= 0) left.splice(at, 1);
    return at < 0;
  });
}

/** My lines, less those that only they removed, with those that only they added. One that we both changed is there twice. */
export function combined(start, mine, theirs) {
  const removed = without(without(start, theirs), without(start, mine));
  const added = without(without(theirs, start), without(mine, start));
  const lines = without(mine, removed);
  for (const line of added) lines.splice(theirs.indexOf(line), 0, line);
  return lines;
}
