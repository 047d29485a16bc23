const DATES = {
  en: { one: 'On %{startDate}', other: 'From %{startDate} to %{endDate}' },
  fr: { one: 'Le %{startDate}', other: 'Du %{startDate} au %{endDate}' },
};

export const messages = {
  en: {
    notifications: {
      leave_requested: { title: '%{actor} asks for leave', body: DATES.en },
      leave_approved: { title: '%{actor} approved your leave', body: DATES.en },
      leave_rejected: { title: '%{actor} rejected your leave', body: DATES.en },
      leave_recorded: { title: '%{actor} recorded leave for you', body: DATES.en },
      leave_cancelled: { title: '%{actor} cancelled your leave', body: DATES.en },
      leave_given_up: { title: '%{actor} cancelled their leave', body: DATES.en },
      leave_adjusted: { title: '%{actor} adjusted your leave balance', body: '%{reason}' },
      leave_allowance: {
        title: '%{actor} changed this year’s leave allowance',
        body: 'Your balance history shows by how much.',
      },
      leave_holiday_added: {
        title: 'A public holiday falls in your leave',
        body: '%{date} (%{name}) no longer counts against your balance.',
      },
      leave_holiday_removed: {
        title: 'A day of your leave is no longer a public holiday',
        body: '%{date} (%{name}) now counts against your balance.',
      },
    },
    errors: {
      no_working_day: 'There is no working day in these dates. Weekends and public holidays take no leave.',
      leave_over_balance: 'This leave needs more days than are left in the balance.',
      leave_overlap: 'Some of these dates already have leave that is pending or approved.',
      leave_after_leaving: 'This leave ends after the day on which this member left.',
      leave_begun: 'This leave has begun, so only an approver can cancel it.',
      already_cancelled: 'This leave has already been cancelled.',
      early_renewal:
        'On 1 %{month} everyone would get a full new allowance, less than a year after the last. Unused days would be carried over or lost, as at any renewal. To make this leave year longer instead, change the month after that day.',
      holiday_exists: 'This date is already a public holiday.',
      holiday_in_use:
        '%{name} is on leave that day, and has no day left to cover it. Adjust their balance first.',
    },
    holdings: {
      leave: {
        title: 'Approved leave after their last day',
        left: 'It is cancelled, and its days go back to their balance.',
      },
    },
    invalid: { belowUsed: 'The total cannot be less than the days already used.' },
  },
  fr: {
    notifications: {
      leave_requested: { title: '%{actor} demande un congé', body: DATES.fr },
      leave_approved: { title: '%{actor} a accepté votre congé', body: DATES.fr },
      leave_rejected: { title: '%{actor} a refusé votre congé', body: DATES.fr },
      leave_recorded: { title: '%{actor} a saisi un congé pour vous', body: DATES.fr },
      leave_cancelled: { title: '%{actor} a annulé votre congé', body: DATES.fr },
      leave_given_up: { title: '%{actor} a annulé son congé', body: DATES.fr },
      leave_adjusted: { title: '%{actor} a ajusté votre solde de congés', body: '%{reason}' },
      leave_allowance: {
        title: '%{actor} a modifié les droits à congés de cette année',
        body: 'L’historique de vos soldes indique de combien.',
      },
      leave_holiday_added: {
        title: 'Un jour férié tombe pendant votre congé',
        body: 'Le %{date} (%{name}) n’est plus décompté de votre solde.',
      },
      leave_holiday_removed: {
        title: 'Un jour de votre congé n’est plus férié',
        body: 'Le %{date} (%{name}) est désormais décompté de votre solde.',
      },
    },
    errors: {
      no_working_day:
        'Ces dates ne comptent aucun jour ouvré. Les week-ends et les jours fériés ne se posent pas.',
      leave_over_balance: 'Ce congé demande plus de jours qu’il n’en reste sur le solde.',
      leave_overlap: 'Un congé en attente ou accepté couvre déjà certaines de ces dates.',
      leave_after_leaving: 'Ce congé se termine après le départ de ce membre.',
      leave_begun: 'Ce congé a commencé : seule une personne qui valide les congés peut l’annuler.',
      already_cancelled: 'Ce congé a déjà été annulé.',
      early_renewal:
        'Le 1er %{month}, chacun recevrait de nouveau une année entière de droits, moins d’un an après la précédente. Les jours non pris seraient reportés ou perdus, comme à tout renouvellement. Pour plutôt allonger l’année en cours, changez de mois après cette date.',
      holiday_exists: 'Cette date est déjà un jour férié.',
      holiday_in_use:
        '%{name} est en congé ce jour-là, et son solde ne permet pas de le décompter. Ajustez d’abord ce solde.',
    },
    holdings: {
      leave: {
        title: 'Congés acceptés après son dernier jour',
        left: 'Ils sont annulés, et leurs jours reviennent sur son solde.',
      },
    },
    invalid: { belowUsed: 'Le total ne peut pas être inférieur aux jours déjà pris.' },
  },
};
