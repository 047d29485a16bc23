const BLOCK = /```([^]*?)```/g;
// A first line of one word names a language, unless it could be the code's own.
const LANGUAGE = /^[a-z][a-z+#\d]{0,11}\n(?=[^]*\n$)/;

/** Markdown wants each fence on a line of its own. People also type them in the middle of a sentence. */
export const withFencesApart = (body) =>
  body.replace(BLOCK, (block, code) =>
    ['', '```', code.replace(LANGUAGE, '').replace(/^\n|\n$/g, ''), '```', ''].join('\n'),
  );
