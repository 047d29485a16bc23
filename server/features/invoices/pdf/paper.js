// The measures of an A4 page, in points, and the ways to write on it.
import { ASCENT, FONTS, printable, runsOf } from './fonts.js';

// The top leaves room for the table's headings, and the bottom for the page's number.
export const MARGINS = { top: 78, bottom: 70, left: 50, right: 50 };
export const [LEFT, RIGHT] = [MARGINS.left, 595.28 - MARGINS.right];
export const WIDTH = RIGHT - LEFT;

export const COLOURS = {
  ink: '#1A1A1A',
  muted: '#5F6368',
  line: '#DADCE0',
  accent: '#176EC5',
  tint: '#EEF5FC',
};

const STYLES = {
  body: ['regular', 9.5, COLOURS.ink],
  muted: ['regular', 9.5, COLOURS.muted],
  small: ['regular', 8, COLOURS.muted],
  label: ['bold', 8.5, COLOURS.accent],
  strong: ['bold', 11, COLOURS.ink],
  company: ['bold', 17, COLOURS.ink],
  title: ['bold', 26, COLOURS.accent],
};

export function inStyle(pdf, style) {
  const [weight, size, colour] = STYLES[style];
  return pdf.font(FONTS[weight][0]).fontSize(size).fillColor(colour);
}

export function widthOf(pdf, style, text) {
  const [weight] = STYLES[style];
  const widths = runsOf(weight, text).map((run) =>
    inStyle(pdf, style).font(run.font).widthOfString(run.text),
  );
  return Math.ceil(widths.reduce((sum, width) => sum + width, 1));
}

export const heightOf = (pdf, style, text, width) =>
  inStyle(pdf, style).heightOfString(printable(text), { width });

/** Writes within `width`, over as many lines and pages as it takes. Gives the height at which it ended. */
export function write(pdf, style, text, { x = LEFT, y = pdf.y, width = RIGHT - x, ...options } = {}) {
  const [weight, size] = STYLES[style];
  const runs = runsOf(weight, text);
  const lineHeight = inStyle(pdf, style).currentLineHeight(true);
  // PDFKit would align each run by itself, one over the other.
  const shifted = runs.length > 1 &&
    options.align === 'right' && { align: 'left', indent: Math.max(0, width - widthOf(pdf, style, text)) };
  Object.assign(pdf, { x, y });
  for (const run of runs) {
    const lineGap = lineHeight - pdf.font(run.font).currentLineHeight(true);
    // PDFKit would go on along the same line after a run's last line break.
    const continued = run !== runs.at(-1) && !run.text.endsWith('\n');
    pdf.text(run.text, { width, lineGap, continued, baseline: -ASCENT * size, ...options, ...shifted });
  }
  return pdf.y;
}

export const rule = (pdf, y, colour = COLOURS.line) =>
  pdf.moveTo(LEFT, y).lineTo(RIGHT, y).lineWidth(0.6).stroke(colour);

/** Turns the page unless `height` fits on it. What is too tall to keep whole only has to start well. */
export function makeRoom(pdf, height) {
  const needed = height > pdf.page.height / 2 ? 60 : height;
  if (pdf.y + needed > pdf.page.maxY()) pdf.addPage();
}
