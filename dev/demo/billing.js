import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { writeMoney } from '@cadran/common/money.js';
import { addPeriods, netOf, writePeriod } from '@cadran/common/payslips.js';
import { addDays } from '@cadran/common/time.js';
import PdfDocument from 'pdfkit';
import { FONTS } from '../../server/features/invoices/pdf/fonts.js';
import {
  createInvoice,
  payInvoice,
  sendInvoice,
  voidInvoice,
} from '../../server/features/invoices/service.js';
import { publishPayslip } from '../../server/features/payslips/publishing.js';
import { updateWorkspace } from '../../server/features/workspace/service.js';
import { ADMIN, LOGINS } from './company.js';
import { addWorkingDays } from './timeline.js';
import { uploaded } from './uploads.js';

const SELLER = {
  sellerName: 'Valmont Luminaires SAS',
  sellerAddress: '14 rue des Verriers\n69007 Lyon\nFrance',
  sellerEmail: 'factures@valmont.example',
  sellerPhone: '+33 4 65 71 20 24',
  sellerTaxId: 'FR00 000 000 000',
  sellerPayment: 'IBAN FR76 0000 0000 0000 0000 0000 000\nBIC DEMOFRPP',
  sellerTerms:
    'Pénalités de retard : trois fois le taux légal. Indemnité forfaitaire de recouvrement : 40 €.',
};

const inFrance = (client, clientAddress, clientEmail) => ({
  client,
  clientAddress,
  clientEmail,
  locale: 'fr',
  taxRate: '0.2',
});
const HOTEL = inFrance('Hôtel Bellerive', '2 quai des Cygnes\n74000 Annecy', 'compta@bellerive.example');
const THEATRE = inFrance('Théâtre de l’Orme', '8 place de l’Orme\n21000 Dijon', 'regie@orme.example');
const STUDIO = {
  client: 'Studio Światło',
  clientAddress: 'ul. Szklana 12\n90-001 Łódź\nPoland',
  locale: 'en',
};
const SHOP = {
  client: 'Harlow & Finch',
  clientAddress: '31 Lantern Row\nBath\nUnited Kingdom',
  locale: 'en',
  currency: 'GBP',
};

const WALL_LAMP = ['Orée wall lamp, brushed brass', '12', '189'];
const PAID = [sendInvoice, payInvoice];

// Each has its client, how many working days ago it was written, its term in days, its steps and its lines.
const INVOICES = [
  [HOTEL, 27, 30, PAID, ['Acompte sur le lustre du hall', '1', '3600']],
  [THEATRE, 24, 15, [sendInvoice], ['Applique Orée, laiton', '18', '189'], ['Pose (heures)', '7.5', '65']],
  [STUDIO, 18, 30, [sendInvoice, voidInvoice], WALL_LAMP],
  [STUDIO, 12, 30, PAID, WALL_LAMP, ['Trade discount', '1', '-226.80']],
  [SHOP, 8, 30, [sendInvoice], ['Halo table lamp, opal glass', '20', '142.50'], ['Carriage', '1', '180']],
  [HOTEL, 3, 30, [sendInvoice], ['Lampe de chevet Halo', '40', '148']],
  [HOTEL, 1, 30, [], ['Lustre du hall, sur mesure', '1', '12000'], ['Acompte versé', '1', '-3600']],
];

const GROSS = { camille: 2460, karim: 3580, sofia: 3720, helene: 5150 };
const PAY_LABELS = { gross: 'Gross pay', deductions: 'Deductions', tax: 'Tax', net: 'Net pay' };

/** What a payroll program would have printed. */
function payslipPdf({ name }, period, figures) {
  const pdf = new PdfDocument({ size: 'A4', font: FONTS.regular[0] });
  pdf.fontSize(22).text(`Payslip, ${writePeriod(period, 'en')}`);
  pdf.fontSize(12).text(`${SELLER.sellerName}\n${name}`).moveDown(2);
  for (const [figure, label] of Object.entries(PAY_LABELS)) {
    pdf.text(label).moveUp();
    pdf.text(writeMoney(figures[figure], 'EUR', 'en'), { align: 'right' }).moveDown();
  }
  pdf.end();
  return buffer(pdf);
}

async function pay(viewers, who, period, overtime) {
  const gross = GROSS[who] + overtime;
  const parts = {
    gross: `${gross}`,
    deductions: (gross * 0.218).toFixed(2),
    tax: (gross * 0.061).toFixed(2),
  };
  const figures = { ...parts, net: netOf(parts) };
  const attachmentId = await uploaded(
    viewers[ADMIN],
    `Payslip ${period}.pdf`,
    payslipPdf(viewers[who], period, figures),
  );
  await publishPayslip(viewers[ADMIN], { memberId: viewers[who].id, period, attachmentId, ...figures });
}

export function billing({ on, today, viewers }) {
  // The viewers share their workspace, and don't hear of changes to it.
  on(addWorkingDays(today, -28), '11:00', async () => {
    await updateWorkspace(viewers[ADMIN], SELLER);
    Object.assign(viewers.sofia.workspace, SELLER);
  });

  for (const [client, daysAgo, term, steps, ...rows] of INVOICES) {
    const [id, date] = [randomUUID(), addWorkingDays(today, -daysAgo)];
    const lines = rows.map(([desc, qty, unitPrice]) => ({ desc, qty, unitPrice }));
    on(date, '14:10', () =>
      createInvoice(viewers.sofia, { ...client, id, lines, dueDate: addDays(date, term) }),
    );
    steps.forEach((step, index) =>
      on(addWorkingDays(date, 6 * index), '15:00', () => step(viewers.sofia, id)),
    );
  }

  for (const monthsAgo of [3, 2, 1]) {
    const period = addPeriods(today.slice(0, 7), -monthsAgo);
    for (const who of LOGINS)
      on(addWorkingDays(today, monthsAgo > 1 ? -26 : -1), '16:00', () =>
        pay(viewers, who, period, monthsAgo === 2 ? 135 : 0),
      );
  }
}
