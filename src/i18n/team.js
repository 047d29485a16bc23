export const team = {
  en: {
    team: {
      todayTitle: 'Who’s in today',
      weekTitle: 'Team week',
      seeWeek: 'See the team’s week',
      inAt: 'In at %{time}',
      groups: {
        in: 'In',
        late: 'Late',
        absent: 'Absent',
        out: 'Out or off',
        leave: 'On leave',
      },
      outAt: 'Out at %{time}',
      asOf: 'This is how things stood on %{moment}.',
    },
    missed: {
      title: 'Missed clock-outs',
      emptyTitle: 'Nothing to review',
      emptyMessage: 'An entry shows here when it is still open 4 hours after the end of its shift.',
    },
  },
  fr: {
    team: {
      todayTitle: 'Présences du jour',
      weekTitle: 'Semaine de l’équipe',
      seeWeek: 'Voir la semaine de l’équipe',
      inAt: 'Arrivée à %{time}',
      groups: {
        in: 'En poste',
        late: 'En retard',
        absent: 'En absence',
        out: 'Pas en poste',
        leave: 'En congé',
      },
      outAt: 'Départ à %{time}',
      asOf: 'Situation du %{moment}.',
    },
    missed: {
      title: 'Départs oubliés',
      emptyTitle: 'Rien à vérifier',
      emptyMessage: 'Un pointage apparaît ici s’il est encore en cours 4 heures après la fin de son horaire.',
    },
  },
};
