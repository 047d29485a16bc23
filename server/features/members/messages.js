export const messages = {
  en: {
    firstPasswords: { name: 'Name', email: 'E-mail address', password: 'First password' },
    notifications: {
      handed_over: {
        title: '%{actor} handed a colleague’s work over to you',
        body: 'You take over from %{name}.',
      },
    },
    holdings: {
      reports: { title: 'Direct reports', left: 'Their requests go to those who approve for everyone.' },
    },
    errors: {
      email_taken: 'Another member already has this e-mail address.',
      address_not_proposed: 'This address is no longer the one proposed to you.',
      member_not_found: 'No active member of this workspace has that e-mail address.',
      last_admin: 'The workspace needs an active administrator. Name another one first.',
    },
    invalid: {
      noAccess: '%{name} would never see it: their role has no access to this part of the app.',
      member: 'Choose an active member of this workspace.',
      heir: 'This colleague’s role does not allow taking over “%{title}”. Choose someone else.',
      managerCycle: 'Nobody can report to themselves, directly or through others.',
      ownPassword: 'Change your own password in Settings.',
      theirPassword:
        'This member has signed in already, and replaces a lost password with “E-mail me a code”.',
    },
    mail: {
      invitation: {
        subject: 'Join %{workspace} on Cadran',
        body: 'Hello %{name},\n\n%{inviter} has added you to %{workspace} on Cadran.',
        links:
          'Open this link, and choose “E-mail me a code”:\n%{browser}\n\nIf the Cadran app is on your phone, this one opens it:\n%{phone}',
        details:
          'In the app, you can enter these details yourself and choose “E-mail me a code”.\n\nWorkspace: %{workspace}\nE-mail address: %{email}\nServer: %{address}',
        askForAddress: 'ask %{inviter} for its address',
      },
    },
  },
  fr: {
    firstPasswords: { name: 'Nom', email: 'Adresse e-mail', password: 'Mot de passe provisoire' },
    notifications: {
      handed_over: {
        title: '%{actor} vous a transmis le travail d’un collègue',
        body: 'Vous succédez à %{name}.',
      },
    },
    holdings: {
      reports: {
        title: 'Collaborateurs directs',
        left: 'Leurs demandes vont à ceux qui valident pour toute l’entreprise.',
      },
    },
    errors: {
      email_taken: 'Un autre membre utilise déjà cette adresse e-mail.',
      address_not_proposed: 'Cette adresse n’est plus celle qui vous est proposée.',
      member_not_found: 'Aucun membre actif de cet espace n’a cette adresse e-mail.',
      last_admin: 'L’espace doit garder un administrateur actif. Nommez-en d’abord un autre.',
    },
    invalid: {
      noAccess: '%{name} ne le verrait pas : son rôle ne donne pas accès à cette partie de l’application.',
      member: 'Choisissez un membre actif de cet espace.',
      heir: 'Le rôle de ce collègue ne permet pas de reprendre « %{title} ». Choisissez quelqu’un d’autre.',
      managerCycle: 'Personne ne peut être son propre responsable, même indirectement.',
      ownPassword: 'Modifiez votre propre mot de passe dans les Réglages.',
      theirPassword:
        'Ce membre s’est déjà connecté. Il remplace un mot de passe perdu avec « Recevoir un code par e-mail ».',
    },
    mail: {
      invitation: {
        subject: 'Rejoignez %{workspace} sur Cadran',
        body: 'Bonjour %{name},\n\n%{inviter} vous invite à rejoindre %{workspace} sur Cadran.',
        links:
          'Ouvrez ce lien, puis choisissez « Recevoir un code par e-mail » :\n%{browser}\n\nSi l’application Cadran est sur votre téléphone, celui-ci l’ouvre :\n%{phone}',
        details:
          'Dans l’application, vous pouvez saisir vous-même ces informations et choisir « Recevoir un code par e-mail ».\n\nEspace de travail : %{workspace}\nAdresse e-mail : %{email}\nServeur : %{address}',
        askForAddress: 'demandez son adresse à %{inviter}',
      },
    },
  },
};
