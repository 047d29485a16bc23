import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

// For each weight, the font for letters and then the one for the symbols that it lacks.
export const FONTS = {
  regular: [
    resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
    resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  ],
  bold: [
    resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
    resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  ],
};

const faces = new Map(
  Object.values(FONTS)
    .flat()
    .map((font) => [font, openSync(font)]),
);
const { ascent, unitsPerEm } = faces.get(FONTS.regular[0]);

/** From the top of a line down to its baseline, for a size of 1. */
export const ASCENT = ascent / unitsPerEm;

// The second font has these letters, but PDFKit would put their words in the wrong order.
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Nko}]/u;

const fontFor = (weight, character) =>
  FONTS[weight].find(
    (font) => character === '\n' || faces.get(font).hasGlyphForCodePoint(character.codePointAt(0)),
  );

// A font would draw a box for a tab, or for a mark that is meant to be invisible.
export const printable = (text) =>
  text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ');

/** Cuts text into runs, each a `text` that one `font` draws. */
export function runsOf(weight, text) {
  const runs = [];
  for (const character of printable(text)) {
    const font = fontFor(weight, character) ?? FONTS[weight][0];
    if (runs.at(-1)?.font === font) runs.at(-1).text += character;
    else runs.push({ font, text: character });
  }
  return runs;
}

const canDraw = (character) =>
  !RIGHT_TO_LEFT.test(character) && Object.keys(FONTS).every((weight) => fontFor(weight, character));

/** For each text, its first character that can't be drawn, if any. */
export const undrawable = (texts) => texts.map((text) => [...printable(text)].find((each) => !canDraw(each)));
