import { charterRoute } from '#domain/charter.js';
import { countOf } from '#domain/countOf.js';
import { displayDay } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { readRoute } from './api.js';
import {
  formatAmount,
  formatEnum,
  formatLines,
  formatParticulars,
  joinLimited,
  joinSentences,
  joinTitle,
} from './format.js';
import { BY_CREATION_DAY, defineListLookup } from './listLookup.js';

const BY_LAYCAN = { label: 'with a laycan that starts', getDay: ({ laycanFrom }) => laycanFrom };

const formatVoyageTitle = (voyage) => joinTitle(voyage.reference, charterRoute(voyage), voyage.cargo);
const formatRate = ({ rate, currency, rateBasis }) => `${formatAmount(rate, currency)} ${formatEnum(rateBasis)}`;
const describeLaycan = ({ laycanFrom, laycanTo }) => `Laycan ${displayDay(laycanFrom)} to ${displayDay(laycanTo)}`;
const describeSize = ({ minDwt, maxDwt }) => `${groupThousands(minDwt)} to ${groupThousands(maxDwt)} DWT`;

async function readOffers(actor, { id }, { state }) {
  const { items } = await readRoute(actor, '/charter-requests/:id/offers', { id });
  const describeOffer = (offer) => {
    const facts = [
      formatRate(offer),
      offer.isLowest && 'lowest on this basis',
      offer.estimatedTotal && `about ${formatAmount(offer.estimatedTotal, offer.currency)} in all`,
      `${groupThousands(offer.vessel.dwt)} DWT`,
      offer.status === 'offered' ? offer.validUntil && `valid until ${displayDay(offer.validUntil)}` : offer.status,
      state === 'with_offers' && offer.terms && `terms: ${offer.terms}`,
    ];
    return `${offer.vessel.name} of ${offer.owner.name}: ${facts.filter(Boolean).join(', ')}`;
  };
  const hasSeveralBases = new Set(items.map(({ rateBasis }) => rateBasis)).size > 1;
  const remark = hasSeveralBases
    ? 'Each basis is ranked by itself, since hire per day leaves out bunkers and port costs.'
    : '';
  return remark + formatLines(items.map(describeOffer), 5);
}

export const charterRequests = defineListLookup({
  description: 'A charterer’s own charter requests. With details, the offers on them with the lowest rate marked.',
  noun: 'charter request',
  path: '/charter-requests',
  async listBidders(actor, { id }) {
    const { items } = await readRoute(actor, '/charter-requests/:id/offers', { id });
    return items.flatMap(({ owner, vessel }) => [owner.name, vessel.name]);
  },
  listLink: { screen: 'CharterRequests' },
  dating: BY_CREATION_DAY,
  defaultStates: ['open', 'all'],
  states: {
    all: {},
    open: { label: 'of yours open', query: { status: 'open' } },
    cancelled: { label: 'cancelled', query: { status: 'cancelled' } },
    fixed: { label: 'fixed', query: { status: 'fixed' } },
    ended: { label: 'fixed or cancelled', includes: ({ status }) => status !== 'open' },
    with_offers: { label: 'with live offers', query: { status: 'open' }, includes: ({ liveOffers }) => liveOffers > 0 },
    without_offers: {
      label: 'without an offer',
      query: { status: 'open' },
      includes: ({ liveOffers }) => liveOffers === 0,
    },
  },
  listTexts: (request) => [request.reference, formatVoyageTitle(request)],
  presentRow: (request) => ({
    title: formatVoyageTitle(request),
    text: joinSentences(
      request.status === 'open' ? `Open, with ${countOf(request.liveOffers, 'live offer')}` : request.status,
      `${describeLaycan(request)}, ${describeSize(request)}`,
    ),
    link: { screen: 'CharterRequest', params: { id: request.id } },
  }),
  readDetails: readOffers,
});

async function readFittingVessels(actor, { id }) {
  if (!actor.roles.includes('owner')) return null;
  const { items } = await readRoute(actor, '/charter-requests/:id/vessels', { id });
  const names = items.filter(({ misfits }) => misfits.length === 0).map(({ name }) => name);
  return names.length > 0 ? `Of your vessels it fits ${joinLimited(names)}.` : 'None of your vessels fits.';
}

export const charterMarket = defineListLookup({
  description: 'Open cargoes (charter requests) on the public charter market. With details, which own vessels fit.',
  noun: 'charter request',
  path: '/charter-market',
  filtersBySize: true,
  listLink: { screen: 'CharterMarket', params: { tab: 'requests' } },
  dating: BY_LAYCAN,
  defaultStates: ['open'],
  states: { open: { label: 'on the market' } },
  listTexts: (request) => [request.reference, formatVoyageTitle(request), request.charterer.name],
  presentRow: (request) => ({
    title: formatVoyageTitle(request),
    text: joinSentences(`From ${request.charterer.name}`, `${describeLaycan(request)}, ${describeSize(request)}`),
    link: { screen: 'CharterRequest', params: { id: request.id } },
  }),
  readDetails: readFittingVessels,
});

export const charterListings = defineListLookup({
  description: 'Vessels that are listed as open on the public charter market.',
  noun: 'vessel',
  path: '/charter-listings',
  filtersBySize: true,
  listLink: { screen: 'CharterMarket', params: { tab: 'listings' } },
  defaultStates: ['open'],
  states: { open: { label: 'listed on the charter market' } },
  listTexts: ({ vessel, owner, openPortName }) => [vessel.name, formatEnum(vessel.type), owner.name, openPortName],
  presentRow: ({ id, vessel, owner, openPortName, openDate }) => ({
    title: joinTitle(vessel.name, owner.name),
    text: joinSentences(formatParticulars(vessel), `Open at ${openPortName} from ${displayDay(openDate)}`),
    link: { screen: 'Listing', params: { id } },
  }),
});

const defineOfferState = (status) => ({ label: `of yours ${status}`, includes: (offer) => offer.status === status });

export const charterOffers = defineListLookup({
  description: 'The charter offers that an owner has made, with their rates and status.',
  noun: 'charter offer',
  path: '/charter-offers',
  listLink: { screen: 'CharterOffers' },
  dating: BY_CREATION_DAY,
  defaultStates: ['all'],
  states: {
    all: { label: 'of yours' },
    open: { label: 'of yours waiting for an answer', includes: ({ status }) => status === 'offered' },
    fixed: defineOfferState('fixed'),
    declined: defineOfferState('declined'),
    expired: defineOfferState('expired'),
    withdrawn: defineOfferState('withdrawn'),
  },
  listTexts: ({ vessel, request }) => [vessel.name, formatVoyageTitle(request)],
  presentRow: (offer) => ({
    title: joinTitle(offer.vessel.name, formatVoyageTitle(offer.request)),
    text: joinSentences(
      offer.status === 'offered' ? 'Waiting for the charterer' : offer.status,
      formatRate(offer),
      offer.status === 'offered' && offer.validUntil && `Valid until ${displayDay(offer.validUntil)}`,
      describeLaycan(offer.request),
    ),
    link: { screen: 'CharterRequest', params: { id: offer.requestId } },
  }),
});

export const FIXTURE_SOURCE = {
  description: 'Concluded charters, as owner or charterer: vessel, laycan, rate and terms.',
  noun: 'fixture',
  path: '/fixtures',
  listLink: { screen: 'Fixtures' },
  dating: { label: 'fixed', getDay: ({ fixedOn }) => fixedOn },
  defaultStates: ['all'],
  upcomingState: 'running',
  states: {
    all: {},
    running: { label: 'running or ahead', query: { status: 'fixed' }, dating: BY_LAYCAN, isSoonestFirst: true },
    completed: { label: 'completed', query: { status: 'completed' } },
    cancelled: { label: 'cancelled', query: { status: 'cancelled' } },
  },
  listTexts: (fixture) => [
    fixture.reference,
    formatVoyageTitle(fixture),
    fixture.vessel.name,
    fixture.owner.name,
    fixture.charterer.name,
  ],
  getAmount: ({ estimatedTotal, currency }) => ({ amount: estimatedTotal, currency }),
  presentRow: (fixture) => ({
    title: formatVoyageTitle(fixture),
    text: joinSentences(
      fixture.status,
      `${fixture.vessel.name} of ${fixture.owner.name}, for ${fixture.charterer.name}, at ${formatRate(fixture)}`,
      describeLaycan(fixture),
    ),
    link: { screen: 'Fixture', params: { id: fixture.id } },
  }),
  readDetails: (_actor, { vessel, terms, estimatedTotal, currency }) =>
    joinSentences(
      formatParticulars(vessel),
      estimatedTotal && `About ${formatAmount(estimatedTotal, currency)} in all`,
      terms && `Terms: ${terms}`,
    ),
};

export const fixtures = defineListLookup(FIXTURE_SOURCE);
