import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const APP = ['index.js', 'App.js', 'src/**'];

const folders = (...names) => ({
  regex: `^(@cadran/|(\\.{1,2}/)+)(${names.join('|')})(/|$)`,
  message: 'Imports go one way: see docs/architecture.md.',
});
const TOOLING = ['dev', 'test', 'bench', 'scripts'];
const INPUT_AND_OUTPUT = {
  regex: '^(node:|react|expo)',
  message: 'common/ runs in the app and on the server, and does no I/O.',
};
const OTHERS_TABLES = {
  regex: '^\\.\\./\\w+/(models|policy)\\.js$',
  message: "A feature calls another's service, never its tables.",
};

// The rule for imports reads neither `import()` nor `require()`.
function loadedAtRunTime({ regex, message }) {
  const source = `Literal[value=/${regex.replaceAll('/', '\\x2F')}/]`;
  return { selector: `:matches(ImportExpression, CallExpression[callee.name=require]) > ${source}`, message };
}

const forbid = (imports, syntax = []) => ({
  'no-restricted-imports': ['error', { patterns: imports }],
  'no-restricted-syntax': ['error', ...imports.map(loadedAtRunTime), ...syntax],
});

const WORDS = '/[A-Za-zÀ-ÿ]/';
const TEXT_PROPS =
  '/^(aria-label|title|label|placeholder|message|description|hint|text|.+(Label|Hint|Title))$/';
const asText = (parent) => [
  `${parent} > Literal[value=${WORDS}]`,
  `${parent} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=${WORDS}]`,
  `${parent} > TemplateLiteral > TemplateElement[value.cooked=${WORDS}]`,
];
const LITERAL_TEXT = [
  `JSXText[value=${WORDS}]`,
  `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=${WORDS}]`,
  ...asText(`JSXAttribute[name.name=${TEXT_PROPS}] > JSXExpressionContainer`),
  ...asText(':matches(JSXElement, JSXFragment) > JSXExpressionContainer'),
].map((selector) => ({ selector, message: 'Text that people read comes from src/i18n.' }));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/data/']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/cache': { lifetime: Infinity } },
    rules: {
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
        },
      ],
    },
  },
  { ignores: [...APP, 'common/**'], languageOptions: { globals: globals.node } },
  // Nothing imports a test, so none is in a cycle, and the rule would walk the whole server for each.
  { files: ['**/*.test.js'], rules: { 'import/no-cycle': 'off' } },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  { files: ['dev/**', 'bench/**', 'scripts/**'], rules: { 'no-console': 'off' } },
  { files: APP, rules: forbid([folders('server', ...TOOLING)], LITERAL_TEXT) },
  { files: ['common/**'], rules: forbid([folders('src', 'server', ...TOOLING), INPUT_AND_OUTPUT]) },
  { files: ['server/**'], rules: forbid([folders('src', ...TOOLING)]) },
  { files: ['server/core/**'], rules: forbid([folders('src', 'features', ...TOOLING)]) },
  { files: ['server/features/**'], rules: forbid([folders('src', ...TOOLING), OTHERS_TABLES]) },
]);
