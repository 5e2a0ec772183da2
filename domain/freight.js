import { bidLife } from './bids.js';
import { addDays, todayIn } from './days.js';
import { divideRounded } from './decimal.js';
import { stateTable } from './stateTable.js';

export const FREIGHT_MODES = ['ocean', 'air', 'road', 'rail'];

export const FREIGHT_REQUEST_STATUSES = ['open', 'booked', 'cancelled'];

/** A forwarder's inbox: open and not yet quoted, open and quoted, and quoted but no longer open. */
export const INBOX_VIEWS = ['new', 'quoted', 'decided'];

/** A request leaves the `new` view this many days after both its `readyDate` and its creation. */
export const STALE_REQUEST_DAYS = 14;

/** What a quote may include, in the order of the journey. */
export const FREIGHT_SERVICES = ['pick_up', 'origin', 'main_carriage', 'destination', 'customs', 'delivery'];

export const CONTAINER_TYPES = ['20GP', '40GP', '40HC', '45HC', '20RF', '40RF', '20OT', '40OT', '20FR', '40FR', '20TK'];

export const INCOTERMS = ['EXW', 'FCA', 'FAS', 'FOB', 'CFR', 'CIF', 'CPT', 'CIP', 'DAP', 'DPU', 'DDP'];

const SEA_INCOTERMS = ['FAS', 'FOB', 'CFR', 'CIF'];

export const incotermsFor = (mode) => INCOTERMS.filter((term) => mode === 'ocean' || !SEA_INCOTERMS.includes(term));

export const takesContainers = (mode) => mode !== 'air';

const CUBIC_CM_PER_CUBIC_M = 1_000_000n;
const AIR_CUBIC_CM_PER_KG = 6000n;

/** Air freight is charged by its weight or by the room that it takes, whichever is more. All are scaled quantities. */
export function chargeableWeight(weightKg, volumeM3) {
  const byVolume = divideRounded(volumeM3 * CUBIC_CM_PER_CUBIC_M, AIR_CUBIC_CM_PER_KG);
  return byVolume > weightKg ? byVolume : weightKg;
}

/** Cargo that has been ready for days still leaves no sooner than today. */
export function arrivalDay({ readyDate, timeZone }, transitDays) {
  const today = todayIn(timeZone);
  return addDays(readyDate > today ? readyDate : today, transitDays);
}

export const freightRoute = ({ originName, destinationName }) => `${originName} to ${destinationName}`;

export const freightRequestTable = stateTable('request', {
  quote: { by: ['forwarder'], from: ['open'], done: 'quoted' },
  cancel: { by: ['shipper'], from: ['open'], done: 'cancelled' },
});

export const freightQuoteLife = bidLife({
  noun: 'quote',
  asker: 'shipper',
  bidder: 'forwarder',
  take: 'accept',
  live: 'sent',
  won: 'accepted',
  lost: 'rejected',
});
