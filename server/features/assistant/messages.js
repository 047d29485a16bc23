export const messages = {
  en: {
    errors: {
      assistant_unavailable: 'Assistant unavailable, try later',
      too_many_questions: {
        one: 'You have asked a lot in a short time. Try again in a minute.',
        other: 'You have asked a lot in a short time. Try again in %{count} minutes.',
      },
      nothing_proposed: 'This answer proposes nothing to create.',
    },
    invalid: {
      promptSize: 'This is more than the assistant can read at once. Shorten it.',
      notOfProposal: 'What was proposed has no such field.',
    },
    assistant: {
      onlyLatest: {
        one: 'I could read only the latest message.',
        other: 'I could read only the latest %{count} messages.',
      },
      notAllowed: 'Your role does not allow creating this, so I cannot prepare it.',
      doubts: {
        nobody: 'No one whom you can choose is called “%{said}”.',
        noProject: 'No project that you can see is called “%{said}”.',
        past: 'This due date has already passed.',
        several: 'More than one is called “%{said}”. Choose the right one.',
        value: '“%{said}” could not be used, and was left out.',
      },
    },
  },
  fr: {
    errors: {
      assistant_unavailable: 'Assistant indisponible, réessayez plus tard',
      too_many_questions: {
        one: 'Vous avez posé beaucoup de questions en peu de temps. Réessayez dans une minute.',
        other: 'Vous avez posé beaucoup de questions en peu de temps. Réessayez dans %{count} minutes.',
      },
      nothing_proposed: 'Cette réponse ne propose rien à créer.',
    },
    invalid: {
      promptSize: 'C’est plus que l’assistant ne peut lire en une fois. Raccourcissez le texte.',
      notOfProposal: 'Ce champ n’existe pas dans la proposition.',
    },
    assistant: {
      onlyLatest: {
        one: 'Je n’ai pu lire que le dernier message.',
        other: 'Je n’ai pu lire que les %{count} derniers messages.',
      },
      notAllowed: 'Votre rôle ne permet pas de créer cet élément : je ne peux donc pas le préparer.',
      doubts: {
        nobody: 'Aucune des personnes que vous pouvez choisir ne s’appelle « %{said} ».',
        noProject: 'Aucun des projets que vous voyez ne s’appelle « %{said} ».',
        past: 'Cette échéance est déjà passée.',
        several: '« %{said} » a plusieurs correspondances. Choisissez la bonne.',
        value: '« %{said} » n’a pas pu être pris en compte.',
      },
    },
  },
};
