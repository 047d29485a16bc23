export const messages = {
  en: {
    errors: { previews_busy: 'The server could not prepare this file in time. Try again in a moment.' },
    previews: {
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      page: 'Page',
      empty: 'There is nothing to show here.',
      drawings: 'This sheet has a chart or a picture, which is not shown. Save the file to see it.',
      sheetCut: 'The preview stops at row %{rows} and column %{columns}. Save the file to see the rest.',
      textCut: 'Only the start is shown. Save the file to see the rest.',
      reasons: {
        unreadableImage:
          'This picture is damaged, or has too many pixels to preview. Save it to open it in another app.',
        damaged: 'This file is damaged. Ask for another copy.',
        locked: 'This file is locked with a password. Save it to open it in another app.',
        old: 'This file is in an old Word or Excel format. Save it to open it in another app.',
        unsupported: 'This type of file has no preview. Save it to open it in another app.',
        tooLarge:
          'This file is too large to preview: the limit is 50 MB, or 300 MB unpacked. Save it to open it in another app.',
        tooComplex: 'This file is too complex to preview. Save it to open it in another app.',
      },
    },
  },
  fr: {
    errors: {
      previews_busy: 'Le serveur n’a pas pu préparer ce fichier à temps. Réessayez dans un instant.',
    },
    previews: {
      zoomIn: 'Agrandir',
      zoomOut: 'Réduire',
      page: 'Page',
      empty: 'Il n’y a rien à afficher ici.',
      drawings:
        'Cette feuille contient un graphique ou une image, qui ne s’affiche pas ici. Enregistrez le fichier pour tout voir.',
      sheetCut:
        'L’aperçu s’arrête à la ligne %{rows} et à la colonne %{columns}. Enregistrez le fichier pour voir la suite.',
      textCut: 'Seul le début est affiché. Enregistrez le fichier pour voir la suite.',
      reasons: {
        unreadableImage:
          'Cette image est endommagée, ou trop grande pour un aperçu. Enregistrez-la pour l’ouvrir dans une autre application.',
        damaged: 'Ce fichier est endommagé. Demandez-en une autre copie.',
        locked:
          'Ce fichier est protégé par un mot de passe. Enregistrez-le pour l’ouvrir dans une autre application.',
        old: 'Ce fichier est dans un ancien format Word ou Excel. Enregistrez-le pour l’ouvrir dans une autre application.',
        unsupported:
          'Ce type de fichier n’a pas d’aperçu. Enregistrez-le pour l’ouvrir dans une autre application.',
        tooLarge:
          'Ce fichier est trop volumineux pour un aperçu : la limite est de 50 Mo, ou 300 Mo une fois décompressé. Enregistrez-le pour l’ouvrir dans une autre application.',
        tooComplex:
          'Ce fichier est trop complexe pour un aperçu. Enregistrez-le pour l’ouvrir dans une autre application.',
      },
    },
  },
};
