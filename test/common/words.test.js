import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check, translateFields } from '@cadran/common/i18n/fieldErrors.js';
import { createTranslators } from '@cadran/common/i18n/translator.js';
import { clockIn, entryReview } from '@cadran/common/schemas/attendance.js';
import { memberCreate } from '@cadran/common/schemas/members.js';
import { shiftAssign } from '@cadran/common/schemas/shifts.js';

const { en, fr } = createTranslators([
  {
    en: { hours: { one: '%{count} hour', other: '%{count} hours' }, asked: '%{name} asked on %{date}' },
    fr: { hours: { one: '%{count} heure', other: '%{count} heures' } },
  },
]);

const problems = (schema, input) => translateFields(check(schema, input).fields, en);

test('plurals follow each language', () => {
  const counted = (t) => [0, 1, 2].map((count) => t('hours', { count }));
  assert.deepEqual(counted(en), ['0 hours', '1 hour', '2 hours']);
  assert.deepEqual(counted(fr), ['0 heure', '1 heure', '2 heures']);
});

test("a member's text stays as it was typed within a sentence", () => {
  for (const name of ['%{date}', '{{date}}', "$& $1 $$ $'", '_#$#_']) {
    assert.equal(en('asked', { name, date: 'Monday' }), `${name} asked on Monday`);
  }
});

test('each wrong field says what is wrong with it', () => {
  assert.deepEqual(problems(memberCreate, { name: '  ', email: 'helene', role: 'boss', password: 'short' }), {
    name: 'This is required.',
    email: 'Enter an e-mail address, such as name@company.com.',
    role: 'Choose one of: employee, manager, finance, admin.',
    password: 'Use at least 8 characters.',
  });
});

test('a rule about several fields is reported on one of them', () => {
  assert.deepEqual(Object.keys(problems(clockIn, { offline: true, lat: 48.85 })), ['deviceTime', 'lng']);
  for (const review of [{}, { absent: true, clockOut: '2027-03-01T16:00:00Z' }]) {
    assert.deepEqual(problems(entryReview, review), {
      clockOut: 'Either set an end time or mark the entry absent.',
    });
  }
});

test('a list far past its limit names the limit, without going through its items', () => {
  const found = problems(shiftAssign, { weekdays: Array(50_000).fill(0), memberIds: Array(50_000).fill(0) });
  assert.deepEqual([found.weekdays, found.memberIds], ['Choose at most 7.', 'Choose at most 1000.']);
  assert.ok(Object.keys(found).length < 1100);
});
