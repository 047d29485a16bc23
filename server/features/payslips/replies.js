import { amount, id, instant, shape, string } from '../../core/http/replies.js';
import { attachment } from '../attachments/replies.js';

const heading = shape({ id, memberId: id, period: string(), currency: string(), publishedAt: instant });

/** All that a publisher is ever told. */
export const publication = heading.extend({ memberName: string() });

export const payslip = heading.extend({
  gross: amount,
  deductions: amount,
  tax: amount,
  net: amount,
  fileId: id.nullable().describe('The attachment that is its PDF.'),
});

export const payslipInFull = payslip.extend({ attachment: attachment.nullable() });
