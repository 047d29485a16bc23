import { existsSync } from 'node:fs';
import { LIMITS } from '@cadran/common/limits.js';
import * as z from 'zod';
import { StartError } from './errors.js';

const address = (protocol, example) => z.url({ protocol, error: `must be an address such as ${example}` });
const SECRET_ADVICE = 'must be at least 32 random characters; make one with: openssl rand -hex 32';
const DATABASE_ADVICE = 'must name a database, as in postgres://user:password@localhost:5432/cadran';
const CONTEXT_ADVICE = "must be the model's context in tokens, at least 2048";
const TIMEOUT_ADVICE = `must be a number of seconds, at most ${LIMITS.answerSeconds}`;
const STOP_ADVICE = 'must be a number of seconds, at most 3600';
const ESCAPING_ADVICE = 'is not a valid address; in a password, write / # ? % as %2F %23 %3F %25';

// The driver would fail on such an address with an error that prints it, password and all.
function isWellFormed(url) {
  try {
    return Boolean(decodeURIComponent(new URL(url).href));
  } catch {
    return false;
  }
}

const settings = z
  .object({
    DATABASE_URL: z
      .string(DATABASE_ADVICE)
      .regex(/^postgres(ql)?:\/\/[^/]*\/[^/?]+/, { error: DATABASE_ADVICE, abort: true })
      .refine(isWellFormed, ESCAPING_ADVICE),
    SECRET_KEY: z.string(SECRET_ADVICE).min(32, SECRET_ADVICE),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
    PUBLIC_URL: address(/^https?$/, 'https://cadran.example.com')
      .transform((url) => new URL(url).origin)
      .optional(),
    DATA_DIR: z.string().default('data'),
    TRUST_PROXY: z
      .union([z.coerce.number().int().min(0), z.stringbool().transform(Number), z.string()])
      .default(0),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
    ASSISTANT_URL: address(/^https?$/, 'http://localhost:11434/v1').optional(),
    ASSISTANT_MODEL: z.string().default(''),
    ASSISTANT_KEY: z.string().optional(),
    ASSISTANT_CONTEXT: z.coerce
      .number(CONTEXT_ADVICE)
      .int(CONTEXT_ADVICE)
      .min(2048, CONTEXT_ADVICE)
      .default(4096),
    ASSISTANT_TIMEOUT: z.coerce
      .number(TIMEOUT_ADVICE)
      .positive(TIMEOUT_ADVICE)
      .max(LIMITS.answerSeconds, TIMEOUT_ADVICE)
      .default(120),
    STOP_TIMEOUT: z.coerce.number(STOP_ADVICE).min(0, STOP_ADVICE).max(3600, STOP_ADVICE).default(10),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    secretKey: env.SECRET_KEY,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    dataDir: env.DATA_DIR,
    trustProxy: env.TRUST_PROXY,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Cadran <cadran@${new URL(env.PUBLIC_URL ?? 'http://localhost').hostname}>`,
    assistant: {
      url: env.ASSISTANT_URL,
      model: env.ASSISTANT_MODEL,
      key: env.ASSISTANT_KEY,
      context: env.ASSISTANT_CONTEXT,
      seconds: env.ASSISTANT_TIMEOUT,
    },
    stopSeconds: env.STOP_TIMEOUT,
    logLevel: env.LOG_LEVEL,
  }));

/** The environment, with what `.env` adds to it. */
export function environment() {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

export function readConfig(env) {
  const result = settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
  throw new StartError(
    ['These settings need fixing, in the environment or in .env:', ...problems].join('\n'),
  );
}
