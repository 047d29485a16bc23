import * as z from 'zod';
import { addsUp, PERIOD } from '../payslips.js';
import { amount, id, listOf, on, signedAmount } from './fields.js';

export const period = z.string().regex(PERIOD, 'invalid.period');

const tax = signedAmount.describe('Negative for a refund.');

// Always all four. Were one checked against those that are stored, the answer would give them away.
const figures = { gross: amount, deductions: amount, tax, net: amount };
const contents = {
  ...figures,
  attachmentId: id.nullish(),
  fileId: id.nullish().describe('The same as `attachmentId`.'),
};
const hasOneFile = ({ attachmentId, fileId }) => !attachmentId || !fileId || attachmentId === fileId;
const addingUp = (fields) =>
  z.object(fields).refine(addsUp, on('net', 'invalid.net')).refine(hasOneFile, on('fileId', 'invalid.value'));

export const payslipCreate = addingUp({ id: id.optional(), memberId: id, period, ...contents });
export const payslipReplacement = addingUp(contents);

export const missingList = listOf({ period });
export const payslipList = missingList.omit({ q: true });
export const publishedList = listOf({ period, memberId: id });
