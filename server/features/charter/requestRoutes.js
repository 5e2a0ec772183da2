import {
  charterInvitationSchema,
  charterOfferSchema,
  charterRequestListQuery,
  charterRequestSchema,
  marketQuery,
} from '#domain/schemas/charter.js';
import { listQuery } from '#domain/schemas/fields.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { cancelCharterRequest } from './commands/cancelCharterRequest.js';
import { inviteOffer } from './commands/inviteOffer.js';
import { sendOffer, withdrawOffer } from './commands/offers.js';
import { postCharterRequest } from './commands/postCharterRequest.js';
import { listFittingListings } from './listingQueries.js';
import { compareOffers, listOwnOffers, readOffer } from './offerQueries.js';
import { listFleetFit, listMarketRequests, listOwnRequests, readCharterRequest } from './requestQueries.js';

export default [
  route('GET /charter-market', {
    summary: 'List the open charter requests, soonest cancelling day first',
    answer: 'A list of requests, each with your `ownOfferStatus`.',
    policy: office('owner', 'charterer'),
    query: marketQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listMarketRequests(actor, query),
  }),
  route('GET /charter-requests', {
    summary: 'List your company’s charter requests, newest first',
    answer: 'A list of requests, each with its number of `liveOffers`.',
    policy: office('charterer'),
    query: charterRequestListQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listOwnRequests(actor, query),
  }),
  route('POST /charter-requests', {
    summary: 'Post a charter request',
    answer: 'The request.',
    policy: office('charterer'),
    body: charterRequestSchema,
    status: 201,
    handle: async ({ actor, body }) => readCharterRequest(actor, (await postCharterRequest(actor, body)).id),
  }),
  route('GET /charter-requests/:id', {
    summary: 'Read a charter request',
    answer: 'The request, and for its two parties the `fixtureId`.',
    policy: office('owner', 'charterer'),
    isOffloadable: true,
    handle: ({ actor, params }) => readCharterRequest(actor, params.id),
  }),
  route('POST /charter-requests/:id/cancel', {
    summary: 'Cancel an open charter request, which declines its offers',
    answer: 'The request.',
    policy: office('charterer'),
    async handle({ actor, params }) {
      await cancelCharterRequest(actor, params.id);
      return readCharterRequest(actor, params.id);
    },
  }),
  route('GET /charter-requests/:id/vessels', {
    summary: 'See which of your vessels fit a request',
    answer: 'A list of vessels, best first, with `misfits`, `canOffer` and `isInvited`.',
    policy: office('owner'),
    query: listQuery(),
    handle: ({ actor, params, query }) => listFleetFit(actor, params.id, query),
  }),
  route('GET /charter-requests/:id/listings', {
    summary: 'See which listed vessels fit your request',
    answer: 'A list of listings, with `isInvited`.',
    policy: office('charterer'),
    query: listQuery(),
    handle: ({ actor, params, query }) => listFittingListings(actor, params.id, query),
  }),
  route('POST /charter-requests/:id/invitations', {
    summary: 'Invite the owner of a listed vessel to offer it',
    policy: office('charterer'),
    body: charterInvitationSchema,
    status: 204,
    handle: ({ actor, params, body }) => inviteOffer(actor, params.id, body.listingId),
  }),
  route('GET /charter-requests/:id/offers', {
    summary: 'Compare each vessel’s latest offer; an owner gets only its own',
    answer:
      'A list of offers with `convertedRate`, `isLowest` and `obstacle`, plus your `currency` and `missingRates`.',
    policy: office('owner', 'charterer'),
    query: listQuery(),
    handle: ({ actor, params, query }) => compareOffers(actor, params.id, query),
  }),
  route('POST /charter-requests/:id/offers', {
    summary: 'Offer a vessel, in place of your last offer of it',
    answer: 'The offer.',
    policy: office('owner'),
    body: charterOfferSchema,
    status: 201,
    handle: async ({ actor, params, body }) => readOffer(actor, (await sendOffer(actor, params.id, body)).id),
  }),
  route('GET /charter-offers', {
    summary: 'List your company’s offers, newest first',
    answer: 'A list of offers, each with its `request`.',
    policy: office('owner'),
    query: listQuery(),
    isOffloadable: true,
    handle: ({ actor, query }) => listOwnOffers(actor, query),
  }),
  route('POST /charter-offers/:id/withdraw', {
    summary: 'Withdraw your offer',
    answer: 'The offer.',
    policy: office('owner'),
    async handle({ actor, params }) {
      await withdrawOffer(actor, params.id);
      return readOffer(actor, params.id);
    },
  }),
];
