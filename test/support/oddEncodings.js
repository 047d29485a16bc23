// Odd ways to put a valid request on the wire.
import { brotliCompressSync, constants, deflateSync, gzipSync } from 'node:zlib';
import { MIB } from '@cadran/common/limits.js';
import { DEEP } from './oddValues.js';

const BLANKS = Buffer.alloc(20 * MIB, ' ');
const QUICKLY = { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } };
const SWELLING = {
  gzip: gzipSync(BLANKS),
  deflate: deflateSync(BLANKS),
  br: brotliCompressSync(BLANKS, QUICKLY),
};
const BAD_ESCAPES = ['%', '%E9%ED%A0%80%00'];

export const NOT_AN_OBJECT = ['', 'null', '[]', '{}', '"text"', '{"a":', '{"__proto__":{"id":1}}', DEEP];

const headed = (headers) => (wire) => ({ ...wire, headers: { ...wire.headers, ...headers } });
const recoded = (recode, headers) => (wire) => headed(headers)({ ...wire, bytes: recode(wire.bytes) });
const inCharset = (charset) => ({ 'content-type': `application/json; charset=${charset}` });
const withQuery = (more) => (wire) => ({ ...wire, query: `${wire.query}&${more}` });

const OF_THE_BODY = [
  ...NOT_AN_OBJECT.map((text) => recoded(() => text)),
  recoded((text) => `\ufeff${text}`, { 'transfer-encoding': 'chunked' }),
  recoded((text) => Buffer.from(text.replace(/Of |$/, '\xe9\xff'), 'latin1')),
  recoded((text) => Buffer.from(`\ufeff${text}`, 'utf16le')),
  recoded((text) => Buffer.from(text, 'utf16le').subarray(0, -1), inCharset('utf-16le')),
  ...['latin1', 'utf-99'].map((charset) => headed(inCharset(charset))),
  headed({ 'content-type': ';;/="' }),
  headed({ 'content-encoding': '__proto__' }),
  recoded((text) => gzipSync(text).subarray(0, -9), { 'content-encoding': 'gzip' }),
  ...Object.entries(SWELLING).map(([name, bytes]) => recoded(() => bytes, { 'content-encoding': name })),
];

// None of these keeps a request from its handler, so they go together.
const OF_THE_HEADERS = [
  headed({
    'accept-language': '__proto__, *;q=x, \xff;;q=,'.repeat(50),
    'accept-encoding': '*;q=0, \xff',
    accept: '/;"',
    cookie: '=;;%; __proto__=%E9; a="\xff',
    host: '[\xff:"; x',
    origin: 'https:\xff',
    'x-forwarded-for': 'nobody, ,\xff',
    'x-forwarded-proto': ',',
    range: 'bytes=5-1,a-,-,99999999999999999999-',
    'if-none-match': '",W/',
    'if-modified-since': 'never',
  }),
  ...['Bearer \xff.\xfe.', 'Bearer eyJhbGciOiJub25lIn0.bnVsbA.'].map((authorization) =>
    headed({ authorization, 'accept-language': ';q=,-,\xff' }),
  ),
];

const OF_A_DOWNLOAD = [
  ...['bytes=-0', 'bytes=0-0,-1', 'bytes=', 'lines=1-2', `bytes=${'0-,'.repeat(2000)}0-`].map((range) => ({
    range,
  })),
  { range: 'bytes=0-0', 'if-range': '\xff' },
  { 'if-match': '"another"' },
  { 'if-unmodified-since': 'Sat, 01 Jan 2000 00:00:00 GMT' },
].map(headed);

function ofTheQuery(names) {
  const each = (write) => withQuery(names.map(write).join('&'));
  return [
    each((name) => `${name}=1&${name}=2`),
    each((name) => `${name}[]=1&${name}[gt][a]=1&__proto__[${name}]=1&__proto__=1&=&${'a&'.repeat(100)}`),
    ...names.map((name) => (wire) => {
      const others = wire.query.split('&').filter((pair) => !pair.startsWith(`${name}=`));
      return { ...wire, query: [...others, `${name}=%E9%ED%A0%80%`].join('&') };
    }),
  ];
}

const ofThePath = (parts) =>
  parts.flatMap((part, place) =>
    (part.startsWith(':') ? [...BAD_ESCAPES, '..%2F..%2Fa'] : []).map((odd) => (wire) => ({
      ...wire,
      path: wire.path.split('/').with(place, odd).join('/'),
    })),
  );

/** Functions that each spoil what `wireOf` gives for this route. */
export const recodersOf = ({ path, query, body, takes, gives }) => [
  ...ofThePath(path.split('/')),
  ...(query ? ofTheQuery(Object.keys(query.shape)) : []),
  ...(body || takes ? OF_THE_BODY : []),
  ...(gives ? OF_A_DOWNLOAD : []),
  ...OF_THE_HEADERS.toReversed(),
];
