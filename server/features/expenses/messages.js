const inEnglish = (title) => ({ title, body: '%{amount} on %{date}' });
const inFrench = (title) => ({ title, body: '%{amount} le %{date}' });

export const messages = {
  en: {
    holdings: {
      owedExpenses: {
        title: 'Approved expenses that are still owed to them',
        left: 'They stay in Reimbursements.',
      },
      recurringExpenses: {
        title: 'Recurring expenses',
        left: 'No draft is made while this member is deactivated.',
      },
    },
    errors: {
      expense_approved: 'This expense has been approved, and can no longer change.',
      expense_submitted: 'This expense is waiting for approval. Withdraw it to change it.',
      not_revocable:
        'Only an approved expense that has not been reimbursed can have its approval taken back.',
      others_expense: 'Only its author can change an expense.',
      not_approved: 'Only approved expenses can be marked as reimbursed. Nothing was marked.',
      already_reimbursed: 'Some of these have already been reimbursed. Nothing was marked.',
    },
    invalid: {
      category: 'This is not one of the workspace’s categories. Choose another.',
      recurrenceTooOld: 'This would make more than a year of drafts at once. Start from a later date.',
      secondRecurrence: 'A recurring expense made this one. Change how the first repeats, or add a new one.',
      paidBeforeExpense: 'The payment cannot come before the date of an expense.',
      expense: 'One of these expenses does not exist, or is not yours to see.',
    },
    notifications: {
      expense_requested: inEnglish('%{actor} submitted an expense'),
      expense_approved: inEnglish('%{actor} approved your expense'),
      expense_rejected: inEnglish('%{actor} rejected your expense'),
      expense_reimbursed: {
        title: {
          one: 'Your expense has been reimbursed',
          other: '%{count} of your expenses have been reimbursed',
        },
        body: { one: '%{amount} on %{date}', other: 'The latest is %{amount} on %{date}' },
      },
      expense_revoked: inEnglish('%{actor} took back the approval of your expense'),
      expense_unpaid: inEnglish('%{actor} marked your expense as not yet reimbursed'),
      expense_drafted: {
        title: {
          one: 'A recurring expense is ready to submit',
          other: '%{count} recurring expenses are ready to submit',
        },
        body: { one: '%{amount} on %{date}', other: '%{amount} each, the last on %{date}' },
      },
    },
    expenseExport: {
      file: 'expenses-%{date}.csv',
      yes: 'Yes',
      no: 'No',
      stages: {
        draft: 'Draft',
        submitted: 'Pending',
        approved: 'Approved',
        rejected: 'Rejected',
        reimbursed: 'Reimbursed',
      },
      columns: {
        date: 'Date',
        memberName: 'Member',
        memberEmail: 'E-mail address',
        category: 'Category',
        reason: 'Note',
        projectName: 'Project',
        amount: 'Amount',
        currency: 'Currency',
        stage: 'Status',
        receipt: 'Receipt',
        decidedByName: 'Decided by',
        decidedOn: 'Decided on',
        reimbursedOn: 'Reimbursed on',
        id: 'Reference',
      },
    },
  },
  fr: {
    holdings: {
      owedExpenses: {
        title: 'Dépenses acceptées qui lui sont encore dues',
        left: 'Elles restent dans Remboursements.',
      },
      recurringExpenses: {
        title: 'Dépenses récurrentes',
        left: 'Aucun brouillon n’est créé tant que ce membre est désactivé.',
      },
    },
    errors: {
      expense_approved: 'Cette dépense a été acceptée et ne peut plus changer.',
      expense_submitted: 'Cette dépense attend une validation. Retirez-la pour la modifier.',
      not_revocable: 'On ne peut revenir que sur une dépense acceptée qui n’a pas été remboursée.',
      others_expense: 'Seul son auteur peut modifier une dépense.',
      not_approved:
        'Seules les dépenses acceptées peuvent être marquées comme remboursées. Rien n’a été marqué.',
      already_reimbursed: 'Certaines ont déjà été remboursées. Rien n’a été marqué.',
    },
    invalid: {
      category: 'Cette catégorie n’existe pas dans l’espace de travail. Choisissez-en une autre.',
      recurrenceTooOld: 'Cela créerait d’un coup plus d’un an de brouillons. Partez d’une date plus récente.',
      secondRecurrence:
        'Cette dépense vient d’une dépense récurrente. Modifiez la première, ou ajoutez-en une nouvelle.',
      paidBeforeExpense: 'Le règlement ne peut pas précéder la date d’une dépense.',
      expense: 'L’une de ces dépenses n’existe pas, ou vous n’y avez pas accès.',
    },
    notifications: {
      expense_requested: inFrench('%{actor} a soumis une dépense'),
      expense_approved: inFrench('%{actor} a accepté votre dépense'),
      expense_rejected: inFrench('%{actor} a refusé votre dépense'),
      expense_reimbursed: {
        title: {
          one: 'Votre dépense a été remboursée',
          other: '%{count} de vos dépenses ont été remboursées',
        },
        body: { one: '%{amount} le %{date}', other: 'La plus récente : %{amount} le %{date}' },
      },
      expense_revoked: inFrench('%{actor} a annulé l’acceptation de votre dépense'),
      expense_unpaid: inFrench('%{actor} a marqué votre dépense comme non remboursée'),
      expense_drafted: {
        title: {
          one: 'Une dépense récurrente est prête à être soumise',
          other: '%{count} dépenses récurrentes sont prêtes à être soumises',
        },
        body: { one: '%{amount} le %{date}', other: '%{amount} chacune, la dernière le %{date}' },
      },
    },
    expenseExport: {
      file: 'depenses-%{date}.csv',
      yes: 'Oui',
      no: 'Non',
      stages: {
        draft: 'Brouillon',
        submitted: 'En attente',
        approved: 'Acceptée',
        rejected: 'Refusée',
        reimbursed: 'Remboursée',
      },
      columns: {
        date: 'Date',
        memberName: 'Membre',
        memberEmail: 'Adresse e-mail',
        category: 'Catégorie',
        reason: 'Note',
        projectName: 'Projet',
        amount: 'Montant',
        currency: 'Devise',
        stage: 'Statut',
        receipt: 'Justificatif',
        decidedByName: 'Traitée par',
        decidedOn: 'Traitée le',
        reimbursedOn: 'Remboursée le',
        id: 'Référence',
      },
    },
  },
};
