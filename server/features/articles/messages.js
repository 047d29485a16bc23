export const messages = {
  en: { errors: { article_changed: 'Someone else has changed this text since you began.' } },
  fr: { errors: { article_changed: 'Quelqu’un d’autre a modifié ce texte entre-temps.' } },
};
