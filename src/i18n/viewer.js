export const viewer = {
  en: {
    viewer: {
      title: 'File',
      download: 'Download',
      share: 'Save or share',
      notShown: 'This file cannot be shown',
      interrupted: 'The connection was lost, or the link to this file has expired.',
      unplayable: 'This device cannot play its format, or it is damaged. Save it to open it in another app.',
      noPicture: 'This device can only play the sound of this video. Save it to watch it in another app.',
      notSaved: 'The file could not be saved. Check your connection and the free space on this device.',
      openLinkTitle: 'Open this link?',
      openLink: 'Open',
      linkFailed: 'This link could not be opened.',
    },
  },
  fr: {
    viewer: {
      title: 'Fichier',
      download: 'Télécharger',
      share: 'Enregistrer ou partager',
      notShown: 'Impossible d’afficher ce fichier',
      interrupted: 'La connexion a été perdue, ou le lien vers ce fichier a expiré.',
      unplayable:
        'Cet appareil ne lit pas son format, ou il est endommagé. Enregistrez-le pour l’ouvrir dans une autre application.',
      noPicture:
        'Cet appareil ne lit que le son de cette vidéo. Enregistrez-la pour la regarder dans une autre application.',
      notSaved:
        'Le fichier n’a pas pu être enregistré. Vérifiez la connexion et l’espace libre sur cet appareil.',
      openLinkTitle: 'Ouvrir ce lien ?',
      openLink: 'Ouvrir',
      linkFailed: 'Impossible d’ouvrir ce lien.',
    },
  },
};
