export const directory = {
  en: {
    directory: {
      title: 'Directory',
      empty: 'Nobody to show',
      profile: 'Profile',
      message: 'Message',
      noteToSelf: 'Write yourself a note',
      manager: 'Reports to',
      reports: 'Direct reports',
      copyEmail: 'Copy the e-mail address',
      addPhoto: 'Add a photo',
      changePhoto: 'Change the photo',
      choosePhoto: 'Choose a photo',
      removePhoto: 'Remove the photo',
    },
  },
  fr: {
    directory: {
      title: 'Annuaire',
      empty: 'Personne à afficher',
      profile: 'Profil',
      message: 'Écrire',
      noteToSelf: 'Vous écrire une note',
      manager: 'Responsable',
      reports: 'Son équipe',
      copyEmail: 'Copier l’adresse e-mail',
      addPhoto: 'Ajouter une photo',
      changePhoto: 'Changer de photo',
      choosePhoto: 'Choisir une photo',
      removePhoto: 'Retirer la photo',
    },
  },
};
