export const charter = {
  load: () => import('../../screens/charter'),
  screens: {
    CharterMarket: { path: 'charter', menu: { icon: 'compass', tabFor: ['charterer'], for: ['owner'] } },
    ListingEditor: { path: 'charter/list-vessel', parent: 'CharterMarket' },
    Listing: { path: 'charter/listings/:id', parent: 'CharterMarket' },
    CharterRequests: { path: 'charter/requests', menu: { icon: 'clipboard', tabFor: ['charterer'] } },
    CharterRequestEditor: { path: 'charter/requests/new', parent: 'CharterRequests' },
    CharterRequest: { path: 'charter/requests/:id', parent: 'CharterMarket' },
    OfferEditor: { path: 'charter/requests/:id/offer', parent: 'CharterRequest' },
    CharterOffers: { path: 'charter/offers', parent: 'CharterMarket' },
    Fixtures: { path: 'fixtures', menu: { icon: 'ribbon', tabFor: ['charterer'], for: ['owner'] } },
    Fixture: { path: 'fixtures/:id', parent: 'Fixtures' },
  },
  records: { charter_request: 'CharterRequest', charter_listing: 'Listing', fixture: 'Fixture' },
};
