export const messages = {
  en: {
    errors: { article_changed: 'Someone else has changed this text since you began.' },
    invalid: {
      articleBlocks: 'This is over the limit of 20,000 paragraphs and cells. Split it into several articles.',
    },
  },
  fr: {
    errors: { article_changed: 'Quelqu’un d’autre a modifié ce texte entre-temps.' },
    invalid: {
      articleBlocks:
        'Ce texte dépasse la limite de 20 000 paragraphes et cellules. Scindez-le en plusieurs articles.',
    },
  },
};
