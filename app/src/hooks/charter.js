import { LIMITS } from '#domain/limits.js';
import { charterOfferSchema, charterRequestSchema, listingSchema } from '#domain/schemas/charter.js';
import { deviceToday, usePortName } from '../components';
import { useAppForm } from '../offline/useAppForm';
import { useWrite } from '../offline/useWrite';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { charterService, fixturesService, listingsService } from '../services/charterService';
import { vesselsService } from '../services/vesselsService';
import { useSession } from '../session/session';
import { filledFrom, useConfirmedWrite } from './bids';

const NEW_REQUEST = {
  cargo: '',
  loadPort: null,
  dischargePort: null,
  minDwt: null,
  maxDwt: null,
  vesselType: null,
  cargoTonnes: null,
  durationDays: null,
  note: '',
};

export const useMarket = (tab, filters) =>
  useList(tab === 'listings' ? listingsService.list(filters) : charterService.market(filters));

export const useCharterRequests = (params) => useList(charterService.list(params));

export const useCharterRequest = (id) => useRecord(id && charterService.get(id));

export const useCharterOffers = (requestId) => useList(charterService.offers(requestId));

export const useOwnOffers = () => useList(charterService.ownOffers());

export const useFleetFit = (requestId) => useList(requestId && charterService.fleetFit(requestId));

export const useFittingListings = (requestId) => useList(charterService.fittingListings(requestId));

export const useCancelCharterRequest = () => useConfirmedWrite(charterService.cancel);

export const useInviteOffer = () => useWrite(charterService.invite);

export const useWithdrawOffer = () => useConfirmedWrite(charterService.withdraw);

export const useFixOffer = () => useConfirmedWrite(charterService.fix);

export function useCharterRequestForm(start, onDone) {
  const portName = usePortName();
  return useAppForm({
    schema: charterRequestSchema,
    defaultValues: { ...filledFrom(NEW_REQUEST, start), laycanFrom: null, laycanTo: null },
    write: (request, id) =>
      charterService.request(request, id, {
        loadPortName: portName(request.loadPort),
        dischargePortName: portName(request.dischargePort),
      }),
    onDone,
  });
}

export function useOfferForm({ request, vesselId, lastOffer }, onDone) {
  const currency = useSession(({ company }) => company?.currency);
  const rateBasis = request.cargoTonnes && !request.durationDays ? 'per_tonne' : 'per_day';
  const validUntil = lastOffer?.validUntil >= deviceToday() ? lastOffer.validUntil : null;
  return useAppForm({
    schema: charterOfferSchema,
    defaultValues: { ...filledFrom({ vesselId, rate: null, currency, rateBasis, terms: '' }, lastOffer), validUntil },
    write: (offer) => charterService.offer(request, offer),
    onDone,
  });
}

export const useListing = (id) => useRecord(id && listingsService.get(id));

/** The fleet or, with `vesselId`, a list of only that vessel. */
export function useVesselsToList(vesselId) {
  const fleet = useList(!vesselId && vesselsService.list({ pageSize: LIMITS.pageSize }));
  const vessel = useRecord(vesselId && vesselsService.get(vesselId));
  return vesselId ? { ...vessel, items: vessel.data ? [vessel.data] : [] } : fleet;
}

export function useOwnListings() {
  const ownerId = useSession(({ company }) => company?.id);
  return useList(listingsService.list({ ownerId, pageSize: LIMITS.pageSize }));
}

export const useSetVesselIdle = () => useWrite(listingsService.setVesselIdle);

export const useWithdrawListing = () => useConfirmedWrite(listingsService.withdraw);

/** Edits `listing`, or without one lists one of `vessels`. */
export function useListingForm({ listing, vessels, vesselId }, onDone) {
  const portName = usePortName();
  const company = useSession((session) => session.company);
  return useAppForm({
    schema: listingSchema,
    defaultValues: filledFrom({ vesselId, openPort: null, openDate: null, note: '' }, listing),
    write(values, id) {
      const shown = {
        vessel: vessels.find((vessel) => vessel.id === values.vesselId),
        openPortName: portName(values.openPort),
      };
      return listing
        ? listingsService.change(values, listing.id, shown)
        : listingsService.add(values, id, { ...shown, owner: { id: company.id, name: company.name } });
    },
    onDone,
  });
}

export const useFixtures = (params) => useList(fixturesService.list(params));

export const useVesselCharters = (vesselId) => useList(fixturesService.ofVessel(vesselId));

export const useFixture = (id) => useRecord(fixturesService.get(id));

export const useCompleteFixture = () => useConfirmedWrite(fixturesService.complete);

export const useCancelFixture = () => useConfirmedWrite(fixturesService.cancel);
