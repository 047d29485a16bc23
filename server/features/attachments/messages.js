export const messages = {
  en: {
    errors: {
      file_too_large: 'This file is over the limit of 2 GB.',
      chunk_too_large: 'A chunk holds at most 16 MiB.',
      past_the_end: 'This chunk goes past the size that was given for the file.',
      wrong_offset: 'The upload is not at this offset. Ask where it is, and go on from there.',
      chunk_under_way: 'Another request is sending this chunk. Try again in a moment.',
      disk_full: 'The server has no room left for this file. Tell your administrator.',
      bad_range: 'This range lies outside the file.',
      file_missing: 'This file is missing from the server’s disk. Tell your administrator.',
    },
    invalid: { upload: 'A file is unfinished, already used or no longer there. Add it again.' },
  },
  fr: {
    errors: {
      file_too_large: 'Ce fichier dépasse la limite de 2 Go.',
      chunk_too_large: 'Un fragment contient au plus 16 Mio.',
      past_the_end: 'Ce fragment dépasse la taille annoncée pour le fichier.',
      wrong_offset: 'L’envoi n’en est pas à cette position. Demandez où il en est, puis reprenez de là.',
      chunk_under_way: 'Une autre requête envoie ce fragment. Réessayez dans un instant.',
      disk_full: 'Le serveur n’a plus de place pour ce fichier. Prévenez votre administrateur.',
      bad_range: 'Cette plage se situe hors du fichier.',
      file_missing: 'Ce fichier est absent du disque du serveur. Prévenez votre administrateur.',
    },
    invalid: { upload: 'Un fichier est incomplet, déjà utilisé ou introuvable. Ajoutez-le de nouveau.' },
  },
};
