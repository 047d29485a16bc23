import * as fields from '@cadran/common/schemas/fields.js';
import { environment, readConfig } from '../core/config.js';
import { runEntry } from '../core/process.js';
import { recoverMember } from '../features/members/recovery.js';
import { questionnaire, report } from './questions.js';

const USAGE = 'npm run member:recover -- --workspace W --email E [--password-stdin]';

const QUESTIONS = {
  workspace: { message: 'Workspace name', schema: fields.name },
  email: { message: "Member's e-mail address", schema: fields.email },
};

await runEntry(async () => {
  const asked = questionnaire(USAGE, QUESTIONS);
  const config = readConfig(environment());
  const account = await asked.answers();
  const password = await asked.password('First password');

  await report(config, async () => {
    const { name } = await recoverMember(account, password);
    return `${name} is signed out everywhere, and can sign in with this password.`;
  });
});
