// Runs in a process of its own. The server loads nothing of this folder.
import { readFile } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { Refusal, withArchive } from './archive.js';
import { readTable, readText } from './text.js';
import { readWorkbook } from './workbook.js';

const OLD_CONTAINER = 'd0cf11e0';

// The device draws a Word file. This proves first that it unpacks to no more than it declares.
async function checkDocument({ names, open }) {
  if (!names.includes('_rels/.rels')) throw new Refusal('damaged');
  for (const name of names) await finished((await open(name)).resume());
  return { kind: 'word' };
}

// Office wraps a file that has a password in the container of its old formats, not in a zip.
async function faultOf({ path, format }) {
  if (format !== 'word' && format !== 'workbook') return 'damaged';
  const bytes = await readFile(path);
  if (bytes.toString('hex', 0, 4) !== OLD_CONTAINER) return 'damaged';
  return bytes.includes('EncryptedPackage', 'utf16le') ? 'locked' : 'old';
}

const READERS = {
  word: (file) => withArchive(file.path, checkDocument),
  workbook: (file) => withArchive(file.path, (archive) => readWorkbook(archive, file)),
  table: readTable,
  text: readText,
};

export default async function convert(file) {
  try {
    return await READERS[file.format](file);
  } catch (error) {
    // A fault of the disk is not the file's.
    if (error.syscall) throw error;
    return { kind: 'none', reason: error instanceof Refusal ? error.message : await faultOf(file) };
  }
}
