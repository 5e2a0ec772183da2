import { BANNER_IMAGE } from '#domain/banners.js';
import { LIMITS } from '#domain/limits.js';
import { bannerSchema, seenVersionSchema, showingQuery } from '#domain/schemas/banners.js';
import { listQuery } from '#domain/schemas/fields.js';
import { prepareDocument, removingRefusedFile } from '#features/documents/commands/addDocument.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { countTap, countView } from './commands/countVisit.js';
import { endBanner } from './commands/endBanner.js';
import { checkOwnPayment, recordPayment, startPayment } from './commands/payForBanner.js';
import { changeBanner, createBanner } from './commands/saveBanner.js';
import { ownBanner } from './policy.js';
import { readTerms } from './pricing.js';
import { listOwnBanners, readBanner } from './queries.js';
import { listShowing } from './showing.js';
import { staffRoutes } from './staffRoutes.js';

const suppliers = office('supplier');
const buyers = office('owner');

const readOwn = (actor, id) => readBanner('supplier', ownBanner(actor, id));
const prepareImage = ({ file }) => file && prepareDocument(file, { crop: BANNER_IMAGE });

export default [
  route('GET /banners/terms', {
    summary: 'Read what a day of a banner costs, and how it is paid',
    answer: '`{dayPrice, currency, paymentMethod}`. `dayPrice` is null while banners are not on sale.',
    policy: suppliers,
    handle: readTerms,
  }),
  route('GET /banners', {
    summary: 'List your company’s banners, newest first',
    answer: 'A list of banners, each with its `views` and `taps`.',
    policy: suppliers,
    query: listQuery(),
    handle: ({ actor, query }) => listOwnBanners(actor, query),
  }),
  route('POST /banners', {
    summary: 'Create a banner from an image, which is cut to 600 × 400 pixels',
    answer: 'The banner, with the server’s `price`. Its image is the document `imageKey`.',
    policy: suppliers,
    upload: { maxBytes: LIMITS.documentBytes },
    body: bannerSchema,
    status: 201,
    prepare: prepareImage,
    handle: removingRefusedFile(async ({ actor, body, prepared }) =>
      readOwn(actor, (await createBanner(actor, body, prepared)).id),
    ),
  }),
  route('GET /banners/:id', {
    summary: 'Read one of your banners',
    answer: 'The banner, with its payment, `daily` views and taps, `timeline` and `actions`.',
    policy: suppliers,
    handle: ({ actor, params }) => readOwn(actor, params.id),
  }),
  route('PUT /banners/:id', {
    summary: 'Change a banner that is not live, with or without a new image',
    answer: 'The banner. An unpaid one is priced anew. A rejected one is in review again, at no cost.',
    policy: suppliers,
    upload: { maxBytes: LIMITS.documentBytes, optional: true },
    body: bannerSchema,
    prepare: prepareImage,
    handle: removingRefusedFile(async ({ actor, params, body, prepared }) => {
      await changeBanner(actor, params.id, body, prepared);
      return readOwn(actor, params.id);
    }),
  }),
  route('POST /banners/:id/pay', {
    summary: 'Start a banner’s payment',
    answer:
      'The banner, with `paymentStatus`, `paymentRef`, and `paymentInstructions` or `paymentUrl`. A second call starts nothing.',
    policy: suppliers,
    body: seenVersionSchema,
    prepare: ({ actor, params, body }) => startPayment(actor, params.id, body),
    async handle({ actor, params, prepared }) {
      await recordPayment(actor, params.id, prepared);
      return readOwn(actor, params.id);
    },
  }),
  route('POST /banners/:id/check-payment', {
    summary: 'Ask the payment service what has become of a pending payment',
    answer: 'The banner.',
    policy: suppliers,
    prepare: ({ actor, params }) => checkOwnPayment(actor, params.id),
    handle: ({ actor, params }) => readOwn(actor, params.id),
  }),
  route('POST /banners/:id/end', {
    summary: 'Withdraw a banner, or end it early. Nothing is refunded',
    answer: 'The banner.',
    policy: suppliers,
    async handle({ actor, params }) {
      await endBanner(actor, params.id);
      return readOwn(actor, params.id);
    },
  }),
  route('GET /banners/showing', {
    summary: 'Read up to three banners for a catalogue category or, without one, for your ports and recent categories',
    answer:
      '`{items}` of `{id, headline, imageKey, supplierId, supplierName, targetName, startDate, endDate, timeZone}`',
    policy: buyers,
    query: showingQuery,
    handle: ({ actor, query }) => listShowing(actor, query),
  }),
  route('POST /banners/:id/views', {
    summary: 'Count that you were shown a banner, once a day',
    policy: buyers,
    status: 204,
    handle: ({ actor, params }) => countView(actor, params.id),
  }),
  route('POST /banners/:id/taps', {
    summary: 'Count that you opened a banner, once a day',
    policy: buyers,
    status: 204,
    handle: ({ actor, params }) => countTap(actor, params.id),
  }),
  ...staffRoutes,
];
