const BLOCK = /```([^]*?)```/g;
// Any other first line may be the code's own.
const LANGUAGE =
  /^(c|cpp|cs|css|csv|diff|html|ini|java|javascript|js|json|jsx|md|php|py|python|rb|rs|sh|bash|sql|text|ts|tsx|xml|ya?ml)\n/i;

/** Markdown wants each fence on a line of its own. People also type them in the middle of a sentence. */
export const withFencesApart = (body) =>
  body.replace(BLOCK, (block, code) =>
    ['', '```', code.replace(LANGUAGE, '').replace(/^\n|\n$/g, ''), '```', ''].join('\n'),
  );
