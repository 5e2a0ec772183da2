import { createCharterer, createForwarder, createOwner, createStaff, createSupplier } from '#test/accounts.js';
import { checkScreens } from './support/checkScreens.js';
import { test } from './support/index.js';

const LONG_COMPANY_NAME = 'Compagnie Maritime Transatlantique et Méditerranéenne S.A.S.';

// Overriding a worker option starts another worker, so no other file's records show in the shared lists.
test.use({ serverSettings: {}, serviceWorkers: 'block' });

test('a new owner’s screens are accessible and fit the window', async ({ openAs }) => {
  const page = await openAs(await createOwner({ name: LONG_COMPANY_NAME }));
  const paths = {
    Home: '/',
    Fleet: '/fleet',
    Requests: '/requests',
    RequestEditor: '/requests/draft',
    Orders: '/orders',
    Invoices: '/invoices',
    Freight: '/freight',
    CharterMarket: '/charter',
    CharterOffers: '/charter/offers',
    ListingEditor: '/charter/list-vessel',
    Rewards: '/rewards',
    Leaderboard: '/rewards/leaderboard',
    PointsHistory: '/rewards/history',
    Redemptions: '/rewards/redeemed',
    Assistant: '/assistant',
    Referral: '/referral',
    Consultations: '/consultations',
    NewConsultation: '/consultations/new',
    Tickets: '/tickets',
    Notifications: '/notifications',
    Profile: '/profile',
  };
  await checkScreens(page, paths, 'owner-empty');
});

test('a new chandler’s screens are accessible and fit the window', async ({ openAs }) => {
  const chandler = await createSupplier({ name: LONG_COMPANY_NAME });
  const paths = {
    Home: '/',
    Inbox: '/inbox',
    Orders: '/orders',
    Banners: '/banners',
    SupplyPorts: '/profile/supply-ports',
    Company: `/companies/${chandler.company.id}`,
  };
  await checkScreens(await openAs(chandler), paths, 'chandler-empty');
});

test('a new forwarder’s screens are accessible and fit the window', async ({ openAs }) => {
  const page = await openAs(await createForwarder({ name: LONG_COMPANY_NAME }));
  await checkScreens(page, { Home: '/', Freight: '/freight', Shipments: '/shipments' }, 'forwarder-empty');
});

test('a new charterer’s screens are accessible and fit the window', async ({ openAs }) => {
  const page = await openAs(await createCharterer({ name: LONG_COMPANY_NAME }));
  const paths = { Home: '/', CharterMarket: '/charter', CharterRequests: '/charter/requests', Fixtures: '/fixtures' };
  await checkScreens(page, paths, 'charterer-empty');
});

test('a new install’s Staff Console is accessible and fits the window', async ({ openAs }) => {
  const paths = {
    StaffQueue: '/staff',
    StaffTickets: '/staff/tickets',
    StaffDisputes: '/staff/disputes',
    StaffConsultations: '/staff/consultations',
    StaffBanners: '/staff/banners',
    StaffRewards: '/staff/rewards',
    StaffOperator: '/staff/operator',
    StaffLog: '/staff/log',
  };
  await checkScreens(await openAs(await createStaff()), paths, 'staff-empty');
});
