export const messages = {
  en: {
    errors: {
      already_decided: 'This request has already been decided.',
      own_decision: 'Someone else has to decide on your own requests and hours.',
    },
  },
  fr: {
    errors: {
      already_decided: 'Cette demande a déjà été traitée.',
      own_decision: 'Vos propres demandes et vos heures relèvent de quelqu’un d’autre.',
    },
  },
};
