import { listQuery } from '#domain/schemas/fields.js';
import {
  freightInboxQuery,
  freightQuoteSchema,
  freightRequestListQuery,
  freightRequestSchema,
} from '#domain/schemas/freight.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { acceptFreightQuote } from './commands/acceptFreightQuote.js';
import { cancelFreightRequest } from './commands/cancelFreightRequest.js';
import { requestFreight } from './commands/requestFreight.js';
import { sendFreightQuote } from './commands/sendFreightQuote.js';
import { withdrawFreightQuote } from './commands/withdrawFreightQuote.js';
import { presentFreightQuote } from './presenter.js';
import { compareQuotes, listInbox, listOwnRequests, readFreightRequest } from './requestQueries.js';
import { readShipment } from './shipmentQueries.js';

export default [
  route('GET /freight-requests', {
    summary: 'List your company’s freight requests, newest first',
    answer: 'A list of requests, each with its number of `liveQuotes`.',
    policy: office(),
    query: freightRequestListQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listOwnRequests(actor, query),
  }),
  route('GET /freight-inbox', {
    summary: 'List the freight requests that you may quote, or have quoted',
    answer: 'A list of requests, each with your `ownQuoteStatus`.',
    policy: office('forwarder'),
    query: freightInboxQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listInbox(actor, query),
  }),
  route('POST /freight-requests', {
    summary: 'Ask all forwarders for a quote',
    answer: 'The request.',
    policy: office(),
    body: freightRequestSchema,
    status: 201,
    handle: async ({ actor, body }) => readFreightRequest(actor, (await requestFreight(actor, body)).id),
  }),
  route('GET /freight-requests/:id', {
    summary: 'Read a freight request',
    answer: 'The request, with `chargeableWeightKg` for air, and for its two parties the `shipmentId`.',
    policy: office(),
    isOffloadable: true,
    handle: ({ actor, params }) => readFreightRequest(actor, params.id),
  }),
  route('POST /freight-requests/:id/cancel', {
    summary: 'Cancel an open freight request',
    answer: 'The request.',
    policy: office(),
    async handle({ actor, params }) {
      await cancelFreightRequest(actor, params.id);
      return readFreightRequest(actor, params.id);
    },
  }),
  route('GET /freight-requests/:id/quotes', {
    summary: 'Compare each forwarder’s latest quote; a forwarder gets only its own',
    answer:
      'A list of quotes with `convertedPrice`, `arrivesOn`, `isCheapest`, `isFastest` and `lacks`, plus your `currency` and `missingRates`.',
    policy: office(),
    query: listQuery(),
    handle: ({ actor, params, query }) => compareQuotes(actor, params.id, query),
  }),
  route('POST /freight-requests/:id/quotes', {
    summary: 'Send a freight quote, in place of your last',
    answer: 'The quote.',
    policy: office('forwarder'),
    body: freightQuoteSchema,
    status: 201,
    async handle({ actor, params, body }) {
      const { quote, request } = await sendFreightQuote(actor, params.id, body);
      return presentFreightQuote(quote, request, actor);
    },
  }),
  route('POST /freight-quotes/:id/withdraw', {
    summary: 'Withdraw your freight quote',
    answer: 'The quote.',
    policy: office('forwarder'),
    async handle({ actor, params }) {
      const { quote, request } = await withdrawFreightQuote(actor, params.id);
      return presentFreightQuote(quote, request, actor);
    },
  }),
  route('POST /freight-quotes/:id/accept', {
    summary: 'Accept a freight quote, which rejects the others',
    answer: 'The shipment.',
    policy: office(),
    status: 201,
    handle: async ({ actor, params }) => readShipment(actor, (await acceptFreightQuote(actor, params.id)).id),
  }),
];
