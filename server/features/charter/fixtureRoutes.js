import { fixSchema, fixtureListQuery } from '#domain/schemas/charter.js';
import { listQuery, reasonSchema } from '#domain/schemas/fields.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { cancelFixture, completeFixture } from './commands/endFixture.js';
import { fixOffer } from './commands/fixOffer.js';
import { listFixtures, listVesselCharters, readFixture } from './fixtureQueries.js';
import { downloadRecap } from './recapPdf.js';

const eitherSide = office('owner', 'charterer');

export default [
  route('POST /charter-requests/:id/fix', {
    summary: 'Fix an offer, which declines the others and marks the vessel chartered',
    answer: 'The fixture.',
    policy: office('charterer'),
    body: fixSchema,
    handle: async ({ actor, params, body }) => readFixture(actor, (await fixOffer(actor, params.id, body.offerId)).id),
  }),
  route('GET /fixtures', {
    summary: 'List your company’s fixtures, newest first',
    answer: 'A list of fixtures.',
    policy: eitherSide,
    query: fixtureListQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listFixtures(actor, query),
  }),
  route('GET /vessels/:id/charters', {
    summary: 'List a vessel’s fixtures, newest first',
    answer: 'A list of fixtures, plus the open `listing` and the `actions` that the vessel allows.',
    policy: office('owner'),
    query: listQuery(),
    handle: ({ actor, params, query }) => listVesselCharters(actor, params.id, query),
  }),
  route('GET /fixtures/:id', {
    summary: 'Read a fixture’s recap',
    answer: 'The fixture, with both sides’ `contacts` and its `timeline`.',
    policy: eitherSide,
    isOffloadable: true,
    handle: ({ actor, params }) => readFixture(actor, params.id),
  }),
  route('GET /fixtures/:id/pdf', {
    summary: 'Download a fixture’s recap',
    answer: 'A PDF.',
    policy: eitherSide,
    handle: ({ actor, params }) => downloadRecap(actor, params.id),
  }),
  route('POST /fixtures/:id/complete', {
    summary: 'Mark a fixture completed',
    answer: 'The fixture.',
    policy: eitherSide,
    async handle({ actor, params }) {
      await completeFixture(actor, params.id);
      return readFixture(actor, params.id);
    },
  }),
  route('POST /fixtures/:id/cancel', {
    summary: 'Cancel a fixture, which opens its request again',
    answer: 'The fixture.',
    policy: eitherSide,
    body: reasonSchema,
    async handle({ actor, params, body }) {
      await cancelFixture(actor, params.id, body);
      return readFixture(actor, params.id);
    },
  }),
];
