/** What this process was handed when it started: `config`, `log`, `translators`, and a `mailer` and a `model` or null. */
export const runtime = {};
