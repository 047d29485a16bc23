import { Op } from 'sequelize';
import { defineHolding } from '../members/holdings.js';
import { Expense } from './models.js';

defineHolding({
  name: 'recurringExpenses',
  // A draft is its author's alone, even as a number.
  count: ({ id: memberId }, transaction) =>
    Expense.count({
      where: { memberId, recurrence: { [Op.ne]: 'none' }, status: { [Op.ne]: 'draft' } },
      transaction,
    }),
});

defineHolding({
  name: 'owedExpenses',
  count: ({ id: memberId }, transaction) =>
    Expense.count({ where: { memberId, status: 'approved', reimbursedAt: null }, transaction }),
});
