import { listQuery, reasonSchema } from '#domain/schemas/fields.js';
import { fulfilmentSchema, redemptionListQuery, rewardChangesSchema, rewardSchema } from '#domain/schemas/rewards.js';
import { staff } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { declineRedemption, fulfilRedemption } from './commands/endRedemption.js';
import { addReward, changeReward } from './commands/saveReward.js';
import { presentReward } from './presenter.js';
import { listRedemptionsForStaff, listRewards, readRedemptionForStaff } from './queries.js';

// Only the id is stored for a replay: the rest is the user's personal data.
const answering = (command) => ({
  answer: 'The redemption.',
  policy: staff,
  handle: async ({ actor, params, body }) => ({ id: (await command(actor, params.id, body)).id }),
  finish: ({ id }) => readRedemptionForStaff(id),
});

export const staffRoutes = [
  route('GET /staff/rewards', {
    summary: 'List all rewards, also those that are not on offer',
    answer: 'A list of `{id, name, description, cost, onOffer}`.',
    policy: staff,
    query: listQuery(),
    handle: ({ query }) => listRewards(query),
  }),
  route('POST /staff/rewards', {
    summary: 'Add a reward',
    answer: 'The reward.',
    policy: staff,
    body: rewardSchema,
    status: 201,
    handle: async ({ actor, body }) => presentReward(await addReward(actor, body)),
  }),
  route('PATCH /staff/rewards/:id', {
    summary: 'Change a reward, or take it off offer',
    answer: 'The reward. Earlier redemptions keep their name and cost.',
    policy: staff,
    body: rewardChangesSchema,
    handle: async ({ actor, params, body }) => presentReward(await changeReward(actor, params.id, body)),
  }),
  route('GET /staff/redemptions', {
    summary: 'List redemptions: the requested ones oldest first, others newest first',
    answer: 'A list of redemptions, each with `userName`, `userEmail`, `companyName` and `companyAddress`.',
    policy: staff,
    query: redemptionListQuery,
    handle: ({ query }) => listRedemptionsForStaff(query),
  }),
  route('GET /staff/redemptions/:id', {
    summary: 'Read a redemption',
    answer: 'The redemption, with its user’s present `balance`.',
    policy: staff,
    handle: ({ params }) => readRedemptionForStaff(params.id),
  }),
  route('POST /staff/redemptions/:id/fulfil', {
    summary: 'Mark a redemption as fulfilled, with a note to its user',
    body: fulfilmentSchema,
    ...answering(fulfilRedemption),
  }),
  route('POST /staff/redemptions/:id/decline', {
    summary: 'Decline a redemption, which gives its points back',
    body: reasonSchema,
    ...answering(declineRedemption),
  }),
];
