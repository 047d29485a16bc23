export { ExpenseCategoriesScreen } from './CategoriesScreen.js';
export { EditExpenseScreen, NewExpenseScreen } from './ExpenseForm.js';
export { ExpenseScreen } from './ExpenseScreen.js';
export { ExpensesScreen } from './ExpensesScreen.js';
export { ReimbursementsScreen } from './ReimbursementsScreen.js';
