export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Invoices',
    path: 'invoices',
    need: 'invoices.read',
    params: { status: (status) => status === 'overdue' },
    menu: { group: 'finance', icon: 'file-document-outline', label: 'invoices.title' },
  },
  { name: 'NewInvoice', path: 'invoices/new', need: 'invoices.edit' },
  {
    name: 'Seller',
    path: 'invoices/seller',
    need: 'workspace.edit',
    menu: { group: 'administration', icon: 'domain', label: 'invoices.seller.title' },
  },
  { name: 'Invoice', path: 'invoices/:id', need: 'invoices.read' },
  { name: 'EditInvoice', path: 'invoices/:id/edit', need: 'invoices.edit' },
  { name: 'CopyInvoice', path: 'invoices/:id/copy', need: 'invoices.edit' },
];
