// Sends generated tables to each of the four spreadsheet imports.
import fc from 'fast-check';
import Papa from 'papaparse';
import { beforeAll, describe, expect, it } from 'vitest';
import { rfqLineSchema } from '#domain/schemas/rfqLine.js';
import { vesselSchema } from '#domain/schemas/vessels.js';
import { quoteSchema } from '#domain/schemas/quotes.js';
import { importItems } from '#features/catalogue/commands/importItems.js';
import { readCatalogueFile } from '#features/catalogue/readCatalogueFile.js';
import { ApiError } from '#platform/errors.js';
import { createOwner, createSupplier } from '#test/accounts.js';
import { pauseJobWorker } from '#test/jobs.js';
import { quoteFields, sendRequest } from '#test/supply.js';
import { useSingleProcessServer } from '#test/useServer.js';
import { BAD_STRINGS } from './badValues.js';
import { buildWorkbook } from './workbooks.js';
import { installWriteLog, takeWrittenTables } from './writeLog.js';

const RUN_COUNT = 30 * Number(process.env.HAWSER_TEST_RUNS_PER_FIELD ?? 2);

const anyCell = fc.oneof(
  fc.constantFrom(...BAD_STRINGS),
  fc.constantFrom('', '-', 'N/A', 'ditto', 'Total', '1,250', '12,5', '1e+99', '-3', '12 pcs', '€5', 'IMPA 23.0104'),
  fc.constantFrom(0, 1e-12, 0.1 + 0.2, 2 ** 31, 2 ** 53, 1e21, Number.MAX_VALUE),
  fc.string({ unit: 'binary' }),
);

const ENCODERS = {
  xlsx: buildWorkbook,
  csv: (rows) => Buffer.from(Papa.unparse(rows)),
  utf16: (rows) => Buffer.from(`\ufeff${Papa.unparse(rows, { delimiter: ';' })}`, 'utf16le'),
  pasted: (rows) => Buffer.from(rows.map((cells) => cells.join('\t')).join('\n')),
};

/** Tables with the given `{heading: validCell}` columns in any order, in which some cells and rows are arbitrary. */
function createTableArbitrary(validCellByHeading) {
  const allHeadings = Object.keys(validCellByHeading);
  const createBiasedCell = (cell, weight) => fc.oneof({ arbitrary: fc.constant(cell), weight }, anyCell);
  return fc.shuffledSubarray(allHeadings, { minLength: allHeadings.length - 1 }).chain((headings) =>
    fc.record({
      format: fc.constantFrom(...Object.keys(ENCODERS)),
      titles: fc.array(fc.array(anyCell, { maxLength: 8 }), { maxLength: 1 }),
      header: fc.tuple(...headings.map((heading) => createBiasedCell(heading, 20))),
      body: fc.array(fc.tuple(...headings.map((heading) => createBiasedCell(validCellByHeading[heading], 4))), {
        maxLength: 4,
      }),
    }),
  );
}

const assertForTables = (validCellByHeading, check) =>
  fc.assert(
    fc.asyncProperty(createTableArbitrary(validCellByHeading), ({ format, titles, header, body }) =>
      check(ENCODERS[format]([...titles, header, ...body])),
    ),
    { numRuns: RUN_COUNT },
  );

useSingleProcessServer();

let owner, supplier, rfq;
beforeAll(async () => {
  pauseJobWorker();
  [owner, supplier] = [await createOwner(), await createSupplier()];
  rfq = await sendRequest(owner);
  await installWriteLog(['rate_limits']);
});

describe.each([
  {
    name: 'requisition',
    columns: { 'IMPA Code': '230104', Description: 'Bow shackle', Qty: 12, Unit: 'pcs', Remark: 'Galvanised' },
    upload: (file) => owner.call('POST', '/rfqs/import', { file }),
    parseRow: (row) => rfqLineSchema.safeParse(row),
  },
  {
    name: 'fleet list',
    columns: { Vessel: 'Polar Tern', IMO: 9074729, Type: 'Bulk carrier', Flag: 'Norway', DWT: '63,500' },
    upload: (file) => owner.call('POST', '/vessels/import', { file }),
    parseRow: (row) => vesselSchema.safeParse(row),
  },
  {
    name: 'price sheet',
    columns: {
      Description: 'Deck stores, item 1',
      'Unit price': 5.5,
      'Qty offered': 12,
      Substitute: '',
      Note: 'Ex stock',
    },
    upload: (file) => supplier.call('POST', `/rfqs/${rfq.id}/price-sheet`, { file }),
    parseRow: (row) => quoteSchema.safeParse({ ...quoteFields(rfq), lines: [row, quoteFields(rfq).lines[1]] }),
  },
])('a generated $name', ({ columns, upload, parseRow }) => {
  it('is refused with 422, or each row that reports no problem can be saved', () =>
    assertForTables(columns, async (bytes) => {
      const { status, body } = await upload({ name: 'Table', bytes });
      expect([200, 422]).toContain(status);
      const acceptedRows = body.rows?.filter(({ problems }) => problems.length === 0) ?? [];
      expect(acceptedRows.flatMap((row) => parseRow(row).error?.issues ?? [])).toEqual([]);
    }));

  it('has written nothing', async () => expect(await takeWrittenTables()).toEqual([]));
});

it('refuses a generated catalogue, or stores every item that it has read', () =>
  assertForTables({ Code: '230104', Name: 'Bow shackle', Unit: 'pcs', Description: 'Forged' }, async (bytes) => {
    const result = await readCatalogueFile(bytes).catch((error) => error);
    if (result instanceof Error) return void expect(result).toBeInstanceOf(ApiError);
    const { added, updated } = await importItems(result.items, { fields: result.fields, onProgress() {} });
    expect(added + updated).toBe(result.items.length);
  }));
