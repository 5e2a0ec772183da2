import { Fixture } from '#models/charter.js';
import { offerCommands } from '../market.js';
import { endListings } from './listings.js';

/** The fixtures that keep a vessel from being deleted, as `{id, reference}`. */
export const openFixturesOf = (vesselId) =>
  Fixture.findAll({
    where: { vesselId, status: 'fixed' },
    attributes: ['id', 'reference'],
    order: ['laycanFrom'],
    raw: true,
  });

/** For a vessel that is being deleted, whose lock the caller holds: withdraws its listing and its live offers. */
export async function takeVesselOffMarket(vesselId) {
  await endListings({ vesselId }, 'withdrawn');
  await offerCommands.withdrawAll({ vesselId });
}

/** For a company whose last user is gone: ends its open requests, live offers and listings. */
export async function endOpenCharters(companyId) {
  await offerCommands.leave(companyId);
  await endListings({ ownerId: companyId }, 'withdrawn');
}
