// A category is one of these keys, which each member reads in their own language, or the workspace's own words.
const STANDARD = new Map([
  ['travel', { en: 'Travel', fr: 'Déplacement' }],
  ['meals', { en: 'Meals', fr: 'Repas' }],
  ['lodging', { en: 'Lodging', fr: 'Hébergement' }],
  ['supplies', { en: 'Supplies', fr: 'Fournitures' }],
  ['software', { en: 'Software', fr: 'Logiciels' }],
  ['other', { en: 'Other', fr: 'Autre' }],
]);

export const categoryName = (category, language) => STANDARD.get(category)?.[language] ?? category;

/** The category that a typed name means: "Repas" is `meals`. */
export function categoryNamed(typed) {
  const isTyped = (name) => name.toLowerCase() === typed.toLowerCase();
  return [...STANDARD].find(([, names]) => Object.values(names).some(isTyped))?.[0] ?? typed;
}
