/** What this process was handed when it started: `config`, `log`, `mailer` (or null) and `translators`. */
export const runtime = {};
