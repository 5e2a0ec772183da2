// A mixed write load over HTTP. As the app does, each client retries a write under one idempotency key until it succeeds.
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiClient } from '../../dev/apiClient.js';
import { newEmail, PASSWORD } from './accounts.js';
import { runHawser } from './command.js';
import { deliveryFields, inDays, linesOf, quoteFields } from './supply.js';
import { vesselFields } from './vessels.js';

const RETRY_DELAY_MS = 50;
const POLL_INTERVAL_MS = 5;
const DOCUMENT_BYTES = 48 * 1024;
// A trade earns each side 25 points, so one redemption per trade never overdraws.
const REWARD_COST = 20;

// The unit prices have more decimals than USD, so partial invoices need rounding.
const QUANTITIES = ['10', '3', '0.3'];
const UNIT_PRICES = ['12.50', '0.335', '1480'];
const PARTIAL_DELIVERIES = [
  ['6', '1', '0.1'],
  ['4', '2', '0.2'],
];
const QUOTE_TERMS = { taxPercent: '9', charges: [{ label: 'Launch hire', amount: '25.00' }] };

export const hashBytes = (bytes) => hash('sha256', bytes);

const createPdfFile = () => ({
  name: 'Packing list.pdf',
  bytes: Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(DOCUMENT_BYTES)]),
});

async function createAccount(url, role) {
  const credentials = { name: 'Load test', email: newEmail(), password: PASSWORD };
  const { token: signupToken, user } = await apiClient(url).post('/auth/signup', credentials);
  const details = { name: `Load test ${role}`, roles: [role], countryCode: 'SG' };
  const { token, company } = await apiClient(url, signupToken).post('/company', details);
  return { token, user, company };
}

/**
 * Creates the `{buyer, supplier, vessel, reward}` of each client. Buyers share suppliers, so they contend for invoice
 * numbers and points balances. `environment` names the store of the server at `url`.
 */
async function createTradeParties({ url, environment, executable, buyerCount = 4, supplierCount = 2 }) {
  const createAccounts = (length, role) => Promise.all(Array.from({ length }, () => createAccount(url, role)));
  const buyers = await createAccounts(buyerCount, 'owner');
  const suppliers = await createAccounts(supplierCount, 'supplier');

  const staff = await createAccount(url, 'charterer');
  await runHawser(['staff', 'add', staff.user.email], environment, executable);
  const reward = await apiClient(url, staff.token).post('/staff/rewards', { name: 'Phone cards', cost: REWARD_COST });

  return Promise.all(
    buyers.map(async (buyer, index) => ({
      buyer,
      supplier: suppliers[index % supplierCount],
      vessel: await apiClient(url, buyer.token).post('/vessels', vesselFields()),
      reward,
    })),
  );
}

/**
 * Runs the 15 writes from a draft request to a paid order. `post({account, path, body, file, effect})` sends one and
 * resolves to the response body. `effect` names the `table` that gets a new row, or the `column` that the write sets.
 */
export async function runTrade({ buyer, supplier, vessel, reward }, post) {
  const postInsert = (account, path, table, body) => post({ account, path, body, effect: { table } });
  const postUpdate = (account, path, table, column) => post({ account, path, body: {}, effect: { table, column } });

  const rfq = await postInsert(buyer, '/rfqs', 'rfqs', {
    vesselId: vessel.id,
    port: 'SGSIN',
    requiredBy: inDays(14),
    lines: linesOf(QUANTITIES),
    invitedSupplierIds: [supplier.company.id],
  });
  await postUpdate(buyer, `/rfqs/${rfq.id}/send`, 'rfqs', 'sentAt');
  const quote = await postInsert(
    supplier,
    `/rfqs/${rfq.id}/quotes`,
    'quotes',
    quoteFields(rfq, UNIT_PRICES, QUOTE_TERMS),
  );
  const order = await postInsert(buyer, `/quotes/${quote.id}/accept`, 'orders', {});

  const orderPath = `/orders/${order.id}`;
  await postUpdate(supplier, `${orderPath}/confirm`, 'orders', 'confirmedAt');
  const file = createPdfFile();
  const effect = { table: 'documents', checksum: hashBytes(file.bytes) };
  await post({ account: supplier, path: `${orderPath}/documents`, file, effect });
  await postUpdate(supplier, `${orderPath}/dispatch`, 'orders', 'dispatchedAt');

  for (const quantities of PARTIAL_DELIVERIES) {
    const delivery = deliveryFields(order, quantities);
    const note = await postInsert(supplier, `${orderPath}/delivery-notes`, 'delivery_notes', delivery);
    const invoice = await postInsert(supplier, `${orderPath}/invoices`, 'invoices', { deliveryNoteId: note.id });
    await postUpdate(supplier, `/invoices/${invoice.id}/paid`, 'invoices', 'paidAt');
  }

  await postInsert(buyer, `${orderPath}/reviews`, 'reviews', { stars: 5 });
  await postInsert(supplier, '/redemptions', 'redemptions', { rewardId: reward.id });
}

/**
 * Prepares one client per buyer. `getUrl()` resolves to the address of the server that is running now.
 * `writes` lists each acknowledged write, and `failures` each attempt that was retried (status 0: no response).
 */
export async function createWorkload({ getUrl, ...options }) {
  const parties = await createTradeParties({ url: await getUrl(), ...options });
  const writes = [];
  const failures = [];
  let isRunning = false;
  let clientsFinished;

  async function postUntilAcknowledged({ account, path, body, file, effect }) {
    const key = randomUUID();
    for (;;) {
      const response = await apiClient(await getUrl(), account.token)
        .call('POST', path, { body, file, key })
        .catch((error) => ({ status: 0, body: { error } }));
      const { status } = response;
      if (status >= 200 && status < 300) {
        writes.push({ ...effect, id: response.body.id, key, account });
        return response.body;
      }
      const { message } = response.body.error;
      // Every write is valid, so a 4xx means that an earlier write was lost or that this one ran twice.
      if (status >= 300 && status < 500) throw new Error(`POST ${path} returned ${status}: ${message}`);
      failures.push({ status, message });
      await sleep(RETRY_DELAY_MS);
    }
  }

  async function runClient(party) {
    while (isRunning) await runTrade(party, postUntilAcknowledged);
  }

  /** Rejects as soon as a client fails. */
  async function waitUntil(condition) {
    while (!condition()) await Promise.race([clientsFinished, sleep(POLL_INTERVAL_MS)]);
  }

  return {
    writes,
    failures,
    waitUntil,

    start() {
      isRunning = true;
      clientsFinished = Promise.all(parties.map(runClient));
      // The error is reported by the next `waitUntil` or `stop`.
      clientsFinished.catch(() => (isRunning = false));
    },

    waitForWrites(count) {
      const targetCount = writes.length + count;
      return waitUntil(() => writes.length >= targetCount);
    },

    /** Resolves when every client has completed its current trade. */
    async stop() {
      isRunning = false;
      await clientsFinished;
    },
  };
}
