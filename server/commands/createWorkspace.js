import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { check } from '@cadran/common/i18n/fieldErrors.js';
import { createTranslators } from '@cadran/common/i18n/translator.js';
import { newPassword } from '@cadran/common/schemas/auth.js';
import * as fields from '@cadran/common/schemas/fields.js';
import { workspaceSettings } from '@cadran/common/schemas/workspace.js';
import * as prompts from '@inquirer/prompts';
import { openServices } from '../app.js';
import { environment, readConfig } from '../core/config.js';
import { refusalFor } from '../core/database/failures.js';
import { StartError } from '../core/errors.js';
import { runEntry } from '../core/process.js';
import { catalogues } from '../features/index.js';
import { foundWorkspace } from '../features/members/founding.js';

const USAGE = `Usage: npm run workspace:create -- --name N --currency EUR --time-zone Europe/Paris \\
  --admin-name A --admin-email E [--password-stdin]
In a terminal it asks for what is missing.`;

const QUESTIONS = {
  name: { message: 'Workspace name', schema: workspaceSettings.shape.name },
  currency: { message: 'Currency, such as EUR', schema: workspaceSettings.shape.currency },
  'time-zone': { message: 'Time zone, such as Europe/Paris', schema: workspaceSettings.shape.timeZone },
  'admin-name': { message: "Administrator's name", schema: fields.name },
  'admin-email': { message: "Administrator's e-mail address", schema: fields.email },
};
const PASSWORD = { message: "Administrator's password", schema: newPassword, prompt: prompts.password };

const t = createTranslators(catalogues).en;

function readOptions() {
  const options = Object.fromEntries(Object.keys(QUESTIONS).map((option) => [option, { type: 'string' }]));
  try {
    return parseArgs({ options: { ...options, 'password-stdin': { type: 'boolean' } } }).values;
  } catch (error) {
    throw new StartError(`${error.message}\n${USAGE}`);
  }
}

async function answer(option, given, { message, schema, prompt = prompts.input }) {
  const problemWith = (value) => {
    const problem = check(schema, value).fields?.body;
    return problem && t(...problem);
  };
  const asks = given === undefined && process.stdin.isTTY;
  const value = asks
    ? await prompt({ message, mask: true, validate: (typed) => problemWith(typed) ?? true })
    : given;
  if (problemWith(value)) throw new StartError(`--${option}: ${problemWith(value)}\n${USAGE}`);
  return schema.parse(value);
}

async function readPassword(options, config) {
  const piped = options['password-stdin'] ? (await text(process.stdin)).replace(/\r?\n$/, '') : undefined;
  const signsInByCode = piped === undefined && !process.stdin.isTTY && config.smtpUrl;
  return signsInByCode ? undefined : answer('password-stdin', piped, PASSWORD);
}

await runEntry(async () => {
  const options = readOptions();
  const config = readConfig(environment());
  const answers = {};
  for (const [option, question] of Object.entries(QUESTIONS)) {
    answers[option] = await answer(option, options[option], question);
  }
  const password = await readPassword(options, config);

  const close = await openServices({ config });
  try {
    const { workspace, admin } = await foundWorkspace(
      { name: answers.name, currency: answers.currency, timeZone: answers['time-zone'] },
      { name: answers['admin-name'], email: answers['admin-email'], password },
    );
    const proof = password ? 'the password' : 'a mailed code';
    process.stdout.write(
      `Created the workspace "${workspace.name}". Sign in as ${admin.email} with ${proof}.\n`,
    );
  } catch (error) {
    const refusal = refusalFor(error);
    throw refusal ? new StartError(t(`errors.${refusal.code}`)) : error;
  } finally {
    await close();
  }
});
