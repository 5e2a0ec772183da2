import fs from 'node:fs/promises';
import { LIMITS } from '#domain/limits.js';
import { listQuery } from '#domain/schemas/fields.js';
import { currencyQuery, inboxQuery, quoteSchema } from '#domain/schemas/quotes.js';
import { endRfqSchema } from '#domain/schemas/rfqs.js';
import { tableChoiceSchema } from '#domain/schemas/tableChoice.js';
import { readRfq } from '#features/rfqs/queries.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { cancelRfq, closeRfq } from './commands/endRfq.js';
import { sendQuote } from './commands/sendQuote.js';
import { declineRequest, openRequest } from './commands/visitRequest.js';
import { withdrawQuote } from './commands/withdrawQuote.js';
import { exportComparison } from './compare/exportComparison.js';
import { readComparison } from './compare/readComparison.js';
import { listInbox, readInboxRequest } from './inbox.js';
import { listLastPrices } from './lastPrices.js';
import { readPriceSheet } from './priceSheet/readPriceSheet.js';
import { writePriceSheet } from './priceSheet/writePriceSheet.js';
import { listQuotes, readQuote } from './queries.js';
import { drawQuotePdf } from './quotePdf.js';

const ending = (summary, end) => ({
  summary,
  answer: 'The request.',
  policy: office('owner'),
  body: endRfqSchema,
  handle: async ({ actor, params, body }) => readRfq(actor, (await end(actor, params.id, body)).id),
});

export default [
  route('GET /inbox', {
    summary: 'List the requests that you may quote, due soonest first',
    description: 'With the `state` won or lost, it lists the requests that were so decided, newest first.',
    answer: 'A list of requests, without their lines, each with your `state` and `quote`.',
    policy: office('supplier'),
    query: inboxQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listInbox(actor, query),
  }),
  route('GET /inbox/:id', {
    summary: 'Read a request that was sent to you',
    answer: 'The request with its `lines`, and your `state`, `quote` and `orders`.',
    policy: office('supplier'),
    handle: ({ actor, params }) => readInboxRequest(actor, params.id),
  }),
  route('POST /rfqs/:id/opened', {
    summary: 'Let the buyer see that you have opened its request, which also opens your thread with it',
    policy: office('supplier'),
    handle: ({ actor, params }) => openRequest(actor, params.id),
  }),
  route('POST /rfqs/:id/decline', {
    summary: 'Tell the buyer that you will not quote; a later quote takes this back',
    policy: office('supplier'),
    body: endRfqSchema,
    handle: ({ actor, params, body }) => declineRequest(actor, params.id, body),
  }),
  route('GET /rfqs/:id/last-prices', {
    summary: 'Find what you last paid, or last quoted, for a request’s lines',
    description: 'It looks in your latest 500 orders or quotes: by code, else by description, and in the same unit.',
    answer: '`{items}`, each `{rfqLineId, unitPrice, currency, day}`.',
    policy: office('owner', 'supplier'),
    query: currencyQuery,
    handle: ({ actor, params, query }) => listLastPrices(actor, params.id, query),
  }),
  route('GET /rfqs/:id/price-sheet', {
    summary: 'Download a request as a price sheet',
    answer: 'An .xlsx file.',
    policy: office('supplier'),
    query: currencyQuery,
    handle: async ({ actor, params, query }) =>
      writePriceSheet(await readInboxRequest(actor, params.id), query.currency ?? actor.currency),
  }),
  route('POST /rfqs/:id/price-sheet', {
    summary: 'Read a filled price sheet, saving nothing',
    answer: '`{currency, rows, skipped, layout}`. A row is a quote’s line with its `row` and `problems`.',
    policy: office('supplier'),
    upload: { maxBytes: LIMITS.spreadsheetBytes },
    query: currencyQuery,
    body: tableChoiceSchema,
    savesNothing: true,
    async handle({ actor, params, query, body, file }) {
      const { lines } = await readInboxRequest(actor, params.id);
      return readPriceSheet(await fs.readFile(file.path), lines, {
        ...body,
        currency: query.currency ?? actor.currency,
      });
    },
  }),
  route('POST /rfqs/:id/quotes', {
    summary: 'Send a quote, which withdraws your last one for this request',
    description: 'A line of the request that the quote does not name is not available.',
    answer: 'The quote, with `total` and `payable`.',
    policy: office('supplier'),
    body: quoteSchema,
    status: 201,
    handle: async ({ actor, params, body }) => readQuote(actor, (await sendQuote(actor, params.id, body)).id),
  }),
  route('GET /rfqs/:id/quotes', {
    summary: 'Compare each supplier’s latest quote',
    answer:
      'A list of quotes, best first, with `currency`, `bestSingle` and `bestBasket`. A supplier gets only its own quote.',
    policy: office('owner', 'supplier'),
    query: listQuery(),
    handle: ({ actor, params, query }) => listQuotes(actor, params.id, query),
  }),
  route('GET /rfqs/:id/comparison', {
    summary: 'Read the whole table of a request’s lines and quotes',
    answer:
      '`{request, lines, quotes, orders, currency, bestSingle, bestBasket}`. A quote’s `lines` follow the request’s.',
    policy: office('owner'),
    handle: ({ actor, params }) => readComparison(actor, params.id),
  }),
  route('GET /rfqs/:id/comparison/export', {
    summary: 'Export the comparison',
    answer: 'An .xlsx file.',
    policy: office('owner'),
    handle: async ({ actor, params }) => exportComparison(await readComparison(actor, params.id)),
  }),
  route('GET /quotes/:id/pdf', {
    summary: 'Print a quote',
    answer: 'A PDF.',
    policy: office('owner', 'supplier'),
    handle: ({ actor, params }) => drawQuotePdf(actor, params.id),
  }),
  route('GET /quotes/:id', {
    summary: 'Read a quote',
    answer: 'The quote with its `lines`.',
    policy: office('owner', 'supplier'),
    handle: ({ actor, params }) => readQuote(actor, params.id),
  }),
  route('POST /quotes/:id/withdraw', {
    summary: 'Withdraw your quote',
    answer: 'The quote.',
    policy: office('supplier'),
    handle: async ({ actor, params }) => readQuote(actor, (await withdrawQuote(actor, params.id)).id),
  }),
  route('POST /rfqs/:id/cancel', ending('Cancel a request that has no order', cancelRfq)),
  route('POST /rfqs/:id/close', ending('Close a request, so that its open lines are no longer quoted', closeRfq)),
];
