import { I18n } from 'i18n-js';
import { invalid } from './invalid.js';

export const LOCALES = ['en', 'fr'];
export const DEFAULT_LOCALE = 'en';

// i18n-js fills one placeholder after another, so it would also fill those in a member's own text.
const interpolate = (i18n, message, params) =>
  message.replace(
    i18n.placeholder,
    (placeholder, name) => params[name] ?? i18n.missingPlaceholder(i18n, placeholder, message, params),
  );

// The library's `store` copies every phrase, which a phone would pay for at each start.
function joined(all, more) {
  const both = { ...all };
  for (const key in more) both[key] = typeof all[key] === 'object' ? joined(all[key], more[key]) : more[key];
  return both;
}

/** Joins catalogues, each `{ en, fr }`, and gives one `t(key, params)` for each locale. */
export function createTranslators(catalogues) {
  const i18n = new I18n();
  i18n.translations = catalogues.reduce(joined, invalid);
  i18n.interpolate = interpolate;
  // French counts everything below two as singular: 0 heure, 1,5 heure.
  i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);
  return Object.fromEntries(
    LOCALES.map((locale) => [locale, (key, params) => i18n.t(key, { ...params, locale })]),
  );
}
