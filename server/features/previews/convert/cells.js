import { format, formatColor, getFormatDateInfo, getFormatFromId, isDateFormat, isValidFormat } from 'numfmt';
import { child, elementOf, elementsOf, isOn } from './archive.js';

const NUMBER_LOCALES = { en: 'en-GB', fr: 'fr' };
// These built-in formats take the reader's own currency, which would turn euros into pounds.
const WITHOUT_CURRENCY = { 5: 37, 6: 38, 7: 39, 8: 40, 42: 41, 44: 43 };
const THEME_COLOURS = ['lt1', 'dk1', 'lt2', 'dk2', ...[1, 2, 3, 4, 5, 6].map((rank) => `accent${rank}`)];
const ALIGNMENTS = ['left', 'center', 'right'];
const DAYS_TO_1904 = 1462;

const namesDay = (code) => ['year', 'month', 'day'].some((unit) => getFormatDateInfo(code)[unit]);

const textOf = (string) =>
  [string, ...string.children.filter(({ name }) => name === 'r')]
    .map((run) => child(run, 't').text)
    .join('')
    .replace(/_x([\da-f]{4})_/gi, (escape, code) => String.fromCharCode(parseInt(code, 16)));

function fillOf(fill, scheme) {
  const { rgb, theme } = child(fill, 'patternFill', 'fgColor').attributes;
  const { lastClr, val } = child(scheme, THEME_COLOURS[theme]).children[0]?.attributes ?? {};
  const colour = (rgb ?? lastClr ?? val)?.match(/[\da-f]{6}$/i)?.[0].toUpperCase();
  return colour === 'FFFFFF' ? undefined : colour;
}

async function readStyles(archive, parts, locale) {
  const sheet = await elementOf(archive, parts.styles, 'styleSheet');
  const scheme = await elementOf(archive, parts.theme, 'clrScheme');
  const list = (name) => child(sheet, name).children;
  const codes = new Map(
    list('numFmts').map(({ attributes }) => [attributes.numFmtId, attributes.formatCode]),
  );

  return list('cellXfs').map((style) => {
    const { numFmtId = '0', fontId, fillId } = style.attributes;
    const { horizontal, wrapText } = child(style, 'alignment').attributes;
    const code =
      codes.get(numFmtId) ?? getFormatFromId(WITHOUT_CURRENCY[numFmtId] ?? Number(numFmtId), locale);
    const emphases = (list('fonts')[fontId]?.children ?? [])
      .filter(({ name, attributes }) => ['b', 'i', 'strike'].includes(name) && isOn(attributes.val ?? '1'))
      .map(({ name }) => name);
    return {
      code: code && isValidFormat(code) ? code : undefined,
      looks: [...emphases, ALIGNMENTS.includes(horizontal) && horizontal, isOn(wrapText) && 'wrap'],
      fill: list('fills')[fillId] && fillOf(list('fills')[fillId], scheme),
    };
  });
}

/**
 * Gives `read(cell)`, which makes a cell's `{ text, looks, fill }` in a language, and `close()`.
 * `readStored(cell)` gives the `number` or `date` behind its `text`, or says that it is `unsolved`.
 */
export async function cellReader(archive, parts, { language, from1904 }) {
  const locale = NUMBER_LOCALES[language];
  const styles = await readStyles(archive, parts, locale);
  const unread = elementsOf(archive, parts.sharedStrings, 'si');
  const strings = [];

  async function valueOf(cell) {
    const { t: type } = cell.attributes;
    const { text } = child(cell, 'v');
    const formula = child(cell, 'f').text;
    if (type === 'inlineStr') return textOf(child(cell, 'is'));
    if (type === 'str' || type === 'e') return text;
    // Some programs save a formula without its result.
    if (text === '') return formula && `=${formula}`;
    if (type === 'b') return isOn(text);
    if (type === 'd') return new Date(text.replace(/(T[^Z]+)$/, '$1Z'));
    if (type !== 's') return Number(text);
    while (strings.length <= Number(text)) strings.push(textOf((await unread.next()).value));
    return strings[Number(text)];
  }

  async function read(cell) {
    const { code = 'General', looks = [], fill } = styles[cell.attributes.s ?? 0] ?? {};
    const value = await valueOf(cell);
    if (typeof value === 'string') return { text: value, looks: looks.filter(Boolean), fill };
    const isLater = from1904 && typeof value === 'number' && namesDay(code);
    const text = format(code, isLater ? value + DAYS_TO_1904 : value, {
      locale,
      ignoreTimezone: true,
    }).trim();
    const isRed = formatColor(code, value) === 'red';
    return { text, looks: [...looks, 'number', isRed && 'red'].filter(Boolean), fill };
  }

  async function readStored(cell) {
    const { t: type, s: style = 0 } = cell.attributes;
    const isBlank = type !== 'str' && type !== 'inlineStr' && child(cell, 'v').text === '';
    if (type === 'e' || (isBlank && child(cell, 'f').name)) return { ...(await read(cell)), unsolved: true };
    const value = await valueOf(cell);
    const { code = 'General' } = styles[style] ?? {};
    if (typeof value === 'string') return { text: value };
    if (value instanceof Date || isDateFormat(code)) {
      const day = from1904 && typeof value === 'number' ? value + DAYS_TO_1904 : value;
      const date = format('yyyy-mm-dd', day, { ignoreTimezone: true });
      return { text: date, date };
    }
    // General would shorten a long number to 1.23457E+14.
    const text = code === 'General' ? String(value) : format(code, value, { locale }).trim();
    return typeof value === 'number' ? { text, number: value } : { text };
  }

  return { read, readStored, close: () => unread.return() };
}
