export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Expenses',
    path: 'expenses',
    need: 'expenses.read',
    menu: { group: 'mine', icon: 'receipt-text-outline', label: 'expenses.title' },
  },
  { name: 'NewExpense', path: 'expenses/new', need: 'expenses.edit' },
  {
    name: 'Reimbursements',
    path: 'expenses/reimbursements',
    need: 'expenses.settle',
    menu: { group: 'finance', icon: 'cash-refund', label: 'reimbursements.title' },
  },
  {
    name: 'ExpenseCategories',
    path: 'expenses/categories',
    need: 'workspace.edit',
    menu: { group: 'administration', icon: 'tag-multiple-outline', label: 'expenseCategories.title' },
  },
  { name: 'Expense', path: 'expenses/:id', need: 'expenses.read' },
  { name: 'EditExpense', path: 'expenses/:id/edit', need: 'expenses.edit' },
];
