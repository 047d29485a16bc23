import { DATE, DECIMAL, optional, recordColumns, required, TEXT, UUID } from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { conflict } from '../../core/errors.js';

export const Payslip = defineModel('payslips', {
  ...recordColumns(),
  memberId: required(UUID),
  period: required(TEXT),
  currency: required(TEXT),
  gross: required(DECIMAL),
  deductions: required(DECIMAL),
  tax: required(DECIMAL),
  net: required(DECIMAL),
  fileId: optional(UUID),
  publishedAt: required(DATE),
});

onViolation('payslips_period', () => conflict('payslip_exists', 'period'));
