import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each page of a PDF as a reader finds it: its `text`, and the `boxes` that the pieces of it fill. */
export async function pagesOf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const boxes = items
      .filter(({ str }) => str.trim())
      .map(({ str, width, height, transform: [, , , , left, bottom] }) => ({
        str,
        left,
        bottom,
        right: left + width,
        top: bottom + height,
      }));
    pages.push({
      boxes,
      text: boxes
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
    });
  }
  await pdf.destroy();
  return pages;
}
