import { LIMITS } from '@cadran/common/limits.js';

const MOST_CHARACTERS = 2_000_000;
const LONGEST_GAP = 20;

/**
 * Takes the `{ number, cells }` of a sheet for as long as a phone can draw them. Gives those `rows`, the
 * number of columns as `width`, and whether anything was `cut`.
 */
export async function takeRows(source) {
  const grid = { rows: [], width: 0, cut: false };
  let characters = 0;

  for await (const { number, cells: all } of source) {
    const used = all.findLastIndex((cell) => cell?.text) + 1;
    if (used === 0) continue;
    const cells = all.slice(0, LIMITS.previewColumns);
    const width = Math.max(grid.width, Math.min(used, cells.length));
    const last = grid.rows.at(-1)?.number ?? 0;
    const gap = Math.max(0, Math.min(number - last - 1, LONGEST_GAP));
    const room = Math.min(LIMITS.previewRows, LIMITS.previewCells / width);
    characters += cells.reduce((sum, { text }) => sum + text.length, 0);
    if (grid.rows.length + gap >= room || characters > MOST_CHARACTERS) return { ...grid, cut: true };

    for (let step = 1; step <= gap; step++) grid.rows.push({ number: last + step, cells: [] });
    grid.rows.push({ number, cells });
    grid.width = width;
    grid.cut ||= used > width;
  }
  return grid;
}
