import { seenVersionSchema, staffBannersQuery } from '#domain/schemas/banners.js';
import { reasonSchema } from '#domain/schemas/fields.js';
import { staff } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { approveBanner, confirmTransfer, giveUpOnTransfer, rejectBanner } from './commands/reviewBanner.js';
import { readTerms } from './pricing.js';
import { listBannersForStaff, readBanner } from './queries.js';

const decision = (name, command, body, summary) =>
  route(`POST /staff/banners/:id/${name}`, {
    summary,
    answer: 'The banner.',
    policy: staff,
    body,
    async handle({ actor, params: { id }, body: given }) {
      await command(actor, id, given);
      return readBanner('staff', { id });
    },
  });

export const staffRoutes = [
  route('GET /staff/banners', {
    summary: 'List banners: those that await a transfer or a review by longest wait, others newest first',
    answer: 'A list of banners, with `isOnSale`: whether suppliers can buy one.',
    policy: staff,
    query: staffBannersQuery,
    handle: async ({ query }) => ({
      ...(await listBannersForStaff(query)),
      isOnSale: (await readTerms()).dayPrice !== null,
    }),
  }),
  route('GET /staff/banners/:id', {
    summary: 'Read any banner',
    answer: 'The banner, with what staff may do as its `actions`.',
    policy: staff,
    handle: ({ params: { id } }) => readBanner('staff', { id }),
  }),
  decision('confirm-payment', confirmTransfer, seenVersionSchema, 'Confirm that a banner’s bank transfer has arrived'),
  decision('fail-payment', giveUpOnTransfer, reasonSchema, 'Tell a supplier that its bank transfer has not arrived'),
  decision('approve', approveBanner, seenVersionSchema, 'Approve a paid banner'),
  decision('reject', rejectBanner, reasonSchema, 'Reject a paid banner, or take down a live one'),
];
