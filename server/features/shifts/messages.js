export const messages = {
  en: { errors: { shift_overlap: 'This member has another shift on some of those days.' } },
  fr: { errors: { shift_overlap: 'Ce membre a déjà un autre horaire sur certains de ces jours.' } },
};
