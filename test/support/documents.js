// Makes the files that the viewer is tried with.
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';
import JSZip from 'jszip';
import PdfDocument from 'pdfkit';

const OPENXML = 'http://schemas.openxmlformats.org';
const RELATIONS = `${OPENXML}/officeDocument/2006/relationships`;

export function zipOf(parts) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(parts)) zip.file(name, content);
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

const relations = (...targets) =>
  `<Relationships xmlns="${OPENXML}/package/2006/relationships">${targets
    .map(
      ([type, target], index) =>
        `<Relationship Id="r${index}" Type="${RELATIONS}/${type}" Target="${target}"
          TargetMode="${type === 'hyperlink' ? 'External' : 'Internal'}"/>`,
    )
    .join('')}</Relationships>`;

/** Each page says its number, and carries about `weight` bytes that don't compress. */
export function pdfOf({ pages = 1, weight = 0, link, ...options } = {}) {
  const pdf = new PdfDocument({ autoFirstPage: false, ...options });
  for (let number = 1; number <= pages; number++) {
    pdf.addPage().fontSize(30).text(`Leaf ${number}`, { link });
    pdf.addContent(`% ${randomBytes(weight).toString('base64')}`);
  }
  pdf.end();
  return buffer(pdf);
}

export async function workbookOf(fill) {
  const book = new ExcelJS.Workbook();
  fill(book);
  return book.xlsx.writeBuffer();
}

/** A workbook as other programs write one. Each sheet is `[name, part, xml]`. */
export const rawWorkbookOf = (...sheets) =>
  zipOf({
    '_rels/.rels': relations(['officeDocument', '/xl/workbook.xml']),
    'xl/workbook.xml': `<x:workbook xmlns:x="${OPENXML}/spreadsheetml/2006/main" xmlns:r="${RELATIONS}"><x:sheets>
      ${sheets.map(([name], index) => `<x:sheet name="${name}" r:id="r${index}"/>`).join('')}</x:sheets></x:workbook>`,
    'xl/_rels/workbook.xml.rels': relations(...sheets.map(([, part]) => ['worksheet', part]), [
      'sharedStrings',
      'sharedStrings.xml',
    ]),
    ...Object.fromEntries(sheets.map(([, part, xml]) => [`xl/${part}`, xml])),
  });

const run = (text) => `<w:r><w:t>${text.replaceAll('<', '&lt;')}</w:t></w:r>`;

/** A Word file of one paragraph, and then one for each of the `links`, which are addresses by their label. */
export const documentOf = (text, links = {}) =>
  zipOf({
    '_rels/.rels': relations(['officeDocument', 'word/document.xml']),
    'word/_rels/document.xml.rels': relations(...Object.values(links).map((to) => ['hyperlink', to])),
    'word/document.xml': `<w:document xmlns:w="${OPENXML}/wordprocessingml/2006/main" xmlns:r="${RELATIONS}">
      <w:body><w:p>${run(text)}</w:p>${Object.keys(links)
        .map((label, index) => `<w:p><w:hyperlink r:id="r${index}">${run(label)}</w:hyperlink></w:p>`)
        .join('')}</w:body></w:document>`,
  });

/** The outside of Office's old container, which names one stream. */
export const containerOf = (stream) =>
  Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(1016), Buffer.from(stream, 'utf16le')]);

/** The same zip, whose directory gives another unpacked size for its last part. */
export function declaring(zip, size) {
  const copy = Buffer.from(zip);
  copy.writeUInt32LE(size, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
}
