import { articleParser, isTooIntricate, proseOf } from '@cadran/common/prose.js';
import { hasPileOfMarks } from '@cadran/common/text.js';
import markdownIt from 'markdown-it';

/** An article's `prose`, unless it is too intricate to have any. */
export default function parseArticle(body) {
  const tokens = articleParser(markdownIt).parse(body, {});
  if (isTooIntricate(tokens)) return {};
  const prose = proseOf(tokens);
  // Entities and emphasis can make a pile of marks that the body itself doesn't have.
  return hasPileOfMarks(prose) ? { problem: 'invalid.characters' } : { prose };
}
