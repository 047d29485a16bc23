const FORMATS = {
  date: 'invalid.date',
  datetime: 'invalid.instant',
  guid: 'invalid.id',
};
const TOO_SMALL = { string: 'invalid.tooShort', array: 'invalid.chooseOne' };
const TOO_BIG = { string: 'invalid.tooLong', array: 'invalid.tooMany' };

function messageOf(issue) {
  if (issue.input === undefined || issue.input === null || issue.input === '') return ['invalid.required'];
  if (issue.message.startsWith('invalid.'))
    return [issue.message, issue.maximum ? { limit: issue.maximum } : issue.params];
  switch (issue.code) {
    case 'too_small':
      return [TOO_SMALL[issue.origin] ?? 'invalid.tooSmall', { limit: issue.minimum }];
    case 'too_big':
      return [TOO_BIG[issue.origin] ?? 'invalid.tooBig', { limit: issue.maximum }];
    case 'invalid_value':
      return ['invalid.oneOf', { values: issue.values.join(', ') }];
    default:
      return [FORMATS[issue.format] ?? 'invalid.value'];
  }
}

/** Gives `{ data }`, or `{ fields }`: each wrong field's first problem, as `[translation key, params]`. */
export function check(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { data: result.data };
  const fields = {};
  for (const issue of result.error.issues) fields[issue.path.join('.') || 'body'] ??= messageOf(issue);
  return { fields };
}

export const translateFields = (fields, t) =>
  Object.fromEntries(Object.entries(fields).map(([field, message]) => [field, t(...message)]));
