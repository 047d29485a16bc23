const onTicket = (title) => ({ title, body: '%{title}' });

export const messages = {
  en: {
    holdings: {
      tickets: { title: 'Tickets that they handle', left: 'They stay assigned to this member.' },
      ticketHandler: {
        title: 'Receiving new tickets',
        left: 'New tickets go to the longest-serving administrator.',
      },
    },
    errors: {
      handler_only: 'Only whoever handles this ticket can do this.',
      ticket_moved: 'This ticket cannot go to that status from its present one.',
      uploader_only: 'Only whoever added this file can remove it.',
    },
    invalid: { handler: 'This person’s role cannot handle tickets.' },
    notifications: {
      ticket_raised: onTicket('%{actor} raised ticket #%{number}'),
      ticket_assigned: onTicket('%{actor} assigned you ticket #%{number}'),
      ticket_handed_on: onTicket('Ticket #%{number} has a new assignee'),
      ticket_edited: onTicket('%{actor} edited ticket #%{number}'),
      ticket_attached: onTicket('%{actor} added a file to ticket #%{number}'),
      ticket_open: onTicket('%{actor} reopened ticket #%{number}'),
      ticket_in_progress: onTicket('%{actor} started on ticket #%{number}'),
      ticket_resolved: onTicket('%{actor} resolved ticket #%{number}'),
      ticket_closed: onTicket('%{actor} closed ticket #%{number}'),
      ticket_commented: { title: '%{actor} commented on “%{title}”', body: '%{excerpt}' },
    },
  },
  fr: {
    holdings: {
      tickets: { title: 'Tickets pris en charge', left: 'Ils restent attribués à ce membre.' },
      ticketHandler: {
        title: 'Réception des nouveaux tickets',
        left: 'Les nouveaux tickets vont au plus ancien administrateur.',
      },
    },
    errors: {
      handler_only: 'Seule la personne qui traite ce ticket peut le faire.',
      ticket_moved: 'Ce ticket ne peut pas passer de son statut actuel à celui-ci.',
      uploader_only: 'Seule la personne qui a ajouté ce fichier peut le retirer.',
    },
    invalid: { handler: 'Le rôle de cette personne ne permet pas de traiter les tickets.' },
    notifications: {
      ticket_raised: onTicket('%{actor} a ouvert le ticket n° %{number}'),
      ticket_assigned: onTicket('%{actor} vous a confié le ticket n° %{number}'),
      ticket_handed_on: onTicket('Le ticket n° %{number} a été réattribué'),
      ticket_edited: onTicket('%{actor} a modifié le ticket n° %{number}'),
      ticket_attached: onTicket('%{actor} a joint un fichier au ticket n° %{number}'),
      ticket_open: onTicket('%{actor} a rouvert le ticket n° %{number}'),
      ticket_in_progress: onTicket('%{actor} a pris en charge le ticket n° %{number}'),
      ticket_resolved: onTicket('%{actor} a résolu le ticket n° %{number}'),
      ticket_closed: onTicket('%{actor} a fermé le ticket n° %{number}'),
      ticket_commented: { title: '%{actor} a commenté « %{title} »', body: '%{excerpt}' },
    },
  },
};
