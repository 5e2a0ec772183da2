// Look-ups read through the API's own GET routes, so its policies, queries and presenters apply unchanged.
import accountRoutes from '#features/accounts/routes.js';
import bannerRoutes from '#features/banners/routes.js';
import catalogueRoutes from '#features/catalogue/routes.js';
import charterRoutes from '#features/charter/routes.js';
import colleagueRoutes from '#features/colleagues/routes.js';
import companyRoutes from '#features/companies/routes.js';
import consultationRoutes from '#features/consultations/routes.js';
import fleetRoutes from '#features/fleet/routes.js';
import freightRoutes from '#features/freight/routes.js';
import homeRoutes from '#features/home/routes.js';
import invoiceRoutes from '#features/invoices/routes.js';
import notificationRoutes from '#features/notifications/routes.js';
import orderRoutes from '#features/orders/routes.js';
import quoteRoutes from '#features/quotes/routes.js';
import referralRoutes from '#features/referrals/routes.js';
import reviewRoutes from '#features/reviews/routes.js';
import rewardRoutes from '#features/rewards/routes.js';
import rfqRoutes from '#features/rfqs/routes.js';
import threadRoutes from '#features/threads/routes.js';
import ticketRoutes from '#features/tickets/routes.js';
import voyageRoutes from '#features/voyages/routes.js';
import { validate } from '#platform/http/readCall.js';

const GET_ROUTES = new Map(
  [
    ...[accountRoutes, bannerRoutes, catalogueRoutes, charterRoutes, colleagueRoutes, companyRoutes],
    ...[consultationRoutes, fleetRoutes, freightRoutes, homeRoutes, invoiceRoutes, notificationRoutes, orderRoutes],
    ...[quoteRoutes, referralRoutes, reviewRoutes, rewardRoutes, rfqRoutes, threadRoutes, ticketRoutes, voyageRoutes],
  ]
    .flat()
    .filter(({ method }) => method === 'GET')
    .map((route) => [route.path, route]),
);

/** Calls the GET route declared at `path` as `actor`. `id` fills the path's `:id`; other fields are the query. */
export async function readRoute(actor, path, { id, ...query } = {}) {
  const route = GET_ROUTES.get(path);
  route.policy.enforce(actor, route);
  return route.handle({ actor, params: { id }, query: route.query && validate(route.query, query) });
}
