import * as fields from '@cadran/common/schemas/fields.js';
import { workspaceSettings } from '@cadran/common/schemas/workspace.js';
import { environment, readConfig } from '../core/config.js';
import { runEntry } from '../core/process.js';
import { foundWorkspace } from '../features/members/founding.js';
import { questionnaire, report } from './questions.js';

const USAGE = `npm run workspace:create -- --name N --currency EUR --time-zone Europe/Paris \\
  --admin-name A --admin-email E [--password-stdin]`;

const QUESTIONS = {
  name: { message: 'Workspace name', schema: workspaceSettings.shape.name },
  currency: { message: 'Currency, such as EUR', schema: workspaceSettings.shape.currency },
  'time-zone': { message: 'Time zone, such as Europe/Paris', schema: workspaceSettings.shape.timeZone },
  'admin-name': { message: "Administrator's name", schema: fields.name },
  'admin-email': { message: "Administrator's e-mail address", schema: fields.email },
};

await runEntry(async () => {
  const asked = questionnaire(USAGE, QUESTIONS);
  const config = readConfig(environment());
  const answers = await asked.answers();
  const signsInByCode = !asked.canGetPassword && config.smtpUrl;
  const password = signsInByCode ? undefined : await asked.password("Administrator's password");

  await report(config, async () => {
    const { workspace, admin } = await foundWorkspace(
      { name: answers.name, currency: answers.currency, timeZone: answers['time-zone'] },
      { name: answers['admin-name'], email: answers['admin-email'], password },
    );
    const proof = password ? 'the password' : 'a mailed code';
    return `Created the workspace "${workspace.name}". Sign in as ${admin.email} with ${proof}.`;
  });
});
