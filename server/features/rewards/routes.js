import { listQuery } from '#domain/schemas/fields.js';
import { leaderboardQuery, redemptionSchema } from '#domain/schemas/rewards.js';
import { readLeaderboard } from '#features/points/leaderboard.js';
import { officeOrCrew, signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { cancelRedemption } from './commands/endRedemption.js';
import { redeemReward } from './commands/redeemReward.js';
import { listPoints } from './history.js';
import { presentRedemption } from './presenter.js';
import { listOwnRedemptions, listRewards } from './queries.js';
import { staffRoutes } from './staffRoutes.js';

export default [
  route('GET /points', {
    summary: 'List the points that you earned and spent, newest first',
    answer: 'A list of `{id, action, points, at, takenBackAt, subject, linkedType, linkedId}`, with your `balance`.',
    policy: signedIn,
    query: listQuery(),
    handle: ({ actor, query }) => listPoints(actor, query),
  }),
  route('GET /leaderboard', {
    summary: 'Rank companies by the points that their users earned this month (UTC) or in all time',
    answer: 'A list of `{rank, companyId, name, points}`, with your company’s `own` entry. Equal points share a rank.',
    policy: signedIn,
    query: leaderboardQuery,
    handle: ({ actor, query }) => readLeaderboard(actor, query),
  }),
  route('GET /rewards', {
    summary: 'List the rewards on offer, cheapest first',
    answer: 'A list of `{id, name, description, cost}`.',
    policy: signedIn,
    query: listQuery(),
    handle: ({ query }) => listRewards(query, { onOffer: true }),
  }),
  route('GET /redemptions', {
    summary: 'List the rewards that you redeemed, newest first',
    answer: 'A list of `{id, rewardId, name, cost, status, note, at, actions}`.',
    policy: signedIn,
    query: listQuery(),
    handle: ({ actor, query }) => listOwnRedemptions(actor, query),
  }),
  route('POST /redemptions', {
    summary: 'Spend points on a reward',
    answer: 'The redemption. It is refused if the reward’s cost is not the `cost` that you give.',
    policy: officeOrCrew(),
    body: redemptionSchema,
    status: 201,
    handle: async ({ actor, body }) => presentRedemption(await redeemReward(actor, body)),
  }),
  route('POST /redemptions/:id/cancel', {
    summary: 'Cancel a redemption that staff have not answered, and get its points back',
    answer: 'The redemption.',
    policy: signedIn,
    handle: async ({ actor, params }) => presentRedemption(await cancelRedemption(actor, params.id)),
  }),
  ...staffRoutes,
];
