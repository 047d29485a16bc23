export const administration = {
  en: {
    administration: {
      sections: {
        people: 'People and access',
        time: 'Time and leave',
        money: 'Pay and billing',
        resources: 'Resources',
        workspace: 'Workspace',
      },
    },
    setup: {
      offer: 'Set up your workspace',
      title: 'First steps',
      progress: 'Steps done: %{done} of %{total}',
      dismiss: 'Hide',
      done: 'Done',
      steps: {
        members: 'Add your people',
        shifts: 'Give them shifts',
        holidays: 'Enter public holidays',
        billing: 'Fill in billing details',
        signIns: 'Get them signed in',
      },
      hints: {
        members: 'Import them all from a spreadsheet.',
        shifts: 'To the whole company, or by department.',
        holidays: 'They count as neither leave nor absence.',
        billing: 'Your address, as invoices print it.',
        signIns: 'By invitation, or with first passwords.',
      },
    },
    workspaceSettings: {
      title: 'Workspace settings',
      company: 'Company',
      calendar: 'Days and hours',
      others: 'Other settings',
      currency: 'Currency',
      handler: 'New tickets go to',
      handlerHint: 'With nobody chosen, the longest-serving administrator.',
      timeZone: 'Time zone',
      timeZoneHint: 'Shifts, due dates and “today” follow it on every device.',
      searchZones: 'City, or the time there',
      timeThere: 'It is %{time} there',
      firstWeekday: 'First day of the week',
      newName:
        'Members will sign in with the new name, so tell them. Nobody is signed out. Invitations that were sent under the old name must be sent again.',
      newCurrency:
        'New expenses, invoices, payslips and projects will start in %{currency}. Nothing is converted: every amount already entered keeps its currency.',
      newZone:
        'A 09:00 shift will start at 09:00, %{city} time. Past entries keep their day and their hours, but their times will show in the new zone.',
      saved: 'Workspace settings saved.',
    },
    firstPasswords: {
      title: 'Give first passwords',
      onlyWay: 'This server sends no e-mail, so they are the only way in.',
      intro:
        'Every member who has no password and has never signed in gets a random one. You get the list once, to hand out. Each is asked to replace theirs.',
      again: 'Also replace unused ones',
      againHint: 'For when a list is lost. Those already handed out stop working.',
      create: 'Create the passwords',
      nobody: 'Nobody needs a first password.',
      given: {
        one: '%{count} password created',
        other: '%{count} passwords created',
      },
      once: 'This list is gone once you leave this screen. Save it, give each person only their own line, then delete the file.',
      save: 'Save the list',
      file: 'first-passwords',
      copy: 'Copy the password for %{name}',
    },
  },
  fr: {
    administration: {
      sections: {
        people: 'Personnes et accès',
        time: 'Temps et congés',
        money: 'Paie et facturation',
        resources: 'Ressources',
        workspace: 'Espace de travail',
      },
    },
    setup: {
      offer: 'Configurez votre espace',
      title: 'Premiers pas',
      progress: 'Étapes terminées : %{done} sur %{total}',
      dismiss: 'Masquer',
      done: 'Fait',
      steps: {
        members: 'Ajoutez vos collaborateurs',
        shifts: 'Donnez-leur des horaires',
        holidays: 'Saisissez les jours fériés',
        billing: 'Renseignez la facturation',
        signIns: 'Faites-les se connecter',
      },
      hints: {
        members: 'Importez-les tous depuis un tableur.',
        shifts: 'À toute l’entreprise, ou par service.',
        holidays: 'Ils ne comptent ni comme congés ni comme absences.',
        billing: 'Votre adresse, telle qu’elle figure sur les factures.',
        signIns: 'Par invitation, ou avec des mots de passe provisoires.',
      },
    },
    workspaceSettings: {
      title: 'Réglages de l’espace',
      company: 'Entreprise',
      calendar: 'Jours et heures',
      others: 'Autres réglages',
      currency: 'Devise',
      handler: 'Destinataire des nouveaux tickets',
      handlerHint: 'À défaut, le plus ancien administrateur.',
      timeZone: 'Fuseau horaire',
      timeZoneHint: 'Les horaires, les échéances et la date du jour le suivent sur tous les appareils.',
      searchZones: 'Ville (en anglais) ou heure locale',
      timeThere: 'Il y est %{time}',
      firstWeekday: 'Premier jour de la semaine',
      newName:
        'Les membres se connecteront avec le nouveau nom : prévenez-les. Personne n’est déconnecté. Les invitations envoyées sous l’ancien nom devront être renvoyées.',
      newCurrency:
        'Les dépenses, factures, bulletins et projets à venir seront en %{currency} par défaut. Rien n’est converti : chaque montant déjà saisi garde sa devise.',
      newZone:
        'Un horaire de 09:00 commencera à 09:00 dans le fuseau %{city}. Les pointages passés gardent leur jour et leur durée, mais leurs heures s’afficheront dans le nouveau fuseau.',
      saved: 'Réglages de l’espace enregistrés.',
    },
    firstPasswords: {
      title: 'Mots de passe provisoires',
      onlyWay: 'Ce serveur n’envoie pas d’e-mails : c’est le seul moyen de se connecter.',
      intro:
        'Chaque membre sans mot de passe qui ne s’est jamais connecté en reçoit un, tiré au hasard. La liste vous est remise une seule fois, pour les distribuer. Chacun sera invité à remplacer le sien.',
      again: 'Remplacer aussi ceux jamais utilisés',
      againHint: 'Utile si une liste est perdue. Ceux déjà distribués ne fonctionneront plus.',
      create: 'Créer les mots de passe',
      nobody: 'Personne n’a besoin d’un mot de passe provisoire.',
      given: {
        one: '%{count} mot de passe créé',
        other: '%{count} mots de passe créés',
      },
      once: 'Cette liste disparaît quand vous quittez cet écran. Enregistrez-la, ne donnez à chacun que sa ligne, puis supprimez le fichier.',
      save: 'Enregistrer la liste',
      file: 'mots-de-passe-provisoires',
      copy: 'Copier le mot de passe pour %{name}',
    },
  },
};
