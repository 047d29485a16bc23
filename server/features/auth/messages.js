export const messages = {
  en: {
    errors: {
      wrong_password: 'The e-mail address or the password is wrong.',
      wrong_code: 'This code is wrong or has expired. Check it, or ask for a new one.',
      no_mail: 'This server sends no e-mail. Ask your administrator for a password.',
      too_many_attempts: {
        one: 'Too many attempts. Try again in a minute.',
        other: 'Too many attempts. Try again in %{count} minutes.',
      },
    },
    invalid: { currentPassword: 'This is not your current password.' },
    mail: {
      code: {
        subject: 'Your sign-in code for %{workspace}',
        body: 'Your Cadran code is %{code}\n\nHello %{name},\n\nEnter it to sign in to %{workspace}. It works once, within %{minutes} minutes.\n\nIf you did not ask for it, you can ignore this message.',
      },
    },
  },
  fr: {
    errors: {
      wrong_password: 'L’adresse e-mail ou le mot de passe est incorrect.',
      wrong_code: 'Ce code est incorrect ou a expiré. Vérifiez-le, ou demandez-en un nouveau.',
      no_mail: 'Ce serveur n’envoie pas d’e-mails. Demandez un mot de passe à votre administrateur.',
      too_many_attempts: {
        one: 'Trop de tentatives. Réessayez dans une minute.',
        other: 'Trop de tentatives. Réessayez dans %{count} minutes.',
      },
    },
    invalid: { currentPassword: 'Ce n’est pas votre mot de passe actuel.' },
    mail: {
      code: {
        subject: 'Votre code de connexion à %{workspace}',
        body: 'Votre code Cadran est %{code}\n\nBonjour %{name},\n\nSaisissez-le pour vous connecter à %{workspace}. Il ne sert qu’une fois, dans les %{minutes} minutes.\n\nSi vous ne l’avez pas demandé, vous pouvez ignorer ce message.',
      },
    },
  },
};
