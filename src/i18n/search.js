export const search = {
  en: {
    search: {
      title: 'Search',
      everything: 'Search everything',
      emptyTitle: 'What are you looking for?',
      emptyMessage: 'Find people, articles, tasks, projects, tickets, files and messages.',
      noMatch: 'Try fewer words, or other ones.',
      seeAll: 'See all',
      seeAllOf: 'See all: %{kind}',
      allKinds: 'All results',
      onlyBest: 'These are the best %{count}. Add a word to narrow them down.',
      ask: 'Ask the assistant',
      kinds: {
        person: 'People',
        article: 'Articles',
        task: 'Tasks',
        project: 'Projects',
        ticket: 'Tickets',
        file: 'Files',
        message: 'Messages',
      },
    },
  },
  fr: {
    search: {
      title: 'Recherche',
      everything: 'Rechercher partout',
      emptyTitle: 'Que cherchez-vous ?',
      emptyMessage:
        'Trouvez des collègues, des articles, des tâches, des projets, des tickets, des fichiers et des messages.',
      noMatch: 'Essayez moins de mots, ou d’autres mots.',
      seeAll: 'Tout voir',
      seeAllOf: 'Tout voir : %{kind}',
      allKinds: 'Tous les résultats',
      onlyBest: 'Voici les %{count} meilleurs résultats. Ajoutez un mot pour les affiner.',
      ask: 'Demander à l’assistant',
      kinds: {
        person: 'Collègues',
        article: 'Articles',
        task: 'Tâches',
        project: 'Projets',
        ticket: 'Tickets',
        file: 'Fichiers',
        message: 'Messages',
      },
    },
  },
};
