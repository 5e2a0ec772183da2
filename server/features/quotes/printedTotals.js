import { groupThousands } from '#domain/decimal.js';

/** The foot of a PDF, from what `presentTotals` gives. */
export const printedTotals = ({ currency, total, charges, taxPercent, tax, payable }) => [
  { label: 'Total', value: groupThousands(total) },
  ...charges.map(({ label, amount }) => ({ label, value: groupThousands(amount) })),
  taxPercent && { label: `Tax ${taxPercent}%`, value: groupThousands(tax) },
  { label: 'Payable', value: `${currency} ${groupThousands(payable)}` },
];
