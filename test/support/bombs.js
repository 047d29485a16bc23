// Small files that unpack to far more than their size. None is ever whole in memory here.
import { constants, crc32, deflateRawSync } from 'node:zlib';
import { MIB } from '@cadran/common/limits.js';
import JSZip from 'jszip';
import { PORTRAIT_HEIC } from './photos.js';

const LAST_BLOCK = Buffer.from([3, 0]);

/** Each of the `runs` is `[bytes, times]`. A block that was flushed in full can be repeated. */
const deflated = (...runs) =>
  Buffer.concat([
    ...runs.flatMap(([bytes, times = 1]) =>
      Array(times).fill(deflateRawSync(bytes, { finishFlush: constants.Z_FULL_FLUSH })),
    ),
    LAST_BLOCK,
  ]);

const hex = (text) => Buffer.from(text, 'hex');
const be32 = (...numbers) => Buffer.from(Uint32Array.from(numbers).buffer).swap32();
const le32 = (...numbers) => Buffer.from(Uint32Array.from(numbers).buffer);
const le16 = (...numbers) => Buffer.from(Uint16Array.from(numbers).buffer);

const zeros = (rowBytes, rows) =>
  Buffer.concat([
    hex('789c'),
    deflated([Buffer.alloc(rowBytes), rows]),
    be32((((rowBytes * rows) % 65_521) << 16) + 1),
  ]);

export const gzipOfBlanks = (mebibytes) =>
  Buffer.concat([hex('1f8b0800000000000003'), deflated([Buffer.alloc(MIB, ' '), mebibytes])]);

/** A zip in which one `part` becomes a `start`, `mebibytes` of `filler` and an `end`, whatever size it has `declared`. */
export async function swollen(zip, part, { start = '', end = '', filler = ' ', mebibytes, declared }) {
  const run = filler.repeat(MIB / filler.length);
  const packed = deflated([start], [run, mebibytes], [end]);
  const others = (await JSZip.loadAsync(await zip)).remove(part);
  const bytes = await others.file(part, packed).generateAsync({ type: 'nodebuffer', compression: 'STORE' });
  // The part's own header and its line in the directory have the method, and the size 14 bytes later.
  for (const method of [bytes.indexOf(packed) - part.length - 22, bytes.lastIndexOf('PK\x01\x02') + 10]) {
    bytes.writeUInt16LE(8, method);
    bytes.writeUInt32LE(declared ?? start.length + end.length + run.length * mebibytes, method + 14);
  }
  return bytes;
}

/** With 16 bits a channel. One that is `interlaced` can only be decoded whole. */
export function png(side, { interlaced = false } = {}) {
  const chunk = (name, data = hex('')) => {
    const named = Buffer.concat([Buffer.from(name), data]);
    return Buffer.concat([be32(data.length), named, be32(crc32(named))]);
  };
  return Buffer.concat([
    hex('89504e470d0a1a0a'),
    chunk('IHDR', Buffer.concat([be32(side, side), Buffer.from([16, 6, 0, 0, Number(interlaced)])])),
    chunk('IDAT', zeros(side * 8 + 1 + Number(interlaced), side)),
    chunk('IEND'),
  ]);
}

/** A progressive one, in which a bit stands for each block of 8 by 8 in each of its three channels. */
export function jpeg(side) {
  const size = le16(side, side).swap16().toString('hex');
  const tables = `ffdb004300${'01'.repeat(64)}ffc400140001${'00'.repeat(16)}`;
  return Buffer.concat([
    hex(`ffd8${tables}ffc2001108${size}03011100021100031100ffda000c03010002000300000000`),
    Buffer.alloc(Math.ceil((3 * Math.ceil(side / 8) ** 2) / 8)),
    hex('ffd9'),
  ]);
}

/** A lossless one of a single colour, whose pixels take no bits. */
export function webp(side) {
  const data = Buffer.concat([hex('2f'), le32((side - 1) * (1 + 2 ** 14)), hex('888808')]);
  return Buffer.concat([
    Buffer.from('RIFF'),
    le32(data.length + 12),
    Buffer.from('WEBPVP8L'),
    le32(data.length),
    data,
  ]);
}

/** Each frame changes one pixel, in the far corner. */
export function gif(side, frames) {
  const frame = Buffer.concat([
    hex('21f904000a0000002c'),
    le16(side - 1, side - 1, 1, 1),
    hex('000202440100'),
  ]);
  const start = [Buffer.from('GIF89a'), le16(side, side), hex('800000000000ffffff')];
  return Buffer.concat([...start, ...Array(frames).fill(frame), hex('3b')]);
}

/** All its pixels are in one strip. */
export function tiff(side) {
  const strip = zeros(side * 6, side);
  const tags = Object.entries({
    256: side,
    257: side,
    258: 16,
    259: 8,
    262: 2,
    273: 8,
    277: 3,
    278: side,
    279: strip.length,
  });
  const directory = tags.flatMap(([tag, value]) => [le16(tag, 4), le32(1, value)]);
  return Buffer.concat([
    hex('49492a00'),
    le32(8 + strip.length),
    strip,
    le16(tags.length),
    ...directory,
    le32(0),
  ]);
}

/** It says that it is small, but lays its tiles out on a vast canvas. */
export function heic(side) {
  const bytes = Buffer.from(PORTRAIT_HEIC);
  le16(side, side)
    .swap16()
    .copy(bytes, bytes.indexOf('idat') + 8);
  return bytes;
}

/** Each of its `layers` is drawn on a canvas of its own. */
export const svg = (side, layers) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"><filter id="f">
    ${Array.from({ length: layers }, (_, n) => `<feFlood result="r${n}"/>`).join('')}
  </filter><rect width="100%" height="100%" filter="url(#f)"/></svg>`;
