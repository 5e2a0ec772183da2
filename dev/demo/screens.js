import { findDemoRecords } from './records.js';

const getOwnerPaths = ({ vessels, portCalls, orders, straits }, records) => ({
  Home: '/',
  Fleet: '/fleet',
  AddVessel: '/fleet/new',
  ImportFleet: '/fleet/import',
  Vessel: `/fleet/${vessels.polarTern.id}`,
  EditVessel: `/fleet/${vessels.polarTern.id}/edit`,
  PortCall: `/fleet/${vessels.polarTern.id}/port-call/${portCalls.polarTernSingapore.id}`,
  Catalogue: '/catalogue',
  Requests: '/requests',
  Request: `/requests/${records.sentRequest.id}`,
  RequestEditor: `/requests/draft/${records.draftRequest.id}`,
  RequestCatalogue: `/requests/draft/${records.draftRequest.id}/catalogue`,
  ImportLines: `/requests/draft/${records.draftRequest.id}/import`,
  Compare: `/requests/${records.quotedRequest.id}/compare`,
  Thread: `/threads/${records.requestThread.threadId}`,
  Orders: '/orders',
  Order: `/orders/${orders.partDelivered.id}`,
  DeliveryNote: `/delivery-notes/${records.signedNote.id}`,
  Receipt: `/receipts/${records.signedNote.receiptIds[0]}`,
  Invoices: '/invoices',
  Invoice: `/invoices/${records.creditedInvoice.id}`,
  Document: `/document?${new URLSearchParams({ file: `/invoices/${records.creditedInvoice.id}/pdf`, name: 'Invoice.pdf' })}`,
  Company: `/companies/${straits.company.id}`,
  Review: `/review/order/${orders.due.id}`,
  Freight: '/freight',
  FreightRequestEditor: '/freight/new',
  FreightRequest: `/freight/${records.quotedFreight.id}`,
  CharterMarket: '/charter',
  CharterRequest: `/charter/requests/${records.unofferedCharter.id}`,
  OfferEditor: `/charter/requests/${records.unofferedCharter.id}/offer`,
  CharterOffers: '/charter/offers',
  ListingEditor: `/charter/list-vessel?id=${records.ownListing.id}`,
  Rewards: '/rewards',
  Leaderboard: '/rewards/leaderboard',
  PointsHistory: '/rewards/history',
  Redemptions: '/rewards/redeemed',
  Assistant: '/assistant',
  Referral: '/referral',
  Consultations: '/consultations',
  NewConsultation: '/consultations/new',
  Consultation: `/consultations/${records.confirmedConsultation.id}`,
  Tickets: '/tickets',
  NewTicket: '/tickets/new',
  Ticket: `/tickets/${records.dispute.id}`,
  Notifications: '/notifications',
  Notification: `/notifications/${records.notification.id}`,
  NotificationSettings: '/profile/notifications',
  Profile: '/profile',
  OwnDetails: '/profile/details',
  ChangeEmail: '/profile/email',
  ConfirmEmail: '/profile/confirm-email',
  ChangePassword: '/profile/password',
  CompanyDetails: '/profile/company',
  Colleagues: '/profile/colleagues',
  LeaveCompany: '/profile/leave',
  DeleteAccount: '/profile/delete',
  Outbox: '/outbox',
  More: '/more',
  NotFound: '/no-such-page',
});

const getCrewPaths = ({ orders }) => ({
  Home: '/',
  Requests: '/requests',
  Order: `/orders/${orders.delivered.id}`,
  SignForDelivery: `/orders/${orders.delivered.id}/sign`,
});

const getChandlerPaths = ({ orders }, records) => ({
  Home: '/',
  Inbox: '/inbox',
  InboxRequest: `/inbox/${records.quotedRequest.id}`,
  QuoteEditor: `/inbox/${records.quotedRequest.id}/quote`,
  PriceSheet: `/inbox/${records.sentRequest.id}/price-sheet`,
  JoinRequest: `${records.requestInvitationPath}/join`,
  Order: `/orders/${orders.confirmed.id}`,
  NewDeliveryNote: `/orders/${orders.confirmed.id}/deliver`,
  CorrectDeliveryNote: `/delivery-notes/${records.unsignedNote.id}/correct`,
  StampedPaper: `/orders/${orders.delivered.id}/stamped-paper?noteId=${records.unsignedNote.id}`,
  NewInvoice: `/orders/${orders.delivered.id}/invoice`,
  SupplyPorts: '/profile/supply-ports',
  Banners: '/banners',
  Banner: `/banners/${records.liveBanner.id}`,
  BannerEditor: '/banners/edit',
});

const getForwarderPaths = ({ shipments }, records) => ({
  Home: '/',
  Freight: '/freight',
  FreightQuoteEditor: `/freight/${records.unquotedFreight.id}/quote`,
  Shipments: '/shipments',
  Shipment: `/shipments/${shipments.inTransit.id}`,
  MilestoneEditor: `/shipments/${shipments.inTransit.id}/milestone`,
  TransportEditor: `/shipments/${shipments.inTransit.id}/transport`,
});

const getChartererPaths = ({ fixtures }, records) => ({
  Home: '/',
  CharterMarket: '/charter',
  Listing: `/charter/listings/${records.listing.id}`,
  CharterRequests: '/charter/requests',
  CharterRequestEditor: '/charter/requests/new',
  CharterRequest: `/charter/requests/${records.offeredCharter.id}`,
  Fixtures: '/fixtures',
  Fixture: `/fixtures/${fixtures.fixed.id}`,
});

const getStaffPaths = (records) => ({
  StaffQueue: '/staff',
  StaffTickets: '/staff/tickets',
  StaffTicket: `/staff/tickets/${records.answeredTicket.id}`,
  StaffDisputes: '/staff/disputes',
  StaffDispute: `/staff/disputes/${records.dispute.id}`,
  StaffConsultations: '/staff/consultations',
  StaffConsultation: `/staff/consultations/${records.requestedConsultation.id}`,
  StaffCompanies: '/staff/companies',
  StaffBanners: '/staff/banners',
  StaffRewards: '/staff/rewards',
  StaffOperator: '/staff/operator',
  StaffLog: '/staff/log',
});

const getVisitorPaths = (records) => ({
  SignIn: '/sign-in',
  SignUp: '/sign-up',
  ForgotPassword: '/forgot-password',
  ResetPassword: '/reset-password',
  ProviderReturn: '/sign-in/return',
  Join: records.colleagueInvitationPath,
  RequestInvitation: records.requestInvitationPath,
});

/**
 * Lists every screen of the app with a path that shows it with data, grouped by the demo account that opens it.
 * Returns `{[role]: {token, paths: {[screenName]: path}}}`. The visitor has no token.
 */
export async function listDemoScreens(world) {
  const records = await findDemoRecords(world);
  const newUser = await world.signUp('newcomer', 'New user');
  return {
    owner: { token: world.owner.token, paths: getOwnerPaths(world, records) },
    crew: { token: world.crew.token, paths: getCrewPaths(world) },
    chandler: { token: world.straits.token, paths: getChandlerPaths(world, records) },
    forwarder: { token: world.forwarder.token, paths: getForwarderPaths(world, records) },
    charterer: { token: world.charterer.token, paths: getChartererPaths(world, records) },
    staff: { token: world.staff.token, paths: getStaffPaths(records) },
    newUser: { token: newUser.token, paths: { CompanySetup: '/welcome' } },
    visitor: { paths: getVisitorPaths(records) },
  };
}
