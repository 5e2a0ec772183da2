import { createRedemption, createReward, givePoints } from '#test/rewards.js';
import { row } from '../cast.js';
import { staffOnly } from '../staffOnly.js';

async function redeemed({ owner, staff }) {
  const { id } = await createRedemption(owner, staff);
  return { params: { id }, secrets: [id, owner.user.id, owner.user.email] };
}

const asOwner = async (cast) => ({ as: cast.owner, ...(await redeemed(cast)) });

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /points': row([401, 200, 200, 200, 200], asOwner),
  'GET /leaderboard': row([401, 200, 200, 200, 200], asOwner),
  'GET /rewards': row([401, 200, 200, 200, 200], asOwner),
  'GET /redemptions': row([401, 200, 200, 200, 200], asOwner),
  'POST /redemptions': row(
    [401, 409, 409, 409, 409],
    async ({ owner, staff }) => {
      await givePoints(owner, 'referral_qualified');
      return { as: owner, body: { rewardId: (await createReward(staff)).id } };
    },
    { changesCast: true },
  ),
  'POST /redemptions/:id/cancel': row([401, 404, 404, 404, 404], asOwner),
  'GET /staff/rewards': staffOnly(),
  'POST /staff/rewards': staffOnly(() => ({ body: { name: 'Port guide', cost: 50 } })),
  'PATCH /staff/rewards/:id': staffOnly(async ({ staff }) => ({
    params: await createReward(staff),
    body: { cost: 1 },
  })),
  'GET /staff/redemptions': staffOnly(redeemed),
  'GET /staff/redemptions/:id': staffOnly(redeemed),
  'POST /staff/redemptions/:id/fulfil': staffOnly(redeemed),
  'POST /staff/redemptions/:id/decline': staffOnly(async (cast) => ({
    ...(await redeemed(cast)),
    body: { reason: 'Out of stock.' },
  })),
};
