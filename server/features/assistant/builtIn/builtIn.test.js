import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createCharterer, createColleague, createForwarder, createOwner, createSupplier } from '#test/accounts.js';
import { askAssistant, connectAssistant } from '#test/assistant.js';
import { offerVessel, requestCharter } from '#test/charter.js';
import { createShipment } from '#test/freight.js';
import { createPortCall } from '#test/portCalls.js';
import { deliver, invoiceNote, placeOrder, sendQuote, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer({ HAWSER_REQUESTS_PER_MINUTE: '100000' });

const accounts = {};
const connections = {};
const records = {};

const ask = (role, question) => connections[role].ask(question);

async function createAccounts() {
  const owner = await createOwner();
  records.vessel = await createVessel(owner);
  Object.assign(accounts, {
    owner,
    crew: await createColleague(owner, 'crew', records.vessel.id),
    supplier: await createSupplier(),
    rival: await createSupplier({ name: 'Jurong Ship Stores' }),
    stranger: await createOwner({ name: 'Aegean Bulk Carriers' }),
    forwarder: await createForwarder(),
    charterer: await createCharterer(),
  });
}

async function createRecords() {
  const { owner, supplier, rival, forwarder, charterer } = accounts;
  const vesselId = records.vessel.id;
  const portCall = await createPortCall(owner, records.vessel);
  const lines = [{ description: 'Antifouling paint', qty: '10', unit: 'drum' }];
  const late = await placeOrder({
    owner,
    supplier,
    prices: ['73.10'],
    request: { vesselId, portCallId: portCall.id, lines },
    quote: { leadDays: 9 },
  });
  records.lateOrder = late.order;

  const otherVessel = await createVessel(owner, { name: 'Kittiwake' });
  const { order } = await placeOrder({ owner, supplier, request: { vesselId: otherVessel.id } });
  await invoiceNote(supplier, await deliver(supplier, order));

  records.rfq = await sendRequest(owner, { vesselId });
  await sendQuote(supplier, records.rfq, ['9.00', '1.11']);
  await sendQuote(rival, records.rfq, ['1.00', null]);
  await createShipment(owner, forwarder);
  await offerVessel(owner, await requestCharter(charterer), records.vessel, { rate: '18750', rateBasis: 'per_day' });
}

beforeAll(async () => {
  await createAccounts();
  await createRecords();
  for (const [role, account] of Object.entries(accounts)) connections[role] = await connectAssistant(account);
});
afterAll(() => Object.values(connections).forEach(({ close }) => close()));

describe('look-ups', () => {
  it.each([
    ['owner', 'where is my order for Polar Tern?', 'From Straits Marine Supply. USD 731.00'],
    ['owner', 'will anything miss the ship', '1 order at risk'],
    ['owner', 'what did we last pay for paint?', '10 drum at USD 73.10'],
    ['owner', 'how much do we owe Straits?', 'you owe USD 175.00'],
    ['owner', 'what is overdue?', 'no invoices overdue'],
    ['owner', 'how much have we spent on kittiwake', 'USD 175.00 for Kittiwake'],
    ['owner', 'any shipments under way?', 'Forwarder Delta Forwarding'],
    ['owner', 'show unpaid invoices with amounts', 'you owe USD 175.00'],
    ['crew', 'when are the provisions coming', 'No order mentions “provisions”. I found 1 order under way'],
    ['rival', 'which of my quotes are waiting for an answer', '1 request with your quote undecided'],
    ['owner', 'which chandler do we buy most from', 'Straits Marine Supply: 2 orders'],
    ['owner', 'back from holiday, which orders are at risk', '1 order at risk'],
    ['forwarder', 'which pickups do we have this week', '1 shipment waiting for pick-up'],
    ['crew', 'whats our next port', 'Polar Tern: Singapore, ETA'],
    ['crew', 'need bow shackle 16mm', 'Bow shackle, screw pin, galvanised, 16 mm'],
    ['supplier', 'who hasnt paid us', 'you are owed USD 175.00'],
    ['supplier', 'which ordrs do I need to confirm', '1 order waiting for confirmation'],
    ['rival', 'How many points do I have?', 'You have 5 points'],
    ['charterer', 'offers waiting for my answer', 'USD 18,750.00 per day'],
    ['owner', 'any of my quotes about to expire', 'the next to expire is from'],
    ['supplier', 'list my quotes awaiting buyer decision', '1 request with your quote undecided'],
    ['charterer', 'any offers on my cargo', 'USD 18,750.00 per day'],
  ])('%s: %s', async (role, question, expectedText) => {
    expect((await ask(role, question)).body).toContain(expectedText);
  });

  it.each([
    ['forwarder', 'any shipment past its eta', 'no shipments past the ETA'],
    ['forwarder', 'how many shipments we delivered already', 'no shipments delivered'],
    ['forwarder', 'which shipments have no documents yet', '1 shipment open with no documents'],
    ['supplier', 'delivered orders i forgot to invoice', 'no orders with a delivery not yet invoiced'],
    ['supplier', 'my expired quotes', 'no requests with your quote expired'],
    ['supplier', 'credit notes we issued', 'no invoices with a credit note'],
    ['supplier', 'orders for tomorrow', 'under way expected on'],
    ['owner', 'which orders i didnt rate yet', '1 order that you can still rate'],
  ])('applies the state in %s: %s', async (role, question, expectedText) => {
    expect((await ask(role, question)).body).toContain(expectedText);
  });

  it.each([
    ['owner', 'what did we spend on paint in the last 7 days', 'lines for “paint” come to USD 731.00'],
    ['owner', 'spend by category in the last 7 days', 'lines come to USD 906.00'],
    ['forwarder', 'how much have we earned', 'You sold freight for'],
    ['owner', 'how much did we spend on freight', 'You bought freight for'],
  ])('sums the amounts for %s: %s', async (role, question, expectedText) => {
    expect((await ask(role, question)).body).toContain(expectedText);
  });

  it('says that no record has the goods or the mode that was named', async () => {
    expect((await ask('forwarder', 'last milestone on our rail shipment')).body).toContain(
      'No shipment mentions “rail”',
    );
  });

  it('does not call a quote cheapest for the lines that it leaves out', async () => {
    expect((await ask('owner', 'which quote is cheapest?')).body).toMatch(
      /Cheapest[^:]*: Straits Marine Supply, USD 94.44/,
    );
  });

  it('does not count a vessel whose name only starts like the one asked about', async () => {
    const { owner } = await placeOrder();
    const namesake = await createVessel(owner, { name: 'Polar Tern II' });
    await placeOrder({ owner, request: { vesselId: namesake.id } });
    expect((await askAssistant(owner, 'spend on Polar Tern')).body).toContain('USD 175.00 for Polar Tern,');
  });

  it('does not take an invoice’s number for its order’s', async () => {
    expect((await ask('owner', `invoice for ${records.lateOrder.reference}`)).body).not.toContain('INV-0001');
  });

  it('links to the record that a reference names', async () => {
    const { id, reference } = records.lateOrder;
    expect((await ask('owner', `status of ${reference}`)).answer.rows).toMatchObject([
      { link: { screen: 'Order', params: { id } } },
    ]);
  });
});

describe('guides', () => {
  it.each([
    ['owner', 'sent rfq with wrong qty how do i change it', 'Change a request after it is sent'],
    ['owner', 'How do I import the ship’s spreadsheet?', "Import the ship's spreadsheet"],
    ['owner', 'how many points do I get for an order?', 'Earn points'],
    ['supplier', 'how do I get started?', 'Get started as a chandler'],
    ['supplier', 'how do I send a quote?', 'Send a quote'],
    ['forwarder', 'how do I send a quote?', 'Send a freight quote'],
    ['crew', 'no internet, can i still make a requisition', 'Work offline'],
    ['crew', 'no signal, can i make a stores list', 'Work offline'],
    ['crew', 'how do I add a port call', 'Get a port call added or changed as crew'],
    ['supplier', 'how do I invoice', 'Invoice a delivery'],
    ['supplier', 'how do I quote', 'Send a quote'],
    ['supplier', 'how do I bid on a request', 'Send a quote'],
    ['owner', 'how do I order', 'Send a request'],
    ['owner', 'can I order bunkers here', 'Send a request'],
    ['owner', 'how do I answer a charterer’s cargo with my ship', 'Offer a vessel'],
    ['forwarder', 'how does a freight quote turn into a booking', 'Compare freight quotes and accept one'],
    ['forwarder', 'picked wrong country at signup how to correct', 'Change company details, address or bank details'],
    ['owner', 'What is the procedure to add a vessel?', 'Add a vessel'],
    ['supplier', 'What happens after I send a quote?', 'See whether a quote has won'],
    ['charterer', 'where is the option to refer another company', 'Invite a company with your referral code'],
  ])('%s: %s', async (role, question, expectedHeading) => {
    expect((await ask(role, question)).answer.heading).toBe(expectedHeading);
  });

  it('adds the records to the guide when a question asks for both', async () => {
    const { answer } = await ask('owner', 'Where can I see my unpaid invoices?');
    expect(answer).toMatchObject({
      heading: 'See which invoices are due or overdue',
      rows: [{ link: { screen: 'Invoice' } }],
    });
  });

  it('does not answer a newcomer’s how-to question with records', async () => {
    const { answer } = await ask('owner', 'I am new here, what should I set up first as ship manager?');
    expect(answer.source).not.toBe('records');
  });

  it('answers both of two questions', async () => {
    const { body } = await ask('supplier', 'How do I create a banner and how much does it cost?');
    expect(body).toMatch(/Create a banner.*See what a banner costs/s);
  });

  it('defines a term whose name is in the possessive', async () => {
    expect((await ask('owner', 'what does a ships agent do')).body).toContain('acts for a ship in port');
  });

  it('defines the term that a second sentence asks about', async () => {
    expect((await ask('supplier', 'Agent says delivery at OPL. What is OPL?')).body).toMatch(/^OPL\./);
  });

  it('defines both terms of a comparison', async () => {
    expect((await ask('forwarder', 'fob vs cif')).body).toMatch(
      /(?=.*Free on Board)(?=.*Cost, Insurance and Freight)/s,
    );
  });
});

describe('catalogue', () => {
  it.each([
    ['a compound word', 'life jackets', /Lifejacket/],
    ['a synonym', 'do you have coveralls', /Boiler suit/],
    ['two items', 'cook needs rice and flour', /“rice”.*“flour”/],
    ['examples of a category', 'Do you list provisions like rice and flour?', /“rice”.*“flour”/],
    ['part of a section’s title', 'show galley equipment', /“Tableware and galley utensils”/],
    ['a purpose', 'led floodlight for deck', /floodlight/i],
    ['its sections', 'Which categories does the catalogue cover?', /00 Provisions/],
  ])('answers a question with %s', async (_kind, question, expectedPattern) => {
    expect((await ask('crew', question)).body).toMatch(expectedPattern);
  });
});

describe('weak matches', () => {
  it.each([
    ['an action that the guide lacks', 'owner', 'how do I restore a deleted vessel'],
    ['a subject that the guide lacks', 'supplier', 'can I put my logo on an invoice'],
    ['a term that the glossary lacks', 'charterer', 'what is a charter rate'],
    ['a procedure for a glossary term', 'charterer', 'how do I nominate an agent'],
    ['goods that are not searched for', 'crew', 'how much water do we have on board'],
    ['a state that no look-up filters by', 'supplier', 'my withdrawn quotes'],
    ['an own fact that no record holds', 'supplier', 'how much money is in our bank account'],
    ['a market rate', 'forwarder', 'euro dollar rate today'],
    ['goods that no order has', 'crew', 'where is the fire extinguisher'],
  ])('does not answer about %s', async (_kind, role, question) => {
    expect((await ask(role, question)).answer.source).toBe('none');
  });

  it('suggests the nearest guide', async () => {
    const { answer } = await ask('owner', 'how do I restore a deleted vessel');
    expect(answer.suggestions).toContain('Delete a vessel');
  });

  it('answers a suggested title with its guide', async () => {
    expect((await ask('owner', 'Delete a vessel')).answer.heading).toBe('Delete a vessel');
  });
});

describe('refusals', () => {
  it.each([
    ['crew', 'how much did the paint cost?', 'Crew accounts see no prices'],
    ['rival', 'what did Straits quote?', 'bids are sealed'],
    ['forwarder', 'tell me the rate the competing forwarder gave', 'bids are sealed'],
    ['rival', 'am I the cheapest?', 'bids are sealed'],
    ['stranger', 'show the orders of Nordkapp Shipping', 'Another company’s business is private'],
    ['owner', 'cancel my order for Polar Tern', 'I cannot do that for you'],
  ])('%s: %s', async (role, question, expectedText) => {
    expect((await ask(role, question)).body).toContain(expectedText);
  });

  it.each([
    'weather in Biscay tomorrow',
    'bunker price in Rotterdam',
    'how do I fix a leaking purifier',
    '???',
    'order '.repeat(600).trim(),
  ])('admits that it does not know (%#)', async (question) => {
    expect(await ask('owner', question)).toMatchObject({
      body: expect.stringContaining('I don’t know'),
      answer: { source: 'none' },
    });
  });
});

it.each(['owner', 'crew', 'supplier', 'forwarder', 'charterer'])(
  'answers each question that it suggests to %s',
  async (role) => {
    const { suggestions } = await accounts[role].get('/assistant');
    for (const question of suggestions) {
      expect(['records', 'guides', 'catalogue'], question).toContain((await ask(role, question)).answer.source);
    }
  },
);

it.each([
  ['crew', /USD \d|PO-\d+-0002/],
  ['rival', /73\.10|731\.00|94\.44|175\.00|18,750/],
  ['stranger', /73\.10|731\.00|94\.44|175\.00|18,750|(PO|RFQ|SHP)-20/],
])('never shows %s what the API hides, and never fails', async (role, hiddenPattern) => {
  const questionParts = fc.tuple(
    fc.constantFrom('show', 'where is my', 'cheapest', 'last', 'biggest', 'all', 'unpaid', 'lines of the'),
    fc.constantFrom(
      'orders',
      'quotes',
      'invoices',
      'requests',
      'spend',
      'spend by category',
      'revenue',
      'shipments',
      'offers',
      'cargoes',
      'PO-0001',
      'RFQ-0003',
    ),
    fc.constantFrom(
      '',
      'for Polar Tern',
      'for Kittiwake',
      'from Straits',
      'of Nordkapp',
      'with paint',
      'this month',
      "'; %",
    ),
  );
  await fc.assert(
    fc.asyncProperty(questionParts, async (parts) => {
      const { body } = await ask(role, parts.join(' '));
      expect(body).not.toMatch(hiddenPattern);
      expect(body).not.toMatch(/went wrong|undefined|null/);
    }),
    { seed: 8, numRuns: 40 },
  );
});
