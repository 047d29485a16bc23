export const messages = {
  en: {
    errors: { payslip_exists: 'This member already has a payslip for this month. Replace that one instead.' },
    notifications: {
      payslip_published: { title: 'Your payslip is ready', body: 'For %{period}' },
      payslip_replaced: { title: 'Your payslip has been corrected', body: 'For %{period}' },
      payslip_withdrawn: { title: 'Your payslip has been withdrawn', body: 'For %{period}' },
    },
  },
  fr: {
    errors: { payslip_exists: 'Ce membre a déjà un bulletin pour ce mois. Remplacez plutôt celui-ci.' },
    notifications: {
      payslip_published: { title: 'Votre bulletin de paie est disponible', body: 'Pour %{period}' },
      payslip_replaced: { title: 'Votre bulletin de paie a été corrigé', body: 'Pour %{period}' },
      payslip_withdrawn: { title: 'Votre bulletin de paie a été retiré', body: 'Pour %{period}' },
    },
  },
};
