import { PAYSLIP_FILE } from '@cadran/common/payslips.js';
import { definePolicy } from '../../core/access/policy.js';
import { defineHolder } from '../attachments/holders.js';
import { Payslip } from './models.js';

// Whoever published one is not an owner, and `permissionsOfRole` gives nobody a wider scope than `own`.
export const payslips = definePolicy({ model: Payslip, module: 'payslips', owners: ['memberId'] });

export const holder = defineHolder({ name: 'payslip', policy: payslips, accepts: PAYSLIP_FILE });
