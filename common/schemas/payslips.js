import * as z from 'zod';
import { addsUp, PERIOD } from '../payslips.js';
import { amount, id, listOf, on } from './fields.js';

const period = z.string().regex(PERIOD, 'invalid.period');

// Always all four. Were one checked against those that are stored, the answer would give them away.
const contents = { gross: amount, deductions: amount, tax: amount, net: amount, attachmentId: id.nullish() };
const addingUp = (fields) => z.object(fields).refine(addsUp, on('net', 'invalid.net'));

export const payslipCreate = addingUp({ id: id.optional(), memberId: id, period, ...contents });
export const payslipReplacement = addingUp(contents);

export const payslipList = listOf({ period }).omit({ q: true });
export const publishedList = listOf({ period, memberId: id });
