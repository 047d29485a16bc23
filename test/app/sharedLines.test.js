import assert from 'node:assert/strict';
import { test } from 'node:test';
import { combined } from '../../src/screens/invoices/sharedLines.js';

test('combining lines keeps what each person added, changed and removed', () => {
  for (const [start, mine, theirs, expected] of [
    ['ab', 'Ab', 'abc', 'Abc'],
    ['ab', 'abc', 'Ab', 'Abc'],
    ['abc', 'bc', 'ab', 'b'],
    ['ab', 'Xb', 'Yb', 'YXb'],
    ['a', 'ab', 'ab', 'ab'],
    ['aa', 'ab', 'a', 'ab'],
    ['a', 'ab', 'aa', 'aab'],
  ]) {
    const lines = combined(...[start, mine, theirs].map((text) => [...text].map((desc) => ({ desc }))));
    assert.equal(lines.map(({ desc }) => desc).join(''), expected);
  }
});
