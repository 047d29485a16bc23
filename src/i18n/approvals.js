export const approvals = {
  en: {
    approvals: {
      title: 'Approvals',
      show: 'Requests to show',
      filters: {
        pending: 'Pending',
        approved: 'Approved',
        rejected: 'Rejected',
      },
      approve: 'Approve',
      reject: 'Reject',
      rejectTitle: 'Reject this request?',
      noteHint: '%{name} will see it.',
      emptyTitle: {
        pending: 'You are all caught up',
        decided: 'Nothing here yet',
      },
      emptyMessage: {
        pending: 'No request is waiting for your decision.',
        decided: 'Requests show here once they are decided.',
      },
      emptyAction: {
        pending: 'See past decisions',
        decided: 'See what is waiting',
      },
    },
    requests: {
      title: 'My requests',
      single: 'Request',
      cancelled: 'Cancelled',
      new: 'New request',
      send: 'Send request',
      sent: 'Request sent.',
      change: '%{when}: %{after} in place of %{before}',
      askedOn: 'Asked on %{moment}',
      decidedBy: {
        approved: 'Approved by %{name} on %{moment}',
        rejected: 'Rejected by %{name} on %{moment}',
      },
      done: {
        approve: 'Request approved.',
        reject: 'Request rejected.',
        withdraw: 'Request withdrawn.',
      },
      withdraw: 'Withdraw',
      withdrawTitle: 'Withdraw this request?',
      withdrawMessage: 'It is deleted, and nobody will decide on it.',
      emptyTitle: 'No requests yet',
      emptyMessage: 'Whatever you send for approval shows here, with its answer.',
    },
  },
  fr: {
    approvals: {
      title: 'Validations',
      show: 'Demandes à afficher',
      filters: {
        pending: 'En attente',
        approved: 'Acceptées',
        rejected: 'Refusées',
      },
      approve: 'Accepter',
      reject: 'Refuser',
      rejectTitle: 'Refuser cette demande ?',
      noteHint: '%{name} la verra.',
      emptyTitle: {
        pending: 'Tout est à jour',
        decided: 'Rien pour l’instant',
      },
      emptyMessage: {
        pending: 'Aucune demande n’attend votre décision.',
        decided: 'Les demandes apparaissent ici une fois traitées.',
      },
      emptyAction: {
        pending: 'Voir les décisions passées',
        decided: 'Voir les demandes en attente',
      },
    },
    requests: {
      title: 'Mes demandes',
      single: 'Demande',
      cancelled: 'Annulée',
      new: 'Nouvelle demande',
      send: 'Envoyer',
      sent: 'Demande envoyée.',
      change: '%{when} : %{after} au lieu de %{before}',
      askedOn: 'Demandée le %{moment}',
      decidedBy: {
        approved: 'Acceptée par %{name} le %{moment}',
        rejected: 'Refusée par %{name} le %{moment}',
      },
      done: {
        approve: 'Demande acceptée.',
        reject: 'Demande refusée.',
        withdraw: 'Demande retirée.',
      },
      withdraw: 'Retirer',
      withdrawTitle: 'Retirer cette demande ?',
      withdrawMessage: 'Elle sera supprimée sans être traitée.',
      emptyTitle: 'Aucune demande',
      emptyMessage: 'Tout ce que vous envoyez pour validation apparaît ici, avec sa réponse.',
    },
  },
};
