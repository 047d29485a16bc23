import { LIMITS } from './limits.js';
import { clipped } from './text.js';

const HEADING_LENGTH = 40;

/** The parser of articles, out of markdown-it. HTML stays text, and a line ends where its author ended it. */
export function articleParser(markdownIt) {
  const parser = markdownIt({ html: false, breaks: true });
  // Short rows are filled out, so a small text can come to millions of cells. Past the limit the rest is skipped.
  parser.block.ruler.before('table', 'limit', (state, line, endLine) => {
    if (isTooIntricate(state.tokens)) state.line = endLine;
    return isTooIntricate(state.tokens);
  });
  return parser;
}

export const isTooIntricate = (tokens) => tokens.length > 3 * LIMITS.articleBlocks;

const wordsOf = ({ type, content, children }) =>
  type.endsWith('break') ? '\n' : (children?.map(wordsOf).join('') ?? content);

/** The text of the parser's tokens: a line for each block, and for each row of a table with its cells named. */
export function proseOf(tokens) {
  const lines = [];
  let [headings, cells] = [];
  for (const token of tokens) {
    if (token.type === 'table_open') headings = null;
    else if (token.type === 'tr_open') cells = [];
    else if (token.type === 'tr_close') {
      lines.push(
        cells
          .map((cell, index) => cell && (headings?.[index] ?? '') + cell)
          .filter(Boolean)
          .join(' · '),
      );
      headings ??= cells.map((cell) => cell && `${clipped(cell, HEADING_LENGTH)}: `);
      cells = null;
    } else if (token.nesting === 0) (cells ?? lines).push(wordsOf(token).trim());
  }
  return lines.filter(Boolean).join('\n');
}
