export { CopyInvoiceScreen, EditInvoiceScreen, NewInvoiceScreen } from './InvoiceForm.js';
export { InvoiceScreen } from './InvoiceScreen.js';
export { InvoicesScreen } from './InvoicesScreen.js';
export { SellerScreen } from './SellerScreen.js';
