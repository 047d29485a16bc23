import { translateFields } from '@cadran/common/i18n/fieldErrors.js';
import { DEFAULT_LOCALE, LOCALES } from '@cadran/common/i18n/translator.js';
import { refusalFor } from '../database/failures.js';
import { ApiError } from '../errors.js';
import { runtime } from '../runtime.js';

export const localeOf = (req) => req.viewer?.locale ?? (req.acceptsLanguages(...LOCALES) || DEFAULT_LOCALE);

function asRefusal(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return new ApiError(413, 'too_large');
  // Node's word for a sender that hung up in the middle of its body.
  if (error.code === 'ECONNRESET' && error.message === 'aborted') return new ApiError(422, 'malformed');
  if (error.status >= 400 && error.status < 500) return new ApiError(422, 'malformed');
  return refusalFor(error) ?? new ApiError(500, 'internal');
}

/** An error as its caller is told of it: `{ status, code, message, fields? }`. One of the server's own is logged. */
export function describeFailure(error, locale = DEFAULT_LOCALE) {
  const { status, code, params, fields } = asRefusal(error);
  if (status >= 500) runtime.log.error({ err: error }, 'request failed');
  const t = runtime.translators[locale];
  return { status, code, message: t(`errors.${code}`, params), fields: fields && translateFields(fields, t) };
}

export function answerFailure(failure, req, res, next) {
  if (res.headersSent) return next(failure);
  const { status, ...error } = describeFailure(failure, localeOf(req));
  if (failure.retryAfter) res.set('Retry-After', failure.retryAfter);
  return res.status(status).json({ error });
}
