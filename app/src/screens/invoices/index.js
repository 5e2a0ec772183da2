export { InvoiceScreen } from './InvoiceScreen';
export { InvoicesScreen } from './InvoicesScreen';
export { NewInvoiceScreen } from './NewInvoiceScreen';
