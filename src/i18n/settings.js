export const settings = {
  en: {
    more: {
      title: 'More',
      groups: {
        mine: 'My work',
        team: 'My team',
        finance: 'Finance',
        administration: 'Administration',
        account: 'Account',
        company: 'Company',
      },
    },
    settings: {
      title: 'Settings',
      display: 'Display',
      theme: 'Theme',
      themes: {
        system: 'System',
        light: 'Light',
        dark: 'Dark',
      },
      language: 'Language',
      account: 'Account',
      timeZone: 'Time zone: %{zone}',
      version: 'Cadran %{version}',
      signOut: 'Sign out',
      signOutAnyway: 'Sign out anyway',
      unsentTitle: 'Not everything has been sent',
      unsentMessage: {
        one: '%{count} item is only on this device. Signing out deletes it.',
        other: '%{count} items are only on this device. Signing out deletes them.',
      },
    },
    password: {
      title: 'Password',
      change: 'Change password',
      chooseTitle: 'Choose a password',
      explanation: 'Pick one that only you know. Your other devices will be signed out.',
      current: 'Current password',
      new: 'New password',
      rule: 'At least %{limit} characters.',
      notNow: 'Not now',
      saved: 'Password saved',
      stillFirst: 'You still use the password that you were given.',
      mayBeShared:
        'This account was in use before a code confirmed your e-mail address. Set your password now, so that nobody else can stay signed in.',
    },
  },
  fr: {
    more: {
      title: 'Plus',
      groups: {
        mine: 'Mon activité',
        team: 'Mon équipe',
        finance: 'Finances',
        administration: 'Administration',
        account: 'Compte',
        company: 'Entreprise',
      },
    },
    settings: {
      title: 'Réglages',
      display: 'Affichage',
      theme: 'Thème',
      themes: {
        system: 'Système',
        light: 'Clair',
        dark: 'Sombre',
      },
      language: 'Langue',
      account: 'Compte',
      timeZone: 'Fuseau horaire : %{zone}',
      version: 'Cadran %{version}',
      signOut: 'Se déconnecter',
      signOutAnyway: 'Me déconnecter',
      unsentTitle: 'Tout n’a pas été envoyé',
      unsentMessage: {
        one: '%{count} élément n’existe que sur cet appareil. La déconnexion le supprimera.',
        other: '%{count} éléments n’existent que sur cet appareil. La déconnexion les supprimera.',
      },
    },
    password: {
      title: 'Mot de passe',
      change: 'Changer de mot de passe',
      chooseTitle: 'Choisir un mot de passe',
      explanation:
        'Choisissez-en un que personne d’autre ne connaît. Vos autres appareils seront déconnectés.',
      current: 'Mot de passe actuel',
      new: 'Nouveau mot de passe',
      rule: 'Au moins %{limit} caractères.',
      notNow: 'Plus tard',
      saved: 'Mot de passe enregistré',
      stillFirst: 'Vous utilisez encore le mot de passe qui vous a été remis.',
      mayBeShared:
        'Ce compte a servi avant qu’un code ne confirme votre adresse e-mail. Définissez votre mot de passe maintenant, pour que personne d’autre ne reste connecté.',
    },
  },
};
