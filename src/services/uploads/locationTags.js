// Finds where a photo says where it was taken, without decoding it, so this also works for a format that the
// device can't open. The result is masks, each `[offset, length, byte]`, that are laid over it as it is sent.
import { MIB } from '@cadran/common/limits.js';

const PNG = /^\x89PNG/;
const PNG_GOES_ON = /^(?!IEND)[A-Za-z]{4}/;
const PNG_TAGS = /^(tE|zT|iT)Xt(XML|Raw profile|exif)/;
const PHOTO = /^(\xff\xd8\xff|RIFF.{4}WEBP|.{4}ftyp(he|mif|msf|avi)|II\*\0|MM\0\*)/s;
const EXIF_HEADER = /^(II\*\0|MM\0\*)/;
const XMP_TAG = /^(:gps\w+\s*(?:=\s*["']|>))([^"'<]*)/i;
const LONGEST_MATCH = 256;
const GPS_DIRECTORY = 0x8825;
const ENTRY_BYTES = 12;
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

const textOf = (bytes) => String.fromCharCode(...bytes);
const codeOf = (letter) => letter.charCodeAt(0);
const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function* placesOf(letter, bytes) {
  for (let at = -1; (at = bytes.indexOf(codeOf(letter), at + 1)) >= 0;) yield at;
}

/** Empties the GPS directory of the Exif block at `start`. The rest stays, and with it the rotation. */
async function exifMasks(read, start) {
  const header = await read(start, 8);
  if (header.length < 8) return [];
  const little = header[0] === codeOf('I');

  async function entriesAt(offset) {
    const count = await read(start + offset, 2);
    if (count.length < 2) return [];
    const table = viewOf(await read(start + offset + 2, viewOf(count).getUint16(0, little) * ENTRY_BYTES));
    return Array.from({ length: table.byteLength / ENTRY_BYTES }, (_, index) => {
      const at = index * ENTRY_BYTES;
      const length = VALUE_BYTES[table.getUint16(at + 2, little)] * table.getUint32(at + 4, little);
      return { tag: table.getUint16(at, little), length, offset: table.getUint32(at + 8, little) };
    });
  }

  const first = await entriesAt(viewOf(header).getUint32(4, little));
  const pointer = first.find(({ tag, length }) => tag === GPS_DIRECTORY && length === 4);
  if (!pointer) return [];
  const entries = await entriesAt(pointer.offset);
  const table = { offset: pointer.offset, length: 2 + entries.length * ENTRY_BYTES };
  // A value of up to four bytes is in the table itself.
  return [table, ...entries.filter(({ length }) => length > 4)].map(({ offset, length }) => [
    start + offset,
    length,
    0,
  ]);
}

// Exif and XMP look the same in every container, so they are searched for and no container is parsed.
async function embeddedMasks(read, size) {
  const masks = [];
  for (let start = 0; start < size; start += MIB) {
    const bytes = await read(start, MIB + LONGEST_MATCH);
    const textAt = (at, length) => textOf(bytes.subarray(at, at + length));
    for (const star of placesOf('*', bytes)) {
      const header = [star - 2, star - 3].find((at) => at >= 0 && EXIF_HEADER.test(textAt(at, 4)));
      if (header !== undefined) masks.push(...(await exifMasks(read, start + header)));
    }
    for (const colon of placesOf(':', bytes)) {
      const tag = textAt(colon, 4).toLowerCase() === ':gps' && XMP_TAG.exec(textAt(colon, LONGEST_MATCH));
      if (tag) masks.push([start + colon + tag[1].length, tag[2].length, codeOf(' ')]);
    }
  }
  return masks;
}

const spelt = (offset, bytes) => bytes.map((byte, index) => [offset + index, 1, byte]);

function checksumOf(bytes) {
  let crc = -1;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return [24, 16, 8, 0].map((shift) => (~crc >>> shift) & 0xff);
}

/** A PNG is a row of chunks: a length, a type, the data, and a checksum of those two. */
async function pngMasks(read, size) {
  const masks = [];
  for (let start = 8, length; start + 12 <= size; start += 12 + length) {
    const head = await read(start, 32);
    const [type, data, label] = [start + 4, start + 8, textOf(head.subarray(4))];
    length = viewOf(head).getUint32(0);
    if (!PNG_GOES_ON.test(label)) break;
    if (label.startsWith('eXIf')) masks.push(...(await exifMasks(read, data)));
    // Text may be compressed, so all of it becomes zeros, under a type that readers skip.
    else if (PNG_TAGS.test(label)) masks.push(...spelt(type, [...'skIp'].map(codeOf)), [data, length, 0]);
    else continue;
    masks.push(...spelt(data + length, checksumOf(applyMasks(await read(type, 4 + length), type, masks))));
  }
  return masks;
}

/** `readBytes(offset, length)` gives a copy of a part of the file. Its content says whether it is a photo. */
export async function locationMasks(readBytes, size) {
  const read = async (offset, length) =>
    offset < size && length > 0 ? readBytes(offset, Math.min(length, size - offset)) : new Uint8Array();
  const opening = textOf(await read(0, 12));
  if (PNG.test(opening)) return pngMasks(read, size);
  return PHOTO.test(opening) ? embeddedMasks(read, size) : [];
}

/** Lays masks over the bytes of a file that start at `offset`. */
export function applyMasks(bytes, offset, masks) {
  for (const [at, length, byte] of masks)
    bytes.subarray(Math.max(0, at - offset), Math.max(0, at + length - offset)).fill(byte);
  return bytes;
}
