import { countOf } from '#domain/countOf.js';
import { currencyDecimals } from '#domain/currencies.js';
import { Download } from '#platform/http/Download.js';
import { inSlices } from '#platform/inSlices.js';
import { writeWorkbook, XLSX_TYPE } from '#platform/spreadsheets/index.js';
import { describeRequest, LINE_COLUMNS, lineCells } from '../requestSheet.js';

const LEFT_OUT = { withdrawn: 'Withdrawn', expired: 'Expired', no_rate: 'No exchange rate', late: 'Too late' };

const number = (key, header, currency) => ({
  key,
  header,
  type: 'number',
  decimals: currency && currencyDecimals(currency),
});

function remarksOn(offer, line) {
  const remarks = [
    !offer.unitPrice && 'Not available',
    offer.substitute && `Substitute: ${offer.substitute}`,
    offer.unitPrice && offer.qty !== line.qty && `Offers ${offer.qty}`,
    offer.note,
  ];
  return remarks.filter(Boolean).join('. ');
}

function describeBasket(label, basket, { currency, linesCompared }) {
  if (!basket) return [];
  const coverage = `${basket.linesCovered} of ${countOf(linesCompared, 'line')}`;
  return `${label}: ${currency} ${basket.payable} for ${coverage}, from ${countOf(basket.picks.length, 'supplier')}.`;
}

function* linesSheet(comparison) {
  const { request, lines, quotes, currency, bestBasket, bestSingle } = comparison;
  const nameOf = (quoteId) => quotes.find(({ id }) => id === quoteId).supplier.name;
  const best = new Map(bestBasket?.picks.flatMap(({ quoteId, lineIds }) => lineIds.map((id) => [id, nameOf(quoteId)])));
  const rows = [];
  for (const [position, line] of lines.entries()) {
    const row = { ...lineCells(line, position), best: best.get(line.id) };
    quotes.forEach(({ lines: { [position]: offer } }, index) => {
      row[`price${index}`] = offer.unitPrice;
      row[`amount${index}`] = offer.buyerAmount;
      row[`remarks${index}`] = remarksOn(offer, line);
    });
    yield rows.push(row);
  }
  return {
    name: 'By line',
    title: `Quotes for ${request.reference}`,
    notes: [
      describeRequest(request),
      `Unit prices are as quoted. Amounts are in ${currency}, tax included.`,
      describeBasket('Best basket', bestBasket, comparison),
      describeBasket('Best single supplier', bestSingle, comparison),
    ].flat(),
    frozenColumns: 3,
    columns: [
      ...LINE_COLUMNS,
      { key: 'best', header: 'Best basket' },
      ...quotes.flatMap((quote, index) => [
        number(`price${index}`, `${quote.supplier.name}: unit price (${quote.currency})`, quote.currency),
        number(`amount${index}`, `Amount (${currency})`, currency),
        { key: `remarks${index}`, header: 'Remarks' },
      ]),
    ],
    rows,
    totals: [
      ['Charges', 'buyerCharges'],
      [comparison.linesCompared < lines.length ? 'Payable for the open lines' : 'Payable', 'buyerPayable'],
    ].map(([description, field]) => ({
      description,
      ...Object.fromEntries(quotes.map((quote, index) => [`amount${index}`, quote[field]])),
    })),
  };
}

const suppliersSheet = ({ quotes, currency }) => ({
  name: 'By supplier',
  frozenColumns: 1,
  columns: [
    { key: 'name', header: 'Supplier' },
    number('rating', 'Rating'),
    number('linesCovered', 'Lines covered'),
    number('buyerPayable', `Compared (${currency})`, currency),
    { key: 'leftOut', header: 'Left out of baskets' },
    { key: 'currency', header: 'Currency' },
    number('total', 'Total'),
    number('chargesTotal', 'Charges'),
    number('tax', 'Tax'),
    number('payable', 'Payable'),
    number('rate', 'Rate'),
    { key: 'rateSetOn', header: 'Rate set on', type: 'day' },
    number('leadDays', 'Lead time (days)'),
    { key: 'validUntil', header: 'Valid until', type: 'day' },
    { key: 'deliveryTerms', header: 'Delivery terms' },
    { key: 'note', header: 'Note' },
  ],
  rows: quotes.map(({ lines, ...quote }) => ({
    ...quote,
    name: quote.supplier.name,
    rating: quote.supplier.ratingAvg,
    leftOut: quote.leftOut.map((reason) => LEFT_OUT[reason]).join(', '),
  })),
});

export const exportComparison = async (comparison) =>
  new Download({
    name: `${comparison.request.reference} quotes.xlsx`,
    mime: XLSX_TYPE,
    body: await writeWorkbook([await inSlices(linesSheet(comparison)), suppliersSheet(comparison)]),
  });
