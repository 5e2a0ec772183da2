import { listingChangesSchema, listingListQuery, listingSchema } from '#domain/schemas/charter.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { changeListing, listVessel, withdrawListing } from './commands/listings.js';
import { listListings, readListing } from './listingQueries.js';

export default [
  route('GET /charter-listings', {
    summary: 'List the vessels on the charter market, soonest open first',
    answer: 'A list of listings. `to` keeps those that are open by that day.',
    policy: office('owner', 'charterer'),
    query: listingListQuery,
    handle: ({ actor, query }) => listListings(actor, query),
  }),
  route('POST /charter-listings', {
    summary: 'List an idle vessel for charter',
    answer: 'The listing.',
    policy: office('owner'),
    body: listingSchema,
    status: 201,
    handle: async ({ actor, body }) => readListing(actor, (await listVessel(actor, body)).id),
  }),
  route('GET /charter-listings/:id', {
    summary: 'Read a listing that is on the market, or your own',
    answer: '`{id, status, isOnMarket, vessel, owner, openPort, openPortName, openDate, note, actions}`',
    policy: office('owner', 'charterer'),
    handle: ({ actor, params }) => readListing(actor, params.id),
  }),
  route('PATCH /charter-listings/:id', {
    summary: 'Change where or when a listed vessel is open',
    answer: 'The listing.',
    policy: office('owner'),
    body: listingChangesSchema,
    async handle({ actor, params, body }) {
      await changeListing(actor, params.id, body);
      return readListing(actor, params.id);
    },
  }),
  route('POST /charter-listings/:id/withdraw', {
    summary: 'Take a vessel off the market',
    answer: 'The listing.',
    policy: office('owner'),
    async handle({ actor, params }) {
      await withdrawListing(actor, params.id);
      return readListing(actor, params.id);
    },
  }),
];
