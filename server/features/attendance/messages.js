export const messages = {
  en: {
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
