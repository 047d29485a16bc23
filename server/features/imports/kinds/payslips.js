// A row is skipped for its member and month alone. Comparing its figures with the stored ones would confirm a guess.
import { check } from '@cadran/common/i18n/fieldErrors.js';
import { isPeriod, writePeriod } from '@cadran/common/payslips.js';
import * as schemas from '@cadran/common/schemas/payslips.js';
import { invalid } from '../../../core/errors.js';
import { membersByEmail } from '../../members/enrolling.js';
import { contentsOf, membersServed, publishAll, tooFineFor } from '../../payslips/publishing.js';
import { refusal } from '../files.js';
import { EMAIL } from './members.js';

const figure = (also) => ({ required: true, type: 'amount', also });

export const payslips = {
  name: 'payslips',
  need: 'payslips.edit',
  options: { period: schemas.period.optional().describe("The month, if the file doesn't have that column.") },
  columns: {
    email: { required: true, type: 'email', also: EMAIL },
    gross: figure('gross salary, total gross, brut, total brut'),
    deductions: figure('total deductions, cotisations, cotisations salariales, charges salariales'),
    tax: {
      ...figure('taxes, income tax, PAYE tax, impôts, impôt sur le revenu, prélèvement à la source, PAS'),
      isSigned: true,
    },
    net: figure('net salary, salaire net, net payé'),
    period: { unlisted: true, type: 'month', also: 'pay period, période, période de paie' },
    currency: { unlisted: true, type: 'currency', also: 'monnaie' },
  },

  async prepare(viewer, { rows, months }, query, transaction) {
    const period = query.period ?? rows.map((row) => row.period).find(isPeriod);
    if (!period) throw invalid('period', 'invalid.period');
    const written = (month) => writePeriod(month, viewer.locale);
    if ((period < months[0] || period > months.at(-1)) && !rows.some((row) => row.period))
      throw refusal(viewer, 'otherMonth', { named: written(months[0]), month: written(period) });
    const { currency } = viewer.workspace;
    const people = await membersByEmail(viewer, transaction);
    const served = await membersServed(viewer, period, transaction);
    const otherMonth = ['imports.problems.otherMonth', { month: written(period) }];

    return {
      identify({ email, period: month = period }) {
        const member = people.get(email);
        const exists = served.has(member?.id);
        // A month's file has its leavers, who can no longer sign in to read theirs.
        const excuse = !exists && member?.deactivatedAt && ['imports.problems.leaver'];
        return month === period ? { key: email, exists, excuse } : {};
      },
      check({ email, period: month = period, currency: named = currency, ...figures }) {
        const member = people.get(email);
        const { data, fields = {} } = check(schemas.payslipReplacement, figures);
        const tooFine = data && tooFineFor(currency, data);
        if (tooFine) fields[tooFine] = ['invalid.decimals'];
        if (!member || member.deactivatedAt)
          fields.email = [email ? 'imports.problems.member' : 'invalid.required'];
        if (month !== period) fields.period = otherMonth;
        if (named !== currency) fields.currency = ['imports.problems.currency', { currency }];
        return {
          fields,
          data: data && { memberId: member?.id, period, currency, ...contentsOf(currency, data) },
        };
      },
    };
  },

  write: publishAll,
};
