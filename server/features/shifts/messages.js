export const messages = {
  en: {
    errors: {
      shift_overlap: 'This member has another shift on some of those days.',
      single_day_shift: 'A single-day shift can take other hours, but no other days.',
    },
  },
  fr: {
    errors: {
      shift_overlap: 'Ce membre a déjà un autre horaire sur certains de ces jours.',
      single_day_shift: 'Un horaire d’un seul jour peut changer d’heures, mais pas de jours.',
    },
  },
};
