export const messages = {
  en: {
    mail: {
      digest: {
        subject: {
          one: '%{workspace}: %{count} unread notification',
          other: '%{workspace}: %{count} unread notifications',
        },
        subjectOfMany: '%{workspace}: many unread notifications',
        greeting: 'Hello %{name},\n\nThis is waiting for you in Cadran.',
        more: 'There is more in the app.',
        address: 'Open your notifications: %{address}',
        footer: 'You get at most one such e-mail a day. To stop them, turn off “E-mail digest” in Settings.',
      },
    },
  },
  fr: {
    mail: {
      digest: {
        subject: {
          one: '%{workspace} : %{count} notification non lue',
          other: '%{workspace} : %{count} notifications non lues',
        },
        subjectOfMany: '%{workspace} : de nombreuses notifications non lues',
        greeting: 'Bonjour %{name},\n\nVoici ce qui vous attend dans Cadran.',
        more: 'La suite est dans l’application.',
        address: 'Ouvrir vos notifications : %{address}',
        footer:
          'Vous recevez au plus un e-mail de ce type par jour. Pour ne plus en recevoir, désactivez « Résumé par e-mail » dans les Réglages.',
      },
    },
  },
};
