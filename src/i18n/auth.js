export const auth = {
  en: {
    auth: {
      tagline: 'Your working day, in one place.',
      workspaceTitle: 'Welcome',
      workspace: 'Workspace name',
      workspaceHint: 'Your employer gives you this name.',
      server: 'Server address',
      serverHint: 'Such as cadran.company.com',
      continue: 'Continue',
      changeWorkspace: 'Change',
      signInTitle: 'Sign in',
      signIn: 'Sign in',
      email: 'E-mail address',
      password: 'Password',
      mailCode: 'E-mail me a code',
      forgot: 'Forgot your password?',
      forgotWithoutMail: 'Forgot your password? Your administrator can give you a new one.',
      code: '6-digit code',
      codeSent: 'If %{email} belongs to a member, a code is on its way. It lasts 10 minutes.',
      resend: 'Send a new code',
      codeResent: 'A new code is on its way.',
      expired: 'Your sign-in has ended. Your drafts and unsent punches are kept for when you sign in again.',
    },
    invalid: {
      server: 'Enter an address such as cadran.company.com.',
      insecureServer:
        'Cadran only talks to a server over https. Ask your administrator for its https address.',
    },
  },
  fr: {
    auth: {
      tagline: 'Votre journée de travail, au même endroit.',
      workspaceTitle: 'Bienvenue',
      workspace: 'Nom de l’espace de travail',
      workspaceHint: 'Ce nom vous est donné par votre employeur.',
      server: 'Adresse du serveur',
      serverHint: 'Par exemple cadran.entreprise.fr',
      continue: 'Continuer',
      changeWorkspace: 'Changer',
      signInTitle: 'Connexion',
      signIn: 'Se connecter',
      email: 'Adresse e-mail',
      password: 'Mot de passe',
      mailCode: 'Recevoir un code par e-mail',
      forgot: 'Mot de passe oublié ?',
      forgotWithoutMail: 'Mot de passe oublié ? Votre administrateur peut vous en donner un nouveau.',
      code: 'Code à 6 chiffres',
      codeSent:
        'Si %{email} est l’adresse d’un membre, un code vient d’y être envoyé. Il est valable 10 minutes.',
      resend: 'Renvoyer un code',
      codeResent: 'Un nouveau code est en route.',
      expired:
        'Votre session a pris fin. Vos brouillons et vos pointages non envoyés sont conservés jusqu’à votre reconnexion.',
    },
    invalid: {
      server: 'Saisissez une adresse comme cadran.entreprise.fr.',
      insecureServer:
        'Cadran ne communique avec un serveur qu’en https. Demandez son adresse https à votre administrateur.',
    },
  },
};
