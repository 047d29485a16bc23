const saying = (title) => ({ title, body: '%{excerpt}' });

export const messages = {
  en: {
    holdings: {
      channels: { title: 'Channels that they run', left: 'All the members of each can then run it.' },
      channelSeats: { title: 'Channels that they are in', left: 'They leave them, and their messages stay.' },
    },
    errors: {
      author_only: 'Only its author can change a message.',
      channel_name_taken: 'An open channel already has this name.',
      managers_only: 'Only this channel’s creator, or an administrator who is in it, can do this.',
      message_deleted: 'This message has been deleted.',
      not_a_channel: 'This can be done to a channel, not to a direct conversation.',
      peer_left: 'This person is no longer in the workspace.',
      too_many_reactions: 'A message takes at most %{limit} different reactions.',
    },
    invalid: {
      leaveInstead: 'To remove yourself, leave the channel.',
      mentions: 'Mention at most %{limit} people.',
      oneColleague: 'A direct conversation is with one colleague. For more, create a channel.',
      reply: 'This is not a message of this conversation.',
    },
    chat: {
      posted: '%{actor} in %{channel}',
      files: { photo: 'Photo', video: 'Video', voice: 'Voice note', file: 'File' },
    },
    notifications: {
      direct_message: saying('Message from %{actor}'),
      mention: saying('%{actor} mentioned you in %{channel}'),
      reply: saying('%{actor} replied to you in %{channel}'),
    },
  },
  fr: {
    holdings: {
      channels: { title: 'Canaux gérés', left: 'Tous les membres de chaque canal pourront le gérer.' },
      channelSeats: { title: 'Canaux rejoints', left: 'Ce membre les quitte, et ses messages y restent.' },
    },
    errors: {
      author_only: 'Seule la personne qui a écrit un message peut le modifier.',
      channel_name_taken: 'Un canal ouvert porte déjà ce nom.',
      managers_only:
        'Seule la personne qui a créé ce canal, ou un administrateur qui en est membre, peut le faire.',
      message_deleted: 'Ce message a été supprimé.',
      not_a_channel: 'C’est possible pour un canal, pas pour une conversation directe.',
      peer_left: 'Cette personne ne fait plus partie de l’espace de travail.',
      too_many_reactions: 'Un message accepte au plus %{limit} réactions différentes.',
    },
    invalid: {
      leaveInstead: 'Pour vous retirer, quittez le canal.',
      mentions: 'Mentionnez au plus %{limit} personnes.',
      oneColleague: 'Une conversation directe se tient à deux. Au-delà, créez un canal.',
      reply: 'Ce message n’appartient pas à cette conversation.',
    },
    chat: {
      posted: '%{actor} dans %{channel}',
      files: { photo: 'Photo', video: 'Vidéo', voice: 'Message vocal', file: 'Fichier' },
    },
    notifications: {
      direct_message: saying('%{actor} vous a écrit'),
      mention: saying('%{actor} vous mentionne dans %{channel}'),
      reply: saying('%{actor} vous a répondu dans %{channel}'),
    },
  },
};
