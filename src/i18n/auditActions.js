export const auditActions = {
  en: {
    audit: {
      actions: {
        member: {
          added: '%{actor} added %{member}',
          changed: '%{actor} changed %{member}’s account',
          invited: '%{actor} sent %{member} an invitation',
          password_given: '%{actor} gave %{member} a first password',
          recovered: 'The server’s operator gave %{member} a first password',
          deactivated: '%{actor} deactivated %{member}',
          handed_over: '%{actor} handed over what %{member} held',
          reactivated: '%{actor} reactivated %{member}',
        },
        members: {
          imported: '%{actor} imported members',
        },
        permission: {
          changed: '%{actor} changed a role’s permissions',
        },
        workspace: {
          changed: '%{actor} changed the workspace’s settings',
        },
        holiday: {
          added: '%{actor} added a public holiday',
          changed: '%{actor} changed a public holiday',
          removed: '%{actor} removed a public holiday',
        },
        holidays: {
          imported: '%{actor} imported public holidays',
        },
        shift: {
          set: '%{actor} gave %{member} a shift',
          replaced: '%{actor} replaced this shift of %{member}’s',
          changed: '%{actor} changed a shift of %{member}’s',
          deleted: '%{actor} deleted a shift of %{member}’s',
        },
        shift_change: {
          approved: '%{actor} approved %{member}’s shift change',
          rejected: '%{actor} rejected %{member}’s shift change',
        },
        entry: {
          added: '%{actor} added hours for %{member}',
          reviewed: '%{actor} corrected %{member}’s hours',
          deleted: '%{actor} deleted an entry of %{member}’s',
        },
        correction: {
          approved: '%{actor} approved %{member}’s correction',
          rejected: '%{actor} rejected %{member}’s correction',
        },
        leave: {
          approved: '%{actor} approved %{member}’s leave',
          rejected: '%{actor} rejected %{member}’s leave',
          recorded: '%{actor} recorded leave for %{member}',
          cancelled: '%{actor} cancelled leave for %{member}',
          adjusted: '%{actor} adjusted %{member}’s leave balance',
        },
        expense: {
          approved: '%{actor} approved %{member}’s expense',
          rejected: '%{actor} rejected %{member}’s expense',
          revoked: '%{actor} took back the approval of %{member}’s expense',
          reimbursed: '%{actor} marked %{member}’s expense as reimbursed',
          reimbursement_undone: '%{actor} undid a reimbursement to %{member}',
        },
        invoice: {
          sent: '%{actor} sent invoice %{name}',
          paid: '%{actor} marked invoice %{name} as paid',
          reopened: '%{actor} marked invoice %{name} as unpaid',
          voided: '%{actor} voided invoice %{name}',
          deleted: '%{actor} deleted draft invoice %{name}',
        },
        payslip: {
          published: '%{actor} published a payslip for %{member}',
          replaced: '%{actor} replaced a payslip for %{member}',
          withdrawn: '%{actor} withdrew a payslip of %{member}’s',
        },
        payslips: {
          imported: '%{actor} imported payslips',
        },
        asset: {
          added: '%{actor} added the asset “%{name}”',
          changed: '%{actor} changed the asset “%{name}”',
          assigned: '%{actor} assigned “%{name}” to %{member}',
          returned: '%{actor} took “%{name}” back from %{member}',
          deleted: '%{actor} deleted the asset “%{name}”',
        },
        assets: {
          imported: '%{actor} imported assets',
        },
        article: {
          published: '%{actor} published the article “%{name}”',
          changed: '%{actor} edited the article “%{name}”',
          deleted: '%{actor} deleted the article “%{name}”',
        },
      },
    },
  },
  fr: {
    audit: {
      actions: {
        member: {
          added: '%{actor} a ajouté %{member}',
          changed: '%{actor} a modifié le compte de %{member}',
          invited: '%{actor} a envoyé une invitation à %{member}',
          password_given: '%{actor} a donné un mot de passe provisoire à %{member}',
          recovered: 'L’exploitant du serveur a donné un mot de passe provisoire à %{member}',
          deactivated: '%{actor} a désactivé %{member}',
          handed_over: '%{actor} a transmis ce que détenait %{member}',
          reactivated: '%{actor} a réactivé %{member}',
        },
        members: {
          imported: '%{actor} a importé des membres',
        },
        permission: {
          changed: '%{actor} a modifié les droits d’un rôle',
        },
        workspace: {
          changed: '%{actor} a modifié les réglages de l’espace',
        },
        holiday: {
          added: '%{actor} a ajouté un jour férié',
          changed: '%{actor} a modifié un jour férié',
          removed: '%{actor} a supprimé un jour férié',
        },
        holidays: {
          imported: '%{actor} a importé des jours fériés',
        },
        shift: {
          set: '%{actor} a attribué un horaire à %{member}',
          replaced: '%{actor} a remplacé cet horaire pour %{member}',
          changed: '%{actor} a modifié un horaire pour %{member}',
          deleted: '%{actor} a supprimé un horaire pour %{member}',
        },
        shift_change: {
          approved: '%{actor} a accepté le changement d’horaire demandé par %{member}',
          rejected: '%{actor} a refusé le changement d’horaire demandé par %{member}',
        },
        entry: {
          added: '%{actor} a ajouté des heures pour %{member}',
          reviewed: '%{actor} a corrigé des heures pour %{member}',
          deleted: '%{actor} a supprimé un pointage pour %{member}',
        },
        correction: {
          approved: '%{actor} a accepté la correction demandée par %{member}',
          rejected: '%{actor} a refusé la correction demandée par %{member}',
        },
        leave: {
          approved: '%{actor} a accepté le congé demandé par %{member}',
          rejected: '%{actor} a refusé le congé demandé par %{member}',
          recorded: '%{actor} a saisi un congé pour %{member}',
          cancelled: '%{actor} a annulé un congé pour %{member}',
          adjusted: '%{actor} a ajusté un solde de congés pour %{member}',
        },
        expense: {
          approved: '%{actor} a accepté une dépense déclarée par %{member}',
          rejected: '%{actor} a refusé une dépense déclarée par %{member}',
          revoked: '%{actor} a annulé l’acceptation d’une dépense déclarée par %{member}',
          reimbursed: '%{actor} a marqué une dépense comme remboursée à %{member}',
          reimbursement_undone: '%{actor} a annulé un remboursement à %{member}',
        },
        invoice: {
          sent: '%{actor} a envoyé la facture %{name}',
          paid: '%{actor} a marqué la facture %{name} comme payée',
          reopened: '%{actor} a marqué la facture %{name} comme impayée',
          voided: '%{actor} a annulé la facture %{name}',
          deleted: '%{actor} a supprimé le brouillon de facture %{name}',
        },
        payslip: {
          published: '%{actor} a publié un bulletin de paie pour %{member}',
          replaced: '%{actor} a remplacé un bulletin de paie pour %{member}',
          withdrawn: '%{actor} a retiré un bulletin de paie destiné à %{member}',
        },
        payslips: {
          imported: '%{actor} a importé des bulletins de paie',
        },
        asset: {
          added: '%{actor} a ajouté le matériel « %{name} »',
          changed: '%{actor} a modifié le matériel « %{name} »',
          assigned: '%{actor} a attribué « %{name} » à %{member}',
          returned: '%{actor} a repris « %{name} » à %{member}',
          deleted: '%{actor} a supprimé le matériel « %{name} »',
        },
        assets: {
          imported: '%{actor} a importé du matériel',
        },
        article: {
          published: '%{actor} a publié l’article « %{name} »',
          changed: '%{actor} a modifié l’article « %{name} »',
          deleted: '%{actor} a supprimé l’article « %{name} »',
        },
      },
    },
  },
};
