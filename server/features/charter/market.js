import { charterOfferLife, charterRoute } from '#domain/charter.js';
import { portName } from '#domain/ports.js';
import { bidCommands } from '#features/bids/bidCommands.js';
import { bidQueries } from '#features/bids/bidQueries.js';
import { dealParties } from '#features/bids/deals.js';
import { CharterOffer, CharterRequest, Fixture } from '#models/charter.js';

export const portNamesOf = ({ loadPort, dischargePort }) => ({
  loadPortName: portName(loadPort),
  dischargePortName: portName(dischargePort),
});

export const describeRequest = (request) => `${charterRoute(portNamesOf(request))} · ${request.cargo}`;

const market = {
  Request: CharterRequest,
  Bid: CharterOffer,
  life: charterOfferLife,
  askerKey: 'chartererId',
  describe: describeRequest,
  kind: 'charter',
  linkedType: 'charter_request',
};

export const offerCommands = bidCommands(market);

export const offerQueries = bidQueries(market);

export const fixtureParties = dealParties({
  Deal: Fixture,
  sides: ['owner', 'charterer'],
  kind: 'charter',
  linkedType: 'fixture',
});
