export const messages = {
  en: {
    errors: {
      invoice_number_taken: 'Another invoice has this number.',
      invoice_not_draft:
        'Only a draft can be changed or deleted. Any invoice can be duplicated, and an unpaid one voided.',
      invoice_changed: 'This invoice has been changed meanwhile. Look at it again before you go on.',
      invoice_moved: 'The present status of this invoice does not allow this.',
      invoice_unmailable: 'This server sends no mail. Share the PDF yourself, and mark the invoice as sent.',
    },
    invalid: {
      paidLater: 'This day has not come yet.',
      paidEarlier: 'The payment cannot come before the date of issue.',
      undrawable: 'The PDF cannot print “%{character}”. Remove or replace it.',
      undrawableLine: 'The PDF cannot print “%{character}” in line %{line}. Remove or replace it.',
      undrawableSeller:
        'The PDF cannot print “%{character}” in your company’s name. An administrator can give a legal name, under Billing details.',
    },
    notifications: {
      invoice_unmailed: {
        title: 'Invoice %{number} was not mailed',
        body: 'It could not be sent to %{address}',
      },
    },
    printed: {
      kind: 'Invoice',
      numbered: 'Invoice %{number}',
      draft: 'Draft',
      paid: 'Paid',
      void: 'Void',
      from: 'From',
      to: 'Billed to',
      taxId: 'Tax number: %{taxId}',
      issueDate: 'Date of issue',
      dueDate: 'Due date',
      paidDate: 'Paid on',
      reference: 'Your reference',
      desc: 'Description',
      qty: 'Qty',
      unitPrice: 'Unit price',
      amount: 'Amount',
      rounding: 'Rounding',
      subtotal: 'Subtotal',
      tax: 'Tax (%{percent}%)',
      total: 'Total (%{currency})',
      payment: 'How to pay',
      notes: 'Notes',
      terms: 'Terms',
    },
    mail: {
      invoice: {
        subject: 'Invoice %{number} from %{seller}',
        greeting: 'Hello,',
        due: 'Please find attached invoice %{number} for %{total}, due on %{dueDate}.',
        overdue: 'Please find attached invoice %{number} for %{total}, which was due on %{dueDate}.',
        paid: 'Please find attached invoice %{number} for %{total}, which has been paid. Thank you.',
        closing: 'Kind regards,\n%{seller}',
      },
    },
  },
  fr: {
    errors: {
      invoice_number_taken: 'Une autre facture porte ce numéro.',
      invoice_not_draft:
        'Seul un brouillon peut être modifié ou supprimé. Une facture peut être dupliquée, et annulée si elle est impayée.',
      invoice_changed: 'Cette facture a été modifiée entre-temps. Relisez-la avant de continuer.',
      invoice_moved: 'Le statut actuel de cette facture ne le permet pas.',
      invoice_unmailable:
        'Ce serveur n’envoie pas d’e-mails. Transmettez le PDF vous-même, puis marquez la facture comme envoyée.',
    },
    invalid: {
      paidLater: 'Ce jour n’est pas encore arrivé.',
      paidEarlier: 'Le règlement ne peut pas précéder la date d’émission.',
      undrawable: 'Le PDF ne peut pas imprimer « %{character} ». Retirez ou remplacez ce caractère.',
      undrawableLine:
        'Le PDF ne peut pas imprimer « %{character} » à la ligne %{line}. Retirez ou remplacez ce caractère.',
      undrawableSeller:
        'Le PDF ne peut pas imprimer « %{character} » dans le nom de votre entreprise. Un administrateur peut saisir une raison sociale dans Coordonnées de facturation.',
    },
    notifications: {
      invoice_unmailed: { title: 'Facture %{number} non expédiée', body: 'L’envoi à %{address} a échoué' },
    },
    printed: {
      kind: 'Facture',
      numbered: 'Facture %{number}',
      draft: 'Brouillon',
      paid: 'Acquittée',
      void: 'Annulée',
      from: 'Émetteur',
      to: 'Facturé à',
      taxId: 'N° de TVA : %{taxId}',
      issueDate: 'Date d’émission',
      dueDate: 'Échéance',
      paidDate: 'Payée le',
      reference: 'Votre référence',
      desc: 'Désignation',
      qty: 'Qté',
      unitPrice: 'Prix unitaire HT',
      amount: 'Montant HT',
      rounding: 'Arrondi',
      subtotal: 'Total HT',
      tax: 'TVA (%{percent} %)',
      total: 'Total TTC (%{currency})',
      payment: 'Règlement',
      notes: 'Remarques',
      terms: 'Conditions',
    },
    mail: {
      invoice: {
        subject: 'Facture %{number} – %{seller}',
        greeting: 'Bonjour,',
        due: 'Veuillez trouver ci-joint la facture %{number} de %{total}, à régler au plus tard le %{dueDate}.',
        overdue: 'Veuillez trouver ci-joint la facture %{number} de %{total}, échue le %{dueDate}.',
        paid: 'Veuillez trouver ci-joint la facture %{number} de %{total}, qui a été réglée. Merci.',
        closing: 'Cordialement,\n%{seller}',
      },
    },
  },
};
