import { standingOf } from '#features/points/leaderboard.js';
import { pointsBalance } from '#features/points/points.js';
import { FIRST_STEPS } from './firstSteps.js';
import { summariseChartering, summariseForwarding, summariseOffers, summariseShipping } from './markets.js';
import { arrangeNeeds } from './needs.js';
import { summariseInvoices, summariseOrders } from './orders.js';
import { summariseBuying, summariseInbox, summariseRequisitions } from './requests.js';
import { nextArrivals, nextDeliveries, nextLaycans, nextPortCalls } from './upcoming.js';

const asSide = (side, summarise) => (actor) => summarise(actor, side);
const tradeAs = (side) => [asSide(side, summariseOrders), asSide(side, summariseInvoices)];

// Each part gives `{counts, needs}`.
const HOMES = {
  owner: { parts: [summariseBuying, ...tradeAs('buyer'), summariseShipping, summariseOffers], next: nextPortCalls },
  crew: { parts: [summariseRequisitions, asSide('crew', summariseOrders)], next: nextPortCalls },
  supplier: { parts: [summariseInbox, ...tradeAs('supplier'), summariseShipping], next: nextDeliveries },
  forwarder: { parts: [summariseForwarding], next: nextArrivals },
  charterer: { parts: [summariseChartering, summariseShipping], next: nextLaycans },
};

const countPoints = async ({ userId, companyId }) => ({
  points: await pointsBalance(userId),
  rank: (await standingOf(companyId, 'month')).rank,
});

/** Home for one of the user's roles: the one that is asked for, or else the first. */
export async function readHome(actor, { role: asked }) {
  const roles = actor.isCrew ? ['crew'] : actor.roles;
  const role = roles.includes(asked) ? asked : roles[0];
  const { parts, next } = HOMES[role];
  const summaries = await Promise.all(parts.map((summarise) => summarise(actor, role)));
  return {
    role,
    firstStep: await FIRST_STEPS[role](actor),
    needs: arrangeNeeds(summaries.flatMap(({ needs }) => needs)),
    counts: Object.assign(await countPoints(actor), ...summaries.map(({ counts }) => counts)),
    upcoming: await next(actor),
  };
}
