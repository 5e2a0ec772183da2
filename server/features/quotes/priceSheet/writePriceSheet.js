import { currencyDecimals } from '#domain/currencies.js';
import { Download } from '#platform/http/Download.js';
import { writeWorkbook, XLSX_TYPE } from '#platform/spreadsheets/index.js';
import { describeRequest, LINE_COLUMNS, lineCells } from '../requestSheet.js';
import { lineKey } from './matchRows.js';

const answerCells = (line, { unitPrice, qty, substitute, note }) => ({
  ...{ unitPrice, substitute, note },
  offeredQty: qty === line.qty ? null : qty,
});

/** A request as a sheet to fill in. It starts from the supplier's own quote, if that is in the same currency. */
export async function writePriceSheet(request, currency) {
  const quoted = request.quote?.currency === currency ? request.quote.lines : null;
  const sheet = {
    name: 'Prices',
    title: `Price sheet for ${request.reference}`,
    notes: [
      describeRequest(request),
      'Fill in the yellow cells, with net prices for the unit that is asked for. An empty price or 0 means “not available”.',
      'You may sort the rows. Keep the last column, which tells the lines apart.',
    ],
    columns: [
      ...LINE_COLUMNS,
      {
        key: 'unitPrice',
        header: `Unit price (${currency})`,
        type: 'number',
        decimals: currencyDecimals(currency),
        input: true,
      },
      { key: 'offeredQty', header: 'Quantity offered', type: 'number', input: true },
      { key: 'substitute', header: 'Substitute', width: 28, input: true },
      { key: 'note', header: 'Note', width: 28, input: true },
      { key: 'key', header: 'Line key' },
    ],
    rows: request.lines.map((line, position) => ({
      ...lineCells(line, position),
      ...(quoted && answerCells(line, quoted[position])),
      key: lineKey(line, position),
    })),
  };
  return new Download({
    name: `${request.reference} prices.xlsx`,
    mime: XLSX_TYPE,
    body: await writeWorkbook([sheet]),
  });
}
