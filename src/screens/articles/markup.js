// What the editor's buttons do to a `text`, given what is selected in it. Each gives the new text and selection.

const replaced = (text, { start, end }, before, middle, after) => ({
  text: text.slice(0, start) + before + middle + after + text.slice(end),
  selection: { start: start + before.length, end: start + before.length + middle.length },
});

/** Puts marks around the selection, or around a `sample`, or takes them off. */
export const around = (before, after) => (text, selection, sample) => {
  // Markdown ignores a mark that has a space inside it, and a double click selects the space after a word.
  const chosen = text.slice(selection.start, selection.end);
  const start = selection.end - chosen.trimStart().length;
  const end = start + chosen.trim().length;
  if (text.slice(0, start).endsWith(before) && text.slice(end).startsWith(after))
    return replaced(text, { start: start - before.length, end: end + after.length }, '', chosen.trim(), '');
  return replaced(text, { start, end }, before, chosen.trim() || sample, after);
};

const LINE_MARK = /^(#+|[-*>]|\d+\.) /;

/** Starts each selected line with `markOf(index)`, or takes that off if they all do. */
export const eachLine = (markOf) => (text, selection) => {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', Math.max(selection.start, selection.end - 1));
  const lines = text.slice(start, end).split('\n');
  const isMarked = lines.every((line, index) => line.startsWith(markOf(index)));
  const changed = lines.map((line, index) => (isMarked ? '' : markOf(index)) + line.replace(LINE_MARK, ''));
  return replaced(text, { start, end }, changed.join('\n'), '', '');
};
