import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startsWords } from '@cadran/common/text.js';
import { startOf, treeOf } from '../../src/screens/chat/messages/code.js';
import {
  askedAt,
  BLANK,
  messageOf,
  retyped,
  withPick,
  writingOf,
} from '../../src/screens/chat/writing/writing.js';
import { fc } from '../support/properties.js';

const [first, second] = [randomUUID(), randomUUID()].map((id) => ({ id, name: 'Hélène Roux' }));
const typed = (writing, more) => retyped(writing, writing.text + more);
const both = withPick(typed(withPick(typed(BLANK, 'Ask @hel'), first), 'or @'), second);

test('a name is offered from the start of any of its words, whatever the accents', () => {
  for (const q of ['helene', 'HÉL', 'roux h', '']) assert.ok(startsWords('Hélène Roux', q), q);
  assert.ok(!startsWords('Hélène Roux', 'lene'));
  for (const [name, q] of [
    ['Marie-Clémentine', 'clem'],
    ['Fatou N’Diaye', "n'di"],
    ['Łukasz', 'luk'],
    ['Sørensen', 'sor'],
    ['Lætitia', 'laet'],
  ])
    assert.ok(startsWords(name, q), q);
});

test('an @ asks for a name at the start of a word, and not in an address or after a pick', () => {
  assert.deepEqual(askedAt(typed(BLANK, 'Hi @Hélène R')), { start: 3, query: 'Hélène R' });
  assert.deepEqual(askedAt(retyped(typed(BLANK, 'Hi , thanks'), 'Hi @h, thanks')), { start: 3, query: 'h' });
  for (const writing of [typed(BLANK, 'me@example'), typed(BLANK, 'Lunch @ noon'), both])
    assert.equal(askedAt(writing), null);
});

test('two namesakes stay apart as the text around them changes', () => {
  const edited = retyped(
    retyped(both, `Please: ${both.text}`),
    `Please: ${both.text.replace(' or ', ' and ')}`,
  );
  assert.equal(messageOf(edited).body, `Please: Ask <@${first.id}> and <@${second.id}>`);
  assert.deepEqual(messageOf(writingOf(messageOf(edited))), messageOf(edited));
});

test('a mention that is cut into becomes text', () => {
  assert.equal(
    messageOf(retyped(both, both.text.replace('Roux', 'Rou'))).body,
    `Ask @Hélène Rou or <@${second.id}>`,
  );
});

test('a block of code is found wherever its fences were typed, and loses nothing but its language', () => {
  const codeIn = (body) => treeOf(body).find(({ type }) => type === 'fence').content;
  assert.equal(codeIn('Run ```ls -l``` now'), 'ls -l');
  assert.equal(codeIn('```js\n  a();\n\n  b();\n```'), '  a();\n\n  b();');
  assert.equal(codeIn('```ls\npwd```'), 'ls\npwd');
  assert.equal(codeIn('```make\nmake install\n```'), 'make\nmake install');
});

const textOf = (nodes) => nodes.map(({ content, children }) => content + textOf(children)).join('');

test('a message loses nothing but the marks around its code', () => {
  for (const body of ['```do not pay invoice 42', 'it`s\n\n\n  indented'])
    assert.equal(textOf(treeOf(body)), body);
  const pieces = fc.array(fc.constantFrom('`', '```', '~~~', '\n', '  ', '# ', '*', '\\', 'word', '&amp;'));
  const bare = (text) => text.replace(/[`\s]/g, '');
  fc.assert(
    fc.property(pieces, (parts) => bare(textOf(treeOf(parts.join('')))) === bare(parts.join(''))),
    { numRuns: 2000 },
  );
});

test('a long message folds to its start, which keeps a block of code a block', () => {
  assert.equal(startOf('Short\n```code```'), 'Short\n```code```');
  assert.equal(startOf('x'.repeat(20_000)).length, 2400);
  assert.deepEqual(
    treeOf(startOf(`\`\`\`${'line\n'.repeat(999)}\`\`\``)).map(({ type }) => type),
    ['fence'],
  );
});
