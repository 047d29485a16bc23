const CORRECTION = { en: 'Hours of %{date} · %{reason}', fr: 'Heures du %{date} · %{reason}' };

export const messages = {
  en: {
    notifications: {
      clock_out_missed: {
        title: 'You did not clock out',
        body: 'Your hours of %{date} do not count until they have an end time.',
      },
      clock_out_to_review: {
        title: '%{name} did not clock out',
        body: 'The entry of %{date} is waiting for your review.',
      },
      correction_requested: { title: '%{actor} asks for a correction', body: CORRECTION.en },
      correction_approved: { title: '%{actor} approved your correction', body: CORRECTION.en },
      correction_rejected: { title: '%{actor} rejected your correction', body: CORRECTION.en },
    },
    errors: {
      already_clocked_in: 'You were already clocked in.',
      already_clocked_out: 'You had already clocked out, at another time.',
      already_recorded: 'An entry already covers these hours. To change its times, open it.',
      correction_pending: 'A correction of this entry is waiting. Decide on it first.',
      entry_overlap: 'These hours overlap another entry.',
      entry_reviewed: 'A manager has already set the hours of this entry.',
      entry_settled: 'This entry has already been closed or reviewed.',
    },
  },
  fr: {
    notifications: {
      clock_out_missed: {
        title: 'Vous n’avez pas pointé votre départ',
        body: 'Vos heures du %{date} ne comptent pas tant qu’il manque l’heure de fin.',
      },
      clock_out_to_review: {
        title: '%{name} n’a pas pointé son départ',
        body: 'Le pointage du %{date} attend votre vérification.',
      },
      correction_requested: { title: '%{actor} demande une correction', body: CORRECTION.fr },
      correction_approved: { title: '%{actor} a accepté votre correction', body: CORRECTION.fr },
      correction_rejected: { title: '%{actor} a refusé votre correction', body: CORRECTION.fr },
    },
    errors: {
      already_clocked_in: 'Votre arrivée était déjà pointée.',
      already_clocked_out: 'Votre départ était déjà pointé, à une autre heure.',
      already_recorded: 'Un pointage couvre déjà ces heures. Ouvrez-le pour les modifier.',
      correction_pending: 'Une correction de ce pointage est en attente. Traitez-la d’abord.',
      entry_overlap: 'Ces heures chevauchent un autre pointage.',
      entry_reviewed: 'Un responsable a déjà fixé les heures de ce pointage.',
      entry_settled: 'Ce pointage a déjà été clôturé ou vérifié.',
    },
  },
};
