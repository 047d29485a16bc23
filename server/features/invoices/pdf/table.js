import { COLOURS, heightOf, LEFT, makeRoom, MARGINS, RIGHT, rule, widthOf, write } from './paper.js';

const GAP = 20;
const PADDING = 6;
const HEADINGS = 18;
const SUM = 19;
const TOTAL = 32;

const lastPage = (pdf) => pdf.bufferedPageRange().count - 1;

/** Figures take the room that they need, so that none is ever cut in two. The description has the rest. */
function columnsFor(pdf, { headings, rows }) {
  let edge = RIGHT;
  const figures = [3, 2, 1].map((index) => {
    const widths = rows.map((row) => widthOf(pdf, 'body', row[index]));
    const width = Math.max(widthOf(pdf, 'label', headings[index]), ...widths);
    edge -= width + GAP;
    return { x: edge + GAP, width, align: 'right' };
  });
  return [{ x: LEFT, width: edge - LEFT }, ...figures.reverse()];
}

function drawHeadings(pdf, headings, columns, y) {
  headings.forEach((heading, index) => write(pdf, 'label', heading, { ...columns[index], y }));
  rule(pdf, y + HEADINGS, COLOURS.accent);
  pdf.y = y + HEADINGS;
}

function drawRow(pdf, [desc, ...figures], [first, ...others], keptWith) {
  makeRoom(pdf, heightOf(pdf, 'body', desc, first.width) + 2 * PADDING + keptWith);
  const [page, y] = [lastPage(pdf), pdf.y + PADDING];
  const end = write(pdf, 'body', desc, { ...first, y }) + PADDING;
  // The description may have run on to another page.
  pdf.switchToPage(page);
  figures.forEach((figure, index) => write(pdf, 'body', figure, { ...others[index], y }));
  pdf.switchToPage(lastPage(pdf));
  pdf.y = end;
  rule(pdf, pdf.y);
}

function drawTotals(pdf, { sums, totalLabel, total }) {
  const x = RIGHT - Math.max(220, widthOf(pdf, 'strong', totalLabel + total) + GAP);
  const pair = (styles, [label, amount], y) => {
    write(pdf, styles[0], label, { x, y });
    write(pdf, styles[1], amount, { x, y, align: 'right' });
  };
  const top = pdf.y + 2 * PADDING;
  sums.forEach((sum, index) => pair(['muted', 'body'], sum, top + index * SUM));
  const y = top + sums.length * SUM;
  pdf.roundedRect(x - 10, y, RIGHT - x + 20, TOTAL, 5).fill(COLOURS.tint);
  pair(['strong', 'strong'], [totalLabel, total], y + 8);
  pdf.y = y + TOTAL;
}

/** The lines, under their headings on each page, and the totals, which never start a page without a line. */
export function drawTable(pdf, wording) {
  const { headings, rows, sums } = wording;
  const columns = columnsFor(pdf, wording);
  const totalsHeight = 2 * PADDING + sums.length * SUM + TOTAL;

  makeRoom(pdf, 4 * HEADINGS);
  const firstPage = lastPage(pdf);
  drawHeadings(pdf, headings, columns, pdf.y);
  for (const row of rows) drawRow(pdf, row, columns, row === rows.at(-1) ? totalsHeight : 0);

  const end = pdf.y;
  for (let page = firstPage + 1; page <= lastPage(pdf); page += 1) {
    pdf.switchToPage(page);
    drawHeadings(pdf, headings, columns, MARGINS.top - HEADINGS);
  }
  pdf.y = end;
  makeRoom(pdf, totalsHeight);
  drawTotals(pdf, wording);
}
