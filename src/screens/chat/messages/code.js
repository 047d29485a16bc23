// Markdown's own parser drops text that people mean to send, such as the words after an unclosed fence. So code is
// only what lies between a closed pair of marks, and all else stays as it was typed.
const BLOCK = /\n?```([^`][^]*?)```\n?/;
const INLINE = /`([^`\n]+)`/;
// Any other first line may be the code's own.
const LANGUAGE =
  /^(bash|c|cpp|cs|css|csv|diff|html|ini|java|javascript|js|json|jsx|md|php|py|python|rb|rs|sh|sql|ts|tsx|xml|ya?ml)\n(?=.)/s;

const node = (type, key, content, children = []) => ({ type, key, content, children });

const paragraph = (text, key) =>
  node(
    'paragraph',
    key,
    '',
    text.split(INLINE).map((piece, place) => node(place % 2 ? 'code_inline' : 'text', place, piece)),
  );

/** A body as the tree that the Markdown renderer draws. */
export const treeOf = (body) =>
  body.split(BLOCK).flatMap((piece, place) => {
    if (place % 2) return node('fence', place, piece.replace(LANGUAGE, '').replace(/^\n|\n$/g, ''));
    return piece.trim() ? paragraph(piece, place) : [];
  });

// About 40 lines, with no mention cut in two.
const START = /^(?:(?:<@[\w-]{36}>|[^\n]){0,60}\n?){0,40}/u;

/** The start of a long body, with any block that it cuts closed again. */
export function startOf(body) {
  const [start] = START.exec(body);
  return start !== body && start.split('```').length % 2 === 0 ? `${start}\`\`\`` : start;
}
