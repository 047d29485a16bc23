export const messages = {
  en: {
    holdings: {
      requests: { title: 'Pending requests', left: 'They stay in Approvals, to be decided.' },
    },
    errors: {
      already_decided: 'This request has already been decided.',
      request_changed: 'This request has been sent again since you opened it. Look at it once more.',
      own_decision: 'Someone else has to decide on your own requests and hours.',
    },
    invalid: {
      yearsBack: 'This date is more than %{count} years ago. Check its year.',
      yearsAhead: {
        one: 'This date is more than a year ahead. Check its year.',
        other: 'This date is more than %{count} years ahead. Check its year.',
      },
    },
  },
  fr: {
    holdings: {
      requests: { title: 'Demandes en attente', left: 'Elles restent à valider ou à refuser.' },
    },
    errors: {
      already_decided: 'Cette demande a déjà été traitée.',
      request_changed: 'Cette demande a été renvoyée depuis que vous l’avez ouverte. Relisez-la.',
      own_decision: 'Vos propres demandes et vos heures relèvent de quelqu’un d’autre.',
    },
    invalid: {
      yearsBack: 'Cette date remonte à plus de %{count} ans. Vérifiez l’année.',
      yearsAhead: {
        one: 'Cette date est dans plus d’un an. Vérifiez l’année.',
        other: 'Cette date est dans plus de %{count} ans. Vérifiez l’année.',
      },
    },
  },
};
