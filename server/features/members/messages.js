export const messages = {
  en: {
    errors: {
      email_taken: 'Another member already has this e-mail address.',
      last_admin: 'The workspace needs an active administrator. Name another one first.',
    },
    invalid: {
      member: 'Choose an active member of this workspace.',
      managerCycle: 'Nobody can report to themselves, directly or through others.',
      ownPassword: 'Change your own password in Settings.',
    },
    mail: {
      signInChange: {
        subject: 'Your sign-in to %{workspace} has been changed',
        greeting: 'Hello %{name},',
        password: '%{by} has set a new password for your account at %{workspace} on Cadran.',
        email: '%{by} has changed the e-mail address of your account at %{workspace} on Cadran to %{email}.',
        advice:
          'This lets someone sign in as you, and read your payslips and messages. If you did not ask for it, tell your employer.',
      },
      invitation: {
        subject: 'Join %{workspace} on Cadran',
        body: 'Hello %{name},\n\n%{inviter} has added you to %{workspace} on Cadran. Open the app, enter the details below and choose “E-mail me a code”.\n\nWorkspace: %{workspace}\nE-mail address: %{email}',
        address: 'Server: %{address}',
      },
    },
  },
  fr: {
    errors: {
      email_taken: 'Un autre membre utilise déjà cette adresse e-mail.',
      last_admin: 'L’espace doit garder un administrateur actif. Nommez-en d’abord un autre.',
    },
    invalid: {
      member: 'Choisissez un membre actif de cet espace.',
      managerCycle: 'Personne ne peut être son propre responsable, même indirectement.',
      ownPassword: 'Modifiez votre propre mot de passe dans les Réglages.',
    },
    mail: {
      signInChange: {
        subject: 'Vos identifiants pour %{workspace} ont été modifiés',
        greeting: 'Bonjour %{name},',
        password: '%{by} a défini un nouveau mot de passe pour votre compte %{workspace} sur Cadran.',
        email: '%{by} a remplacé l’adresse e-mail de votre compte %{workspace} sur Cadran par %{email}.',
        advice:
          'Cela permet de se connecter à votre place, et de lire vos bulletins de paie et vos messages. Si vous ne l’avez pas demandé, prévenez votre employeur.',
      },
      invitation: {
        subject: 'Rejoignez %{workspace} sur Cadran',
        body: 'Bonjour %{name},\n\n%{inviter} vous invite à rejoindre %{workspace} sur Cadran. Ouvrez l’application, saisissez les informations ci-dessous et choisissez « Recevoir un code par e-mail ».\n\nEspace de travail : %{workspace}\nAdresse e-mail : %{email}',
        address: 'Serveur : %{address}',
      },
    },
  },
};
