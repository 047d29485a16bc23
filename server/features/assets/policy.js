import { definePolicy, reaches } from '../../core/access/policy.js';
import { Asset, Loan } from './models.js';

export const assets = definePolicy({ model: Asset, module: 'assets', owners: ['assignedTo'] });

// Seeing an asset doesn't tell who else has had it.
export const loans = definePolicy({ model: Loan, module: 'assets', owners: ['memberId'] });

/** Whether the viewer may give an asset to a member or, with none, add one to the stock. */
export const mayPlaceWith = (viewer, memberId) => reaches(viewer, 'assets', memberId);
