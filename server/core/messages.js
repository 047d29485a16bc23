export const messages = {
  en: {
    errors: {
      unauthenticated: 'Please sign in again.',
      forbidden: 'Your role does not allow this.',
      not_found: 'This does not exist, or is not yours to see.',
      invalid: 'Some of what was entered needs fixing.',
      malformed:
        'The request could not be read. Send JSON in UTF-8, as application/json, to a well-formed address.',
      unknown_frame: 'The frame could not be read. Send JSON, with a `type` that the server takes.',
      too_large: 'The request is over the limit of 1 MB.',
      too_intricate: 'This holds too much to be stored. Shorten it, or split it.',
      id_taken: 'This id already belongs to another record.',
      already_deleted: 'This was already saved, and has since been deleted. Save again to add it anew.',
      unavailable: 'The server cannot reach its database. Try again in a moment.',
      busy: 'Another change got in the way. Try again.',
      internal: 'Something went wrong on the server. Try again in a moment.',
    },
  },
  fr: {
    errors: {
      unauthenticated: 'Veuillez vous reconnecter.',
      forbidden: 'Votre rôle ne le permet pas.',
      not_found: 'Cet élément n’existe pas, ou vous n’y avez pas accès.',
      invalid: 'Certaines informations sont à corriger.',
      malformed:
        'La requête est illisible. Envoyez du JSON en UTF-8, de type application/json, à une adresse bien formée.',
      unknown_frame: 'La trame est illisible. Envoyez du JSON, avec un `type` que le serveur accepte.',
      too_large: 'La requête dépasse la limite de 1 Mo.',
      too_intricate: 'Ce contenu est trop chargé pour être enregistré. Raccourcissez-le ou scindez-le.',
      id_taken: 'Cet identifiant appartient déjà à un autre élément.',
      already_deleted:
        'Cet élément a déjà été enregistré, puis supprimé. Enregistrez à nouveau pour le recréer.',
      unavailable: 'Le serveur ne parvient pas à joindre sa base de données. Réessayez dans un instant.',
      busy: 'Une autre modification était en cours. Réessayez.',
      internal: 'Une erreur s’est produite sur le serveur. Réessayez dans un instant.',
    },
  },
};
