// The measures of an A4 page, in points, and the ways to write on it.
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

export const FONTS = {
  regular: resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
};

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
  const [font, size, colour] = STYLES[style];
  return pdf.font(FONTS[font]).fontSize(size).fillColor(colour);
}

// The font would draw a box for a tab or another control character.
const printable = (text) =>
  text
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ');

export const widthOf = (pdf, style, text) => Math.ceil(inStyle(pdf, style).widthOfString(text)) + 1;
export const heightOf = (pdf, style, text, width) =>
  inStyle(pdf, style).heightOfString(printable(text), { width });

/** Writes within `width`, over as many lines and pages as it takes. Gives the height at which it ended. */
export function write(pdf, style, text, { x = LEFT, y = pdf.y, width = RIGHT - x, ...options } = {}) {
  return inStyle(pdf, style).text(printable(text), x, y, { width, ...options }).y;
}

export const rule = (pdf, y, colour = COLOURS.line) =>
  pdf.moveTo(LEFT, y).lineTo(RIGHT, y).lineWidth(0.6).stroke(colour);

/** Turns the page unless `height` fits on it. What is too tall to keep whole only has to start well. */
export function makeRoom(pdf, height) {
  const needed = height > pdf.page.height / 2 ? 60 : height;
  if (pdf.y + needed > pdf.page.maxY()) pdf.addPage();
}
