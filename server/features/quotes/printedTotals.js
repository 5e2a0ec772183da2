import { groupThousands } from '#domain/decimal.js';

/** The amount payable as a labelled value, for the foot of a PDF and for the facts on its first page. */
export const formatPayable = ({ currency, payable }) => ({
  label: 'Payable',
  value: `${currency} ${groupThousands(payable)}`,
});

/** The foot of a PDF, from what `presentTotals` gives. */
export const printedTotals = ({ currency, total, charges, taxPercent, tax, payable }) => [
  { label: 'Total', value: groupThousands(total) },
  ...charges.map(({ label, amount }) => ({ label, value: groupThousands(amount) })),
  taxPercent && { label: `Tax ${taxPercent}%`, value: groupThousands(tax) },
  formatPayable({ currency, payable }),
];
