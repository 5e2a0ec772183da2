// Each limit, at its value and one past it, against `hawser serve` in a process with a capped heap.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createCompany, createUser, PASSWORD } from '#test/accounts.js';
import { runHawser, spawnServer } from '#test/command.js';
import { blankImage } from '#test/files.js';
import { openSocket } from '#test/socket.js';
import { draftRequest, linesOf, sendQuote, sendRequest } from '#test/supply.js';
import { useSingleProcessServer } from '#test/useServer.js';
import { apiClient } from '../../dev/apiClient.js';
import { buildGigabyteWorkbook, buildWorkbook } from './workbooks.js';

const MB = 2 ** 20;
const HEAP_CAP_MB = 256;
const PEAK_MEMORY_CAP_MB = 768;
const HEADER = ['Description', 'Qty'];

vi.setConfig({ testTimeout: 60_000 });

// The server in this process only creates accounts, in the store that it shares with the capped one.
const accountServer = useSingleProcessServer();

let environment, server, owner, supplier;
beforeAll(async () => {
  environment = {
    ...accountServer.environment,
    HAWSER_REQUESTS_PER_MINUTE: undefined,
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`,
  };
  server = await spawnServer(environment);
  [owner, supplier] = [await createAccount('owner'), await createAccount('supplier')];
});
afterAll(() => server?.stop());

async function createAccount(role) {
  const account = await createCompany([role]);
  return { ...account, ...apiClient(server.url, account.token) };
}

const expectRefusal = (response, status, limitText) =>
  expect(response).rejects.toMatchObject({ status, message: expect.stringContaining(limitText) });

describe('lines in a request', () => {
  const buildLines = (count) => linesOf(Array(count).fill('1'));

  it('takes 2,000 lines from request to order', async () => {
    const quote = await sendQuote(supplier, await sendRequest(owner, { lines: buildLines(2000) }));
    expect((await owner.post(`/quotes/${quote.id}/accept`)).lines).toHaveLength(2000);
  });

  it('refuses 2,001 lines and leaves the draft unchanged', async () => {
    const draft = await draftRequest(owner);
    await expectRefusal(owner.patch(`/rfqs/${draft.id}`, { lines: buildLines(2001) }), 422, '2,000');
    expect(await owner.get(`/rfqs/${draft.id}`)).toEqual(draft);
  });
});

describe('suppliers with a quote', () => {
  let rfq;
  beforeAll(async () => {
    rfq = await sendRequest(owner);
    await sendQuote(supplier, rfq);
    for (let count = 1; count < 30; count += 1) await sendQuote(await createAccount('supplier'), rfq);
  });

  it('refuses the 31st supplier', async () => {
    await expectRefusal(sendQuote(await createAccount('supplier'), rfq), 409, '30 suppliers');
    expect((await owner.get(`/rfqs/${rfq.id}/quotes`)).total).toBe(30);
  });

  it('accepts a revision from one of the 30', async () => {
    expect(await sendQuote(supplier, rfq, ['1', '1'])).toMatchObject({ total: '14.00' });
  });
});

describe('amounts', () => {
  const quoteOneLine = async (qty, price, fields) =>
    sendQuote(supplier, await sendRequest(owner, { lines: linesOf([qty]) }), [price], fields);
  const save = {
    quantity: async (qty) => (await draftRequest(owner, { lines: linesOf([qty]) })).lines[0].qty,
    rate: async (rate) => {
      await owner.patch('/company', { rates: { EUR: rate } });
      return (await owner.get('/me')).company.rates.EUR;
    },
    unitPrice: async (price) => (await quoteOneLine('1', price)).lines[0].unitPrice,
  };

  describe.each([
    ['quantity', '9999999.999', '10000000', '10,000,000'],
    ['rate', '9999999.999999999999', '10000000', '10,000,000'],
    ['unitPrice', '999999999.999999', '1000000000', '1,000,000,000'],
  ])('%s', (field, largest, tooLarge, limitText) => {
    it(`stores ${largest} exactly`, async () => expect(await save[field](largest)).toBe(largest));
    it(`refuses ${tooLarge}`, () => expectRefusal(save[field](tooLarge), 422, limitText));
  });

  const quoteWithCharge = (amount) =>
    quoteOneLine('1', '1', { currency: 'KWD', charges: [{ label: 'Launch', amount }] });

  it('stores the largest payable exactly', async () => {
    const { id } = await quoteWithCharge('999999999998.999');
    expect((await owner.post(`/quotes/${id}/accept`)).payable).toBe('999999999999.999');
  });

  it('refuses a payable of 10^12', () => expectRefusal(quoteWithCharge('999999999999'), 422, '1,000,000,000,000'));
});

describe('documents', () => {
  const uploadDocument = async (bytes) =>
    owner.upload(`/rfqs/${(await draftRequest(owner)).id}/documents`, { name: 'Scan', bytes });
  const buildPdf = (size) => Buffer.alloc(size, '%PDF-1.7\n');

  /** A small JPEG whose frame header declares another size. */
  async function buildOversizedJpeg({ width, height, progressive }) {
    const bytes = await blankImage().jpeg({ progressive }).toBuffer();
    const frameHeader = bytes.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
    bytes.writeUInt16BE(height, frameHeader + 5);
    bytes.writeUInt16BE(width, frameHeader + 7);
    return bytes;
  }

  it('stores ten files of 20 MB at once', async () => {
    const documents = await Promise.all(
      Array(10)
        .fill(buildPdf(20 * MB))
        .map(uploadDocument),
    );
    expect(documents.map(({ size }) => size)).toEqual(Array(10).fill(20 * MB));
  });

  it('refuses one byte more', () => expectRefusal(uploadDocument(buildPdf(20 * MB + 1)), 413, '20 MB'));

  it.each([
    [{ width: 65_000, height: 65_000, progressive: false }, '110 megapixels'],
    [{ width: 11_000, height: 10_001, progressive: false }, '110 megapixels'],
    [{ width: 5000, height: 5001, progressive: true }, '25 megapixels'],
    [{ width: 20_001, height: 10, progressive: false }, '20,000 pixels'],
  ])('refuses an image of %j', async (size, limitText) => {
    await expectRefusal(uploadDocument(await buildOversizedJpeg(size)), 413, limitText);
  });
});

describe('spreadsheets', () => {
  const importRequisition = (bytes) => owner.upload('/rfqs/import', { name: 'Stores', bytes });
  const buildRows = (count, description = 'Rope') => [HEADER, ...Array(count).fill([description, 1])];
  const buildCsv = (rows) => rows.join('\n');
  const buildPaddedWorkbook = (unpackedBytes) => buildWorkbook(buildRows(1), { unpackedBytes });

  it.each([
    ['a file of 5 MB', () => buildCsv(buildRows(1)).padEnd(5 * MB), 1],
    ['a workbook of 50 MB unpacked', () => buildPaddedWorkbook(50 * MB), 1],
    ['a .csv of 5,000 rows', () => buildCsv(buildRows(5000)), 5000],
    ['a workbook of 5,000 rows', () => buildWorkbook(buildRows(5000)), 5000],
  ])('reads %s', async (_, buildFile, expectedRowCount) => {
    expect((await importRequisition(buildFile())).rows).toHaveLength(expectedRowCount);
  });

  it.each([
    ['a file of 5 MB and one byte', () => buildCsv(buildRows(1)).padEnd(5 * MB + 1), '5 MB'],
    ['a workbook of 50 MB and one byte unpacked', () => buildPaddedWorkbook(50 * MB + 1), '50 MB'],
    ['a workbook of 3 GB unpacked', buildGigabyteWorkbook, '50 MB'],
    ['a .csv of 5,001 rows', () => buildCsv(buildRows(5001)), '5,000 rows'],
    ['a workbook of 5,001 rows', () => buildWorkbook(buildRows(5001)), '5,000 rows'],
    ['a .csv with two million stray quotes', () => '"a" '.repeat(MB), 'too much memory'],
    ['a workbook with a cell of 40 MB', () => buildWorkbook(buildRows(1, 'x'.repeat(40 * MB))), '1 MB'],
    [
      'a workbook that repeats one shared string to 2.5 GB',
      () => buildWorkbook(buildRows(5000, { sharedIndex: 0 }), { sharedStrings: ['Rope '.repeat(MB / 10)] }),
      '50 MB',
    ],
  ])('refuses %s', (_, buildFile, limitText) => expectRefusal(importRequisition(buildFile()), 413, limitText));

  it('refuses a workbook of 3 GB unpacked whose headers declare 1 kB', () =>
    expectRefusal(importRequisition(buildGigabyteWorkbook({ declaredBytes: 1000 })), 422, 'damaged'));

  it('reports a 4 MB cell as too long in each row that repeats it with a ditto mark', async () => {
    const { rows } = await importRequisition(buildCsv(buildRows(200, 'ditto').with(1, ['x'.repeat(4 * MB), 1])));
    expect(rows.at(-1).problems).toEqual([{ field: 'description', message: 'Use at most 1,000 characters.' }]);
  });
});

it('refuses a catalogue of 200,001 rows', async () => {
  const file = path.join(environment.HAWSER_DATA_DIR, 'catalogue.csv');
  writeFileSync(file, `Code,Name\n${'230104,Rope\n'.repeat(200_001)}`);
  expect(await runHawser(['catalogue', 'import', file], environment)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('200,000 rows'),
  });
});

describe('JSON bodies', () => {
  const buildBody = (size) => ({ title: 'Stores'.padEnd(size - '{"title":""}'.length) });

  it('accepts 2 MB', async () =>
    expect(await owner.post('/rfqs', buildBody(2 * MB))).toMatchObject({ title: 'Stores' }));

  it('refuses one byte more', () => expectRefusal(owner.post('/rfqs', buildBody(2 * MB + 1)), 413, '2 MB'));

  it.each(['roles', 'supplyPorts'])('refuses a million invalid entries in %s', (field) =>
    expectRefusal(owner.patch('/company', { [field]: Array(1_000_000).fill(0) }), 422, 'at most'),
  );
});

describe('socket frames', () => {
  const buildPing = (size) => '{"type":"ping"}'.padEnd(size);

  it('answers a frame of 16 kB', async () => {
    const socket = await openSocket(owner);
    socket.send(buildPing(16 * 1024));
    expect(await socket.next('pong')).toEqual({ type: 'pong' });
  });

  it('closes with code 1009 after one byte more', async () => {
    const socket = await openSocket(owner);
    socket.send(buildPing(16 * 1024 + 1));
    expect(await socket.closed).toBe(1009);
  });
});

describe('rates of calls', () => {
  it('refuses a sign-in after 10 failed ones', async () => {
    const { email } = (await createUser()).user;
    const signIn = (password) => apiClient(server.url).post('/auth/login', { email, password });
    for (let count = 0; count < 10; count += 1)
      await expect(signIn('incorrect')).rejects.toMatchObject({ status: 401 });
    await expectRefusal(signIn(PASSWORD), 429, '10');
  });

  it('refuses the 1,201st request of a user in a minute', async () => {
    const client = apiClient(server.url, (await createUser()).token);
    const sendBatch = (length) => Promise.all(Array.from({ length }, () => client.get('/catalogue/sections')));
    for (let count = 0; count < 1200; count += 20) await sendBatch(20);
    await expectRefusal(sendBatch(1), 429, '1,200');
  });
});

// The heap cap does not cover buffers and native libraries.
it.runIf(process.platform === 'linux')(`has stayed under ${PEAK_MEMORY_CAP_MB} MB of resident memory`, () => {
  const [, peakKilobytes] = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'));
  expect(peakKilobytes / 1024).toBeLessThan(PEAK_MEMORY_CAP_MB);
});
