// A command's options. In a terminal it asks for those that are missing.
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { check } from '@cadran/common/i18n/fieldErrors.js';
import { createTranslators } from '@cadran/common/i18n/translator.js';
import { newPassword } from '@cadran/common/schemas/auth.js';
import * as prompts from '@inquirer/prompts';
import { openServices } from '../app.js';
import { refusalFor } from '../core/database/failures.js';
import { ApiError, StartError } from '../core/errors.js';
import { flushEvents } from '../core/events/publish.js';
import { catalogues } from '../features/index.js';

const t = createTranslators(catalogues).en;

/** `questions` has a `{ message, schema }` for each option. */
export function questionnaire(example, questions) {
  const refusal = (problem) =>
    new StartError(`${problem}\nUsage: ${example}\nIn a terminal it asks for what is missing.`);

  function readOptions() {
    const options = Object.fromEntries(Object.keys(questions).map((option) => [option, { type: 'string' }]));
    try {
      return parseArgs({ options: { ...options, 'password-stdin': { type: 'boolean' } } }).values;
    } catch (error) {
      throw refusal(error.message);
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
    if (problemWith(value)) throw refusal(`--${option}: ${problemWith(value)}`);
    return schema.parse(value);
  }

  const options = readOptions();
  const isPiped = options['password-stdin'];

  return {
    canGetPassword: Boolean(isPiped || process.stdin.isTTY),

    async answers() {
      const answers = {};
      for (const [option, question] of Object.entries(questions))
        answers[option] = await answer(option, options[option], question);
      return answers;
    },

    async password(message) {
      const piped = isPiped ? (await text(process.stdin)).replace(/\r?\n$/, '') : undefined;
      return answer('password-stdin', piped, { message, schema: newPassword, prompt: prompts.password });
    },
  };
}

/** Runs `work` on the database and prints what it gives, or the reason for a service's refusal. */
export async function report(config, work) {
  const close = await openServices({ config });
  try {
    process.stdout.write(`${await work()}\n`);
  } catch (error) {
    const refusal = error instanceof ApiError ? error : refusalFor(error);
    throw refusal ? new StartError(t(`errors.${refusal.code}`)) : error;
  } finally {
    await flushEvents();
    await close();
  }
}
