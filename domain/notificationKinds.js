/** The kinds of notification that a user may switch off. Those about the account itself always come. */
export const MUTABLE_KINDS = ['requests', 'quotes', 'orders', 'invoices', 'messages', 'freight', 'charter', 'support'];
