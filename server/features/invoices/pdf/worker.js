import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { FONTS } from './fonts.js';
import {
  COLOURS,
  heightOf,
  inStyle,
  LEFT,
  makeRoom,
  MARGINS,
  RIGHT,
  rule,
  WIDTH,
  widthOf,
  write,
} from './paper.js';
import { drawTable } from './table.js';

export { undrawable } from './fonts.js';

const GUTTER = 24;
const HALF = (WIDTH - GUTTER) / 2;
const MIDDLE = RIGHT - HALF;
const STAMP_COLOURS = { draft: COLOURS.muted, paid: '#2E7D32', void: '#C62828' };

function drawStamp(pdf, { stamp, status }, y) {
  const [text, colour] = [stamp.toUpperCase(), STAMP_COLOURS[status]];
  const width = widthOf(pdf, 'strong', text) + 20;
  pdf
    .roundedRect(RIGHT - width, y, width, 23, 4)
    .lineWidth(1.2)
    .stroke(colour);
  inStyle(pdf, 'strong')
    .fillColor(colour)
    .text(text, RIGHT - width, y + 4, { width, align: 'center' });
  return y + 23;
}

function drawHead(pdf, wording) {
  pdf.rect(0, 0, pdf.page.width, 8).fill(COLOURS.accent);
  // The name is given in full below.
  const left = write(pdf, 'company', wording.seller.name, {
    y: 54,
    width: HALF + 40,
    height: 72,
    ellipsis: true,
  });
  const beside = { x: MIDDLE + 40, align: 'right' };
  write(pdf, 'title', wording.kind, { ...beside, y: 44 });
  const right = write(pdf, 'strong', wording.number, beside);
  pdf.y = Math.max(left, wording.stamp ? drawStamp(pdf, wording, right + 8) : right) + GUTTER;
}

/** Has `draw` fill a column for each item, from the same height, and goes on below the longest. */
function sideBySide(pdf, items, draw) {
  const { y } = pdf;
  pdf.y = Math.max(...items.map((item, index) => draw(item, index, y))) + GUTTER;
}

function drawParties(pdf, { seller, client }) {
  sideBySide(pdf, [seller, client], ({ heading, name, details }, index, y) => {
    const column = { x: [LEFT, MIDDLE][index], width: HALF };
    write(pdf, 'label', heading, { ...column, y });
    write(pdf, 'strong', name, { ...column, y: pdf.y + 3 });
    return write(pdf, 'muted', details.join('\n'), { ...column, y: pdf.y + 1 });
  });
}

function drawFacts(pdf, { facts }) {
  const step = (MIDDLE - LEFT) / 2;
  makeRoom(pdf, 100);
  sideBySide(pdf, facts, ([label, value], index, y) => {
    const column = { x: LEFT + index * step, width: step - GUTTER };
    write(pdf, 'label', label, { ...column, y });
    return write(pdf, 'body', value, { ...column, y: pdf.y + 3 }) + 6;
  });
}

function drawSections(pdf, { sections }) {
  for (const [heading, text] of sections) {
    pdf.y += 18;
    makeRoom(pdf, 16 + heightOf(pdf, 'body', text, WIDTH));
    write(pdf, 'label', heading);
    write(pdf, 'body', text, { y: pdf.y + 3 });
  }
}

function drawFeet(pdf, { title, stamp, seller }) {
  const { count } = pdf.bufferedPageRange();
  const words = [title, stamp, seller.name].filter(Boolean).join('  ·  ');
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(page);
    // With a height, text in the margin doesn't turn the page.
    const line = { y: pdf.page.height - 44, height: 14 };
    rule(pdf, line.y - 8);
    write(pdf, 'small', words, { ...line, width: WIDTH - 60, ellipsis: true });
    write(pdf, 'small', `${page + 1} / ${count}`, { ...line, align: 'right' });
  }
}

/** Lays out what wording.js gives. */
export default function draw(wording) {
  const pdf = new PdfDocument({
    size: 'A4',
    margins: MARGINS,
    font: FONTS.regular[0],
    bufferPages: true,
    lang: wording.locale,
    displayTitle: true,
    // Not the time of drawing, so that the same invoice is always the same bytes.
    info: {
      Title: wording.title,
      Author: wording.seller.name,
      Creator: 'Cadran',
      CreationDate: new Date(wording.createdAt),
    },
  });
  for (const part of [drawHead, drawParties, drawFacts, drawTable, drawSections, drawFeet])
    part(pdf, wording);
  pdf.end();
  return buffer(pdf);
}
