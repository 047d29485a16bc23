export const messages = {
  en: {
    errors: {
      workspace_not_found: 'Workspace not found',
      workspace_name_taken: 'Another workspace on this server has that name.',
    },
  },
  fr: {
    errors: {
      workspace_not_found: 'Espace de travail introuvable',
      workspace_name_taken: 'Un autre espace de travail de ce serveur porte ce nom.',
    },
  },
};
