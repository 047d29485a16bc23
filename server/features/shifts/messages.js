const CHANGE = '%{when}, %{start} – %{end} · %{reason}';

export const messages = {
  en: {
    shiftChange: { on: 'On %{date}', from: 'From %{date}', forGood: 'Permanently' },
    notifications: {
      shift_change_requested: { title: '%{actor} asks for a shift change', body: CHANGE },
      shift_change_approved: { title: '%{actor} approved your shift change', body: CHANGE },
      shift_change_rejected: { title: '%{actor} rejected your shift change', body: CHANGE },
    },
    errors: {
      shift_overlap: 'This member has another shift on some of those days.',
      single_day_shift: 'A single-day shift can take other hours, but no other days.',
    },
  },
  fr: {
    shiftChange: { on: 'Le %{date}', from: 'À partir du %{date}', forGood: 'De façon permanente' },
    notifications: {
      shift_change_requested: { title: '%{actor} demande un changement d’horaire', body: CHANGE },
      shift_change_approved: {
        title: '%{actor} a accepté votre changement d’horaire',
        body: CHANGE,
      },
      shift_change_rejected: {
        title: '%{actor} a refusé votre changement d’horaire',
        body: CHANGE,
      },
    },
    errors: {
      shift_overlap: 'Ce membre a déjà un autre horaire sur certains de ces jours.',
      single_day_shift: 'Un horaire d’un seul jour peut changer d’heures, mais pas de jours.',
    },
  },
};
