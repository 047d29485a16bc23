// What finance and administrators do about expenses.
export const reimbursements = {
  en: {
    reimbursements: {
      title: 'Reimbursements',
      all: 'Select all',
      count: { one: '%{count} expense', other: '%{count} expenses' },
      mark: 'Mark reimbursed',
      markTitle: 'Has this been paid back?',
      confirm: 'Confirm',
      marked: {
        one: '%{count} expense marked as reimbursed.',
        other: '%{count} expenses marked as reimbursed.',
      },
      undo: 'Mark as not reimbursed',
      undoMessage: 'It goes back among the expenses to reimburse.',
      emptyTitle: 'Nothing to pay back',
      emptyMessage: 'Approved expenses wait here until you mark them as reimbursed.',
    },
    exports: {
      title: 'Export as CSV',
      export: 'Export',
      openedIn: 'For an Excel that is set to',
      english: 'English (12.50)',
      french: 'French (12,50)',
    },
    expenseCategories: {
      title: 'Expense categories',
      label: 'What members choose from',
      hint: 'Earlier expenses keep the category that they were given.',
      numbered: 'Category %{number}',
      add: 'Add a category',
      saved: 'Categories saved.',
    },
  },
  fr: {
    reimbursements: {
      title: 'Remboursements',
      all: 'Tout sélectionner',
      count: { one: '%{count} dépense', other: '%{count} dépenses' },
      mark: 'Marquer remboursé',
      markTitle: 'Le remboursement a-t-il été fait ?',
      confirm: 'Confirmer',
      marked: {
        one: '%{count} dépense marquée comme remboursée.',
        other: '%{count} dépenses marquées comme remboursées.',
      },
      undo: 'Marquer comme non remboursée',
      undoMessage: 'Elle retourne parmi les dépenses à rembourser.',
      emptyTitle: 'Rien à rembourser',
      emptyMessage: 'Les dépenses acceptées attendent ici que vous les marquiez comme remboursées.',
    },
    exports: {
      title: 'Exporter en CSV',
      export: 'Exporter',
      openedIn: 'Pour un Excel réglé en',
      english: 'Anglais (12.50)',
      french: 'Français (12,50)',
    },
    expenseCategories: {
      title: 'Catégories de dépenses',
      label: 'Les choix proposés aux membres',
      hint: 'Les dépenses existantes gardent leur catégorie.',
      numbered: 'Catégorie %{number}',
      add: 'Ajouter une catégorie',
      saved: 'Catégories enregistrées.',
    },
  },
};
