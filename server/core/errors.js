import { check } from '@cadran/common/i18n/fieldErrors.js';

/** A reason not to start that the operator can fix. Its message is all that they need to see. */
export class StartError extends Error {}

/** A refusal. `code` is also its translation key, under `errors`. */
export class ApiError extends Error {
  constructor(status, code, { fields, params, retryAfter } = {}) {
    super(code);
    Object.assign(this, { status, code, fields, params, retryAfter });
  }
}

export const unauthenticated = (code = 'unauthenticated') => new ApiError(401, code);
export const forbidden = (code = 'forbidden') => new ApiError(403, code);
export const notFound = (code = 'not_found') => new ApiError(404, code);
export const tooLarge = () => new ApiError(413, 'too_large');
export const conflict = (code, field) =>
  new ApiError(409, code, field && { fields: { [field]: [`errors.${code}`] } });
export const invalid = (field, message) => new ApiError(422, 'invalid', { fields: { [field]: [message] } });

export function validate(schema, input) {
  const { data, fields } = check(schema, input);
  if (fields) throw new ApiError(422, 'invalid', { fields });
  return data;
}
