export const messages = {
  en: {
    errors: {
      organiser_only: 'Only the meeting’s organiser can do this.',
      invitee_only: 'Only someone who is invited can answer.',
      meeting_cancelled: 'This meeting has been cancelled.',
      meeting_over: 'This meeting is over.',
    },
    holdings: {
      meetings: { title: 'Upcoming meetings that they organise', left: 'They are cancelled.' },
      meetingInvitations: { title: 'Invitations to upcoming meetings', left: 'They are withdrawn.' },
    },
    invalid: {
      meetingOver: 'This time has already passed.',
    },
    notifications: {
      meeting_invited: { title: '%{actor} invited you to “%{title}”', body: '%{date} at %{time}' },
      meeting_moved: { title: '%{actor} moved “%{title}”', body: 'Now %{date} at %{time}. Can you attend?' },
      meeting_relocated: { title: '“%{title}” has a new place or link', body: '%{date} at %{time}' },
      meeting_inherited: { title: 'You now organise “%{title}”', body: '%{date} at %{time}' },
      meeting_cancelled: { title: '%{actor} cancelled “%{title}”', body: '%{date} at %{time}' },
      meeting_declined: { title: '%{actor} can’t attend “%{title}”', body: '%{date} at %{time}' },
    },
  },
  fr: {
    errors: {
      organiser_only: 'Seule la personne qui organise la réunion peut le faire.',
      invitee_only: 'Seules les personnes invitées peuvent répondre.',
      meeting_cancelled: 'Cette réunion a été annulée.',
      meeting_over: 'Cette réunion est terminée.',
    },
    holdings: {
      meetings: { title: 'Réunions à venir que cette personne organise', left: 'Elles sont annulées.' },
      meetingInvitations: { title: 'Invitations à des réunions à venir', left: 'Elles sont retirées.' },
    },
    invalid: {
      meetingOver: 'Cet horaire est déjà passé.',
    },
    notifications: {
      meeting_invited: { title: '%{actor} vous invite à « %{title} »', body: 'Le %{date} à %{time}' },
      meeting_moved: {
        title: '%{actor} a déplacé « %{title} »',
        body: 'Désormais le %{date} à %{time}. Serez-vous disponible ?',
      },
      meeting_relocated: { title: '« %{title} » change de lieu ou de lien', body: 'Le %{date} à %{time}' },
      meeting_inherited: { title: 'Vous organisez désormais « %{title} »', body: 'Le %{date} à %{time}' },
      meeting_cancelled: { title: '%{actor} a annulé « %{title} »', body: 'Le %{date} à %{time}' },
      meeting_declined: { title: '%{actor} ne participera pas à « %{title} »', body: 'Le %{date} à %{time}' },
    },
  },
};
