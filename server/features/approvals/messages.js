export const messages = {
  en: {
    errors: {
      already_decided: 'This request has already been decided.',
      request_changed: 'This request has been sent again since you opened it. Look at it once more.',
      own_decision: 'Someone else has to decide on your own requests and hours.',
    },
  },
  fr: {
    errors: {
      already_decided: 'Cette demande a déjà été traitée.',
      request_changed: 'Cette demande a été renvoyée depuis que vous l’avez ouverte. Relisez-la.',
      own_decision: 'Vos propres demandes et vos heures relèvent de quelqu’un d’autre.',
    },
  },
};
