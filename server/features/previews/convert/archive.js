// Word and Excel files are zips of XML. Both are streamed, so a reader pays only for what it takes.
import { LIMITS, MIB } from '@cadran/common/limits.js';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';

const MOST_PARTS = 10_000;
// A cell of Excel holds 32,767 characters.
const MOST_BETWEEN_TAGS = 2 * MIB;

/** Its message is the reason why a file isn't shown. */
export class Refusal extends Error {}

/** Runs `read` on the parts of a zip, given as its path or its bytes: `names`, and `open(name)` for a stream. */
export async function withArchive(source, read) {
  const openZip = Buffer.isBuffer(source) ? yauzl.fromBufferPromise : yauzl.openPromise;
  const zip = await openZip(source, { autoClose: false });
  try {
    if (zip.entryCount > MOST_PARTS) throw new Refusal('tooLarge');
    const parts = new Map();
    let unpacked = 0;
    for await (const entry of zip.eachEntry()) {
      parts.set(entry.fileName, entry);
      unpacked += entry.uncompressedSize;
    }
    // A stream fails as soon as it outgrows the size that its part declares.
    if (unpacked > LIMITS.previewUnpackedBytes) throw new Refusal('tooLarge');
    const open = (name) => zip.openReadStreamPromise(parts.get(name));
    return await read({ names: [...parts.keys()], open });
  } finally {
    zip.close();
  }
}

const unprefixed = (name) => name.slice(name.indexOf(':') + 1);

/** Each element of a part that has one of the `names`, as a tree of `{ name, attributes, children, text }`. */
export async function* elementsOf(archive, part, ...names) {
  if (!archive.names.includes(part)) return;
  const parser = new SaxesParser();
  const decoder = new TextDecoder();
  const unclosed = [];
  const found = [];
  const addText = (text) => unclosed.length > 0 && (unclosed.at(-1).text += text);

  parser.on('opentag', ({ name, attributes }) => {
    const element = { name: unprefixed(name), attributes, children: [], text: '' };
    unclosed.at(-1)?.children.push(element);
    if (unclosed.length > 0 || names.includes(element.name)) unclosed.push(element);
  });
  parser.on('closetag', () => {
    const element = unclosed.pop();
    if (element && unclosed.length === 0) found.push(element);
  });
  parser.on('text', addText);
  parser.on('cdata', addText);

  let sinceTag = 0;
  for await (const bytes of await archive.open(part)) {
    sinceTag = bytes.includes('<') ? 0 : sinceTag + bytes.length;
    if (sinceTag > MOST_BETWEEN_TAGS) throw new Refusal('tooComplex');
    parser.write(decoder.decode(bytes, { stream: true }));
    yield* found.splice(0);
  }
  parser.close();
}

const MISSING = { attributes: {}, children: [], text: '' };

/** The first element of that name in a part. */
export async function elementOf(archive, part, name) {
  for await (const element of elementsOf(archive, part, name)) return element;
  return MISSING;
}

/** Follows names down a tree. An element that is missing is empty, and has no `name`. */
export const child = (element, ...names) =>
  names.reduce(({ children }, wanted) => children.find(({ name }) => name === wanted) ?? MISSING, element);

export const isOn = (attribute) => attribute === '1' || attribute === 'true';
