import { sellerSettings } from '@cadran/common/schemas/invoices.js';
import { ApiError } from '../../core/errors.js';
import { difference } from '../audit/service.js';
import { beforeSettingsChange } from '../workspace/service.js';
import { inThread } from './documents.js';

// Most text is within these, and needs no look at the fonts.
const UNUSUAL = /[^\n -ſ–—‘’“”…€\u202f]/;

/** Refuses each field, and each of the `lines`, that holds a character which the PDF can't draw. */
export async function demandDrawable({ lines = [], ...values }, message = 'invalid.undrawable') {
  const doubtful = [
    ...Object.entries(values).map(([field, text]) => ({ field, text })),
    ...lines.map(({ desc }, index) => ({ field: `lines.${index}.desc`, text: desc, line: index + 1 })),
  ].filter(({ text }) => UNUSUAL.test(text));
  if (doubtful.length === 0) return;

  const characters = await inThread(
    'undrawable',
    doubtful.map(({ text }) => text),
  );
  const faults = doubtful
    .map(({ field, line }, at) => [
      field,
      [line ? 'invalid.undrawableLine' : message, { character: characters[at], line }],
    ])
    .filter((fault, at) => characters[at]);
  if (faults.length > 0) throw new ApiError(422, 'invalid', { fields: Object.fromEntries(faults) });
}

beforeSettingsChange((viewer, before, asked) =>
  demandDrawable(difference(before, asked, Object.keys(sellerSettings.shape)).after),
);
