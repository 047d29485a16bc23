import { element, fetchBytes, loadScript } from './host.js';
import { showZoomable } from './zoom.js';

// Word takes its bullets from the Symbol and Wingdings fonts, which phones don't have.
const SYMBOLS = {
  '\uF0B7': '•',
  '\uF0A7': '▪',
  '\uF06E': '■',
  '\uF076': '❖',
  '\uF0D8': '➢',
  '\uF0E0': '→',
  '\uF0A8': '☐',
  '\uF0FB': '✗',
  '\uF0FC': '✓',
  '\uF0FD': '☒',
  '\uF0FE': '☑',
};

function replaceSymbols(root) {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    const isBullet = text.parentNode.localName === 'style';
    text.data = text.data.replace(/[\uF020-\uF0FF]/g, (sign) => SYMBOLS[sign] ?? (isBullet ? '•' : sign));
  }
}

export async function show() {
  const [bytes] = await Promise.all([
    fetchBytes(),
    loadScript('zip/jszip.min.js').then(() => loadScript('docx/docx-preview.min.js')),
  ]);
  const paper = element('div', { className: 'word' });
  await window.docx.renderAsync(bytes, paper, null, {
    inWrapper: false,
    ignoreWidth: true,
    ignoreHeight: true,
    // These are web pages kept inside the document.
    renderAltChunks: false,
  });
  replaceSymbols(paper);
  showZoomable(paper);
}
