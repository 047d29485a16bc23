export const messages = {
  en: {
    errors: {
      import_file: '%{why}',
      import_rows: {
        one: 'Nothing was imported, because %{count} row needs fixing.',
        other: 'Nothing was imported, because %{count} rows need fixing.',
      },
    },
    imports: {
      onLine: 'Line %{line}: %{message}',
      columns: {
        firstName: 'First name',
        lastName: 'Last name',
        fullName: 'Full name',
        name: 'Name',
        email: 'E-mail',
        role: 'Role',
        department: 'Department',
        manager: 'Manager',
        annual: 'Annual leave',
        sick: 'Sick leave',
        unpaid: 'Unpaid leave',
        serial: 'Serial number',
        assignedTo: 'Assigned to',
        assignedAt: 'Assigned on',
        notes: 'Notes',
        gross: 'Gross pay',
        deductions: 'Deductions',
        tax: 'Tax',
        net: 'Net pay',
        period: 'Month',
        currency: 'Currency',
        date: 'Date',
      },
      choices: { employee: 'Employee', manager: 'Manager', finance: 'Finance', admin: 'Administrator' },
      refusals: {
        tooLarge: 'This file is over the limit of 10 MB. Split it into several.',
        tooManyRows: 'This file is over the limit of 20,000 rows. Split it into several.',
        tooComplex: 'This file holds too much to be read. Copy its rows to a new one.',
        old: 'This file has a password, or is in an old Excel format. Save it as CSV, or as .xlsx with no password.',
        damaged: 'This file is damaged, or is neither CSV nor .xlsx. Save it again as one of those.',
        quotes: 'A quotation mark on line %{line} is misplaced or never closed.',
        columns: 'These columns were not found: %{headings}. Use the headings of the template.',
        twoColumns: 'The columns “%{first}” and “%{second}” could both be %{heading}. Rename or remove one.',
        twoSheets:
          'The sheets “%{first}” and “%{second}” could both be the one to import. Remove or hide one.',
        otherAmount:
          'The column “%{first}” may not be one month’s amount in %{currency}. If it is, rename it “%{heading}”.',
        otherDays:
          'The column “%{first}” may not be a balance in days. If it is, rename it “%{heading}”. If not, remove it.',
        otherMonth:
          'This import is for %{month}, but the file’s title or sheet says %{named}. Choose that month, or correct the file.',
        empty: 'This file has no rows under its headings.',
      },
      problems: {
        ambiguous: 'This could mean %{first} or %{second}. Write the one that you mean.',
        amount: 'Enter an amount in %{currency} of zero or more, such as 1250.50.',
        currency: 'This workspace’s payslips are in %{currency}.',
        date: 'Enter one real date, with its year, such as 25 December 2027.',
        days: 'Enter from 0 to 999 days, with at most 2 decimals.',
        formula: 'This cell’s formula has an error or no saved result. Enter its value.',
        future: 'This day is still to come.',
        garbled: 'A character could not be read. Type it again, and save the file as CSV UTF-8 or .xlsx.',
        heading:
          'This looks like the heading of a section. Remove the row or, if it is an asset, write - as its serial number.',
        holder: 'This row says when it was assigned, but not to whom.',
        manager: 'Enter the e-mail address of an active member, or of another row.',
        leaver: 'This member has left, and can no longer sign in. Send them their payslip another way.',
        member: 'No active member has this e-mail address.',
        otherMonth: 'This import is for %{month}.',
        overflow:
          'This row has more cells than there are headings. Put quotation marks around a value that holds the separator.',
        repeated: 'Already on line %{line}.',
        shortened:
          'The spreadsheet may have rounded this number. Format the column as text, and enter it again.',
      },
    },
  },
  fr: {
    errors: {
      import_file: '%{why}',
      import_rows: {
        one: 'Rien n’a été importé : %{count} ligne est à corriger.',
        other: 'Rien n’a été importé : %{count} lignes sont à corriger.',
      },
    },
    imports: {
      onLine: 'Ligne %{line} : %{message}',
      columns: {
        firstName: 'Prénom',
        lastName: 'Nom de famille',
        fullName: 'Nom complet',
        name: 'Nom',
        email: 'E-mail',
        role: 'Rôle',
        department: 'Service',
        manager: 'Responsable',
        annual: 'Congés payés',
        sick: 'Congé maladie',
        unpaid: 'Congé sans solde',
        serial: 'Numéro de série',
        assignedTo: 'Attribué à',
        assignedAt: 'Attribué le',
        notes: 'Remarques',
        gross: 'Salaire brut',
        deductions: 'Retenues',
        tax: 'Impôt',
        net: 'Net à payer',
        period: 'Mois',
        currency: 'Devise',
        date: 'Date',
      },
      choices: { employee: 'Employé', manager: 'Responsable', finance: 'Finance', admin: 'Administrateur' },
      refusals: {
        tooLarge: 'Ce fichier dépasse la limite de 10 Mo. Scindez-le en plusieurs fichiers.',
        tooManyRows: 'Ce fichier dépasse la limite de 20 000 lignes. Scindez-le en plusieurs fichiers.',
        tooComplex: 'Ce fichier est trop chargé pour être lu. Copiez ses lignes dans un nouveau fichier.',
        old: 'Ce fichier est protégé par un mot de passe, ou dans un ancien format Excel. Enregistrez-le en CSV, ou en .xlsx sans mot de passe.',
        damaged:
          'Ce fichier est endommagé, ou n’est ni un CSV ni un .xlsx. Enregistrez-le dans l’un de ces formats.',
        quotes: 'Un guillemet de la ligne %{line} est mal placé ou n’est jamais refermé.',
        columns: 'Ces colonnes sont introuvables : %{headings}. Utilisez les en-têtes du modèle.',
        twoColumns:
          'Les colonnes « %{first} » et « %{second} » correspondent toutes deux à %{heading}. Renommez ou supprimez l’une d’elles.',
        twoSheets:
          'Les feuilles « %{first} » et « %{second} » peuvent toutes deux être importées. Supprimez ou masquez l’une d’elles.',
        otherAmount:
          'La colonne « %{first} » n’est peut-être pas un montant du mois en %{currency}. Si c’en est un, renommez-la « %{heading} ».',
        otherDays:
          'La colonne « %{first} » n’est peut-être pas un solde en jours. Si c’en est un, renommez-la « %{heading} ». Sinon, supprimez-la.',
        otherMonth:
          'Cet import porte sur %{month}, mais le titre ou la feuille du fichier indique %{named}. Choisissez ce mois, ou corrigez le fichier.',
        empty: 'Ce fichier n’a aucune ligne sous ses en-têtes.',
      },
      problems: {
        ambiguous: 'Cela peut vouloir dire %{first} ou %{second}. Saisissez la valeur voulue.',
        amount: 'Saisissez un montant en %{currency}, positif ou nul, comme 1250,50.',
        currency: 'Les bulletins de cet espace sont en %{currency}.',
        date: 'Saisissez une seule date réelle, avec son année, comme 25 décembre 2027.',
        days: 'Saisissez de 0 à 999 jours, à 2 décimales au plus.',
        formula:
          'La formule de cette cellule est en erreur ou sans résultat enregistré. Saisissez sa valeur.',
        future: 'Cette date est à venir.',
        garbled:
          'Un caractère est illisible. Ressaisissez-le, puis enregistrez le fichier en CSV UTF-8 ou en .xlsx.',
        heading:
          'Cela ressemble à un titre de section. Supprimez la ligne ou, s’il s’agit de matériel, écrivez - comme numéro de série.',
        holder: 'Cette ligne a une date d’attribution, mais pas de détenteur.',
        manager: 'Saisissez l’adresse e-mail d’un membre actif, ou celle d’une autre ligne.',
        leaver: 'Ce membre est parti et ne peut plus se connecter. Transmettez-lui son bulletin autrement.',
        member: 'Aucun membre actif n’a cette adresse e-mail.',
        otherMonth: 'Cet import porte sur %{month}.',
        overflow:
          'Cette ligne a plus de cellules qu’il n’y a d’en-têtes. Mettez entre guillemets toute valeur qui contient le séparateur.',
        repeated: 'Figure déjà à la ligne %{line}.',
        shortened:
          'Le tableur a peut-être arrondi ce numéro. Mettez la colonne au format Texte et saisissez-le à nouveau.',
      },
    },
  },
};
