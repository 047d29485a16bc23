import { definePolicy, may } from '../../core/access/policy.js';
import { runtime } from '../../core/runtime.js';
import { defineHolder } from '../attachments/holders.js';
import { Invoice } from './models.js';

export const invoices = definePolicy({ model: Invoice, module: 'invoices', owners: ['createdById'] });

export const holder = defineHolder({ name: 'invoice', policy: invoices });

/** The stored statuses in which each thing can be done. */
export const POSSIBLE_IN = {
  edit: ['draft'],
  send: ['draft'],
  mail: ['draft', 'sent', 'paid'],
  pay: ['sent'],
  reopen: ['paid'],
  void: ['draft', 'sent'],
};

export function abilitiesFor(viewer, { status }) {
  const edits = may(viewer, 'invoices.edit');
  const can = Object.fromEntries(
    Object.entries(POSSIBLE_IN).map(([action, statuses]) => [action, edits && statuses.includes(status)]),
  );
  return { ...can, mail: can.mail && Boolean(runtime.mailer) };
}
