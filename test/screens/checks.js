import { catalogues } from '../../src/i18n/index.js';
import { axeFaults, controlFaults, wordsIn } from './inPage.js';
import { textFaults } from './textFaults.js';

export const SKELETON = '[role=progressbar]:not([aria-valuenow]):visible';

const RAW = /\[missing|undefined|NaN|\bnull\b|\d{4}-\d\d-\d\d|[0-9a-f]{8}-[0-9a-f]{4}|\b[a-z]+_[a-z]+\b/;
const ENGLISH_DATE = /\b(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day\b|\b(Tue|Wed|Thu|Fri|Sat|Sun)\b/;
const FAILURES = ['errors.unavailable', 'errors.notLoaded', 'errors.crashed'];
const TYPED = [
  'name',
  'title',
  'body',
  'description',
  'department',
  'client',
  'place',
  'reason',
  'email',
  'prompt',
];

const leavesOf = (tree) => (typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(leavesOf));
const [english, french] = ['en', 'fr'].map((language) =>
  catalogues.flatMap((each) => leavesOf(each[language])),
);
// A language is offered under its own name.
export const isEnglish = (line) =>
  (english.includes(line) && !french.includes(line) && line !== 'English') || ENGLISH_DATE.test(line);

/** What people have typed on a server, as opposed to Cadran's own words. */
export async function typedOn({ sql }) {
  const columns = await sql(
    `SELECT table_name, column_name FROM information_schema.columns
     WHERE table_schema = 'public' AND data_type = 'text' AND column_name = ANY($1)`,
    [TYPED],
  );
  const selects = columns.map((each) => `SELECT ${each.column_name} AS text FROM ${each.table_name}`);
  return (await sql(selects.join(' UNION ')))
    .flatMap(({ text }) => text?.split('\n') ?? [])
    .map((line) => line.replace(/^#+ /, ''))
    .filter(Boolean);
}

/** A screen that failed, shows a raw value, or isn't in the `language`. The `expected` failure is no fault. */
export async function wordFaults({ t }, front, language, expected) {
  const words = await front.evaluate(wordsIn);
  const isWrong = (line) =>
    RAW.test(line) ||
    FAILURES.some((key) => key !== expected && line === t(key)) ||
    (language === 'fr' && isEnglish(line));
  if (language === 'en' && !words.some(isEnglish)) return ['Nothing is known for English'];
  return words.filter(isWrong).map((line) => `Shows "${line}"`);
}

export const layoutFaults = async (front, typed) => [
  ...(await front.evaluate(controlFaults)),
  ...(await front.evaluate(textFaults, typed)),
];

export const everyCheck = (language, typed) => async (app, front) => [
  ...(await wordFaults(app, front, language)),
  ...(await layoutFaults(front, typed)),
  ...(await app.page.evaluate(axeFaults)),
];
