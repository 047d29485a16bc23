export const messages = {
  en: {
    holdings: {
      folders: {
        title: 'Shared folders',
        left: 'Colleagues keep their access, but nobody can change who has it.',
      },
    },
    errors: {
      name_taken: 'Something in this folder already has this name.',
      not_yours_to_change: 'You cannot do this with this item.',
      view_only: 'You can view this folder, but not add to it.',
      leaves_its_owner: 'Only its owner can move this out of their folders.',
    },
    invalid: {
      folder: 'This folder does not exist, or is no longer shared with you.',
      intoItself: 'A folder cannot go inside itself.',
      tooDeep: 'Folders go at most 32 levels deep.',
    },
    notifications: { folder_shared: { title: '%{actor} shared a folder with you', body: '%{name}' } },
  },
  fr: {
    holdings: {
      folders: {
        title: 'Dossiers partagés',
        left: 'Les collègues gardent leur accès, mais personne ne peut plus modifier le partage.',
      },
    },
    errors: {
      name_taken: 'Un élément de ce dossier porte déjà ce nom.',
      not_yours_to_change: 'Cette action n’est pas possible sur cet élément.',
      view_only: 'Vous pouvez consulter ce dossier, mais rien y ajouter.',
      leaves_its_owner: 'Seul son propriétaire peut sortir cet élément de ses dossiers.',
    },
    invalid: {
      folder: 'Ce dossier n’existe pas, ou n’est plus partagé avec vous.',
      intoItself: 'Un dossier ne peut pas être placé dans lui-même.',
      tooDeep: 'Les dossiers s’imbriquent sur 32 niveaux au plus.',
    },
    notifications: { folder_shared: { title: '%{actor} a partagé un dossier avec vous', body: '%{name}' } },
  },
};
