export const reminders = {
  en: {
    reminders: {
      title: 'Reminders',
      name: 'Clock-in and clock-out reminders',
      hint: 'Just before your shift and at its end, even when Cadran is closed.',
      clockIn: 'Remember to clock in',
      clockOut: 'Remember to clock out',
      start: 'Your shift starts at %{time}.',
      end: 'Your shift ends at %{time}.',
      stillIn: 'You have been clocked in since %{time}.',
      offer: 'Cadran can remind you to clock in and out, even when it is closed.',
      accept: 'Remind me',
      decline: 'No thanks',
      notAllowed: 'No reminder can reach you, because this phone does not allow notifications from Cadran.',
      allow: 'Allow notifications',
      openSettings: 'Open the phone’s settings',
      onTime: 'Get them on time',
      onTimeHint: 'Allow Cadran under “Alarms & reminders”, or Android may deliver them an hour late.',
    },
  },
  fr: {
    reminders: {
      title: 'Rappels',
      name: 'Rappels de pointage',
      hint: 'Juste avant votre horaire et à sa fin, même quand Cadran est fermé.',
      clockIn: 'Pensez à pointer votre arrivée',
      clockOut: 'Pensez à pointer votre départ',
      start: 'Vous commencez à %{time}.',
      end: 'Vous terminez à %{time}.',
      stillIn: 'Votre pointage est en cours depuis %{time}.',
      offer: 'Cadran peut vous rappeler de pointer, même quand il est fermé.',
      accept: 'Me le rappeler',
      decline: 'Non merci',
      notAllowed:
        'Aucun rappel ne peut vous parvenir, car ce téléphone n’autorise pas les notifications de Cadran.',
      allow: 'Autoriser les notifications',
      openSettings: 'Ouvrir les réglages du téléphone',
      onTime: 'Les recevoir à l’heure',
      onTimeHint:
        'Autorisez Cadran dans «\u00a0Alarmes et rappels\u00a0», sinon Android peut les retarder d’une heure.',
    },
  },
};
