/** The options of markdown-it for an article. HTML stays text, and a line ends where its author ended it. */
export const MARKDOWN = { html: false, breaks: true };

const wordsOf = ({ type, content, children }) =>
  type.endsWith('break') ? '\n' : (children?.map(wordsOf).join('') ?? content);

/** The text of markdown-it's tokens, with a line for each block and for each row of a table. */
export const proseOf = (tokens) =>
  tokens
    .map((token) => (/^t[dh]_/.test(token.type) ? ' ' : wordsOf(token) || '\n'))
    .join('')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
