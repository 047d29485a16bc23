/** Words for a failed request or action. The server's own are already in the member's language. */
export function describeError(error, t) {
  if (error.code === 'unreachable') return t('errors.unreachable');
  if (error.code === 'file_refused') return t('uploads.checkFirst');
  if (!error.status) return t('errors.device');
  return Object.values(error.fields ?? {})[0] ?? error.message;
}
