export const permissions = {
  en: {
    permissions: {
      title: 'Permissions',
      sees: 'What they see',
      does: 'What they may do',
      scopes: {
        none: 'No access',
        own: 'Their own',
        team: 'Their team’s',
        all: 'Everyone’s',
      },
      noneHint: 'It leaves their menus.',
      teamHint: 'Their own, and those of their direct reports.',
      allHint: 'Those of the whole company.',
      privateFiles: 'They will also read files that those colleagues have not shared.',
      changed: 'Changed',
      atFirst: 'At first: %{summary}',
      restoreOne: 'Go back to this',
      differences: {
        one: '%{count} setting differs from what this role started with.',
        other: '%{count} settings differ from what this role started with.',
      },
      restoreAll: 'Restore the starting permissions',
      restoreMessage: 'This applies at once to every member whose role is %{role}.',
      restore: 'Restore',
      saved: 'Saved, and applied at once',
      fixed:
        'Members, shifts, balances, workspace settings and the audit log are always the administrators’. Nobody decides on their own request while someone else can.',
      modules: {
        attendance: {
          title: 'Attendance',
          own: 'Their own hours and shifts.',
          canEdit: 'Clock in and ask for changes',
          canApprove: 'Decide on requests and correct hours',
        },
        leave: {
          title: 'Leave',
          own: 'Their own leave and balances.',
          canEdit: 'Request leave',
          canApprove: 'Approve and record leave',
        },
        tasks: {
          title: 'Tasks',
          own: 'Tasks that they created or were given.',
          canEdit: 'Create, edit and complete tasks',
        },
        tickets: {
          title: 'Tickets',
          own: 'Tickets that they raised or handle.',
          canEdit: 'Raise and work on tickets',
        },
        projects: {
          title: 'Projects',
          own: 'Projects that they created or belong to.',
          canEdit: 'Create and edit projects',
        },
        expenses: {
          title: 'Expenses',
          own: 'Their own expenses. A draft is always private.',
          canEdit: 'Claim expenses',
          canApprove: 'Approve expenses',
        },
        invoices: {
          title: 'Invoices',
          own: 'Invoices that they created.',
          canEdit: 'Write, send and settle invoices',
        },
        payslips: {
          title: 'Payslips',
          own: 'Nobody can ever read someone else’s.',
          canEdit: 'Publish payslips for everyone',
        },
        chat: {
          title: 'Chat',
          own: 'Conversations that they are in, and never others.',
          canEdit: 'Write messages and create channels',
        },
        files: {
          title: 'Files',
          own: 'Their files, and those shared with them.',
          canEdit: 'Add, change and share their files',
        },
        meetings: {
          title: 'Meetings',
          own: 'Meetings that they organise or are invited to.',
          canEdit: 'Organise meetings',
        },
        assistant: {
          title: 'Assistant',
          own: 'Their own questions. It knows only what they may see.',
          canEdit: 'Ask the assistant',
        },
        articles: {
          title: 'Knowledge base',
          own: 'Only the articles that they wrote.',
          canEdit: 'Write and edit articles',
        },
        directory: {
          title: 'Directory',
          own: 'Only their own profile, so they cannot pick colleagues.',
        },
        assets: {
          title: 'Assets',
          own: 'Equipment assigned to them.',
          canEdit: 'Add, assign and take back equipment',
        },
        reports: {
          title: 'Reports',
          own: 'Charts of their own records. A chart never counts what they cannot open.',
        },
      },
    },
  },
  fr: {
    permissions: {
      title: 'Droits d’accès',
      sees: 'Ce que voit ce rôle',
      does: 'Ce qu’il peut faire',
      scopes: {
        none: 'Aucun accès',
        own: 'Ses données',
        team: 'Son équipe',
        all: 'Toute l’entreprise',
      },
      noneHint: 'La rubrique disparaît de ses menus.',
      teamHint: 'Ses données et celles de ses collaborateurs directs.',
      allHint: 'Les données de tous les membres.',
      privateFiles: 'Ce rôle lira aussi les fichiers que ces collègues n’ont pas partagés.',
      changed: 'Modifié',
      atFirst: 'À l’origine : %{summary}',
      restoreOne: 'Revenir à ce réglage',
      differences: {
        one: '%{count} réglage diffère des droits d’origine de ce rôle.',
        other: '%{count} réglages diffèrent des droits d’origine de ce rôle.',
      },
      restoreAll: 'Rétablir les droits d’origine',
      restoreMessage: 'Cela s’applique aussitôt à tous les membres dont le rôle est %{role}.',
      restore: 'Rétablir',
      saved: 'Enregistré, avec effet immédiat',
      fixed:
        'Les membres, les horaires, les soldes, les réglages de l’espace et le journal d’audit relèvent toujours des administrateurs. Personne ne valide sa propre demande si un autre peut le faire.',
      modules: {
        attendance: {
          title: 'Pointages',
          own: 'Ses propres heures et horaires.',
          canEdit: 'Pointer et demander des changements',
          canApprove: 'Traiter les demandes et corriger les heures',
        },
        leave: {
          title: 'Congés',
          own: 'Ses propres congés et soldes.',
          canEdit: 'Demander des congés',
          canApprove: 'Valider et saisir des congés',
        },
        tasks: {
          title: 'Tâches',
          own: 'Les tâches créées par la personne ou qui lui sont confiées.',
          canEdit: 'Créer, modifier et terminer des tâches',
        },
        tickets: {
          title: 'Tickets',
          own: 'Les tickets ouverts ou traités par la personne.',
          canEdit: 'Ouvrir et traiter des tickets',
        },
        projects: {
          title: 'Projets',
          own: 'Les projets créés par la personne ou dont elle est membre.',
          canEdit: 'Créer et modifier des projets',
        },
        expenses: {
          title: 'Notes de frais',
          own: 'Ses propres dépenses. Un brouillon reste toujours privé.',
          canEdit: 'Déclarer des dépenses',
          canApprove: 'Valider des dépenses',
        },
        invoices: {
          title: 'Factures',
          own: 'Les factures créées par la personne.',
          canEdit: 'Rédiger, envoyer et solder des factures',
        },
        payslips: {
          title: 'Bulletins de paie',
          own: 'Personne ne peut jamais lire ceux d’un autre.',
          canEdit: 'Publier les bulletins de tous',
        },
        chat: {
          title: 'Messages',
          own: 'Les conversations dont la personne fait partie, jamais les autres.',
          canEdit: 'Écrire des messages et créer des canaux',
        },
        files: {
          title: 'Fichiers',
          own: 'Ses fichiers, et ceux qui lui sont partagés.',
          canEdit: 'Ajouter, modifier et partager ses fichiers',
        },
        meetings: {
          title: 'Réunions',
          own: 'Les réunions que la personne organise ou auxquelles elle est invitée.',
          canEdit: 'Organiser des réunions',
        },
        assistant: {
          title: 'Assistant',
          own: 'Ses propres questions. L’assistant ne sait que ce que la personne peut voir.',
          canEdit: 'Interroger l’assistant',
        },
        articles: {
          title: 'Base de connaissances',
          own: 'Seulement les articles écrits par la personne.',
          canEdit: 'Écrire et modifier des articles',
        },
        directory: {
          title: 'Annuaire',
          own: 'Son seul profil, sans pouvoir choisir de collègues.',
        },
        assets: {
          title: 'Matériel',
          own: 'Le matériel qui lui est attribué.',
          canEdit: 'Ajouter, attribuer et reprendre du matériel',
        },
        reports: {
          title: 'Rapports',
          own: 'Les graphiques de ses données. Ils ne comptent jamais ce que la personne ne peut pas ouvrir.',
        },
      },
    },
  },
};
