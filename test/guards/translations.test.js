import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { describe, test } from 'node:test';
import { AUDIT_ACTIONS, AUDIT_KINDS } from '@cadran/common/audit.js';
import { FILE_KINDS } from '@cadran/common/chat/messages.js';
import { RECURRENCES } from '@cadran/common/expenses/recurrence.js';
import { invalid } from '@cadran/common/i18n/invalid.js';
import { LOCALES } from '@cadran/common/i18n/translator.js';
import { CHANGE_KINDS } from '@cadran/common/leave/balances.js';
import { HALVES, LEAVE_TYPES } from '@cadran/common/leave/days.js';
import { rightsOf } from '@cadran/common/permissionChoices.js';
import { MODULES, ROLES, SCOPES } from '@cadran/common/permissions.js';
import { REPORTS } from '@cadran/common/reports/kinds.js';
import { PROPOSALS, SUBJECTS } from '@cadran/common/schemas/assistant.js';
import { EXPENSE_STATUSES } from '@cadran/common/schemas/expenses.js';
import { IMPORT_KINDS } from '@cadran/common/schemas/imports.js';
import { ALLOWANCE_STARTS } from '@cadran/common/schemas/leave.js';
import { ANSWERS, MEETING_TIMES } from '@cadran/common/schemas/meetings.js';
import { TOGGLES } from '@cadran/common/schemas/notifications.js';
import { REQUEST_STATUSES, REQUEST_TYPE_NAMES } from '@cadran/common/schemas/requests.js';
import { SEARCH_KINDS } from '@cadran/common/schemas/search.js';
import { SHIFT_CHANGE_KINDS } from '@cadran/common/schemas/shifts.js';
import { TICKET_STATUSES } from '@cadran/common/schemas/tickets.js';
import { DUE_FILTERS, TASK_STATUSES } from '@cadran/common/work/tasks.js';
import { Linter } from 'eslint';
import { EXPORTED } from '../../server/features/expenses/exports.js';
import { REFUSALS } from '../../server/features/imports/files.js';
import { KINDS } from '../../server/features/imports/routes.js';
import { catalogues as serverCatalogues } from '../../server/features/index.js';
import { INVOICE_COLUMNS } from '../../server/features/invoices/exports.js';
import { holdings } from '../../server/features/members/holdings.js';
import { notificationTypes } from '../../server/features/notifications/types.js';
import { REASONS } from '../../server/features/previews/replies.js';
import { REPORT_COLUMNS } from '../../server/features/reports/exports.js';
import { catalogues as appCatalogues } from '../../src/i18n/index.js';
import { THEME_CHOICES } from '../../src/store/preferences.js';

const ROOT = path.resolve(import.meta.dirname, '../..');

const SELECTORS = {
  strings:
    ':not(Property[key.name="need"], CallExpression[callee.name=/^(may|allows|demand)$/]) > Literal[value=/^\\w+\\.\\w/]',
  calls: 'CallExpression[callee.name="t"]',
  confirmations: `:matches(CallExpression[callee.name=/^(showToast|goBack)$/][arguments.length=1], JSXAttribute[name.name="done"])
    CallExpression[callee.name="t"]`,
  constants: 'VariableDeclarator[id.name=/^[A-Z_]+$/]',
  errorCodes: `CallExpression[callee.name=/^(unauthenticated|forbidden|notFound|conflict)$/] > :nth-child(1),
    CallExpression[callee.name="limitOn"] > :nth-child(3),
    NewExpression[callee.name="ApiError"] > :nth-child(2), :function > AssignmentPattern[left.name="code"] > .right`,
  icons: `:matches(JSXAttribute[name.name="icon"], Property[key.name="icon"]) > .value,
    JSXOpeningElement[name.name="Icon"] > [name.name="name"] > .value,
    VariableDeclarator[id.name=/ICONS$/] Property > .value, CallExpression[callee.name="status"] > :nth-child(1)`,
  tabIcons: 'VariableDeclarator[id.name="TABS"] Property[key.name="icon"] > .value',
};

/** The syntax nodes in a folder that match each of the selectors. */
function nodesIn(folder) {
  const found = Object.fromEntries(Object.keys(SELECTORS).map((name) => [name, []]));
  const listeners = Object.entries(SELECTORS).map(([name, query]) => [
    query.replace(/\s+/g, ' '),
    (node) => found[name].push(node),
  ]);
  const config = {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { guard: { rules: { collect: { create: () => Object.fromEntries(listeners) } } } },
    rules: { 'guard/collect': 'error' },
  };
  for (const file of readdirSync(path.join(ROOT, folder), { recursive: true })) {
    if (!file.endsWith('.js') || file.includes('node_modules')) continue;
    const problems = new Linter().verify(readFileSync(path.join(ROOT, folder, file), 'utf8'), config);
    assert.ok(!problems.some(({ fatal }) => fatal), `${file} cannot be parsed`);
  }
  return found;
}

const [app, server, common] = ['src', 'server', 'common'].map(nodesIn);

/** The strings that an expression can come to, as far as they are written in it. */
function stringsOf(node) {
  if (typeof node.value === 'string') return [node.value];
  const { consequent, alternate, expression, left, right } = node;
  return [consequent, alternate, expression, left, right].filter(Boolean).flatMap(stringsOf);
}

/** The items of a list, or the keys of a table, in a screen's file. */
function constant(name) {
  const { elements, properties } = app.constants.find(({ id }) => id.name === name).init;
  return elements?.flatMap(stringsOf) ?? properties.map(({ key }) => key.name);
}

/** How each key that the app completes as it runs can end. */
const ENDINGS = {
  'administration.sections.': constant('ADMIN_SECTIONS'),
  'audit.actions.': AUDIT_ACTIONS,
  'audit.fields.': constant('AUDIT_FIELDS'),
  'audit.kinds.': Object.keys(AUDIT_KINDS),
  'audit.periods.': constant('AUDIT_PERIODS'),
  'leave.types.': LEAVE_TYPES,
  'members.views.': constant('MEMBER_VIEWS'),
  'permissions.modules.': MODULES.flatMap((module) =>
    ['title', 'own', ...rightsOf(module, 'all')].map((word) => `${module}.${word}`),
  ),
  'permissions.scopes.': SCOPES,
  'setup.hints.': constant('SETUP_STEPS'),
  'setup.steps.': constant('SETUP_STEPS'),
  'approvals.emptyAction.': ['pending', 'decided'],
  'approvals.emptyMessage.': ['pending', 'decided'],
  'approvals.emptyTitle.': ['pending', 'decided'],
  'approvals.filters.': REQUEST_STATUSES,
  'approvals.types.': REQUEST_TYPE_NAMES,
  'imports.done.': IMPORT_KINDS,
  'imports.needs.': IMPORT_KINDS,
  'imports.skips.': IMPORT_KINDS,
  'imports.takes.': IMPORT_KINDS,
  'imports.titles.': IMPORT_KINDS,
  'assistant.open.': Object.keys(PROPOSALS),
  'assistant.proposals.': Object.keys(PROPOSALS),
  'assistant.summaries.': SUBJECTS,
  'search.kinds.': SEARCH_KINDS,
  'leave.halves.': HALVES,
  'leave.history.kinds.': CHANGE_KINDS,
  'leave.settings.fromHints.': ALLOWANCE_STARTS,
  'leave.settings.starts.': ALLOWANCE_STARTS,
  'leave.shortTypes.': LEAVE_TYPES,
  'expenses.periods.': constant('EXPENSE_PERIODS'),
  'expenses.recurrences.': RECURRENCES,
  'expenses.totals.': [...EXPENSE_STATUSES, 'reimbursed'],
  'chat.files.': FILE_KINDS,
  'meetings.choices.': ANSWERS,
  'meetings.emptyTitle.': MEETING_TIMES,
  'meetings.tally.': [...ANSWERS, 'none'],
  'meetings.times.': MEETING_TIMES,
  'members.roleHints.': ROLES,
  'more.groups.': constant('GROUPS'),
  'notifications.toggles.': TOGGLES,
  'payslips.signInChanges.': ['password', 'email', 'both'],
  'reports.files.': REPORTS,
  'reports.names.': REPORTS,
  'reports.periods.': constant('REPORT_PERIODS'),
  'reports.scopes.': ['own', 'team', 'all'],
  'requests.decidedBy.': REQUEST_STATUSES.filter((status) => status !== 'pending'),
  'requests.done.': ['approve', 'reject', 'withdraw'],
  'roles.': ROLES,
  'settings.themes.': THEME_CHOICES,
  'shiftChange.kinds.': SHIFT_CHANGE_KINDS,
  'shiftChange.titles.': SHIFT_CHANGE_KINDS,
  'shifts.actions.': ['remove', 'end'],
  'shifts.warnings.': ['remove', 'end'],
  'tasks.columns.': TASK_STATUSES,
  'tasks.dueFilters.': Object.keys(DUE_FILTERS),
  'tickets.moves.': TICKET_STATUSES,
  'tickets.steps.': TICKET_STATUSES,
  'team.groups.': constant('GROUP_TONES'),
};

const SERVER_ENDINGS = {
  'chat.files.': FILE_KINDS,
  'errors.': server.errorCodes.flatMap(stringsOf),
  'holdings.': holdings.flatMap(({ name }) => [`${name}.title`, `${name}.left`]),
  'notifications.': [...notificationTypes.keys()].flatMap((type) => [`${type}.title`, `${type}.body`]),
  'imports.choices.': ROLES,
  'imports.columns.': KINDS.flatMap(({ columns }) => Object.keys(columns)),
  'imports.refusals.': Object.keys(REFUSALS),
  'expenseExport.columns.': Object.keys(EXPORTED),
  'invoiceExport.columns.': Object.keys(INVOICE_COLUMNS),
  'invoiceExport.statuses.': ['sent', 'overdue', 'paid', 'void'],
  'expenseExport.stages.': [...EXPENSE_STATUSES, 'reimbursed'],
  'previews.reasons.': REASONS,
  'reportExport.columns.': Object.values(REPORT_COLUMNS).flatMap(Object.keys),
  'reportExport.files.': Object.keys(REPORT_COLUMNS),
  'reportExport.statuses.': TASK_STATUSES,
};

/** Each `[key, text]` of a catalogue. The text of a plural is its forms. */
const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([name, text]) =>
    typeof text === 'string' || 'one' in text ? [[prefix + name, text]] : flatten(text, `${prefix}${name}.`),
  );

const textsOf = (catalogues, locale = 'en') => catalogues.flatMap((catalogue) => flatten(catalogue[locale]));
const keysOf = (catalogues) => textsOf(catalogues).map(([key]) => key);
const placeholdersIn = (text) => [...new Set(JSON.stringify(text).match(/(?<=%\{)\w+/g))].sort();
const without = (items, others) => [...new Set(items)].filter((item) => !others.includes(item));

function keysUsedIn({ strings, calls }, known, endings) {
  const groups = known.map((key) => key.split('.')[0]);
  const completed = ({ cooked: start }) => {
    assert.ok(endings[start], `Say how ${start} can end, in test/guards/translations.test.js`);
    return endings[start].map((end) => start + end);
  };
  return [
    ...strings.flatMap(stringsOf).filter((text) => groups.includes(text.split('.')[0])),
    ...calls.flatMap(({ arguments: [key] }) =>
      key.quasis ? completed(key.quasis[0].value) : stringsOf(key),
    ),
  ];
}

const sides = [
  ['the app', appCatalogues, app, ENDINGS],
  ['the server', serverCatalogues, server, SERVER_ENDINGS],
].map(([name, own, code, endings]) => {
  const catalogues = [invalid, ...own];
  const used = [
    ...keysUsedIn(code, keysOf(catalogues), endings),
    ...keysUsedIn(common, keysOf([invalid]), {}),
  ];
  return { name, own, catalogues, code, used };
});

for (const { name, own, catalogues, code, used } of sides) {
  describe(`the words of ${name}`, () => {
    test('have the same keys, plurals and placeholders in every language', () => {
      const formsOf = (text) => (typeof text === 'string' ? Boolean(text) : Object.keys(text));
      const outline = (locale) =>
        textsOf(catalogues, locale).map(([key, text]) => `${key} ${formsOf(text)} ${placeholdersIn(text)}`);
      for (const locale of LOCALES) assert.deepEqual(outline(locale).sort(), outline('en').sort());
    });

    test('define each key once', () => {
      const repeated = keysOf(catalogues).filter((key, index, keys) => keys.indexOf(key) < index);
      assert.deepEqual(repeated, []);
    });

    test('hold every key that is used', () => assert.deepEqual(without(used, keysOf(catalogues)), []));

    test('hold no key that is not used', () => assert.deepEqual(without(keysOf(own), used), []));

    test('are given a value for each placeholder, and a count for each plural', () => {
      const texts = Object.fromEntries(textsOf(catalogues));
      const lacking = code.calls.flatMap(({ arguments: [first, { properties } = { properties: [] }] }) => {
        if (!properties?.every(({ key }) => key)) return [];
        const given = properties.map(({ key }) => key.name);
        const needed = (text = '') => [...placeholdersIn(text), ...(text.one ? ['count'] : [])];
        return stringsOf(first).flatMap((key) =>
          without(needed(texts[key]), given).map((each) => `${key} ${each}`),
        );
      });
      assert.deepEqual(lacking, []);
    });
  });
}

test('each shared word is used by the app or by the server', () => {
  const used = sides.flatMap((side) => side.used);
  assert.deepEqual(without(keysOf([invalid]), used), []);
});

test('no toast that confirms an action has a full stop', () => {
  const keys = keysUsedIn({ strings: [], calls: app.confirmations }, [], ENDINGS);
  assert.deepEqual(without(['requests.done.approve', 'tasks.saved', 'holidays.removed'], keys), []);
  const stopped = LOCALES.flatMap((locale) => textsOf(appCatalogues, locale)).filter(
    ([key, text]) => keys.includes(key) && JSON.stringify(text).includes('.'),
  );
  assert.deepEqual(stopped, []);
});

test('every icon is in the icon font', () => {
  const glyphs = createRequire(import.meta.url)(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json',
  );
  const outlines = app.tabIcons.flatMap(stringsOf).map((icon) => `${icon}-outline`);
  const icons = [...app.icons.flatMap(stringsOf), ...outlines];
  assert.deepEqual(without(['arrow-left', 'plus', 'timer-sand', 'clock-outline', 'home-outline'], icons), []);
  assert.deepEqual(without(icons, Object.keys(glyphs)), []);
});
