import assert from 'node:assert/strict';
import { test } from 'node:test';
import { around, eachLine } from '../../src/screens/articles/markup.js';

/** The selection is written between ‹ and ›. */
function applied(tool, written) {
  const given = { start: written.indexOf('‹'), end: written.indexOf('›') - 1 };
  const { text, selection } = tool(written.replace(/[‹›]/g, ''), given, 'text');
  return `${text.slice(0, selection.start)}‹${text.slice(selection.start, selection.end)}›${text.slice(selection.end)}`;
}

test('bold goes around the selected words without their spaces, and comes off again', () => {
  const bold = around('**', '**');
  assert.equal(applied(bold, 'Take the ‹train ›now'), 'Take the **‹train›** now');
  assert.equal(applied(bold, 'Take the **‹train›** now'), 'Take the ‹train› now');
  assert.equal(applied(bold, 'Take ‹›'), 'Take **‹text›**');
});

test('a list takes in each selected line, in place of any other mark', () => {
  const steps = eachLine((index) => `${index + 1}. `);
  assert.equal(applied(steps, 'Then:\n- A‹sk\nPay\n›Done'), 'Then:\n1. Ask\n2. Pay‹›\nDone');
  assert.equal(applied(steps, '1. A‹›sk'), 'Ask‹›');
  assert.equal(applied(steps, '‹›'), '1. ‹›');
});
