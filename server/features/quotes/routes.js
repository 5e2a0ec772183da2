import { listQuery } from '#domain/schemas/fields.js';
import { quoteSchema } from '#domain/schemas/quotes.js';
import { endRfqSchema } from '#domain/schemas/rfqs.js';
import { readRfq } from '#features/rfqs/queries.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { cancelRfq, closeRfq } from './commands/endRfq.js';
import { sendQuote } from './commands/sendQuote.js';
import { withdrawQuote } from './commands/withdrawQuote.js';
import { listInbox } from './inbox.js';
import { listQuotes, readQuote } from './queries.js';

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
    answer: 'A list of requests, without their lines.',
    policy: office('supplier'),
    query: listQuery(),
    handle: ({ actor, query }) => listInbox(actor, query),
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
